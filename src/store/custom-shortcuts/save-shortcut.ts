import { nanoid, type UnknownAction } from '@reduxjs/toolkit';
import {
  createShortcutId,
  type CustomShortcut,
  type ShortcutOverride,
} from '../../model/shortcut';
import { overrideSaved } from '../search/customizations-slice';
import { shortcutsRemoved } from '../shortcut-events';
import type { AppThunk } from '../types';
import {
  selectOverride,
  selectStoredShortcut,
} from './custom-shortcut-selectors';
import { customShortcutSaved } from './custom-shortcuts-slice';

type ShortcutDraft = Omit<CustomShortcut, 'id' | 'createdAt' | 'updatedAt'>;

/** Reverts a change that cannot be written, so that search never shows what a restart would lose. */
function commitChange(
  change: UnknownAction,
  rollback: UnknownAction,
): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { saveState }) => {
    dispatch(change);
    const isSaved = await saveState();
    if (!isSaved) {
      dispatch(rollback);
    }
    return isSaved;
  };
}

/**
 * Saves under the id of `stored`, even if that is deleted by now, or else under a new id.
 * Resolves to whether it is on disk.
 */
export function saveCustomShortcut(
  draft: ShortcutDraft,
  stored: CustomShortcut | undefined,
): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { services }) => {
    const id = stored?.id ?? createShortcutId(draft.source, nanoid());
    const previous = selectStoredShortcut(getState(), id);
    const now = services.clock.now();
    const createdAt = stored?.createdAt ?? now;
    // Restore keeps the later version, so an edit must be later even after a clock change.
    const updatedAt = Math.max(now, (previous?.updatedAt ?? 0) + 1);
    return dispatch(
      commitChange(
        customShortcutSaved({ ...draft, id, createdAt, updatedAt }),
        previous ? customShortcutSaved(previous) : shortcutsRemoved([id]),
      ),
    );
  };
}

/** Resolves to whether `override` is on disk. */
export function saveOverride(
  override: ShortcutOverride,
): AppThunk<Promise<boolean>> {
  return (dispatch, getState) => {
    const { id } = override;
    const previous = selectOverride(getState(), id) ?? { id };
    return dispatch(
      commitChange(overrideSaved(override), overrideSaved(previous)),
    );
  };
}
