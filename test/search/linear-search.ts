import type {
  RankingContext,
  SearchItem,
  SearchResult,
} from '../../src/search';
import { createEntry } from '../../src/search/entry';
import { createHighlights } from '../../src/search/highlights';
import { createMatcherTiers } from '../../src/search/matchers/create-matchers';
import {
  isMatchAtStart,
  type MatchKind,
} from '../../src/search/matchers/matcher';
import { parseQuery, type Query } from '../../src/search/query';
import { createScorer, type RankingSignals } from '../../src/search/scoring';
import { DAY_MS, HOUR_MS } from './support';

const WEIGHTS: Record<MatchKind, number> = {
  exact: 3,
  consecutiveInitials: 3,
  skippingInitials: 3,
  prefix: 2,
  substring: 1,
  phoneNumber: 1,
  scatteredInitials: 1,
  typo: 1,
};

/** The formula of docs/ranking.md, written apart from the engine's. */
function calculateFrequencyScore(
  { record, systemUsage, isPinned }: RankingSignals,
  kind: MatchKind,
  query: Query,
  now: number,
): number {
  const prefixCount = (record?.queryCounts ?? [])
    .filter(row => row.query.startsWith(query.text))
    .reduce((sum, row) => sum + row.count, 0);
  const seededCount = Math.min(
    (systemUsage?.foregroundMs ?? 0) / (HOUR_MS / 2),
    3,
  );
  const totalCount = (record?.launchCount ?? 0) + seededCount;
  const isRecent = [
    record?.recentLaunches[0].launchedAt,
    systemUsage?.lastUsedAt,
  ].some(usedAt => usedAt !== undefined && Math.abs(now - usedAt) < DAY_MS);
  return (
    WEIGHTS[kind] * (1 + Math.log(1 + prefixCount)) +
    0.5 * Math.log(1 + totalCount) +
    (isRecent ? 1 : 0) +
    (isPinned ? 2 : 0)
  );
}

interface RankedResult extends SearchResult<SearchItem> {
  /** The lower value wins, the first difference deciding. */
  sortKey: number[];
}

function rankItem(
  item: SearchItem,
  sourceRank: number,
  query: Query,
  context: RankingContext,
): RankedResult[] {
  const entry = createEntry(item);
  const matcher = createMatcherTiers(query, context.matching)
    .flat()
    .find(({ matchEntry }) => matchEntry(entry));
  const match = matcher?.matchEntry(entry);
  if (matcher === undefined || match === undefined) {
    return [];
  }
  const { kind } = matcher;
  const { mode, now } = context;
  const isAtStart = isMatchAtStart(entry, match, query.firstLetter);
  const signals = {
    record: context.usage.records.find(record => record.id === item.id),
    systemUsage: context.systemUsage.get(item.id),
    isPinned: context.pinnedIds.has(item.id),
  };
  const score =
    mode === 'frequency'
      ? calculateFrequencyScore(signals, kind, query, now)
      : createScorer(mode, query, now)(signals, kind, isAtStart);
  const sortKey = [
    Number(kind === 'typo'),
    -score,
    Number(kind !== 'exact'),
    sourceRank,
    Number(kind !== 'consecutiveInitials'),
    Number(!isAtStart),
    item.title.length,
  ];
  return [{ item, highlights: createHighlights(entry, match), sortKey }];
}

function compareResults(a: RankedResult, b: RankedResult): number {
  const differences = a.sortKey.map((value, index) => value - b.sortKey[index]);
  return (
    differences.find(value => value !== 0) ?? (a.item.id < b.item.id ? -1 : 1)
  );
}

/**
 * The reference for the index: matches and scores every item, then sorts them all. It has no
 * limit, and does not keep the top result of Recent habits.
 */
export function searchLinearly(
  itemsBySource: Record<string, readonly SearchItem[]>,
  text: string,
  context: RankingContext,
): SearchResult<SearchItem>[] {
  const query = parseQuery(text);
  if (query === undefined) {
    return [];
  }
  return context.sources
    .flatMap((source, sourceRank) =>
      itemsBySource[source]
        .filter(item => !context.hiddenIds.has(item.id))
        .filter(item => (item.expiresAt ?? Infinity) > context.now)
        .flatMap(item => rankItem(item, sourceRank, query, context)),
    )
    .sort(compareResults)
    .map(({ item, highlights }) => ({ item, highlights }));
}
