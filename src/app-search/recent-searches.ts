import type { RecentSearch } from '../model/recent-search';
import { createShortcutId, type Shortcut } from '../model/shortcut';
import type { SearchProvider } from './provider';
import { createSearchTarget } from './search-target';

export const RETENTION_DAY_COUNT = 21;
export const RETENTION_MS = RETENTION_DAY_COUNT * 24 * 60 * 60 * 1000;
export const MAX_UNPINNED_SEARCH_COUNT = 200;

/** Queries that differ only in case or spacing get the same id. */
export function createRecentSearch(
  providerId: string,
  query: string,
  now: number,
): RecentSearch {
  const key = query.toLowerCase().replace(/\s+/g, ' ');
  return {
    id: createShortcutId('recent_search', `${providerId}:${key}`),
    providerId,
    query,
    createdAt: now,
    expiresAt: now + RETENTION_MS,
  };
}

/** The unpinned searches that have expired or exceed the limit. `searches` is newest first. */
export function listPurgeableIds(
  searches: readonly RecentSearch[],
  pinnedIds: ReadonlySet<string>,
  now: number,
): string[] {
  return searches
    .filter(({ id }) => !pinnedIds.has(id))
    .filter(
      ({ expiresAt }, index) =>
        expiresAt <= now || index >= MAX_UNPINNED_SEARCH_COUNT,
    )
    .map(({ id }) => id);
}

/** Leaves out a search whose provider is gone, since nothing could run it. */
export function createRecentSearchShortcuts(
  searches: readonly RecentSearch[],
  providers: readonly SearchProvider[],
  pinnedIds: ReadonlySet<string>,
): Shortcut[] {
  return searches.flatMap(({ id, providerId, query, expiresAt }) => {
    const provider = providers.find(candidate => candidate.id === providerId);
    return provider
      ? {
          id,
          source: 'recent_search',
          title: query,
          subtitle: provider.name,
          keywords: [],
          icon: provider.icon,
          target: createSearchTarget(provider, query),
          providerId,
          expiresAt: pinnedIds.has(id) ? undefined : expiresAt,
        }
      : [];
  });
}
