import type { SearchProvider } from '../../app-search/provider';
import {
  createRecentSearch,
  listPurgeableIds,
} from '../../app-search/recent-searches';
import { createSearchTarget } from '../../app-search/search-target';
import { MAX_QUERY_LENGTH } from '../../search';
import { launch } from '../search/launch';
import { selectPinnedIds } from '../search/ranking-selectors';
import { shortcutsRemoved } from '../shortcut-events';
import type { AppThunk } from '../types';
import { searchRecorded } from './recent-searches-slice';

export function purgeRecentSearches(): AppThunk {
  return (dispatch, getState, { services }) => {
    const ids = listPurgeableIds(
      getState().recentSearches.searches,
      selectPinnedIds(getState()),
      services.clock.now(),
    );
    if (ids.length > 0) {
      dispatch(shortcutsRemoved(ids));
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
 * Runs `query` in `provider`, and keeps it as a recent search once the app has
 * opened. Nothing is kept while that source is off, or past `MAX_QUERY_LENGTH`.
 */
export function searchInApp(
  provider: SearchProvider,
  query: string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, saveState }) => {
    const target = createSearchTarget(provider, query);
    if (
      query.length > MAX_QUERY_LENGTH ||
      getState().settings.disabledSources.includes('recent_search')
    ) {
      return dispatch(launch({ target }));
    }
    const search = createRecentSearch(provider.id, query, services.clock.now());
    // The empty query lists it under Recent without teaching it any prefix.
    await dispatch(launch({ target, choice: { id: search.id, query: '' } }));
    dispatch(searchRecorded(search));
    dispatch(purgeRecentSearches());
    await saveState();
  };
}
