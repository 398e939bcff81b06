import { CharacterType, type FoldedText } from './character-folding';
import type { Entry } from './entry';
import { isLongField, type Field } from './field';
import { removeSeparators } from './normalization';
import { startsWithSeparator } from './query';

/**
 * An index key is its kind plus a weighted sum of up to five code units. An entry is
 * listed under all of its keys, and a matcher names keys that each of its matches must
 * have. A collision only adds a candidate, which the matcher then rejects.
 */
const KeyKind = {
  wholeText: 0,
  substring: 1,
  wordPrefix: 2,
  titlePrefix: 3,
  initialsPair: 4,
  longFieldInitialsPair: 5,
} as const;

/** Arbitrary primes, one for each position. */
const WEIGHTS = [1_299_709, 746_773, 350_377, 104_729, 7919];
const [FIRST_WEIGHT, SECOND_WEIGHT, THIRD_WEIGHT] = WEIGHTS;

const WORD_PREFIX_KEY_LENGTH = WEIGHTS.length;
const SUBSTRING_KEY_LENGTH = 3;
const TITLE_PREFIX_KEY_LENGTH = 3;
/** Wildcard keys exist for prefixes of this length and longer. */
export const MIN_TYPO_KEY_TEXT_LENGTH = 4;
/** Stands for any code unit: it adds nothing to the sum. */
const WILDCARD = '\0';

function createKey(kind: number, text: string, maxLength: number): number {
  const length = text.length < maxLength ? text.length : maxLength;
  let key = kind;
  for (let index = 0; index < length; index++) {
    key += text.charCodeAt(index) * WEIGHTS[index];
  }
  return key;
}

export function createWholeTextKey(text: string): number {
  const lastCode = text.charCodeAt(text.length - 1) || 0;
  return (
    createKey(KeyKind.wholeText, text, WEIGHTS.length) + lastCode * text.length
  );
}

/** The key of any entry whose title, without separators, starts with `compactText`. */
export function createTitlePrefixKey(compactText: string): number {
  return createKey(KeyKind.titlePrefix, compactText, TITLE_PREFIX_KEY_LENGTH);
}

function createWordPrefixKey(prefix: string): number {
  return createKey(KeyKind.wordPrefix, prefix, WORD_PREFIX_KEY_LENGTH);
}

/** Keys of any entry whose text without separators has the non-empty `compactText`. */
export function listSubstringKeys(compactText: string): number[] {
  const keys: number[] = [];
  let start = 0;
  do {
    const rest = compactText.slice(start++);
    keys.push(createKey(KeyKind.substring, rest, SUBSTRING_KEY_LENGTH));
  } while (start + SUBSTRING_KEY_LENGTH <= compactText.length);
  return keys;
}

/** Keys of any entry that has each code unit of `text`, separators included. */
export function listCharacterKeys(text: string): number[] {
  return text.split('').map(unit => createKey(KeyKind.substring, unit, 1));
}

/** Keys of any entry with a word that starts with `token`. */
export function listWordPrefixKeys(token: FoldedText): number[] {
  const keys = startsWithSeparator(token)
    ? listCharacterKeys(token.text)
    : [createWordPrefixKey(token.text)];
  const compactText = removeSeparators(token);
  return compactText.length > WORD_PREFIX_KEY_LENGTH
    ? keys.concat(listSubstringKeys(compactText))
    : keys;
}

/** An entry with a word prefix one edit away from `typed` has at least one of these keys. */
export function listTypoKeys(typed: string): number[] {
  const editCount = WORD_PREFIX_KEY_LENGTH - 1;
  // A later edit leaves these code units intact.
  const keys = [createWordPrefixKey(typed.slice(0, editCount))];
  for (let index = 0; index < editCount; index++) {
    const head = typed.slice(0, index);
    const unit = typed[index];
    const tail = typed.slice(index + 1, WORD_PREFIX_KEY_LENGTH + 1);
    keys.push(
      createWordPrefixKey(head + WILDCARD + tail),
      createWordPrefixKey(head + WILDCARD + unit + tail),
      createWordPrefixKey(head + tail),
      createWordPrefixKey(head + tail.charAt(0) + unit + tail.slice(1)),
    );
  }
  return keys;
}

/** Keys of any entry that has the code units of `initials` as initials, in order. */
export function listInitialsKeys(
  initials: string,
  requiresLongField = false,
): number[] {
  const kind = requiresLongField
    ? KeyKind.longFieldInitialsPair
    : KeyKind.initialsPair;
  const keys = [createWordPrefixKey(initials[0])];
  for (let index = 1; index < initials.length; index++) {
    keys.push(createKey(kind, initials.slice(index - 1), 2));
  }
  return keys;
}

// The functions below compute the same sums incrementally, since they dominate indexing.

function addSubstringKeys(keys: number[], compactText: string): void {
  let second = 0;
  let third = 0;
  for (let index = compactText.length - 1; index >= 0; index--) {
    const first = compactText.charCodeAt(index);
    const unigramKey = KeyKind.substring + first * FIRST_WEIGHT;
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

function addInitialsPairKeys(
  keys: number[],
  kind: number,
  initials: string,
): void {
  for (let first = 0; first < initials.length; first++) {
    const firstKey = kind + initials.charCodeAt(first) * FIRST_WEIGHT;
    for (let second = first + 1; second < initials.length; second++) {
      keys.push(firstKey + initials.charCodeAt(second) * SECOND_WEIGHT);
    }
  }
}

function addFieldKeys(keys: number[], field: Field): void {
  const { text, compactText, initials } = field;
  keys.push(createWholeTextKey(text));
  addSeparatorKeys(keys, field);
  addSubstringKeys(keys, compactText);
  field.starts.forEach(start => addWordPrefixKeys(keys, text, start));
  addInitialsPairKeys(keys, KeyKind.initialsPair, initials);
  if (isLongField(field)) {
    addInitialsPairKeys(keys, KeyKind.longFieldInitialsPair, initials);
  }
  if (field.role !== 'keyword') {
    for (let length = 1; length <= TITLE_PREFIX_KEY_LENGTH; length++) {
      keys.push(createKey(KeyKind.titlePrefix, compactText, length));
    }
  }
}

/** All keys of `entry`, possibly with duplicates. */
export function listEntryKeys(entry: Entry): number[] {
  const keys: number[] = [];
  entry.fields.forEach(field => addFieldKeys(keys, field));
  entry.phoneNumbers.forEach(({ digits }) => addSubstringKeys(keys, digits));
  return keys;
}
