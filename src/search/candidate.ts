import type { Entry } from './entry';
import type { Match, MatchKind } from './matchers/matcher';
import { compareItems } from './source-index';
import type { SearchItem } from './types';

/** Larger than any score, so that a typo scores below 0 and follows every literal match. */
const TYPO_PENALTY = 1000;

/** A matched entry with everything that decides its rank. */
export interface Candidate<Item extends SearchItem> {
  entry: Entry<Item>;
  kind: MatchKind;
  match: Match;
  /** Includes the penalty of a typo. */
  score: number;
  tieRank: number;
}

export function applyTypoPenalty(kind: MatchKind, score: number): number {
  return kind === 'typo' ? score - TYPO_PENALTY : score;
}

export function canTypoReach(minScore: number): boolean {
  return minScore < 0;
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
    (kind === 'consecutiveInitials' ? 0 : 10) +
    (isAtStart ? 0 : 1)
  );
}

function compareCandidates(
  a: Candidate<SearchItem>,
  b: Candidate<SearchItem>,
): number {
  return (
    b.score - a.score ||
    a.tieRank - b.tieRank ||
    compareItems(a.entry.item, b.entry.item)
  );
}

/** The best `limit` candidates, best first. */
export function selectBestCandidates<Item extends SearchItem>(
  candidates: Candidate<Item>[],
  limit: number,
): Candidate<Item>[] {
  if (candidates.length <= limit) {
    return candidates.sort(compareCandidates);
  }
  // A typed array sorts natively, without a call for each comparison.
  const scores = new Float64Array(candidates.map(({ score }) => score)).sort();
  const minScore = scores[scores.length - limit];
  return candidates
    .filter(({ score }) => score >= minScore)
    .sort(compareCandidates)
    .slice(0, limit);
}

/** The best `limit` candidates of two sorted lists. */
export function mergeCandidates<Item extends SearchItem>(
  first: readonly Candidate<Item>[],
  second: readonly Candidate<Item>[],
  limit: number,
): Candidate<Item>[] {
  const merged: Candidate<Item>[] = [];
  let firstIndex = 0;
  let secondIndex = 0;
  while (
    firstIndex < first.length &&
    secondIndex < second.length &&
    merged.length < limit
  ) {
    const takesFirst =
      compareCandidates(first[firstIndex], second[secondIndex]) < 0;
    merged.push(takesFirst ? first[firstIndex++] : second[secondIndex++]);
  }
  return merged
    .concat(first.slice(firstIndex), second.slice(secondIndex))
    .slice(0, limit);
}
