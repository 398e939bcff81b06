import { CharacterType } from './character-folding';
import type { Entry } from './entry';
import { isLongField, type Field } from './field';
import {
  createTitlePrefixKey,
  createWholeTextKey,
  INITIALS_KEY_LENGTH,
  KeyKind,
  MIN_TYPO_KEY_TEXT_LENGTH,
  SCATTERED_INITIALS_KEY_LENGTH,
  TITLE_PREFIX_KEY_LENGTH,
  WEIGHTS,
  WORD_PREFIX_KEY_LENGTH,
} from './index-keys';

// These functions compute the sums of index-keys.ts incrementally, since they dominate indexing.

const [FIRST_WEIGHT, SECOND_WEIGHT, THIRD_WEIGHT] = WEIGHTS;

/** Adds each run of one to three code units. */
function addRunKeys(keys: number[], kind: number, text: string): void {
  let second = 0;
  let third = 0;
  for (let index = text.length - 1; index >= 0; index--) {
    const first = text.charCodeAt(index);
    const unigramKey = kind + first * FIRST_WEIGHT;
    const bigramKey = unigramKey + second * SECOND_WEIGHT;
    keys.push(unigramKey, bigramKey, bigramKey + third * THIRD_WEIGHT);
    third = second;
    second = first;
  }
}

function addSeparatorKeys(keys: number[], { text, types }: Field): void {
  let index = types.indexOf(CharacterType.separator);
  while (index >= 0) {
    keys.push(KeyKind.substring + text.charCodeAt(index) * FIRST_WEIGHT);
    index = types.indexOf(CharacterType.separator, index + 1);
  }
}

/** Adds each prefix of the text at `start`, the longest ones also with each wildcard. */
function addWordPrefixKeys(keys: number[], text: string, start: number): void {
  const length = Math.min(text.length - start, WORD_PREFIX_KEY_LENGTH);
  const terms: number[] = [];
  let key: number = KeyKind.wordPrefix;
  for (let index = 0; index < length; index++) {
    const term = text.charCodeAt(start + index) * WEIGHTS[index];
    key += term;
    keys.push(key);
    if (index + 1 >= MIN_TYPO_KEY_TEXT_LENGTH) {
      for (let wildcardIndex = 0; wildcardIndex < index; wildcardIndex++) {
        keys.push(key - terms[wildcardIndex]);
      }
    }
    terms.push(term);
  }
}

/** Adds each subsequence of `text` that extends `key`, which covers `position` code units. */
function addSubsequenceKeys(
  keys: number[],
  key: number,
  text: string,
  maxLength: number,
  position = 0,
): void {
  for (let index = 0; index < text.length; index++) {
    const extendedKey = key + text.charCodeAt(index) * WEIGHTS[position];
    keys.push(extendedKey);
    if (position + 1 < maxLength) {
      addSubsequenceKeys(
        keys,
        extendedKey,
        text.slice(index + 1),
        maxLength,
        position + 1,
      );
    }
  }
}

function addInitialsKeys(keys: number[], field: Field): void {
  const { initials, unsplitWords } = field;
  if (isLongField(field)) {
    addRunKeys(keys, KeyKind.initials, initials);
    addRunKeys(keys, KeyKind.initials, unsplitWords?.initials ?? '');
    addSubsequenceKeys(
      keys,
      KeyKind.scatteredInitials,
      initials,
      SCATTERED_INITIALS_KEY_LENGTH,
    );
  } else {
    addSubsequenceKeys(keys, KeyKind.initials, initials, INITIALS_KEY_LENGTH);
  }
}

function addFieldKeys(keys: number[], field: Field): void {
  const { text, compactText } = field;
  keys.push(createWholeTextKey(text));
  addSeparatorKeys(keys, field);
  addRunKeys(keys, KeyKind.substring, compactText);
  field.starts.forEach(start => addWordPrefixKeys(keys, text, start));
  addInitialsKeys(keys, field);
  if (field.role !== 'keyword') {
    for (let length = 1; length <= TITLE_PREFIX_KEY_LENGTH; length++) {
      keys.push(createTitlePrefixKey(compactText.slice(0, length)));
    }
  }
}

/** All keys of `entry`, possibly with duplicates. */
export function listEntryKeys(entry: Entry): number[] {
  const keys: number[] = [];
  entry.fields.forEach(field => addFieldKeys(keys, field));
  entry.phoneNumbers.forEach(({ digits }) =>
    addRunKeys(keys, KeyKind.substring, digits),
  );
  return keys;
}
