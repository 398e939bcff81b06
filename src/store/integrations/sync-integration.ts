import { type Provider, PROVIDERS } from '../../integrations/catalog';
import type { ItemSnapshot } from '../../integrations/item-list';
import { createItemShortcutId } from '../../integrations/item-shortcuts';
import { fetchServerItems } from '../../integrations/server-items';
import {
  classifyServerFailure,
  classifyTaskerFailure,
  type SyncFailure,
} from '../../integrations/sync-failure';
import { fetchTaskerItems } from '../../integrations/tasker-items';
import type { IntegrationItem } from '../../model/integration';
import { listReferencedIds } from '../../model/referenced-ids';
import type { AppThunk, RootState } from '../types';
import { syncSucceeded } from './integration-events';
import {
  selectCanSync,
  selectConnection,
  selectSyncedItems,
} from './integration-selectors';
import { syncFailed } from './integrations-slice';
import { runOperation } from './run-operation';

const SYNC_INTERVAL_MS = 12 * 60 * 60_000;
/** Keyhop opens many times an hour, and a failing provider must not be asked each time. */
const RETRY_INTERVAL_MS = 15 * 60_000;

/**
 * The stored items that the user pinned, edited or opened and that a truncated
 * `snapshot` lacks, since their absence does not prove a deletion.
 */
function listRetainedItems(
  state: RootState,
  id: string,
  snapshot: ItemSnapshot,
): IntegrationItem[] {
  // After a new sign-in, the stored items may be another account's.
  const isFirstSync = selectConnection(state, id)?.lastSyncAt === undefined;
  if (!snapshot.isTruncated || isFirstSync) {
    return [];
  }
  const snapshotIds = new Set(snapshot.items.map(item => item.id));
  const referencedIds = new Set(
    listReferencedIds(state.customizations, state.usage),
  );
  return selectSyncedItems(state, id).filter(
    item =>
      !snapshotIds.has(item.id) &&
      referencedIds.has(createItemShortcutId(id, item.id)),
  );
}

/** Resolves to the failure, or to null after a success, a cancel or a duplicate call. */
export function syncIntegration(
  provider: Provider,
): AppThunk<Promise<SyncFailure | null>> {
  return async (dispatch, getState, { services }) => {
    const { id } = provider;
    const isServerRoute = provider.route === 'server';
    if (isServerRoute && !(await services.network.isOnline())) {
      return 'offline';
    }
    const tokenRef = selectConnection(getState(), id)?.tokenRef;
    const isBusy = id in getState().integrationActivity.operations;
    if (isBusy || (isServerRoute && tokenRef === undefined)) {
      return null;
    }

    async function sync(
      isCancelled: () => boolean,
    ): Promise<SyncFailure | null> {
      const result = await (provider.route === 'server' && tokenRef
        ? fetchServerItems(services, provider.id, tokenRef, isCancelled).catch(
            classifyServerFailure,
          )
        : fetchTaskerItems(services.tasker).catch(classifyTaskerFailure));
      if (isCancelled()) {
        return null;
      }
      if (typeof result === 'string') {
        dispatch(syncFailed({ id, failure: result }));
        return result;
      }
      const items = Object.freeze([
        ...result.items,
        ...listRetainedItems(getState(), id, result),
      ]);
      const now = services.clock.now();
      dispatch(syncSucceeded({ ...result, id, items, now }));
      return null;
    }

    return dispatch(runOperation(id, 'syncing', sync));
  };
}

/** A time in the future means that the clock was set back, which counts as elapsed. */
function hasElapsed(
  since: number | undefined,
  intervalMs: number,
  now: number,
): boolean {
  return since === undefined || since > now || now - since >= intervalMs;
}

function isOverdue(state: RootState, id: string, now: number): boolean {
  const lastSyncAt = selectConnection(state, id)?.lastSyncAt;
  const lastAttemptAt = state.integrationActivity.lastAttemptAt[id];
  return (
    hasElapsed(lastSyncAt, SYNC_INTERVAL_MS, now) &&
    hasElapsed(lastAttemptAt, RETRY_INTERVAL_MS, now)
  );
}

export function syncIntegrations(
  scope: 'all' | 'overdue',
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const state = getState();
    const now = services.clock.now();
    const providers = PROVIDERS.filter(
      provider =>
        selectCanSync(state, provider) &&
        (scope === 'all' || isOverdue(state, provider.id, now)),
    );
    await Promise.all(
      providers.map(provider => dispatch(syncIntegration(provider))),
    );
  };
}
