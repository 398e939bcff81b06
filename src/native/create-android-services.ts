import type { Services } from '../services';
import type { Backend } from '../services/backend';
import { apps, appShortcuts } from './apps';
import { authorizer } from './authorizer';
import { billing } from './billing';
import { chats, contacts, documents, files } from './content';
import { crashLog } from './crash-log';
import { homeScreen, host } from './host';
import { launcher, tasker } from './launcher';
import { permissions } from './permissions';
import { secretStore } from './secret-store';
import {
  backgroundSync,
  clipboard,
  createNetwork,
  createStorage,
  readDeviceInfo,
} from './system';

/** Creates the phone's implementation of every service. */
export function createAndroidServices(backend: Backend): Services {
  return {
    apps,
    appShortcuts,
    authorizer,
    backend,
    backgroundSync,
    billing,
    chats,
    clipboard,
    clock: { now: () => Date.now() },
    contacts,
    crashLog,
    deviceInfo: readDeviceInfo(),
    documents,
    files,
    homeScreen,
    host,
    launcher,
    network: createNetwork(),
    permissions,
    secretStore,
    storage: createStorage(),
    tasker,
  };
}
