import type { Entry } from './entry';
import type { Match, MatchKind } from './matchers/matcher';
import { compareItems } from './source-index';
import type { SearchItem } from './types';

/** A matched entry with everything that decides its rank. */
export interface Candidate<Item extends SearchItem> {
  entry: Entry<Item>;
  match: Match;
  kind: MatchKind;
  isAtStart: boolean;
  score: number;
  sourceRank: number;
}

/** Orders true before false, given that exactly one of two conditions holds. */
function orderByCondition(holdsForFirst: boolean): number {
  return holdsForFirst ? -1 : 1;
}

export function compareCandidates(
  a: Candidate<SearchItem>,
  b: Candidate<SearchItem>,
): number {
  if ((a.kind === 'typo') !== (b.kind === 'typo')) {
    return orderByCondition(a.kind !== 'typo');
  }
  if (a.score !== b.score) {
    return b.score - a.score;
  }
  if ((a.kind === 'exact') !== (b.kind === 'exact')) {
    return orderByCondition(a.kind === 'exact');
  }
  if (a.sourceRank !== b.sourceRank) {
    return a.sourceRank - b.sourceRank;
  }
  if (
    (a.kind === 'consecutiveInitials') !==
    (b.kind === 'consecutiveInitials')
  ) {
    return orderByCondition(a.kind === 'consecutiveInitials');
  }
  if (a.isAtStart !== b.isAtStart) {
    return orderByCondition(a.isAtStart);
  }
  return compareItems(a.entry.item, b.entry.item);
}
