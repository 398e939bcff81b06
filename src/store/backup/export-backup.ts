import dayjs from 'dayjs';
import { createBackup, serializeBackup } from '../../backup/create-backup';
import { MAX_BACKUP_BYTES } from '../../backup/format';
import type { AppThunk } from '../types';
import { backupExported } from './backup-history-slice';
import { selectIdentityIndex, selectUserData } from './user-data';

export type ExportOutcome =
  'saved' | 'cancelled' | 'storage_unread' | 'too_large' | 'write_failed';

/** Saves a backup wherever the user chooses. */
export function exportBackup(): AppThunk<Promise<ExportOutcome>> {
  return async (dispatch, getState, { services: { clock, documents } }) => {
    const state = getState();
    // The state then holds defaults, which could overwrite a good backup.
    if (state.storageStatus.hasReadFailure) {
      return 'storage_unread';
    }
    const now = clock.now();
    const text = serializeBackup(
      createBackup(selectUserData(state), selectIdentityIndex(state), now),
    );
    if (new TextEncoder().encode(text).length > MAX_BACKUP_BYTES) {
      return 'too_large';
    }
    const name = `keyhop-backup-${dayjs(now).format('YYYY-MM-DD')}.json`;
    try {
      if (!(await documents.saveDocument(name, 'application/json', text))) {
        return 'cancelled';
      }
    } catch {
      return 'write_failed';
    }
    dispatch(backupExported(now));
    return 'saved';
  };
}
