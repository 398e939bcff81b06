import { toTextRange, type Field } from '../field';
import { findFlagOffset, startsWithRegionalIndicator } from '../flags';
import { listSubstringKeys, listSymbolKeys } from '../index-keys';
import { OPTIONAL_SEPARATORS, type Query } from '../query';
import type { TextRange } from '../types';
import { matchFields, type FieldMatcher, type Matcher } from './matcher';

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
  return [toTextRange(field, compactStart, joinedText.length)];
}

function findFlagSubstring(
  field: Field,
  { text }: Query,
): TextRange[] | undefined {
  const start = findFlagOffset(field.text, text);
  return start >= 0 ? [{ start, end: start + text.length }] : undefined;
}

/** Matches a substring, also of the text without its separators. */
export function createSubstringMatcher(query: Query): Matcher {
  const { text, compactText } = query;
  const findRanges = startsWithRegionalIndicator(text)
    ? findFlagSubstring
    : findSubstring;
  const matchField: FieldMatcher = field => findRanges(field, query);
  return {
    kind: 'substring',
    condition: {
      keys: [
        ...listSubstringKeys(compactText || text),
        ...listSymbolKeys(query, OPTIONAL_SEPARATORS),
      ],
    },
    titlePrefix: compactText,
    initialsMask: 0,
    matchEntry: entry => matchFields(entry, matchField),
  };
}
