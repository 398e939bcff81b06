import { listPhoneDigitKeys } from '../index-keys';
import {
  getRequiredDigits,
  matchesPhoneNumber,
  type PhoneNumber,
} from '../phone-number';
import type { Match, Matcher } from './matcher';

const PHONE_NUMBER_MATCH: Match = { field: undefined, ranges: [] };

export function createPhoneNumberMatcher(typed: PhoneNumber): Matcher {
  return {
    kind: 'phoneNumber',
    condition: { keys: listPhoneDigitKeys(getRequiredDigits(typed)) },
    titlePrefix: '',
    initialsMask: 0,
    matchEntry: ({ phoneNumbers }) =>
      phoneNumbers.length > 0 &&
      phoneNumbers.some(stored => matchesPhoneNumber(stored, typed))
        ? PHONE_NUMBER_MATCH
        : undefined,
  };
}
