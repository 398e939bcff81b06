import type { Query } from '../query';
import type { MatchingOptions } from '../types';
import { createExactMatcher } from './exact-matcher';
import {
  createConsecutiveInitialsMatcher,
  createScatteredInitialsMatcher,
  createSkippingInitialsMatcher,
} from './initials-matchers';
import type { Matcher } from './matcher';
import { createPhoneNumberMatcher } from './phone-number-matcher';
import { createPrefixMatcher } from './prefix-matcher';
import { createSubstringMatcher } from './substring-matcher';
import { createTypoMatchers } from './typo-matcher';

/**
 * The matchers in tiers of equal weight, best first. An entry's match is that of the first
 * matcher that accepts it.
 */
export function createMatcherTiers(
  query: Query,
  options: MatchingOptions,
): Matcher[][] {
  const initials = options.initials ? query.initials : '';
  const tiers = [
    [createExactMatcher(query)],
    [
      initials.length > 0 && createConsecutiveInitialsMatcher(initials),
      initials.length > 1 && createSkippingInitialsMatcher(initials),
    ],
    // A single letter that starts a word is an initial already.
    [initials.length !== 1 && createPrefixMatcher(query)],
    [
      options.substring && createSubstringMatcher(query),
      query.phoneNumber !== undefined &&
        createPhoneNumberMatcher(query.phoneNumber),
      initials.length > 1 && createScatteredInitialsMatcher(initials),
    ],
    options.typos ? createTypoMatchers(query) : [],
  ];
  return tiers.map(tier => tier.filter(matcher => matcher !== false));
}
