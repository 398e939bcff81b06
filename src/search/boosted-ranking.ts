/* eslint-disable no-bitwise -- The mask tests are inline because a call costs more than they do. */
import {
  applyTypoPenalty,
  calculateTieRank,
  canTypoReach,
  type Candidate,
} from './candidate';
import { createCharacterMask } from './character-mask';
import {
  isMatchAtStart,
  MATCH_WEIGHTS,
  type Matcher,
} from './matchers/matcher';
import { startsWithSeparator, type Query } from './query';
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

/**
 * Without the query's first letter among its initials and learned queries, an entry is
 * unrelated: it has neither a related launch nor a match better than a substring.
 */
function createRelatedMask(query: Query): number {
  return startsWithSeparator(query)
    ? 0
    : createCharacterMask(query.firstLetter);
}

/** The related boosted entries that have the query's characters. */
function listRelatedContenders<Item extends SearchItem>(
  { query, characterMask }: Search<Item>,
  boostedEntries: readonly BoostedEntry<Item>[],
): BoostedEntry<Item>[] {
  const relatedMask = createRelatedMask(query);
  const contenders: BoostedEntry<Item>[] = [];
  const { length } = boostedEntries;
  for (let index = 0; index < length; index++) {
    const boosted = boostedEntries[index];
    if (
      !(relatedMask & ~boosted.relatedMask) &&
      !(characterMask & ~boosted.characterMask)
    ) {
      contenders.push(boosted);
    }
  }
  return contenders;
}

/** The boosted entries that could reach `minScore` with a typo, or though they are unrelated. */
function listRemainingContenders<Item extends SearchItem>(
  { query, characterMask }: Search<Item>,
  boostedEntries: readonly BoostedEntry<Item>[],
  minScore: number,
): BoostedEntry<Item>[] {
  const relatedMask = createRelatedMask(query);
  const minUnrelatedBonus = minScore - MATCH_WEIGHTS.substring;
  const allowsTypos = canTypoReach(minScore);
  const contenders: BoostedEntry<Item>[] = [];
  const { length } = boostedEntries;
  for (let index = 0; index < length; index++) {
    const boosted = boostedEntries[index];
    // The entries are sorted by this bonus.
    if (boosted.maxUnrelatedBonus < minUnrelatedBonus) {
      break;
    }
    const missingMask = characterMask & ~boosted.characterMask;
    if (
      allowsTypos
        ? !(missingMask & (missingMask - 1))
        : !missingMask && relatedMask & ~boosted.relatedMask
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

/** One pass over the boosted entries. */
interface Pass<Item extends SearchItem> {
  listContenders: (source: ScopedSource<Item>) => BoostedEntry<Item>[];
  /** Skips entries that lack these bits in their `relatedMask`. */
  relatedMask: number;
  minScore: number;
}

/** Returns the matches that are not in `matchedEntries`, unsorted, and adds them to it. */
function runPass<Item extends SearchItem>(
  search: Search<Item>,
  { listContenders, relatedMask, minScore }: Pass<Item>,
  matchedEntries: Set<BoostedEntry<Item>>,
): Candidate<Item>[] {
  const { query, context } = search;
  const calculateScore = createScorer(context.mode, query, context.now);
  const matchers = search.tiers
    .flat()
    .filter(({ kind }) => kind !== 'typo' || canTypoReach(minScore));
  const candidates: Candidate<Item>[] = [];
  for (const source of search.scope.sources) {
    const contenders = listContenders(source);
    for (const matcher of contenders.length > 0 ? matchers : []) {
      const { kind, initialsMask, matchEntry } = matcher;
      const narrowed = narrowContenders(search, source, matcher, contenders);
      for (let index = 0; index < narrowed.length; index++) {
        const boosted = narrowed[index];
        if (
          initialsMask & ~boosted.initialsMask ||
          relatedMask & ~boosted.relatedMask ||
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

/** The literal matches among related items with usage or a pin, unsorted. */
export function findRelatedCandidates<Item extends SearchItem>(
  search: Search<Item>,
  matchedEntries: Set<BoostedEntry<Item>>,
): Candidate<Item>[] {
  return runPass(
    search,
    {
      listContenders: source =>
        listRelatedContenders(search, source.boostedEntries),
      relatedMask: createRelatedMask(search.query),
      // Every literal match reaches this, and no typo does.
      minScore: 0,
    },
    matchedEntries,
  );
}

/** The other matches among items with usage or a pin that score at least `minScore`, unsorted. */
export function findRemainingCandidates<Item extends SearchItem>(
  search: Search<Item>,
  minScore: number,
  matchedEntries: Set<BoostedEntry<Item>>,
): Candidate<Item>[] {
  return runPass(
    search,
    {
      listContenders: source =>
        listRemainingContenders(search, source.boostedEntries, minScore),
      relatedMask: 0,
      minScore,
    },
    matchedEntries,
  );
}
