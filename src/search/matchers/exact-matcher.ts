import { createCharacterMask } from '../character-mask';
import { getWholeTextKey } from '../index-keys';
import type { Query } from '../query';
import {
  matchFields,
  MatchWeight,
  type FieldMatcher,
  type Matcher,
} from './matcher';

/** Matches a whole title or keyword. */
export function createExactMatcher({ text, firstLetter }: Query): Matcher {
  const matchField: FieldMatcher = field =>
    field.text === text ? [{ start: 0, end: text.length }] : undefined;
  return {
    kind: 'exact',
    weight: MatchWeight.exact,
    keySets: [[getWholeTextKey(text)]],
    initialsMask: createCharacterMask(firstLetter),
    matchEntry: entry => matchFields(entry, matchField),
  };
}
