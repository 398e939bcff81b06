import type { Intent } from '../model/intent';
import type { Subscribe } from './subscription';

/** One launcher activity in one profile. */
export interface InstalledApp {
  packageName: string;
  className: string;
  label: string;
  /** A PNG, badged when the app is in a work profile. */
  iconUri?: string;
  /** The serial number of a work profile; absent for the user's own profile. */
  userSerial?: number;
  isSystem: boolean;
}

export interface AppActivity {
  packageName: string;
  className: string;
  label: string;
}

export interface AppUsage {
  packageName: string;
  foregroundMs: number;
  lastUsedAt: number;
}

export interface Apps {
  listApps(): Promise<InstalledApp[]>;
  /** The exported, enabled activities of one app that Keyhop may start. */
  listActivities(packageName: string): Promise<AppActivity[]>;
  /** The activities that accept `ACTION_SEARCH` and that Keyhop may start. */
  listSearchActivities(): Promise<AppActivity[]>;
  /** Empty without usage access. */
  listUsage(since: number): Promise<AppUsage[]>;
  getHomePackageName(): Promise<string | null>;
  openAppInfo(packageName: string, userSerial?: number): Promise<void>;
  requestUninstall(packageName: string, userSerial?: number): Promise<void>;
  /** Fires when an app is installed, updated or removed in any profile. */
  subscribe: Subscribe;
}

export interface AppShortcut {
  packageName: string;
  shortcutId: string;
  label: string;
  iconUri?: string;
}

export interface PickedShortcut {
  label: string;
  /** Null when the app's result cannot be expressed in the allowed fields. */
  intent: Intent | null;
}

export interface AppShortcuts {
  /** Manifest shortcuts whose destination Keyhop may start. */
  listStaticShortcuts(): Promise<(AppShortcut & { intent: Intent })[]>;
  /** Empty unless the current launcher has the partner content provider. */
  listPartnerShortcuts(): Promise<AppShortcut[]>;
  startPartnerShortcut(packageName: string, shortcutId: string): Promise<void>;
  /** Other apps' `ACTION_CREATE_SHORTCUT` activities. */
  listPickers(): Promise<AppActivity[]>;
  /** Resolves to null when the user cancels. */
  pickShortcut(picker: AppActivity): Promise<PickedShortcut | null>;
}
