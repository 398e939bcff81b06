import { nanoid, type UnknownAction } from '@reduxjs/toolkit';
import {
  createShortcutId,
  type CustomShortcut,
  type ShortcutOverride,
} from '../../model/shortcut';
import { overrideSaved } from '../search/customizations-slice';
import { shortcutsRemoved } from '../shortcut-events';
import type { AppThunk } from '../types';
import { selectOverride } from './custom-shortcut-selectors';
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

/** Replaces `stored`, or adds a shortcut without it. Resolves to whether it is on disk. */
export function saveCustomShortcut(
  draft: ShortcutDraft,
  stored: CustomShortcut | undefined,
): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, { services }) => {
    const updatedAt = services.clock.now();
    const source = stored?.source ?? draft.source;
    const id = stored?.id ?? createShortcutId(source, nanoid());
    const createdAt = stored?.createdAt ?? updatedAt;
    return dispatch(
      commitChange(
        customShortcutSaved({ ...draft, id, source, createdAt, updatedAt }),
        stored ? customShortcutSaved(stored) : shortcutsRemoved([id]),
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
