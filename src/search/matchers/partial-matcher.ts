import { CharacterType } from '../character-folding';
import type { Entry } from '../entry';
import type { Field } from '../field';
import {
  addCharacterKeys,
  addTrigramKeys,
  listInitialsKeys,
} from '../index-keys';
import { matchesPhoneNumber, MIN_PHONE_DIGIT_COUNT } from '../phone-number';
import type { Query } from '../query';
import type { MatchingOptions, TextRange } from '../types';
import { findSkippingInitials, isLongField } from './initials-matchers';
import {
  matchFields,
  MatchWeight,
  type FieldMatcher,
  type Match,
  type Matcher,
} from './matcher';

const PHONE_NUMBER_MATCH: Match = { field: undefined, ranges: [] };

/** Converts an offset in `compactText` to the offset of the same unit in `text`. */
function expandOffset({ types }: Field, compactOffset: number): number {
  let offset = compactOffset;
  let separatorOffset = types.indexOf(CharacterType.separator);
  while (separatorOffset >= 0 && separatorOffset <= offset) {
    offset++;
    separatorOffset = types.indexOf(
      CharacterType.separator,
      separatorOffset + 1,
    );
  }
  return offset;
}

function findSubstring(
  field: Field,
  { text, joinedText }: Query,
): TextRange[] | undefined {
  const start = field.text.indexOf(text);
  if (start >= 0) {
    return [{ start, end: start + text.length }];
  }
  const compactStart = field.compactText.indexOf(joinedText);
  if (compactStart < 0 || joinedText === '') {
    return undefined;
  }
  return [
    {
      start: expandOffset(field, compactStart),
      end: expandOffset(field, compactStart + joinedText.length - 1) + 1,
    },
  ];
}

function listKeySets(query: Query, options: MatchingOptions): number[][] {
  const { text, compactText, joinedText, phoneNumber } = query;
  const keySets: number[][] = [];
  if (options.substring) {
    const trigramKeys = addTrigramKeys([], compactText);
    keySets.push(
      trigramKeys.length > 0
        ? trigramKeys
        : addCharacterKeys([], joinedText || text),
    );
  }
  if (options.initials) {
    keySets.push(listInitialsKeys(text));
  }
  if (phoneNumber !== undefined) {
    const lastDigits = phoneNumber.digits.slice(-MIN_PHONE_DIGIT_COUNT);
    keySets.push(addTrigramKeys([], lastDigits));
  }
  return keySets;
}

/** Matches a substring, scattered initials of a long title, or a phone number. */
export function createPartialMatcher(
  query: Query,
  options: MatchingOptions,
): Matcher {
  const { text, phoneNumber } = query;
  const matchField: FieldMatcher = field =>
    (options.substring ? findSubstring(field, query) : undefined) ??
    (options.initials && isLongField(field)
      ? findSkippingInitials(field, text)
      : undefined);
  const matchPhoneNumber = ({ phoneNumbers }: Entry): Match | undefined =>
    phoneNumber !== undefined &&
    phoneNumbers.some(stored => matchesPhoneNumber(stored, phoneNumber))
      ? PHONE_NUMBER_MATCH
      : undefined;
  return {
    kind: 'partial',
    weight: MatchWeight.partial,
    keySets: listKeySets(query, options),
    initialsMask: 0,
    matchEntry: entry =>
      matchFields(entry, matchField) ?? matchPhoneNumber(entry),
  };
}
