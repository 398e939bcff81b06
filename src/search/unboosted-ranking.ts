/* eslint-disable no-bitwise -- The mask tests are inline because a call costs more than they do. */
import {
  applyTypoPenalty,
  calculateTieRank,
  mergeCandidates,
  type Candidate,
} from './candidate';
import { createCharacterMask } from './character-mask';
import type { Entry } from './entry';
import { createTitlePrefixKey } from './index-keys';
import {
  isMatchAtStart,
  MATCH_WEIGHTS,
  type Matcher,
  type MatchKind,
} from './matchers/matcher';
import type { PostingList } from './posting-lists';
import { getPostingList } from './posting-selection';
import { isExpired, type ScopedSource } from './ranking-scope';
import { getPostings, type Search } from './search';
import { NO_TEMPLATE } from './title-templates';
import type { SearchItem } from './types';

/** One pass over a source, whose matches all have the same score and tie rank. */
interface Scan<Item extends SearchItem> {
  source: ScopedSource<Item>;
  matcher: Matcher;
  /** The tier's preceding matchers, whose scans may have stopped before an entry of theirs. */
  precedingMatchers: readonly Matcher[];
  isAtStart: boolean;
}

function getUnboostedScore(kind: MatchKind): number {
  return applyTypoPenalty(kind, MATCH_WEIGHTS[kind]);
}

function selectScanPostings<Item extends SearchItem>(
  search: Search<Item>,
  { source, matcher, isAtStart }: Scan<Item>,
): PostingList {
  const postings = getPostings(search, source, matcher);
  if (!isAtStart) {
    return postings;
  }
  const titlePostings = getPostingList(
    source.postingLists,
    createTitlePrefixKey(matcher.titlePrefix),
  );
  return titlePostings.length < postings.length ? titlePostings : postings;
}

function isMatchedByAny(matchers: readonly Matcher[], entry: Entry): boolean {
  return (
    matchers.length > 0 &&
    matchers.some(({ matchEntry }) => matchEntry(entry) !== undefined)
  );
}

/** Returns the first `maxCount` matches that are not in `matchedEntries`, and adds them to it. */
function runScan<Item extends SearchItem>(
  search: Search<Item>,
  scan: Scan<Item>,
  maxCount: number,
  matchedEntries: Set<Entry<Item>>,
): Candidate<Item>[] {
  const { source, matcher, precedingMatchers, isAtStart } = scan;
  const { characterMask } = search;
  const { firstLetter, hasDigit } = search.query;
  const { now } = search.context;
  const { entries, characterMasks, initialsMasks, templateIds } = source;
  const { kind, matchEntry } = matcher;
  const initialsMask =
    matcher.initialsMask | (isAtStart ? createCharacterMask(firstLetter) : 0);
  const score = getUnboostedScore(kind);
  const tieRank = calculateTieRank(kind, source.rank, isAtStart);
  const isTypo = kind === 'typo';
  const postings = selectScanPostings(search, scan);
  const { length } = postings;
  const candidates: Candidate<Item>[] = [];
  const rejectedTemplateIds = new Set<number>();
  for (let index = 0; index < length; index++) {
    const entryIndex = postings[index];
    const missingMask = characterMask & ~characterMasks[entryIndex];
    if (
      (isTypo ? missingMask & (missingMask - 1) : missingMask) ||
      initialsMask & ~initialsMasks[entryIndex]
    ) {
      continue;
    }
    const templateId = hasDigit ? NO_TEMPLATE : templateIds[entryIndex];
    if (templateId !== NO_TEMPLATE && rejectedTemplateIds.has(templateId)) {
      continue;
    }
    const entry = entries[entryIndex];
    if (
      (isAtStart && entry.firstLetter !== firstLetter) ||
      matchedEntries.has(entry)
    ) {
      continue;
    }
    const match = matchEntry(entry);
    if (
      match === undefined ||
      (isAtStart && !isMatchAtStart(entry, match, firstLetter)) ||
      isMatchedByAny(precedingMatchers, entry)
    ) {
      rejectedTemplateIds.add(templateId);
    } else if (
      !source.boostedOrHidden.has(entryIndex) &&
      !isExpired(entry.item, now)
    ) {
      matchedEntries.add(entry);
      candidates.push({ entry, kind, match, score, tieRank });
      if (candidates.length === maxCount) {
        break;
      }
    }
  }
  return candidates;
}

/** How many of the sorted `candidates` precede every match of `scan`. */
function countBetterCandidates<Item extends SearchItem>(
  candidates: readonly Candidate<Item>[],
  { source, matcher: { kind }, isAtStart }: Scan<Item>,
): number {
  const tieRank = calculateTieRank(kind, source.rank, isAtStart);
  let count = candidates.length;
  while (count > 0 && candidates[count - 1].tieRank >= tieRank) {
    count--;
  }
  return count;
}

/** The best `limit` matches of one tier in one source. They all have the same score. */
function scanTier<Item extends SearchItem>(
  search: Search<Item>,
  source: ScopedSource<Item>,
  tier: readonly Matcher[],
  limit: number,
  matchedEntries: Set<Entry<Item>>,
): Candidate<Item>[] {
  let candidates: Candidate<Item>[] = [];
  for (const matcher of tier) {
    if (getPostings(search, source, matcher).length === 0) {
      continue;
    }
    const precedingMatchers = tier.slice(0, tier.indexOf(matcher));
    for (const isAtStart of [true, false]) {
      const scan = { source, matcher, precedingMatchers, isAtStart };
      const maxCount = limit - countBetterCandidates(candidates, scan);
      if (maxCount > 0) {
        const matches = runScan(search, scan, maxCount, matchedEntries);
        candidates = mergeCandidates(candidates, matches, limit);
      }
    }
  }
  return candidates;
}

/**
 * The best matches among items without usage or a pin, best first. They score their match
 * weight, so visiting them in the order of the tie-breakers can stop at the limit. The
 * sorted `boosted` candidates that score more count towards it.
 */
export function findUnboostedCandidates<Item extends SearchItem>(
  search: Search<Item>,
  boosted: readonly Candidate<Item>[],
): Candidate<Item>[] {
  const candidates: Candidate<Item>[] = [];
  const matchedEntries = new Set<Entry<Item>>();
  let betterCount = 0;
  for (const tier of search.tiers.filter(({ length }) => length > 0)) {
    const score = getUnboostedScore(tier[0].kind);
    while (betterCount < boosted.length && boosted[betterCount].score > score) {
      betterCount++;
    }
    for (const source of search.scope.sources) {
      const limit = search.context.limit - betterCount - candidates.length;
      if (limit <= 0) {
        return candidates;
      }
      candidates.push(...scanTier(search, source, tier, limit, matchedEntries));
    }
  }
  return candidates;
}
