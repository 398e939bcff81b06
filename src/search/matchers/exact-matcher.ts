import { createCharacterMask } from '../character-mask';
import { createWholeTextKey } from '../index-keys';
import type { Query } from '../query';
import { matchFields, type FieldMatcher, type Matcher } from './matcher';

/** Matches a whole title or keyword. */
export function createExactMatcher({ text, firstLetter }: Query): Matcher {
  const matchField: FieldMatcher = field =>
    field.text === text ? [{ start: 0, end: text.length }] : undefined;
  return {
    kind: 'exact',
    titlePrefix: firstLetter,
    condition: { keys: [createWholeTextKey(text)] },
    initialsMask: createCharacterMask(firstLetter),
    matchEntry: entry => matchFields(entry, matchField),
  };
}
