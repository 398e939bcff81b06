import type { Launcher, Tasker } from '../services/launcher';
import NativeLauncher from './specs/NativeLauncher';
import NativeTasker from './specs/NativeTasker';

export const launcher: Launcher = {
  startApp: ({ packageName, className, userSerial }) =>
    NativeLauncher.startApp(packageName, className ?? null, userSerial ?? null),
  startIntent: intent => NativeLauncher.startIntent(intent),
  canStartIntent: intent => NativeLauncher.canStartIntent(intent),
  placeCall: phoneNumber => NativeLauncher.placeCall(phoneNumber),
  openFile: (uri, mimeType) => NativeLauncher.openFile(uri, mimeType),
};

export const tasker: Tasker = {
  listTasks: () => NativeTasker.listTasks(),
  runTask: name => NativeTasker.runTask(name),
};
