import type { Unsubscribe } from '../../services/subscription';
import { runOnEachOpening } from '../foreground';
import type { AppThunk } from '../types';
import { purgeRecentSearches } from './recent-search-thunks';
import { searchActivitiesLoaded } from './search-activities-slice';

const PURGE_INTERVAL_MS = 60 * 60 * 1000;

/** Purges recent searches, and keeps the list of searchable apps current. */
export function watchAppSearch(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { services: { apps, host } }) => {
    const purgeSearches = (): void => dispatch(purgeRecentSearches());

    function loadActivities(): void {
      apps.listSearchActivities().then(
        activities => dispatch(searchActivitiesLoaded(activities)),
        // The previous list stays, and the catalog works without one.
        () => {},
      );
    }

    loadActivities();
    const timer = setInterval(purgeSearches, PURGE_INTERVAL_MS);
    // Android stops timers in the background, so each opening purges too.
    const stopPurging = runOnEachOpening(host, purgeSearches);
    const stopLoading = apps.subscribe(loadActivities);
    return () => {
      clearInterval(timer);
      stopPurging();
      stopLoading();
    };
  };
}
