import { createCharacterMask } from './character-mask';
import { createMatcherTiers } from './matchers/create-matchers';
import type { Matcher } from './matchers/matcher';
import { getRequiredDigits } from './phone-number';
import type { PostingList } from './posting-lists';
import { selectPostings } from './posting-selection';
import type { Query } from './query';
import type { RankingScope, ScopedSource } from './ranking-scope';
import type { RankingContext, SearchItem } from './types';

/** The inputs of one keystroke's ranking. */
export interface Search<Item extends SearchItem> {
  query: Query;
  scope: RankingScope<Item>;
  context: RankingContext;
  tiers: readonly Matcher[][];
  /** Bits of an entry's character mask that every literal match has. A typo may lack one. */
  characterMask: number;
  /** By source rank. Both passes over a source need the same postings. */
  postingsByMatcher: readonly Map<Matcher, PostingList>[];
}

export function createSearch<Item extends SearchItem>(
  query: Query,
  scope: RankingScope<Item>,
  context: RankingContext,
): Search<Item> {
  const { phoneNumber, compactText } = query;
  return {
    query,
    scope,
    context,
    postingsByMatcher: scope.sources.map(() => new Map()),
    tiers: createMatcherTiers(query, context.matching),
    characterMask: createCharacterMask(
      phoneNumber ? getRequiredDigits(phoneNumber) : compactText,
    ),
  };
}

export function getPostings<Item extends SearchItem>(
  search: Search<Item>,
  source: ScopedSource<Item>,
  matcher: Matcher,
): PostingList {
  const selected = search.postingsByMatcher[source.rank];
  let postings = selected.get(matcher);
  if (postings === undefined) {
    postings = selectPostings(source.postingLists, matcher.condition);
    selected.set(matcher, postings);
  }
  return postings;
}
