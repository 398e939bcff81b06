import { listReferencedIds } from '../../model/referenced-ids';
import type { Source } from '../../sources/source';
import { findSource, findSourceId } from '../../sources/source-list';
import { shortcutIdsChanged } from '../shortcut-events';
import type { AppThunk } from '../types';
import {
  selectDeviceShortcuts,
  selectInstalledApps,
  selectMainActivities,
} from './catalog-selectors';

/** The id that a shortcut has now. It is `id` when its source knows no other. */
export function findCurrentId(id: string): AppThunk<Promise<string>> {
  return async (_dispatch, getState, { services }) => {
    const context = {
      services,
      apps: selectInstalledApps(getState()),
      mainActivities: selectMainActivities(getState()),
    };
    const source = findSource(findSourceId(id));
    const currentId = await source
      ?.findCurrentId?.(context, id)
      .catch(() => undefined);
    return currentId ?? id;
  };
}

/** Moves the pins, names and usage of each shortcut of `source` whose id has changed. */
export function updateChangedIds(source: Source): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const state = getState();
    const shortcuts = selectDeviceShortcuts(state, source.id);
    if (!source.findCurrentId || shortcuts.length === 0) {
      return;
    }
    const listedIds = new Set(shortcuts.map(({ id }) => id));
    const missingIds = listReferencedIds(
      state.customizations,
      state.usage,
    ).filter(id => findSourceId(id) === source.id && !listedIds.has(id));

    const newIds = new Map<string, string>();
    for (const id of missingIds) {
      const currentId = await dispatch(findCurrentId(id));
      if (listedIds.has(currentId)) {
        newIds.set(id, currentId);
      }
    }
    if (newIds.size > 0) {
      dispatch(shortcutIdsChanged(newIds));
    }
  };
}
