import { APPLICATION_ID } from '../../src/model/intent';
import type { SecretStore } from '../../src/services/authorization';
import type { CrashLog } from '../../src/services/crash-log';
import type { Permissions } from '../../src/services/permissions';
import type { Subscribe } from '../../src/services/subscription';
import type { Storage } from '../../src/services/system';
import { recordLaunch } from './launcher';
import type { PhoneStore } from './store';

const MAX_ROW_LENGTH = 2 * 1024 * 1024;

function omitKeys(
  record: Record<string, string>,
  keys: string[],
): Record<string, string> {
  return Object.fromEntries(
    Object.entries(record).filter(([key]) => !keys.includes(key)),
  );
}

export function createFakeStorage({ state, update }: PhoneStore): Storage {
  async function writeStorage(storage: Record<string, string>): Promise<void> {
    if (state.storageFailure === 'write') {
      throw new Error('storageFailure is write');
    }
    if (state.storageFailure === 'hang') {
      return new Promise(() => {});
    }
    update({ storage });
  }

  return {
    async getItem(key) {
      if (
        state.storageFailure === 'read' ||
        state.unreadableKeys.includes(key)
      ) {
        throw new Error(`row ${key} is unreadable`);
      }
      const value = state.storage[key] ?? null;
      // Android writes an oversized row and fails only when it is read.
      if (value && value.length > MAX_ROW_LENGTH) {
        throw new Error(`row ${key} exceeds ${MAX_ROW_LENGTH} characters`);
      }
      return value;
    },
    setItems: entries => writeStorage({ ...state.storage, ...entries }),
  };
}

export function createFakeSecretStore({
  state,
  update,
}: PhoneStore): SecretStore {
  return {
    getSecret: async alias => state.secrets[alias] ?? null,
    setSecret: async (alias, secret) =>
      update({ secrets: { ...state.secrets, [alias]: secret } }),
    removeSecret: async alias =>
      update({ secrets: omitKeys(state.secrets, [alias]) }),
  };
}

export function createFakePermissions(store: PhoneStore): Permissions {
  const { state, update } = store;
  return {
    getStatus: async id => state.permissions[id],
    async request(id) {
      update({ permissionRequests: [...state.permissionRequests, id] });
      if (state.permissions[id] === 'denied') {
        update({ permissions: { [id]: state.permissionAnswer } });
      }
    },
    openAppSettings: async () =>
      recordLaunch(store, { type: 'app_info', packageName: APPLICATION_ID }),
  };
}

export function createFakeCrashLog(
  { state, update }: PhoneStore,
  subscribeToUncaughtErrors: Subscribe<unknown>,
): CrashLog {
  return {
    setEnabled: async isEnabled =>
      update({
        isCrashLogEnabled: isEnabled,
        savedCrashes: isEnabled ? state.savedCrashes : [],
      }),
    saveCrash(stackTrace) {
      if (state.isCrashLogEnabled) {
        const crash = { stackTrace, appVersion: state.deviceInfo.appVersion };
        update({ savedCrashes: [...state.savedCrashes, crash] });
      }
    },
    async takeCrashes() {
      const crashes = state.savedCrashes;
      update({ savedCrashes: [] });
      return crashes;
    },
    subscribeToUncaughtErrors,
  };
}
