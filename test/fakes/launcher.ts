import { APPLICATION_ID, type Intent } from '../../src/model/intent';
import type { Launcher, Tasker } from '../../src/services/launcher';
import { ServiceError } from '../../src/services/service-error';
import type { FakePhoneState, Launch } from './state';
import { assertPermission, type PhoneStore } from './store';

export const TASKER_PACKAGE_NAME = 'net.dinglisch.android.taskerm';
const BROWSER_SCHEMES = ['http', 'https'];

/** Appends `launch` to the state, unless `nextLaunchError` rejects it. */
export function recordLaunch(
  { state, update }: PhoneStore,
  launch: Launch,
): void {
  const code = state.nextLaunchError;
  if (code) {
    update({ nextLaunchError: null });
    throw new ServiceError(code, `nextLaunchError is ${code}`);
  }
  update({ launches: [...state.launches, launch] });
}

function isInstalled(
  state: FakePhoneState,
  packageName: string,
  userSerial?: number,
): boolean {
  return state.apps.some(
    app => app.packageName === packageName && app.userSerial === userSerial,
  );
}

function getScheme(intent: Intent): string | undefined {
  return intent.data?.split(':')[0].toLowerCase();
}

function isRefused(intent: Intent): boolean {
  return (
    intent.packageName === APPLICATION_ID ||
    intent.action === 'android.intent.action.CALL' ||
    getScheme(intent) === 'file'
  );
}

/** An installed app handles every intent that names its package. */
function hasHandler(state: FakePhoneState, intent: Intent): boolean {
  if (intent.action && state.unhandledActions.includes(intent.action)) {
    return false;
  }
  if (intent.packageName) {
    return isInstalled(state, intent.packageName);
  }
  const scheme = getScheme(intent);
  return scheme
    ? [...BROWSER_SCHEMES, ...state.urlSchemes].includes(scheme)
    : Boolean(intent.action);
}

export function createFakeLauncher(store: PhoneStore): Launcher {
  const { state } = store;
  return {
    async startApp(target) {
      const { packageName, userSerial } = target;
      if (!isInstalled(state, packageName, userSerial)) {
        throw new ServiceError('not_found', `${packageName} is not installed`);
      }
      if (userSerial !== undefined && state.isWorkProfilePaused) {
        throw new ServiceError(
          'profile_paused',
          `user ${userSerial} is paused`,
        );
      }
      recordLaunch(store, target);
    },
    async startIntent(intent) {
      const description = JSON.stringify(intent);
      if (isRefused(intent)) {
        throw new ServiceError('refused', `unsafe intent ${description}`);
      }
      if (!hasHandler(state, intent)) {
        throw new ServiceError('no_handler', `no activity for ${description}`);
      }
      recordLaunch(store, { type: 'intent', intent });
    },
    async canStartIntent(intent) {
      return !isRefused(intent) && hasHandler(state, intent);
    },
    async placeCall(phoneNumber) {
      const type = state.permissions.phone === 'granted' ? 'call' : 'dial';
      recordLaunch(store, { type, phoneNumber });
    },
    async openFile(uri, mimeType) {
      if (!state.files.some(file => file.uri === uri)) {
        throw new ServiceError('not_found', `no file at ${uri}`);
      }
      recordLaunch(store, { type: 'file', uri, mimeType });
    },
  };
}

export function createFakeTasker(store: PhoneStore): Tasker {
  const { state } = store;

  function assertAccess(): void {
    if (!isInstalled(state, TASKER_PACKAGE_NAME)) {
      throw new ServiceError('no_handler', 'Tasker is not installed');
    }
    assertPermission(state, 'tasker');
    if (!state.isTaskerAccessOn) {
      throw new ServiceError('external_access_off', 'ext_access is false');
    }
  }

  return {
    async listTasks() {
      assertAccess();
      return state.tasks;
    },
    async runTask(taskName) {
      assertAccess();
      if (!state.tasks.some(task => task.name === taskName)) {
        throw new ServiceError('not_found', `no task named ${taskName}`);
      }
      recordLaunch(store, { type: 'task', taskName });
    },
  };
}
