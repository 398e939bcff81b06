import { CharacterType, type FoldedText } from '../character-folding';
import { createCharacterMask } from '../character-mask';
import type { Field } from '../field';
import {
  listInitialsKeys,
  listTypoKeys,
  MIN_TYPO_KEY_TEXT_LENGTH,
} from '../index-keys';
import { removeSeparators } from '../normalization';
import type { KeyCondition } from '../posting-selection';
import type { Query } from '../query';
import type { TextRange } from '../types';
import { matchFields, type FieldMatcher, type Matcher } from './matcher';
import {
  createPrefixCondition,
  findWordPrefixes,
  isClaimed,
  sortPrefixes,
  sortRanges,
} from './prefix-matcher';

const MIN_QUERY_LETTER_COUNT = 4;
const MIN_TOKEN_LETTER_COUNT = 3;
/** A query with more tokens is a paste, and each token adds a pass. */
const MAX_TOKEN_COUNT = 8;

/** One way to read the query: a token with a typo, and the others as typed. */
interface Reading {
  mistyped: string;
  literalTokens: readonly FoldedText[];
}

/** Digits do not count: a number with one digit changed is another number. */
function countLetters({ types }: FoldedText): number {
  return types
    .split('')
    .filter(
      type => type !== CharacterType.separator && type !== CharacterType.digit,
    ).length;
}

export function allowsTypo(query: Query): boolean {
  return (
    countLetters(query) >= MIN_QUERY_LETTER_COUNT &&
    query.tokens.length <= MAX_TOKEN_COUNT
  );
}

/** A short token must keep its first letter, or it would match almost any word. */
function allowsFirstLetterTypo(typed: string): boolean {
  return typed.length >= MIN_TYPO_KEY_TEXT_LENGTH;
}

/** The length of the text at `start` that is at most one edit from `typed`, or 0. */
function measureNearPrefix(text: string, start: number, typed: string): number {
  const { length } = typed;
  let index = 0;
  while (index < length && typed[index] === text[start + index]) {
    index++;
  }
  const offset = start + index;
  const rest = typed.slice(index + 1);
  const isSubstitution =
    offset < text.length && text.startsWith(rest, offset + 1);
  const isTransposition =
    typed[index] === text[offset + 1] &&
    rest[0] === text[offset] &&
    text.startsWith(rest.slice(1), offset + 2);
  if (index === length || isSubstitution || isTransposition) {
    return length;
  }
  if (text.startsWith(rest, offset)) {
    return length - 1;
  }
  return text.startsWith(typed.slice(index), offset + 1) ? length + 1 : 0;
}

function findNearPrefix(
  { text, starts }: Field,
  typed: string,
  claimedRanges: readonly TextRange[],
): TextRange | undefined {
  const first = typed[0];
  const second = typed[1];
  const mayChangeFirst = allowsFirstLetterTypo(typed);
  for (let index = 0; index < starts.length; index++) {
    const start = starts[index];
    const initial = text[start];
    const next = text[start + 1];
    // One edit leaves one of the first two code units among the first two.
    if (
      initial === first ||
      (mayChangeFirst &&
        (initial === second || next === first || next === second))
    ) {
      const length = measureNearPrefix(text, start, typed);
      if (length > 0 && !isClaimed(claimedRanges, start)) {
        return { start, end: start + length };
      }
    }
  }
  return undefined;
}

function createReadingMatcher({
  mistyped,
  literalTokens,
}: Reading): FieldMatcher {
  const prefixes = sortPrefixes(literalTokens);
  return field => {
    const ranges = findWordPrefixes(field, prefixes);
    const typoRange = ranges && findNearPrefix(field, mistyped, ranges);
    return ranges && typoRange && sortRanges(ranges.concat(typoRange));
  };
}

function createReadingCondition({
  mistyped,
  literalTokens,
}: Reading): KeyCondition {
  const typoCondition = allowsFirstLetterTypo(mistyped)
    ? { anyOf: listTypoKeys(mistyped).map(key => ({ keys: [key] })) }
    : { keys: listInitialsKeys(mistyped[0]) };
  return {
    allOf: [typoCondition, ...literalTokens.map(createPrefixCondition)],
  };
}

/** Matches word prefixes with one substitution, omission, insertion or transposition. */
export function createTypoMatcher({ tokens, firstLetter }: Query): Matcher {
  const readings = tokens
    .filter(token => countLetters(token) >= MIN_TOKEN_LETTER_COUNT)
    .map(token => ({
      mistyped: token.text,
      literalTokens: tokens.filter(other => other !== token),
    }));
  const readingMatchers = readings.map(createReadingMatcher);
  const matchField: FieldMatcher = field => {
    let ranges: TextRange[] | undefined;
    for (let index = 0; !ranges && index < readingMatchers.length; index++) {
      ranges = readingMatchers[index](field);
    }
    return ranges;
  };
  const requiredInitials = tokens
    .filter(token => !allowsFirstLetterTypo(token.text))
    .map(token => removeSeparators(token).charAt(0));
  return {
    kind: 'typo',
    condition: { anyOf: readings.map(createReadingCondition) },
    titlePrefix: firstLetter,
    initialsMask: createCharacterMask(requiredInitials.join('')),
    matchEntry: entry => matchFields(entry, matchField),
  };
}
