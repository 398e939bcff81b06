import { CharacterType, type FoldedText } from './character-folding';
import { removeSeparators } from './normalization';
import { startsWithSeparator } from './query';

/**
 * An index key is its kind plus a weighted sum of up to five code units. An entry is
 * listed under all of its keys, and a matcher names keys that each of its matches must
 * have. A collision only adds a candidate, which the matcher then rejects.
 *
 * Only word prefix keys are even. A typo unites 17 of their lists, and this keeps them
 * out of the buckets of the long lists for single letters and pairs.
 */
export const KeyKind = {
  wordPrefix: 0,
  substring: 1,
  wholeText: 3,
  titlePrefix: 5,
  initials: 7,
  scatteredInitials: 9,
  repeatedInitial: 11,
  phoneDigits: 13,
} as const;

/** Twice an arbitrary prime for each position. */
export const WEIGHTS = [1_299_709, 746_773, 350_377, 104_729, 7919].map(
  prime => prime * 2,
);

const WORD_PREFIX_KEY_LENGTH = WEIGHTS.length;
const SUBSTRING_KEY_LENGTH = 3;
export const INITIALS_KEY_LENGTH = 3;
export const SCATTERED_INITIALS_KEY_LENGTH = 2;
export const TITLE_PREFIX_KEY_LENGTH = 3;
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
    createKey(KeyKind.wholeText, text, WEIGHTS.length) +
    lastCode * text.length * 2
  );
}

/** The key of any entry whose title, without separators, starts with `compactText`. */
export function createTitlePrefixKey(compactText: string): number {
  return createKey(KeyKind.titlePrefix, compactText, TITLE_PREFIX_KEY_LENGTH);
}

export function createWordPrefixKey(prefix: string): number {
  return createKey(KeyKind.wordPrefix, prefix, WORD_PREFIX_KEY_LENGTH);
}

/** A key for each run of `length` code units, or one for all of a shorter `text`. */
function listWindowKeys(kind: number, text: string, length: number): number[] {
  const keys: number[] = [];
  let start = 0;
  do {
    keys.push(createKey(kind, text.slice(start++), length));
  } while (start + length <= text.length);
  return keys;
}

/** Keys of any entry that has `text` among its letters and digits, or between two words. */
export function listSubstringKeys(text: string): number[] {
  return listWindowKeys(KeyKind.substring, text, SUBSTRING_KEY_LENGTH);
}

/**
 * Keys of any entry that has the punctuation and emoji of `text`. `ignoredSymbols` must hold
 * the space, which has no key, and each symbol that a match may lack.
 */
export function listSymbolKeys(
  { text, types }: FoldedText,
  ignoredSymbols: string,
): number[] {
  const keys: number[] = [];
  let offset = types.indexOf(CharacterType.separator);
  while (offset >= 0) {
    if (!ignoredSymbols.includes(text[offset])) {
      keys.push(createKey(KeyKind.substring, text[offset], 1));
    }
    offset = types.indexOf(CharacterType.separator, offset + 1);
  }
  return keys;
}

/** Keys of any entry that has `digits` in a phone number. */
export function listPhoneDigitKeys(digits: string): number[] {
  return listWindowKeys(KeyKind.phoneDigits, digits, SUBSTRING_KEY_LENGTH);
}

/**
 * Keys of any entry that has a word of its own for each of `initials`: one for the second word
 * with an initial, one for the third, and so on.
 */
export function listRepeatedInitialKeys(initials: string): number[] {
  const keys: number[] = [];
  const counts = new Map<string, number>();
  for (const initial of initials.split('')) {
    const count = (counts.get(initial) ?? 0) + 1;
    counts.set(initial, count);
    if (count > 1) {
      keys.push(
        createKey(KeyKind.repeatedInitial, initial, 1) + count * WEIGHTS[1],
      );
    }
  }
  return keys;
}

/** Keys of any entry with a word that starts with `token`. */
export function listWordPrefixKeys(token: FoldedText): number[] {
  const compactText = removeSeparators(token);
  if (startsWithSeparator(token)) {
    return [
      createWordPrefixKey(token.text[0]),
      ...listSubstringKeys(compactText || token.text),
    ];
  }
  const keys = [
    createWordPrefixKey(compactText),
    ...listSymbolKeys(token, ' '),
  ];
  return compactText.length > WORD_PREFIX_KEY_LENGTH
    ? keys.concat(listSubstringKeys(compactText))
    : keys;
}

/**
 * An entry with a word prefix one edit away from `typed`, at `firstEditIndex` or later,
 * has at least one of these keys.
 */
export function listTypoKeys(typed: string, firstEditIndex: number): number[] {
  const intactLength = Math.min(typed.length, WORD_PREFIX_KEY_LENGTH) - 1;
  // A later edit leaves these code units intact.
  const keys = [createWordPrefixKey(typed.slice(0, intactLength))];
  for (let index = firstEditIndex; index < intactLength; index++) {
    const head = typed.slice(0, index);
    const unit = typed[index];
    const tail = typed.slice(index + 1, WORD_PREFIX_KEY_LENGTH + 1);
    keys.push(
      createWordPrefixKey(head + WILDCARD + tail),
      createWordPrefixKey(head + WILDCARD + unit + tail),
      createWordPrefixKey(head + tail),
      createWordPrefixKey(head + tail[0] + unit + tail.slice(1)),
    );
  }
  return keys;
}

/** Keys of any entry that has `initials` consecutively, or in order in a short field. */
export function listInitialsKeys(initials: string): number[] {
  return listWindowKeys(KeyKind.initials, initials, INITIALS_KEY_LENGTH);
}

/** Keys of any entry that has two or more `initials` in order in a long field. */
export function listScatteredInitialsKeys(initials: string): number[] {
  return listWindowKeys(
    KeyKind.scatteredInitials,
    initials,
    SCATTERED_INITIALS_KEY_LENGTH,
  );
}
