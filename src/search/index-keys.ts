import type { FoldedText } from './character-folding';
import type { Entry } from './entry';
import type { Field } from './field';
import { removeSeparators } from './normalization';
import { startsWithSeparator } from './query';

/**
 * An index key is a hash of a kind and up to three code units. An entry is listed under
 * all of its keys, and a matcher names keys that each of its matches must have. A
 * collision only adds a candidate, which the matcher then rejects.
 */
const KeyKind = {
  wholeText: 0,
  character: 1,
  trigram: 2,
  wordPrefix: 3,
  initialsPair: 4,
  deletion: 5,
} as const;

const KEY_KIND_COUNT = 6;
const HASH_BASE = 131;
const MAX_WORD_PREFIX_LENGTH = 3;

/** Deletion keys cover this many leading code units of a word. */
export const DELETION_WINDOW_LENGTH = 4;

function createKey(kind: number, first: number, second = 0, third = 0): number {
  return (
    ((first * HASH_BASE + second) * HASH_BASE + third) * KEY_KIND_COUNT + kind
  );
}

/** The code unit at `index`, or 0 past the end. */
function getCode(text: string, index: number): number {
  return text.charCodeAt(index) || 0;
}

export function getWholeTextKey(text: string): number {
  const lastCode = getCode(text, text.length - 1);
  return createKey(KeyKind.wholeText, getCode(text, 0), lastCode, text.length);
}

export function addCharacterKeys(keys: number[], text: string): number[] {
  for (let index = 0; index < text.length; index++) {
    keys.push(createKey(KeyKind.character, text.charCodeAt(index)));
  }
  return keys;
}

export function addTrigramKeys(keys: number[], text: string): number[] {
  let first = text.charCodeAt(0);
  let second = text.charCodeAt(1);
  for (let index = 2; index < text.length; index++) {
    const third = text.charCodeAt(index);
    keys.push(createKey(KeyKind.trigram, first, second, third));
    first = second;
    second = third;
  }
  return keys;
}

function getWordPrefixKey(text: string, start: number, length: number): number {
  return createKey(
    KeyKind.wordPrefix,
    getCode(text, start),
    length > 1 ? getCode(text, start + 1) : 0,
    length > 2 ? getCode(text, start + 2) : 0,
  );
}

/** Adds keys of any entry with a word that starts with `token`. */
export function addWordPrefixKeys(keys: number[], token: FoldedText): number[] {
  if (startsWithSeparator(token)) {
    addCharacterKeys(keys, token.text);
  } else {
    keys.push(getWordPrefixKey(token.text, 0, token.text.length));
  }
  return addTrigramKeys(keys, removeSeparators(token));
}

function getInitialsPairKey(
  text: string,
  first: number,
  second: number,
): number {
  return createKey(
    KeyKind.initialsPair,
    text.charCodeAt(first),
    text.charCodeAt(second),
  );
}

/** Keys of any entry that has the code units of `initials` as initials, in order. */
export function listInitialsKeys(initials: string): number[] {
  const keys = [getWordPrefixKey(initials, 0, 1)];
  for (let index = 1; index < initials.length; index++) {
    keys.push(getInitialsPairKey(initials, index - 1, index));
  }
  return keys;
}

/**
 * Adds a key for each way to delete one of the four code units at `start`. Two texts
 * that differ by one edit share at least one of these keys.
 */
export function addDeletionKeys(
  keys: number[],
  text: string,
  start: number,
): number[] {
  const first = getCode(text, start);
  const second = getCode(text, start + 1);
  const third = getCode(text, start + 2);
  const fourth = getCode(text, start + 3);
  keys.push(
    createKey(KeyKind.deletion, second, third, fourth),
    createKey(KeyKind.deletion, first, third, fourth),
    createKey(KeyKind.deletion, first, second, fourth),
    createKey(KeyKind.deletion, first, second, third),
  );
  return keys;
}

function addFieldKeys(keys: number[], field: Field): void {
  const { text, starts, initials } = field;
  keys.push(getWholeTextKey(text));
  addCharacterKeys(keys, text);
  addTrigramKeys(keys, field.compactText);
  starts.forEach((start, wordIndex) => {
    for (let length = 1; length <= MAX_WORD_PREFIX_LENGTH; length++) {
      keys.push(getWordPrefixKey(text, start, length));
    }
    addDeletionKeys(keys, text, start);
    for (let earlierIndex = 0; earlierIndex < wordIndex; earlierIndex++) {
      keys.push(getInitialsPairKey(initials, earlierIndex, wordIndex));
    }
  });
}

/** All keys of `entry`, possibly with duplicates. */
export function listEntryKeys(entry: Entry): number[] {
  const keys: number[] = [];
  for (const field of entry.fields) {
    addFieldKeys(keys, field);
  }
  for (const phoneNumber of entry.phoneNumbers) {
    addTrigramKeys(keys, phoneNumber.digits);
  }
  return keys;
}
