import type { SearchProvider } from '../../app-search/provider';
import {
  createRecentSearch,
  listPurgeableIds,
  RETENTION_MS,
} from '../../app-search/recent-searches';
import { createSearchTarget } from '../../app-search/search-target';
import { MAX_QUERY_LENGTH } from '../../search';
import { launch } from '../search/launch';
import { selectPinnedIds } from '../search/ranking-selectors';
import { shortcutsRemoved } from '../shortcut-events';
import type { AppThunk } from '../types';
import { searchRecorded } from './recent-searches-slice';

/** Also renews each pinned search that has expired, so that unpinning does not delete it. */
export function purgeRecentSearches(): AppThunk {
  return (dispatch, getState, { services }) => {
    const { searches } = getState().recentSearches;
    const pinnedIds = selectPinnedIds(getState());
    const now = services.clock.now();
    const ids = listPurgeableIds(searches, pinnedIds, now);
    if (ids.length > 0) {
      dispatch(shortcutsRemoved(ids));
    }
    for (const search of searches) {
      if (pinnedIds.has(search.id) && search.expiresAt <= now) {
        dispatch(searchRecorded({ ...search, expiresAt: now + RETENTION_MS }));
      }
    }
  };
}

/** Deletes the searches of one provider, or without `providerId` all of them. */
export function clearRecentSearches(providerId?: string): AppThunk {
  return (dispatch, getState) => {
    const ids = getState()
      .recentSearches.searches.filter(
        search => providerId === undefined || search.providerId === providerId,
      )
      .map(({ id }) => id);
    dispatch(shortcutsRemoved(ids));
  };
}

/**
 * Runs `query` in `provider`, and keeps it as a recent search unless the launch
 * fails. Nothing is kept while that source is off, or past `MAX_QUERY_LENGTH`.
 */
export function searchInApp(
  provider: SearchProvider,
  query: string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const { recentSearches, settings, storageStatus } = getState();
    const target = createSearchTarget(provider, query);
    if (
      query.length > MAX_QUERY_LENGTH ||
      settings.disabledSources.includes('recent_search') ||
      // Settings that could not be read may have that source off.
      storageStatus.hasReadFailure
    ) {
      return dispatch(launch({ target }));
    }
    const search = createRecentSearch(provider.id, query, services.clock.now());
    const { id } = search;
    const previousSearch = recentSearches.searches.find(
      entry => entry.id === id,
    );
    // Recorded first, because `launch` saves before the other app opens.
    dispatch(searchRecorded(search));
    try {
      // The empty query lists it under Recent without teaching it any prefix.
      await dispatch(launch({ target, choice: { id, query: '' } }));
    } catch (error) {
      dispatch(
        previousSearch
          ? searchRecorded(previousSearch)
          : shortcutsRemoved([id]),
      );
      throw error;
    }
    dispatch(purgeRecentSearches());
  };
}
