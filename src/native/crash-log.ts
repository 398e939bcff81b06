import type { ErrorUtils as ErrorUtilsApi } from 'react-native';
import type { CrashLog } from '../services/crash-log';
import NativeCrashLog from './specs/NativeCrashLog';

declare const ErrorUtils: ErrorUtilsApi;

export const crashLog: CrashLog = {
  setEnabled: isEnabled => NativeCrashLog.setEnabled(isEnabled),
  saveCrash(stackTrace) {
    NativeCrashLog.saveCrash(stackTrace);
  },
  takeCrashes: () => NativeCrashLog.takeCrashes(),
  subscribeToUncaughtErrors(listener) {
    const previousHandler = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => {
      try {
        listener(error);
      } finally {
        previousHandler(error, isFatal);
      }
    });
    return () => ErrorUtils.setGlobalHandler(previousHandler);
  },
};
