/* eslint-disable no-bitwise -- The mask tests are inline because a call costs more than they do. */
import { compareCandidates, type Candidate } from './candidate';
import { createCharacterMask } from './character-mask';
import { createMatcherTiers } from './matchers/create-matchers';
import { isMatchAtStart, type Matcher } from './matchers/matcher';
import { MIN_PHONE_DIGIT_COUNT } from './phone-number';
import { selectPostingLists, type PostingList } from './posting-lists';
import type { Query } from './query';
import { isExpired, type RankingScope } from './ranking-scope';
import { createScorer } from './scoring';
import type { RankingContext, SearchItem } from './types';

/** The state of one search. */
interface Search<Item extends SearchItem> {
  query: Query;
  scope: RankingScope<Item>;
  context: RankingContext;
  tiers: readonly Matcher[][];
  /** Bits of `characterMask` that every literal match has. A typo may lack one. */
  characterMask: number;
  candidates: Candidate<Item>[];
  matchedIds: Set<string>;
}

/** Adds the best `maxCount` matches in `postingList`, and possibly some others. */
function scanPostingList<Item extends SearchItem>(
  search: Search<Item>,
  postingList: PostingList,
  matcher: Matcher,
  sourceRank: number,
  maxCount: number,
): void {
  const { scope, context, characterMask, candidates, matchedIds } = search;
  const { firstLetter } = search.query;
  const { entries } = scope.sourceIndexes[sourceRank];
  const { kind, weight: score, initialsMask, matchEntry } = matcher;
  const allowsMissingBit = kind === 'typo';
  const { length } = postingList;
  let atStartCount = 0;
  let matchCount = 0;
  for (let index = 0; index < length && atStartCount < maxCount; index++) {
    const entry = entries[postingList[index]];
    // With enough matches, only one at the start of a title can still rank higher.
    if (matchCount >= maxCount && entry.firstLetter !== firstLetter) {
      continue;
    }
    const missingMask = characterMask & ~entry.characterMask;
    if (
      (allowsMissingBit ? missingMask & (missingMask - 1) : missingMask) ||
      initialsMask & ~entry.initialsMask
    ) {
      continue;
    }
    const match = matchEntry(entry);
    if (match === undefined) {
      continue;
    }
    const { item } = entry;
    if (
      matchedIds.has(item.id) ||
      scope.boostedOrHiddenIds.has(item.id) ||
      isExpired(item, context.now)
    ) {
      continue;
    }
    const isAtStart = isMatchAtStart(entry, match, firstLetter);
    if (isAtStart || matchCount < maxCount) {
      matchedIds.add(item.id);
      candidates.push({ entry, match, kind, isAtStart, score, sourceRank });
      matchCount++;
      atStartCount += isAtStart ? 1 : 0;
    }
  }
}

/**
 * Items without a boost score their match weight, so visiting tiers, sources and matchers
 * in order finds them best first. Returns the score that a boosted item needs to compete.
 */
function addUnboostedCandidates<Item extends SearchItem>(
  search: Search<Item>,
): number {
  const { scope, context, tiers, candidates } = search;
  for (const matchers of tiers) {
    for (let rank = 0; rank < scope.sourceIndexes.length; rank++) {
      const { postingLists } = scope.sourceIndexes[rank];
      for (const matcher of matchers) {
        const maxCount = context.limit - candidates.length;
        for (const list of selectPostingLists(postingLists, matcher.keySets)) {
          scanPostingList(search, list, matcher, rank, maxCount);
        }
        if (candidates.length >= context.limit) {
          return matcher.weight;
        }
      }
    }
  }
  return 0;
}

/** Boosted items are few, and their scores depend on the query, so all are checked. */
function addBoostedCandidates<Item extends SearchItem>(
  { query, scope, context, tiers, characterMask, candidates }: Search<Item>,
  minScore: number,
): void {
  const matchers = tiers.flat();
  const typoMatchers = matchers.filter(matcher => matcher.kind === 'typo');
  const calculateScore = createScorer(context.mode, query, context.now);
  const { boostedEntries } = scope;
  for (let index = 0; index < boostedEntries.length; index++) {
    const boosted = boostedEntries[index];
    const { entry } = boosted;
    const missingMask = characterMask & ~entry.characterMask;
    if (missingMask & (missingMask - 1)) {
      continue;
    }
    const applicable = missingMask === 0 ? matchers : typoMatchers;
    for (
      let matcherIndex = 0;
      matcherIndex < applicable.length;
      matcherIndex++
    ) {
      const matcher = applicable[matcherIndex];
      const match =
        matcher.initialsMask & ~entry.initialsMask
          ? undefined
          : matcher.matchEntry(entry);
      if (match !== undefined) {
        const isAtStart = isMatchAtStart(entry, match, query.firstLetter);
        const score = calculateScore(boosted, matcher.weight, isAtStart);
        if (score >= minScore && !isExpired(entry.item, context.now)) {
          const { sourceRank } = boosted;
          const { kind } = matcher;
          candidates.push({ entry, match, kind, isAtStart, score, sourceRank });
        }
        break;
      }
    }
  }
}

/** The best `context.limit` matches, best first. */
export function rankCandidates<Item extends SearchItem>(
  query: Query,
  scope: RankingScope<Item>,
  context: RankingContext,
): Candidate<Item>[] {
  const search: Search<Item> = {
    query,
    scope,
    context,
    tiers: createMatcherTiers(query, context.matching),
    // A typed country code or trunk prefix need not be in the stored number.
    characterMask: createCharacterMask(
      query.phoneNumber
        ? query.phoneNumber.digits.slice(-MIN_PHONE_DIGIT_COUNT)
        : query.compactText,
    ),
    candidates: [],
    matchedIds: new Set(),
  };
  addBoostedCandidates(search, addUnboostedCandidates(search));
  return search.candidates.sort(compareCandidates).slice(0, context.limit);
}
