import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { createRecentSearchShortcuts } from '../../app-search/recent-searches';
import type { RecentSearch } from '../../model/recent-search';
import { selectPinnedIds } from '../search/ranking-selectors';
import type { RootState } from '../types';
import { selectProviders } from './provider-selectors';

function selectSearches(state: RootState): RecentSearch[] {
  return state.recentSearches.searches;
}

/** Stays the same array when another item is pinned, so that nothing is re-indexed. */
const selectPinnedSearchIds = createSelector(
  [selectSearches, selectPinnedIds],
  (searches, pinnedIds) =>
    searches.map(({ id }) => id).filter(id => pinnedIds.has(id)),
  {
    memoize: lruMemoize,
    memoizeOptions: { resultEqualityCheck: shallowEqual },
  },
);

/** Newest first. It includes expired searches that are not purged yet. */
export const selectRecentSearchShortcuts = createSelector(
  [selectSearches, selectProviders, selectPinnedSearchIds],
  (searches, providers, pinnedIds) =>
    Object.freeze(
      createRecentSearchShortcuts(searches, providers, new Set(pinnedIds)),
    ),
);
