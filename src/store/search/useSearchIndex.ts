import { useMemo } from 'react';
import type { Shortcut } from '../../model/shortcut';
import type { SearchResult } from '../../search';
import { useAppSelector, useEnvironment } from '../hooks';
import { selectRankingOptions } from './ranking-selectors';

export interface IndexReader {
  search(query: string): SearchResult<Shortcut>[];
  /** Launched, unpinned shortcuts, the likeliest first. */
  listLikely(limit: number): Shortcut[];
  /** The pins that search can show now, in the user's order. */
  listPinned(): Shortcut[];
  listHidden(): Shortcut[];
  /** Every literal match, hidden ones included. */
  filter(query: string, sources: readonly string[]): Shortcut[];
}

/** Reads the index. The result is a new object whenever an answer may have changed. */
export function useSearchIndex(): IndexReader {
  const { searchIndex, services } = useEnvironment();
  const options = useAppSelector(selectRankingOptions);
  const revision = useAppSelector(state => state.indexStatus.revision);

  return useMemo(() => {
    const { clock } = services;
    const findShortcuts = (ids: Iterable<string>): Shortcut[] =>
      [...ids].flatMap(id => searchIndex.getItem(id) ?? []);
    const isAvailable = (shortcut: Shortcut): boolean =>
      options.sources.includes(shortcut.source) &&
      !options.hiddenIds.has(shortcut.id) &&
      (shortcut.expiresAt ?? Infinity) > clock.now();

    return {
      revision,
      search: query =>
        searchIndex.search(query, { ...options, now: clock.now() }),
      listLikely: limit =>
        searchIndex.listLikelyItems({ ...options, limit, now: clock.now() }),
      listPinned: () => findShortcuts(options.pinnedIds).filter(isAvailable),
      listHidden: () => findShortcuts(options.hiddenIds),
      filter: (query, sources) => searchIndex.filter(query, sources),
    };
  }, [searchIndex, services, options, revision]);
}
