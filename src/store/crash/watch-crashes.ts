import type { Store } from '@reduxjs/toolkit';
import { formatStackTrace } from '../../crash/stack-trace';
import type { Services } from '../../services';
import type { Unsubscribe } from '../../services/subscription';
import type { RootState } from '../types';

/** Saves crashes while reporting is on in a beta, and sends those of earlier runs. */
export function watchCrashes(
  store: Store<RootState>,
  { backend, crashLog, deviceInfo }: Services,
): Unsubscribe {
  function isReportingOn(): boolean {
    const { settings, storageStatus } = store.getState();
    // Settings that could not be read may hold an opt-out.
    return (
      deviceInfo.isBeta &&
      settings.crashReports &&
      !storageStatus.hasReadFailure
    );
  }

  async function sendSavedCrashes(): Promise<void> {
    for (const { stackTrace, appVersion } of await crashLog.takeCrashes()) {
      if (isReportingOn()) {
        const { deviceModel } = deviceInfo;
        // A failed upload is dropped.
        await backend
          .sendCrashReport({ stackTrace, appVersion, deviceModel })
          .catch(() => {});
      }
    }
  }

  let isLogEnabled = isReportingOn();
  void crashLog.setEnabled(isLogEnabled).then(sendSavedCrashes);

  const stopWatchingSetting = store.subscribe(() => {
    if (isLogEnabled !== isReportingOn()) {
      isLogEnabled = !isLogEnabled;
      void crashLog.setEnabled(isLogEnabled);
    }
  });
  const stopWatchingErrors = crashLog.subscribeToUncaughtErrors(error =>
    crashLog.saveCrash(formatStackTrace(error)),
  );
  return () => {
    stopWatchingSetting();
    stopWatchingErrors();
  };
}
