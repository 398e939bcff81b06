import type { Query } from '../query';
import type { MatchingOptions } from '../types';
import { createExactMatcher } from './exact-matcher';
import { createInitialsMatchers } from './initials-matchers';
import type { Matcher } from './matcher';
import { createPartialMatcher } from './partial-matcher';
import { createPrefixMatcher } from './prefix-matcher';
import { allowsTypo, createTypoMatcher } from './typo-matcher';

/**
 * The matchers in tiers, best first. An entry's match is that of the first matcher that
 * accepts it. Source priority decides within a tier, before the matchers' order does.
 */
export function createMatcherTiers(
  query: Query,
  options: MatchingOptions,
): Matcher[][] {
  return [
    [createExactMatcher(query)],
    options.initials ? createInitialsMatchers(query) : [],
    [createPrefixMatcher(query)],
    [createPartialMatcher(query, options)],
    options.typos && allowsTypo(query) ? [createTypoMatcher(query)] : [],
  ];
}
