/* eslint-disable no-bitwise -- The mask tests are inline because a call costs more than they do. */
import {
  applyTypoPenalty,
  calculateTieRank,
  type Candidate,
} from './candidate';
import type { Entry } from './entry';
import { createTitlePrefixKey } from './index-keys';
import {
  isMatchAtStart,
  MATCH_WEIGHTS,
  type Matcher,
} from './matchers/matcher';
import type { PostingList } from './posting-lists';
import { selectPostings } from './posting-selection';
import { isExpired, type ScopedSource } from './ranking-scope';
import { getPostings, type Search } from './search';
import type { SearchItem } from './types';

interface Scan<Item extends SearchItem> {
  search: Search<Item>;
  source: ScopedSource<Item>;
  matcher: Matcher;
  candidates: Candidate<Item>[];
  matchedEntries: Set<Entry<Item>>;
}

/** Adds matches in the order of `postings` until the limit is reached. */
function scanPostings<Item extends SearchItem>(
  { search, source, matcher, candidates, matchedEntries }: Scan<Item>,
  postings: PostingList,
  isAtStart: boolean,
): void {
  const { characterMask } = search;
  const { firstLetter } = search.query;
  const { boostedOrHidden } = search.scope;
  const { now, limit } = search.context;
  const { entries } = source;
  const { kind, initialsMask, matchEntry } = matcher;
  const score = applyTypoPenalty(kind, MATCH_WEIGHTS[kind]);
  const tieRank = calculateTieRank(kind, source.rank, isAtStart);
  const isTypo = kind === 'typo';
  const end = candidates.length < limit ? postings.length : 0;
  for (let index = 0; index < end; index++) {
    const entry = entries[postings[index]];
    if (
      (isAtStart && entry.firstLetter !== firstLetter) ||
      initialsMask & ~entry.initialsMask
    ) {
      continue;
    }
    const missingMask = characterMask & ~entry.characterMask;
    if (
      (isTypo ? missingMask & (missingMask - 1) : missingMask) ||
      matchedEntries.has(entry)
    ) {
      continue;
    }
    const match = matchEntry(entry);
    if (
      match !== undefined &&
      (!isAtStart || isMatchAtStart(entry, match, firstLetter)) &&
      !boostedOrHidden.has(entry) &&
      !isExpired(entry.item, now)
    ) {
      matchedEntries.add(entry);
      candidates.push({ entry, match, score, tieRank });
      if (candidates.length === limit) {
        return;
      }
    }
  }
}

/** Scans for matches at the start of a title, then for the others. */
function scanSource<Item extends SearchItem>(scan: Scan<Item>): void {
  const { search, source, matcher } = scan;
  const postings = getPostings(search, source, matcher);
  if (postings.length === 0) {
    return;
  }
  const titlePostings = selectPostings(source.postingLists, {
    keys: [createTitlePrefixKey(matcher.titlePrefix)],
  });
  scanPostings(
    scan,
    titlePostings.length < postings.length ? titlePostings : postings,
    true,
  );
  scanPostings(scan, postings, false);
}

/**
 * The best matches among items without usage or a pin, best first. They score their match
 * weight, so visiting them in the order of the tie-breakers can stop at the limit.
 */
export function findUnboostedCandidates<Item extends SearchItem>(
  search: Search<Item>,
): Candidate<Item>[] {
  const candidates: Candidate<Item>[] = [];
  const matchedEntries = new Set<Entry<Item>>();
  for (const matchers of search.tiers) {
    for (const source of search.scope.sources) {
      for (const matcher of matchers) {
        if (candidates.length >= search.context.limit) {
          return candidates;
        }
        scanSource({ search, source, matcher, candidates, matchedEntries });
      }
    }
  }
  return candidates;
}
