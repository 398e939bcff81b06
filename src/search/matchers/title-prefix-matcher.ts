import { createCharacterMask } from '../character-mask';
import { createTitlePrefixKey, listSubstringKeys } from '../index-keys';
import type { Query } from '../query';
import { matchFields, type FieldMatcher, type Matcher } from './matcher';
import { findSubstring } from './substring-matcher';

/** Matches the title's start, with or without separators. `compactText` must not be empty. */
export function createTitlePrefixMatcher(query: Query): Matcher {
  const { compactText, firstLetter } = query;
  const matchField: FieldMatcher = field =>
    field.role !== 'keyword' && field.compactText.startsWith(compactText)
      ? findSubstring(field, query)
      : undefined;
  return {
    kind: 'titlePrefix',
    condition: {
      keys: [
        createTitlePrefixKey(compactText),
        ...listSubstringKeys(compactText),
      ],
    },
    titlePrefix: compactText,
    initialsMask: createCharacterMask(firstLetter),
    matchEntry: entry => matchFields(entry, matchField),
  };
}
