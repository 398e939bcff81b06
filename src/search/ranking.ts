import {
  findRelatedCandidates,
  findRemainingCandidates,
} from './boosted-ranking';
import {
  mergeCandidates,
  selectBestCandidates,
  type Candidate,
} from './candidate';
import type { Query } from './query';
import type { BoostedEntry, RankingScope } from './ranking-scope';
import { createSearch } from './search';
import type { RankingContext, SearchItem } from './types';
import { findUnboostedCandidates } from './unboosted-ranking';

/**
 * The best `context.limit` matches, best first. Each pass shortens the next: related boosted
 * matches leave fewer results to scan for, and the last result so far sets the minimum score.
 */
export function rankCandidates<Item extends SearchItem>(
  query: Query,
  scope: RankingScope<Item>,
  context: RankingContext,
): Candidate<Item>[] {
  const { limit } = context;
  const search = createSearch(query, scope, context);
  const matchedEntries = new Set<BoostedEntry<Item>>();
  const related = selectBestCandidates(
    findRelatedCandidates(search, matchedEntries),
    limit,
  );
  const topCandidates = mergeCandidates(
    related,
    findUnboostedCandidates(search, related),
    limit,
  );
  const minScore = topCandidates[limit - 1]?.score ?? -Infinity;
  const remaining = selectBestCandidates(
    findRemainingCandidates(search, minScore, matchedEntries),
    limit,
  );
  return mergeCandidates(topCandidates, remaining, limit);
}
