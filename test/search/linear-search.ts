import type {
  RankingContext,
  SearchItem,
  SearchResult,
} from '../../src/search';
import {
  applyTypoPenalty,
  calculateTieRank,
  compareCandidates,
  type Candidate,
} from '../../src/search/candidate';
import { createEntry } from '../../src/search/entry';
import { createHighlights } from '../../src/search/highlights';
import { createMatcherTiers } from '../../src/search/matchers/create-matchers';
import { isMatchAtStart } from '../../src/search/matchers/matcher';
import { parseQuery } from '../../src/search/query';
import { createScorer } from '../../src/search/scoring';

/** The reference for the index: matches and scores every item, then sorts them all. */
export function searchLinearly(
  itemsBySource: Record<string, readonly SearchItem[]>,
  text: string,
  context: RankingContext,
): SearchResult<SearchItem>[] {
  const query = parseQuery(text);
  if (query === undefined) {
    return [];
  }
  const { now, mode, matching } = context;
  const matchers = createMatcherTiers(query, matching, mode).flat();
  const calculateScore = createScorer(mode, query, now);

  const rankItem = (
    item: SearchItem,
    sourceRank: number,
  ): Candidate<SearchItem>[] => {
    const entry = createEntry(item);
    const matcher = matchers.find(({ matchEntry }) => matchEntry(entry));
    const match = matcher?.matchEntry(entry);
    if (matcher === undefined || match === undefined) {
      return [];
    }
    const { kind } = matcher;
    const isAtStart = isMatchAtStart(entry, match, query.firstLetter);
    const signals = {
      record: context.usage.records.find(record => record.id === item.id),
      systemUsage: context.systemUsage.get(item.id),
      isPinned: context.pinnedIds.has(item.id),
    };
    const score = applyTypoPenalty(
      kind,
      calculateScore(signals, kind, isAtStart),
    );
    const tieRank = calculateTieRank(kind, sourceRank, isAtStart);
    return [{ entry, match, score, tieRank }];
  };

  return context.sources
    .flatMap((source, sourceRank) =>
      itemsBySource[source]
        .filter(item => !context.hiddenIds.has(item.id))
        .filter(item => (item.expiresAt ?? Infinity) > now)
        .flatMap(item => rankItem(item, sourceRank)),
    )
    .sort(compareCandidates)
    .slice(0, context.limit)
    .map(({ entry, match }) => ({
      item: entry.item,
      highlights: createHighlights(entry, match),
    }));
}
