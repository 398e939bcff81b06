import type { AppShortcuts, Apps } from './apps';
import type { Authorizer, BackgroundSync, SecretStore } from './authorization';
import type { Backend } from './backend';
import type { Billing } from './billing';
import type { Chats } from './chats';
import type { Contacts } from './contacts';
import type { CrashLog } from './crash-log';
import type { Documents, Files } from './files';
import type { HomeScreen, Host } from './host';
import type { Launcher, Tasker } from './launcher';
import type { Permissions } from './permissions';
import type { Clipboard, Clock, DeviceInfo, Network, Storage } from './system';

/** Everything outside the app's own code. An entry point passes it to `App`. */
export interface Services {
  apps: Apps;
  appShortcuts: AppShortcuts;
  authorizer: Authorizer;
  backend: Backend;
  backgroundSync: BackgroundSync;
  billing: Billing;
  chats: Chats;
  clipboard: Clipboard;
  clock: Clock;
  contacts: Contacts;
  crashLog: CrashLog;
  deviceInfo: DeviceInfo;
  documents: Documents;
  files: Files;
  homeScreen: HomeScreen;
  host: Host;
  launcher: Launcher;
  network: Network;
  permissions: Permissions;
  secretStore: SecretStore;
  storage: Storage;
  tasker: Tasker;
}
