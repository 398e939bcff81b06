import type { Intent } from '../../src/model/intent';
import type { AppTarget } from '../../src/model/target';
import type {
  AppActivity,
  AppShortcut,
  AppUsage,
  InstalledApp,
  PickedShortcut,
} from '../../src/services/apps';
import type { Conversation } from '../../src/services/chats';
import type { ContactRow } from '../../src/services/contacts';
import type { SavedCrash } from '../../src/services/crash-log';
import type { DeviceFile, PickedDocument } from '../../src/services/files';
import type { EntryRequest, HomeScreenShortcut } from '../../src/services/host';
import type { AutomationTask } from '../../src/services/launcher';
import {
  PERMISSION_IDS,
  type PermissionId,
  type PermissionStatus,
} from '../../src/services/permissions';
import type { ServiceErrorCode } from '../../src/services/service-error';
import type { DeviceInfo } from '../../src/services/system';
import type { BillingOutcome } from './billing';

/** Something that Keyhop opened outside itself. */
export type Launch =
  | AppTarget
  | { type: 'intent'; intent: Intent }
  /** A call with the phone permission, and the dialler without it. */
  | { type: 'call' | 'dial'; phoneNumber: string }
  | { type: 'file'; uri: string; mimeType: string }
  | { type: 'conversation'; conversationKey: string }
  | { type: 'partner_shortcut'; packageName: string; shortcutId: string }
  | { type: 'task'; taskName: string }
  | {
      type: 'app_info' | 'uninstall';
      packageName: string;
      userSerial?: number;
    };

export type HomeScreenRequest =
  | { type: 'shortcut'; shortcut: HomeScreenShortcut }
  | { type: 'widget' | 'tile' }
  | { type: 'pick'; shortcut: HomeScreenShortcut | null };

export const PERMISSION_STATUSES: PermissionStatus[] = [
  'granted',
  'denied',
  'blocked',
  'restricted',
];

export type PermissionStatuses = Record<PermissionId, PermissionStatus>;

/** Everything that the fake phone holds or records. All of it is JSON. */
export interface FakePhoneState {
  apps: InstalledApp[];
  activities: AppActivity[];
  searchActivities: AppActivity[];
  appUsage: AppUsage[];
  homePackageName: string | null;
  isWorkProfilePaused: boolean;
  staticShortcuts: (AppShortcut & { intent: Intent })[];
  partnerShortcuts: AppShortcut[];
  pickers: AppActivity[];
  /** What another app's picker returns; null is a cancel. */
  pickedShortcut: PickedShortcut | null;
  contactRows: ContactRow[];
  files: DeviceFile[];
  conversations: Conversation[];
  /** The conversations whose notification can still be opened. */
  liveConversationKeys: string[];
  tasks: AutomationTask[];
  isTaskerAccessOn: boolean;

  /** The URL schemes that have a handler, besides http and https. */
  urlSchemes: string[];
  /** The intent actions that have no handler. */
  unhandledActions: string[];
  /** Rejects the next launch only. */
  nextLaunchError: ServiceErrorCode | null;
  launches: Launch[];

  permissions: PermissionStatuses;
  /** The status that a request leaves a denied permission in. */
  permissionAnswer: PermissionStatus;
  permissionRequests: PermissionId[];

  now: number;
  isOnline: boolean;
  deviceInfo: DeviceInfo;
  copiedTexts: string[];
  storage: Record<string, string>;
  /** `read` and `write` reject; `hang` leaves writes pending. */
  storageFailure: 'read' | 'write' | 'hang' | null;
  /** Storage keys whose read rejects. */
  unreadableKeys: string[];
  secrets: Record<string, string>;
  isSyncScheduled: boolean;
  isCrashLogEnabled: boolean;
  savedCrashes: SavedCrash[];

  /** What the document picker returns; null is a cancel. */
  pickedDocument: PickedDocument | null;
  saveOutcome: 'saved' | 'cancelled' | 'failed';
  savedDocuments: { name: string; mimeType: string; text: string }[];

  entryRequest: EntryRequest | null;
  isForeground: boolean;
  isClosed: boolean;
  keyboardHeight: number;
  showKeyboardCount: number;
  hasDarkSystemBars: boolean;
  wallpaperColor: string | null;
  isPinningSupported: boolean;
  isSearchAppListed: boolean;
  homeScreenRequests: HomeScreenRequest[];

  billingOutcome: BillingOutcome;
  /** Whether the store account owns the unlock. */
  isPurchased: boolean;
  isPaymentPending: boolean;
}

/** State to merge in. `permissions` and `deviceInfo` may name only some keys. */
export type FakePhoneChanges = Partial<
  Omit<FakePhoneState, 'permissions' | 'deviceInfo'>
> & {
  permissions?: Partial<PermissionStatuses>;
  deviceInfo?: Partial<DeviceInfo>;
};

export function createPermissions(
  status: PermissionStatus,
): PermissionStatuses {
  return Object.fromEntries(
    PERMISSION_IDS.map(id => [id, status]),
  ) as PermissionStatuses;
}

export function createEmptyState(): FakePhoneState {
  return {
    apps: [],
    activities: [],
    searchActivities: [],
    appUsage: [],
    homePackageName: null,
    isWorkProfilePaused: false,
    staticShortcuts: [],
    partnerShortcuts: [],
    pickers: [],
    pickedShortcut: null,
    contactRows: [],
    files: [],
    conversations: [],
    liveConversationKeys: [],
    tasks: [],
    isTaskerAccessOn: true,
    urlSchemes: ['content', 'geo', 'mailto', 'package', 'sms', 'smsto', 'tel'],
    unhandledActions: [],
    nextLaunchError: null,
    launches: [],
    permissions: createPermissions('granted'),
    permissionAnswer: 'granted',
    permissionRequests: [],
    now: Date.UTC(2027, 0, 15, 12),
    isOnline: true,
    deviceInfo: {
      appVersion: '1.0.0',
      deviceModel: 'Pixel 9',
      isBeta: false,
      languageTag: 'en-US',
    },
    copiedTexts: [],
    storage: {},
    storageFailure: null,
    unreadableKeys: [],
    secrets: {},
    isSyncScheduled: false,
    isCrashLogEnabled: true,
    savedCrashes: [],
    pickedDocument: null,
    saveOutcome: 'saved',
    savedDocuments: [],
    entryRequest: null,
    isForeground: true,
    isClosed: false,
    keyboardHeight: 0,
    showKeyboardCount: 0,
    hasDarkSystemBars: false,
    wallpaperColor: null,
    isPinningSupported: true,
    isSearchAppListed: false,
    homeScreenRequests: [],
    billingOutcome: 'purchased',
    isPurchased: false,
    isPaymentPending: false,
  };
}
