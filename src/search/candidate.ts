import type { Entry } from './entry';
import type { Match, MatchKind } from './matchers/matcher';
import { compareItems } from './source-index';
import type { SearchItem } from './types';

/** Larger than any score, so that a typo follows every literal match. */
const TYPO_PENALTY = 1000;

/** Among equal scores in one source, the lower rank wins. */
const KIND_RANKS: Record<MatchKind, number> = {
  exact: 0,
  titlePrefix: 0,
  consecutiveInitials: 1,
  skippingInitials: 2,
  prefix: 2,
  substring: 2,
  phoneNumber: 3,
  scatteredInitials: 4,
  typo: 0,
};

/** A matched entry with everything that decides its rank. */
export interface Candidate<Item extends SearchItem> {
  entry: Entry<Item>;
  match: Match;
  /** Includes the penalty of a typo. */
  score: number;
  tieRank: number;
}

export function applyTypoPenalty(kind: MatchKind, score: number): number {
  return kind === 'typo' ? score - TYPO_PENALTY : score;
}

/** Packs the tie-breakers into decimal digits, the most significant first. Lower wins. */
export function calculateTieRank(
  kind: MatchKind,
  sourceRank: number,
  isAtStart: boolean,
): number {
  return (
    (kind === 'exact' ? 0 : 1_000_000) +
    sourceRank * 100 +
    KIND_RANKS[kind] * 10 +
    (isAtStart ? 0 : 1)
  );
}

export function compareCandidates(
  a: Candidate<SearchItem>,
  b: Candidate<SearchItem>,
): number {
  return (
    b.score - a.score ||
    a.tieRank - b.tieRank ||
    compareItems(a.entry.item, b.entry.item)
  );
}
