import { createSelector } from '@reduxjs/toolkit';
import type { Shortcut } from '../../model/shortcut';
import type { SourceId } from '../../model/source';
import type { SystemUsage } from '../../search';
import type { InstalledApp } from '../../services/apps';
import type {
  PermissionId,
  PermissionStatus,
} from '../../services/permissions';
import type { MainActivities } from '../../sources/source';
import { findSource, SOURCES } from '../../sources/source-list';
import type { RootState } from '../types';
import {
  INITIAL_SOURCE_STATE,
  type SourceState,
  type SourceStatus,
} from './catalog-slice';

export function selectSourceState(
  state: RootState,
  source: SourceId,
): SourceState {
  return state.catalog.sources[source] ?? INITIAL_SOURCE_STATE;
}

export function selectDeviceShortcuts(
  state: RootState,
  source: SourceId,
): readonly Shortcut[] {
  return selectSourceState(state, source).shortcuts;
}

/** Every launcher activity but Keyhop's own. */
export function selectInstalledApps(state: RootState): readonly InstalledApp[] {
  return state.catalog.apps;
}

export function selectMainActivities(state: RootState): MainActivities {
  return state.mainActivities.classNamesById;
}

/** Android's usage statistics by shortcut id. They cover no work profile. */
export const selectSystemUsage = createSelector(
  [
    (state: RootState) => selectDeviceShortcuts(state, 'app'),
    (state: RootState) => state.catalog.appUsage,
  ],
  (shortcuts, appUsage): ReadonlyMap<string, SystemUsage> => {
    const usageByPackage = new Map(
      appUsage.map(usage => [usage.packageName, usage]),
    );
    const usageById = new Map<string, SystemUsage>();
    for (const { id, target } of shortcuts) {
      const usage =
        target.type === 'app' &&
        target.userSerial === undefined &&
        usageByPackage.get(target.packageName);
      if (usage) {
        usageById.set(id, usage);
      }
    }
    return usageById;
  },
);

/** A source that Keyhop stores itself is always `ready`. */
export function selectSourceStatus(
  state: RootState,
  source: SourceId,
): SourceStatus {
  return findSource(source) ? selectSourceState(state, source).status : 'ready';
}

/** Whether `source` is being read, or is about to be. */
export function selectIsSourceLoading(
  state: RootState,
  source: SourceId,
): boolean {
  const { loadId, isStale } = selectSourceState(state, source);
  return findSource(source) !== undefined && (loadId !== null || isStale);
}

export function selectIsCatalogLoading(state: RootState): boolean {
  return SOURCES.some(({ id }) => selectIsSourceLoading(state, id));
}

/** Undefined until Android has answered. */
export function selectPermissionStatus(
  state: RootState,
  id: PermissionId,
): PermissionStatus | undefined {
  return state.catalog.permissions[id];
}
