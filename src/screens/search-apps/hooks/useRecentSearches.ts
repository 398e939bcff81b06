import type { Shortcut } from '../../../model/shortcut';
import { useAppSelector, useServices } from '../../../store/hooks';
import { selectSourceShortcuts } from '../../../store/search/source-selectors';

/** The recent searches that have not expired, newest first. */
export function useRecentSearches(): Shortcut[] {
  const now = useServices().clock.now();
  return useAppSelector(state =>
    selectSourceShortcuts(state, 'recent_search'),
  ).filter(({ expiresAt = Infinity }) => expiresAt > now);
}
