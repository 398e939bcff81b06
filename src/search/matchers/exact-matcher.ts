import { createCharacterMask } from '../character-mask';
import { createWholeTextKey, listWordPrefixKeys } from '../index-keys';
import type { Query } from '../query';
import { matchFields, type FieldMatcher, type Matcher } from './matcher';

/** Matches a whole title or keyword. */
export function createExactMatcher(query: Query): Matcher {
  const { text, firstLetter } = query;
  const matchField: FieldMatcher = field =>
    field.text === text ? [{ start: 0, end: text.length }] : undefined;
  return {
    kind: 'exact',
    titlePrefix: firstLetter,
    condition: {
      keys: [createWholeTextKey(text), ...listWordPrefixKeys(query)],
    },
    initialsMask: createCharacterMask(firstLetter),
    matchEntry: entry => matchFields(entry, matchField),
  };
}
