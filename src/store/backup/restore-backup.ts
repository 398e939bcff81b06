import { type Backup, MAX_BACKUP_BYTES } from '../../backup/format';
import { mergeBackup } from '../../backup/merge-backup';
import { parseBackup, type ParseFailure } from '../../backup/parse-backup';
import type { PickedDocument } from '../../services/files';
import { getErrorCode } from '../../services/service-error';
import { slicesReplaced } from '../persistence/persist-slice';
import type { AppThunk, RootState } from '../types';
import { ENTRY_RULES } from './entry-rules';
import {
  createUserSlices,
  selectIdentityIndex,
  selectUserData,
} from './user-data';

export interface PickedBackup {
  fileName: string;
  backup: Backup;
}

export type PickFailure = ParseFailure | { cause: 'too_large' | 'read_failed' };

export type RestoreOutcome = 'restored' | 'storage_unread' | 'storage_failed';

/** Reads and validates the file that the user chooses. Resolves to null on cancel. */
export function pickBackup(): AppThunk<
  Promise<PickedBackup | { failure: PickFailure } | null>
> {
  return async (_dispatch, _getState, { services: { documents } }) => {
    let document: PickedDocument | null;
    try {
      document = await documents.openDocument(MAX_BACKUP_BYTES);
    } catch (error) {
      const isTooLarge = getErrorCode(error) === 'too_large';
      return { failure: { cause: isTooLarge ? 'too_large' : 'read_failed' } };
    }
    if (document === null) {
      return null;
    }
    const result = parseBackup(document.text, ENTRY_RULES);
    return 'backup' in result ? { ...result, fileName: document.name } : result;
  };
}

/** Applies all of `backup` in one transaction, or none of it. */
export function restoreBackup(
  backup: Backup,
): AppThunk<Promise<RestoreOutcome>> {
  return async (dispatch, getState, { services, saveState }) => {
    const state = getState();
    // A slice that was not read is never written, so only part would be saved.
    if (state.storageStatus.hasReadFailure) {
      return 'storage_unread';
    }
    const slices = createUserSlices(
      state,
      mergeBackup(selectUserData(state), backup, selectIdentityIndex(state)),
      services.clock.now(),
    );
    dispatch(slicesReplaced(slices));
    if (await saveState()) {
      return 'restored';
    }
    const names = Object.keys(slices) as (keyof RootState)[];
    dispatch(
      slicesReplaced(
        Object.fromEntries(names.map(name => [name, state[name]])),
      ),
    );
    return 'storage_failed';
  };
}
