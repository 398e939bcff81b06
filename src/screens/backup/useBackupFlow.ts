import { useState } from 'react';
import { type Backup, MAX_BACKUP_MEGABYTES } from '../../backup/format';
import { useToast } from '../../components/ToastProvider';
import { t } from '../../i18n';
import { exportBackup } from '../../store/backup/export-backup';
import {
  pickBackup,
  type PickedBackup,
  restoreBackup,
} from '../../store/backup/restore-backup';
import { useAppDispatch } from '../../store/hooks';

interface Notice {
  isSuccess: boolean;
  title: string;
  message: string;
}

type Operation = 'export' | 'pick' | 'restore';

interface BackupFlow {
  runningOperation: Operation | null;
  /** The outcome of the last operation. */
  notice: Notice | null;
  /** The valid file that awaits the user's answer. */
  pickedBackup: PickedBackup | null;
  startExport(): Promise<void>;
  startPick(): Promise<void>;
  confirmRestore(backup: Backup): Promise<void>;
  cancelRestore(): void;
}

function createRestoreFailure(message: string): Notice {
  return { isSuccess: false, title: t('backup.restoreFailed'), message };
}

export function useBackupFlow(): BackupFlow {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [runningOperation, setRunningOperation] = useState<Operation | null>(
    null,
  );
  const [notice, setNotice] = useState<Notice | null>(null);
  const [pickedBackup, setPickedBackup] = useState<PickedBackup | null>(null);

  function runOperation<Result>(
    operation: Operation,
    start: () => Promise<Result>,
  ): Promise<Result> {
    setNotice(null);
    setRunningOperation(operation);
    return start().finally(() => setRunningOperation(null));
  }

  async function startExport(): Promise<void> {
    const outcome = await runOperation('export', () =>
      dispatch(exportBackup()),
    );
    if (outcome === 'saved') {
      showToast({ message: t('backup.saved') });
    } else if (outcome !== 'cancelled') {
      setNotice({
        isSuccess: false,
        title: t('backup.exportFailed'),
        message: t(`backup.exportFailure.${outcome}`, {
          megabytes: MAX_BACKUP_MEGABYTES,
        }),
      });
    }
  }

  async function startPick(): Promise<void> {
    const result = await runOperation('pick', () => dispatch(pickBackup()));
    if (result === null || 'backup' in result) {
      setPickedBackup(result);
      return;
    }
    const { failure } = result;
    setNotice(
      createRestoreFailure(
        failure.cause === 'invalid'
          ? t('backup.restoreFailure.invalid', { path: failure.path })
          : t(`backup.restoreFailure.${failure.cause}`, {
              megabytes: MAX_BACKUP_MEGABYTES,
            }),
      ),
    );
  }

  async function confirmRestore(backup: Backup): Promise<void> {
    const outcome = await runOperation('restore', () =>
      dispatch(restoreBackup(backup)),
    );
    setPickedBackup(null);
    setNotice(
      outcome === 'restored'
        ? {
            isSuccess: true,
            title: t('backup.restored'),
            message: t('backup.restoredMessage'),
          }
        : createRestoreFailure(t(`backup.restoreFailure.${outcome}`)),
    );
  }

  return {
    runningOperation,
    notice,
    pickedBackup,
    startExport,
    startPick,
    confirmRestore,
    cancelRestore: () => setPickedBackup(null),
  };
}
