import { createSelector } from '@reduxjs/toolkit';
import { createRecentSearchShortcuts } from '../../app-search/recent-searches';
import { selectPinnedIds } from '../search/ranking-selectors';
import type { RootState } from '../types';
import { selectProviders } from './provider-selectors';

/** Newest first. It includes expired searches that are not purged yet. */
export const selectRecentSearchShortcuts = createSelector(
  [
    (state: RootState) => state.recentSearches.searches,
    selectProviders,
    selectPinnedIds,
  ],
  (searches, providers, pinnedIds) =>
    Object.freeze(createRecentSearchShortcuts(searches, providers, pinnedIds)),
);
