import isEqual from 'fast-deep-equal';
import type { PermissionId } from '../../services/permissions';
import { SOURCES } from '../../sources/source-list';
import type { AppThunk } from '../types';
import { selectSourceState } from './catalog-selectors';
import { appUsageRead, permissionRead } from './catalog-slice';
import { loadSource } from './load-source';

const USAGE_PERIOD_MS = 30 * 24 * 60 * 60 * 1000;

function loadAppUsage(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    // Usage only seeds the ranking, which works without it.
    const appUsage = await services.apps
      .listUsage(services.clock.now() - USAGE_PERIOD_MS)
      .catch(() => []);
    if (!isEqual(appUsage, getState().catalog.appUsage)) {
      dispatch(appUsageRead(appUsage));
    }
  };
}

/** Reads a permission's status, and fills or empties whatever depends on it. */
export function refreshPermission(id: PermissionId): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const status = await services.permissions
      .getStatus(id)
      .catch(() => 'denied' as const);
    dispatch(permissionRead({ id, status }));

    for (const source of SOURCES.filter(entry => entry.permission === id)) {
      const wasMissing =
        selectSourceState(getState(), source.id).status === 'needs_permission';
      if (wasMissing !== (status !== 'granted')) {
        void dispatch(loadSource(source));
      }
    }
    if (id === 'usage') {
      await dispatch(loadAppUsage());
    }
  };
}

/**
 * Shows Android's dialog or settings screen. The answer on a settings screen
 * is read when Keyhop returns to the foreground.
 */
export function requestPermission(id: PermissionId): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    await services.permissions.request(id);
    await dispatch(refreshPermission(id));
  };
}
