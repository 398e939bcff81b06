/* eslint-disable no-bitwise -- The mask tests are inline because a call costs more than they do. */
import {
  applyTypoPenalty,
  calculateTieRank,
  type Candidate,
} from './candidate';
import { createCharacterMask } from './character-mask';
import {
  isMatchAtStart,
  MATCH_WEIGHTS,
  type Matcher,
} from './matchers/matcher';
import { startsWithSeparator } from './query';
import {
  isExpired,
  type BoostedEntry,
  type ScopedSource,
} from './ranking-scope';
import { createScorer } from './scoring';
import { getPostings, type Search } from './search';
import type { SearchItem } from './types';

/** Running a matcher on an entry costs about as much as reading this many postings. */
const POSTINGS_PER_MATCH_ATTEMPT = 12;

/** The boosted entries that have the query's characters and could reach `minScore`. */
function listContenders<Item extends SearchItem>(
  { query, characterMask }: Search<Item>,
  boostedEntries: readonly BoostedEntry<Item>[],
  minScore: number,
): BoostedEntry<Item>[] {
  // Without this letter among its initials and learned queries, an entry has neither a
  // related launch nor a match better than a substring.
  const firstLetterMask = startsWithSeparator(query)
    ? 0
    : createCharacterMask(query.firstLetter);
  const minUnrelatedBonus = minScore - MATCH_WEIGHTS.substring;
  const allowsTypos = minScore < 0;
  const contenders: BoostedEntry<Item>[] = [];
  const { length } = boostedEntries;
  for (let index = 0; index < length; index++) {
    const boosted = boostedEntries[index];
    const missingMask = characterMask & ~boosted.characterMask;
    if (
      !(allowsTypos ? missingMask & (missingMask - 1) : missingMask) &&
      (!(firstLetterMask & ~boosted.relatedMask) ||
        boosted.maxUnrelatedBonus >= minUnrelatedBonus)
    ) {
      contenders.push(boosted);
    }
  }
  return contenders;
}

/** Returns the boosted entries of the matcher's postings, if that is the cheaper list. */
function narrowContenders<Item extends SearchItem>(
  search: Search<Item>,
  source: ScopedSource<Item>,
  matcher: Matcher,
  contenders: BoostedEntry<Item>[],
): BoostedEntry<Item>[] {
  const { boostedOrHidden } = source;
  const postings = getPostings(search, source, matcher);
  const { length } = postings;
  if (length > contenders.length * POSTINGS_PER_MATCH_ATTEMPT) {
    return contenders;
  }
  const narrowed: BoostedEntry<Item>[] = [];
  for (let index = 0; index < length; index++) {
    const boosted = boostedOrHidden.get(postings[index]);
    if (boosted !== undefined) {
      narrowed.push(boosted);
    }
  }
  return narrowed;
}

/**
 * The matches among items with usage or a pin that score at least `minScore`, unsorted.
 * Their scores depend on the query, so each contender is scored.
 */
export function findBoostedCandidates<Item extends SearchItem>(
  search: Search<Item>,
  minScore: number,
): Candidate<Item>[] {
  const { query, context } = search;
  const calculateScore = createScorer(context.mode, query, context.now);
  const matchers = search.tiers
    .flat()
    .filter(({ kind }) => kind !== 'typo' || minScore < 0);
  const candidates: Candidate<Item>[] = [];
  const matchedEntries = new Set<BoostedEntry<Item>>();
  for (const source of search.scope.sources) {
    const contenders = listContenders(search, source.boostedEntries, minScore);
    for (const matcher of contenders.length > 0 ? matchers : []) {
      const { kind, initialsMask, matchEntry } = matcher;
      const narrowed = narrowContenders(search, source, matcher, contenders);
      for (let index = 0; index < narrowed.length; index++) {
        const boosted = narrowed[index];
        if (
          initialsMask & ~boosted.initialsMask ||
          matchedEntries.has(boosted)
        ) {
          continue;
        }
        const { entry } = boosted;
        const match = matchEntry(entry);
        if (match === undefined) {
          continue;
        }
        matchedEntries.add(boosted);
        const isAtStart = isMatchAtStart(entry, match, query.firstLetter);
        const score = applyTypoPenalty(
          kind,
          calculateScore(boosted, kind, isAtStart),
        );
        if (score >= minScore && !isExpired(entry.item, context.now)) {
          const tieRank = calculateTieRank(kind, source.rank, isAtStart);
          candidates.push({ entry, kind, match, score, tieRank });
        }
      }
    }
  }
  return candidates;
}
