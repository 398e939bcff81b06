import { CharacterType } from '../character-folding';
import type { Field } from '../field';
import { listCharacterKeys, listSubstringKeys } from '../index-keys';
import type { Query } from '../query';
import type { TextRange } from '../types';
import { matchFields, type FieldMatcher, type Matcher } from './matcher';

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

export function findSubstring(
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

/** Matches a substring, also of the text without its separators. */
export function createSubstringMatcher(query: Query): Matcher {
  const { text, compactText } = query;
  const matchField: FieldMatcher = field => findSubstring(field, query);
  return {
    kind: 'substring',
    condition: {
      keys: compactText
        ? listSubstringKeys(compactText)
        : listCharacterKeys(text),
    },
    titlePrefix: compactText,
    initialsMask: 0,
    matchEntry: entry => matchFields(entry, matchField),
  };
}
