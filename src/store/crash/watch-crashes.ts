import type { Store } from '@reduxjs/toolkit';
import { formatStackTrace } from '../../crash/stack-trace';
import type { Services } from '../../services';
import type { CrashLog } from '../../services/crash-log';
import type { Unsubscribe } from '../../services/subscription';
import type { RootState } from '../types';

/** Lasts as long as the process. The log itself knows whether reporting is on. */
export function saveUncaughtErrors(crashLog: CrashLog): void {
  crashLog.subscribeToUncaughtErrors(error =>
    crashLog.saveCrash(formatStackTrace(error)),
  );
}

/** Enables the log while reporting is on in a beta, and sends the crashes of earlier runs. */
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

  // When the log fails, `isReportingOn` still keeps its crashes from being sent.
  let isLogEnabled = isReportingOn();
  crashLog
    .setEnabled(isLogEnabled)
    .then(sendSavedCrashes)
    .catch(() => {});

  return store.subscribe(() => {
    if (isLogEnabled !== isReportingOn()) {
      isLogEnabled = !isLogEnabled;
      crashLog.setEnabled(isLogEnabled).catch(() => {});
    }
  });
}
