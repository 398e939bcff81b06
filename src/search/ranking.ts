import { findBoostedCandidates } from './boosted-ranking';
import {
  mergeCandidates,
  selectBestCandidates,
  type Candidate,
} from './candidate';
import type { Query } from './query';
import type { RankingScope } from './ranking-scope';
import { createSearch } from './search';
import type { RankingContext, SearchItem } from './types';
import { findUnboostedCandidates } from './unboosted-ranking';

/** The best `context.limit` matches, best first. */
export function rankCandidates<Item extends SearchItem>(
  query: Query,
  scope: RankingScope<Item>,
  context: RankingContext,
): Candidate<Item>[] {
  const { limit } = context;
  const search = createSearch(query, scope, context);
  const unboosted = findUnboostedCandidates(search);
  const minScore = unboosted[limit - 1]?.score ?? -Infinity;
  const boosted = selectBestCandidates(
    findBoostedCandidates(search, minScore),
    limit,
  );
  return mergeCandidates(boosted, unboosted, limit);
}
