import { createSelector } from '@reduxjs/toolkit';
import type { UserData } from '../../backup/format';
import { IdentityIndex } from '../../backup/identity';
import { selectDeviceShortcuts } from '../catalog/catalog-selectors';
import type { RootState } from '../types';

/** Names each value that a backup may hold. Tokens, synced items and the licence are absent. */
export function selectUserData(state: RootState): UserData {
  const { pinnedIds, hiddenIds, overrides } = state.customizations;
  return {
    shortcuts: state.customShortcuts.shortcuts,
    recentSearches: state.recentSearches.searches,
    pinnedIds,
    hiddenIds,
    overrides,
    settings: state.settings,
    theme: state.theme,
    providers: state.searchProviders,
    imports: Object.entries(state.integrationItems.added).map(
      ([id, items = []]) => ({ id, items: [...items] }),
    ),
    usage: state.usage,
    identities: state.backupHistory.unmatchedIdentities,
  };
}

export const selectIdentityIndex = createSelector(
  [
    (state: RootState) => selectDeviceShortcuts(state, 'contact'),
    (state: RootState) => selectDeviceShortcuts(state, 'app'),
  ],
  (contacts, apps) => new IdentityIndex([...contacts, ...apps]),
);

/** The slices that refer to contacts and apps by id. */
export function createReferenceSlices(
  state: RootState,
  { pinnedIds, hiddenIds, overrides, usage, identities }: UserData,
): Partial<RootState> {
  return {
    customizations: { pinnedIds, hiddenIds, overrides },
    usage,
    backupHistory: { ...state.backupHistory, unmatchedIdentities: identities },
  };
}

/** The inverse of `selectUserData`. Everything else in these slices is kept. */
export function createUserSlices(
  state: RootState,
  data: UserData,
  now: number,
): Partial<RootState> {
  // Without a connection, the card of an integration with items would say Not connected.
  const connections = { ...state.integrations.connections };
  for (const { id, items } of data.imports) {
    if (items.length > 0) {
      connections[id] ??= { status: 'connected', lastSyncAt: now };
    }
  }
  return {
    ...createReferenceSlices(state, data),
    customShortcuts: { shortcuts: data.shortcuts },
    recentSearches: { searches: data.recentSearches },
    settings: data.settings,
    theme: data.theme,
    searchProviders: data.providers,
    integrations: { ...state.integrations, connections },
    integrationItems: {
      ...state.integrationItems,
      added: Object.fromEntries(
        data.imports.map(({ id, items }) => [id, items]),
      ),
    },
  };
}
