import type { RankingMode } from '../../model/usage';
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
import { createTitlePrefixMatcher } from './title-prefix-matcher';
import { allowsTypo, createTypoMatcher } from './typo-matcher';

/**
 * The matchers in tiers, best first. An entry's match is that of the first matcher that
 * accepts it. Within a tier, source priority decides before the matchers' order does.
 */
export function createMatcherTiers(
  query: Query,
  options: MatchingOptions,
  mode: RankingMode,
): Matcher[][] {
  const mayBeInitials = options.initials && query.text === query.compactText;
  const maySkipWords = mayBeInitials && query.text.length > 1;
  const tiers = [
    [createExactMatcher(query)],
    [
      // Keeps another title's initials from displacing a title while it is typed.
      mode === 'recency' &&
        query.compactText !== '' &&
        createTitlePrefixMatcher(query),
      mayBeInitials && createConsecutiveInitialsMatcher(query),
      maySkipWords && createSkippingInitialsMatcher(query),
    ],
    // A single letter that starts a word is an initial already.
    [(!mayBeInitials || maySkipWords) && createPrefixMatcher(query)],
    [
      options.substring && createSubstringMatcher(query),
      query.phoneNumber !== undefined &&
        createPhoneNumberMatcher(query.phoneNumber),
      maySkipWords && createScatteredInitialsMatcher(query),
    ],
    [options.typos && allowsTypo(query) && createTypoMatcher(query)],
  ];
  return tiers.map(tier => tier.filter(matcher => matcher !== false));
}
