import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import {
  findProviderApp,
  getProviderIcon,
  type Provider,
  PROVIDERS,
} from '../../integrations/catalog';
import { mergeItems } from '../../integrations/item-list';
import { createItemShortcuts } from '../../integrations/item-shortcuts';
import type {
  Connection,
  IntegrationItem,
  IntegrationStatus,
} from '../../model/integration';
import type { Shortcut } from '../../model/shortcut';
import {
  selectInstalledApps,
  selectPermissionStatus,
} from '../catalog/catalog-selectors';
import type { RootState } from '../types';

const NO_ITEMS: readonly IntegrationItem[] = [];
const NO_SHORTCUTS: readonly Shortcut[] = [];

export function selectConnection(
  state: RootState,
  id: string,
): Connection | undefined {
  return state.integrations.connections[id];
}

export function selectAddedItems(
  state: RootState,
  id: string,
): readonly IntegrationItem[] {
  return state.integrationItems.added[id] ?? NO_ITEMS;
}

export function selectSyncedItems(
  state: RootState,
  id: string,
): readonly IntegrationItem[] {
  return state.integrationItems.synced[id] ?? NO_ITEMS;
}

/** False where every item is added by hand, and once the token is rejected. */
export function selectCanSync(state: RootState, provider: Provider): boolean {
  const connection = selectConnection(state, provider.id);
  return (
    connection !== undefined &&
    connection.status !== 'reauth' &&
    (connection.tokenRef !== undefined || provider.route === 'tasker')
  );
}

export function selectIntegrationStatus(
  state: RootState,
  provider: Provider,
): IntegrationStatus {
  if (provider.route === 'chat') {
    const isOn =
      selectPermissionStatus(state, 'notifications') === 'granted' &&
      !state.settings.disabledSources.includes('chat');
    return isOn ? 'connected' : 'disconnected';
  }
  const operationType = state.integrationActivity.operations[provider.id]?.type;
  return operationType === 'connecting' || operationType === 'syncing'
    ? operationType
    : (selectConnection(state, provider.id)?.status ?? 'disconnected');
}

/** Each input changes only with something that this provider's shortcuts show. */
function createShortcutsSelector(
  provider: Provider,
): (state: RootState) => readonly Shortcut[] {
  const { id } = provider;
  const hasEvents = provider.itemKinds.includes('event');
  const selectAppIconUri = createSelector([selectInstalledApps], apps =>
    provider.icon.type === 'glyph'
      ? findProviderApp(provider, apps)?.iconUri
      : undefined,
  );
  return createSelector(
    [
      (state: RootState) => selectAddedItems(state, id),
      (state: RootState) => selectSyncedItems(state, id),
      (state: RootState) => selectConnection(state, id)?.isStale ?? false,
      (state: RootState) =>
        hasEvents ? state.integrationActivity.dayStart : 0,
      (state: RootState) =>
        hasEvents && state.integrationActivity.is12HourClock,
      selectAppIconUri,
    ],
    (addedItems, syncedItems, isStale, dayStart, is12HourClock, appIconUri) => {
      const items = mergeItems(addedItems, syncedItems);
      const icon = getProviderIcon(provider, appIconUri);
      return items.length === 0
        ? NO_SHORTCUTS
        : createItemShortcuts(provider, items, {
            icon,
            isStale,
            dayStart,
            is12HourClock,
          });
    },
    // The default memoizer would keep the shortcuts of every earlier day.
    { memoize: lruMemoize },
  );
}

/** Conversations are not here: they are the shortcuts of the chat source. */
export const selectIntegrationShortcuts: (
  state: RootState,
) => readonly Shortcut[] = createSelector(
  PROVIDERS.map(createShortcutsSelector),
  (...lists) => lists.flat(),
);
