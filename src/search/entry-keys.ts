import { CharacterType } from './character-folding';
import { joinEntryInitials, listFields, type Entry } from './entry';
import { isLongField, toCompactOffset, type Field } from './field';
import {
  createTitlePrefixKey,
  createWholeTextKey,
  createWordPrefixKey,
  INITIALS_KEY_LENGTH,
  KeyKind,
  listPhoneDigitKeys,
  listRepeatedInitialKeys,
  SCATTERED_INITIALS_KEY_LENGTH,
  TITLE_PREFIX_KEY_LENGTH,
  WEIGHTS,
} from './index-keys';

// These functions compute the sums of index-keys.ts incrementally, since they dominate indexing.

const [WEIGHT_0, WEIGHT_1, WEIGHT_2, WEIGHT_3, WEIGHT_4] = WEIGHTS;

/** Adds each run of one to three code units. */
function addRunKeys(keys: number[], kind: number, text: string): void {
  let second = 0;
  let third = 0;
  for (let index = text.length - 1; index >= 0; index--) {
    const first = text.charCodeAt(index);
    const unigramKey = kind + first * WEIGHT_0;
    const bigramKey = unigramKey + second * WEIGHT_1;
    keys.push(unigramKey, bigramKey, bigramKey + third * WEIGHT_2);
    third = second;
    second = first;
  }
}

/** Adds the keys of the punctuation and emoji between two words. */
function addSymbolKeys(
  keys: number[],
  text: string,
  start: number,
  end: number,
): void {
  addRunKeys(keys, KeyKind.substring, text.slice(start, end));
  for (let offset = start; offset < end; offset++) {
    if (offset === 0 || text[offset - 1] === ' ') {
      keys.push(createWordPrefixKey(text[offset]));
    }
  }
}

function addSeparatorKeys(keys: number[], { text, types }: Field): void {
  let start = types.indexOf(CharacterType.separator);
  while (start >= 0) {
    let end = start + 1;
    while (types[end] === CharacterType.separator) {
      end++;
    }
    // No query is a lone space.
    if (end - start > 1 || text[start] !== ' ') {
      addSymbolKeys(keys, text, start, end);
    }
    start = types.indexOf(CharacterType.separator, end);
  }
}

/** Adds each prefix of `text` at `start`, and the wildcard keys that `listTypoKeys` names. */
function addWordPrefixKeys(keys: number[], text: string, start: number): void {
  // Past the end of `text`, a term is 0.
  const term0 = text.charCodeAt(start) * WEIGHT_0;
  const term1 = (text.charCodeAt(start + 1) || 0) * WEIGHT_1;
  const term2 = (text.charCodeAt(start + 2) || 0) * WEIGHT_2;
  const term3 = (text.charCodeAt(start + 3) || 0) * WEIGHT_3;
  const term4 = (text.charCodeAt(start + 4) || 0) * WEIGHT_4;
  const key1 = KeyKind.wordPrefix + term0;
  const key2 = key1 + term1;
  const key3 = key2 + term2;
  const key4 = key3 + term3;
  const key5 = key4 + term4;
  keys.push(key1, key2, key3, key3 - term1);
  if (term3 > 0) {
    keys.push(key4, key4 - term0, key4 - term1, key4 - term2);
  }
  if (term4 > 0) {
    keys.push(key5, key5 - term0, key5 - term1, key5 - term2, key5 - term3);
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
  const { initials, unsplitInitials } = field;
  if (isLongField(field)) {
    addRunKeys(keys, KeyKind.initials, initials);
    addRunKeys(keys, KeyKind.initials, unsplitInitials ?? '');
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
  field.starts.forEach(start =>
    addWordPrefixKeys(keys, compactText, toCompactOffset(field, start)),
  );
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
  listFields(entry).forEach(field => addFieldKeys(keys, field));
  entry.phoneNumbers.forEach(({ digits }) =>
    keys.push(...listPhoneDigitKeys(digits)),
  );
  // Query words can match across fields.
  keys.push(...listRepeatedInitialKeys(joinEntryInitials(entry)));
  return keys;
}
