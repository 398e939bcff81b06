import type { Services } from '../../src/services';
import type { InstalledApp } from '../../src/services/apps';
import type { Authorizer } from '../../src/services/authorization';
import type { Backend } from '../../src/services/backend';
import type { EntryRequest } from '../../src/services/host';
import { createFakeAppShortcuts, createFakeApps } from './apps';
import {
  createFakeAuthorizer,
  createFakeBackend,
  type ScriptedService,
} from './backend';
import { createFakeBilling } from './billing';
import {
  createFakeChats,
  createFakeContacts,
  createFakeDocuments,
  createFakeFiles,
} from './content';
import { createEmitter } from './emitter';
import { createFakeHomeScreen, createFakeHost } from './host';
import { createFakeLauncher, createFakeTasker } from './launcher';
import type { FakePhoneChanges } from './state';
import { createPhoneStore, watchKey, type PhoneStore } from './store';
import {
  createFakeCrashLog,
  createFakePermissions,
  createFakeSecretStore,
  createFakeStorage,
} from './system';

export interface FakePhone extends PhoneStore {
  services: Services;
  backend: ScriptedService<Backend>;
  authorizer: ScriptedService<Authorizer>;
  /** Brings Keyhop to the foreground with `request`. */
  sendEntryRequest(request: EntryRequest): void;
  /** Leaves Keyhop and comes back, as after a visit to Android's settings. */
  returnToApp(): void;
  advanceClock(durationMs: number): void;
  installApp(app: InstalledApp): void;
  uninstallApp(packageName: string): void;
  emitUncaughtError(error: unknown): void;
}

/** An in-memory phone: empty, online and with every permission granted. */
export function createFakePhone(initial: FakePhoneChanges = {}): FakePhone {
  const store = createPhoneStore(initial);
  const { state, update } = store;
  const backend = createFakeBackend(state);
  const authorizer = createFakeAuthorizer();
  const uncaughtErrors = createEmitter<unknown>();

  const services: Services = {
    apps: createFakeApps(store),
    appShortcuts: createFakeAppShortcuts(store),
    authorizer: authorizer.service,
    backend: backend.service,
    backgroundSync: {
      setScheduled: async isSyncScheduled => update({ isSyncScheduled }),
    },
    billing: createFakeBilling(store),
    chats: createFakeChats(store),
    clipboard: {
      copyText: text => update({ copiedTexts: [...state.copiedTexts, text] }),
    },
    clock: { now: () => state.now },
    contacts: createFakeContacts(store),
    crashLog: createFakeCrashLog(store, uncaughtErrors.subscribe),
    deviceInfo: state.deviceInfo,
    documents: createFakeDocuments(store),
    files: createFakeFiles(store),
    homeScreen: createFakeHomeScreen(store),
    host: createFakeHost(store),
    launcher: createFakeLauncher(store),
    network: {
      isOnline: async () => state.isOnline,
      subscribe: watchKey(store, 'isOnline'),
    },
    permissions: createFakePermissions(store),
    secretStore: createFakeSecretStore(store),
    storage: createFakeStorage(store),
    tasker: createFakeTasker(store),
  };

  return {
    ...store,
    services,
    backend,
    authorizer,
    sendEntryRequest: entryRequest =>
      update({ entryRequest, isClosed: false, isForeground: true }),
    returnToApp() {
      update({ isForeground: false });
      update({ isClosed: false, isForeground: true });
    },
    advanceClock: durationMs => update({ now: state.now + durationMs }),
    installApp: app => update({ apps: [...state.apps, app] }),
    uninstallApp: packageName =>
      update({
        apps: state.apps.filter(app => app.packageName !== packageName),
      }),
    emitUncaughtError: uncaughtErrors.emit,
  };
}
