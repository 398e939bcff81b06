import { CharacterType, type FoldedText } from '../character-folding';
import { createCharacterMask } from '../character-mask';
import { toCompactOffset, toTextRange, type Field } from '../field';
import {
  listRepeatedInitialKeys,
  listTypoKeys,
  listWordPrefixKeys,
} from '../index-keys';
import { removeSeparators } from '../normalization';
import { joinClaimedInitials, type Query } from '../query';
import type { TextRange } from '../types';
import { matchFields, type FieldMatcher, type Matcher } from './matcher';
import {
  findWordPrefixes,
  isClaimed,
  sortPrefixes,
  sortRanges,
} from './prefix-matcher';

const MIN_QUERY_LETTER_COUNT = 4;
/** For a token that is mistyped on its own, so that the tokens may be in any order. */
const MIN_TOKEN_LETTER_COUNT = 3;
/** For each token of a query that is mistyped as a whole. One letter matches any word. */
const MIN_PHRASE_TOKEN_LETTER_COUNT = 2;
/** A shorter text must keep its first letter, or it would match almost any word. */
const MIN_FIRST_LETTER_TYPO_LENGTH = 4;
/** A shorter text must not span a space, or "note" would match "No Time". */
const MIN_MULTI_WORD_TYPO_LENGTH = 5;
/** A query with more tokens is a paste, and each token adds a pass. */
const MAX_TOKEN_COUNT = 8;

/** One way to parse the query: a text with a typo, and the other tokens as typed. */
interface Interpretation {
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

function allowsTypo(query: Query): boolean {
  return (
    countLetters(query) >= MIN_QUERY_LETTER_COUNT &&
    query.tokens.length <= MAX_TOKEN_COUNT
  );
}

/** Drops each separator between two letters or digits. Any other counts as the typo. */
function joinToken({ text, types }: FoldedText): string {
  const isSeparator = (index: number): boolean =>
    (types[index] ?? CharacterType.separator) === CharacterType.separator;
  return text
    .split('')
    .filter(
      (_, index) =>
        !isSeparator(index) || isSeparator(index - 1) || isSeparator(index + 1),
    )
    .join('');
}

function listInterpretations(tokens: readonly FoldedText[]): Interpretation[] {
  const interpretations = tokens
    .filter(token => countLetters(token) >= MIN_TOKEN_LETTER_COUNT)
    .map(token => ({
      mistyped: joinToken(token),
      literalTokens: tokens.filter(other => other !== token),
    }));
  const isPhrase =
    tokens.length > 1 &&
    tokens.every(token => countLetters(token) >= MIN_PHRASE_TOKEN_LETTER_COUNT);
  return isPhrase
    ? [
        ...interpretations,
        { mistyped: tokens.map(joinToken).join(''), literalTokens: [] },
      ]
    : interpretations;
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

/** The part of `compactText` that `typed` may cover when it starts at `start` of `text`. */
function sliceTypoTarget(field: Field, start: number, typed: string): string {
  const spaceOffset =
    typed.length < MIN_MULTI_WORD_TYPO_LENGTH
      ? field.text.indexOf(' ', start)
      : -1;
  return spaceOffset < 0
    ? field.compactText
    : field.compactText.slice(0, toCompactOffset(field, spaceOffset));
}

/** Finds `typed` with one edit at the start of a word, ignoring the field's separators. */
function findNearPrefix(
  field: Field,
  typed: string,
  claimedRanges: readonly TextRange[],
): TextRange | undefined {
  const { text, types, starts, initials } = field;
  const { separator } = CharacterType;
  const first = typed[0];
  const second = typed[1];
  const mayChangeFirst = typed.length >= MIN_FIRST_LETTER_TYPO_LENGTH;
  for (let index = 0; index < starts.length; index++) {
    const start = starts[index];
    const initial = initials[index];
    const next =
      types[start + 1] === separator ? initials[index + 1] : text[start + 1];
    // One edit leaves one of the first two code units among the first two.
    if (
      initial === first ||
      (mayChangeFirst &&
        (initial === second || next === first || next === second))
    ) {
      const compactStart = toCompactOffset(field, start);
      const target = sliceTypoTarget(field, start, typed);
      const length = measureNearPrefix(target, compactStart, typed);
      if (length > 0 && !isClaimed(claimedRanges, start)) {
        return toTextRange(field, compactStart, length);
      }
    }
  }
  return undefined;
}

function createTypoMatcher(
  { mistyped, literalTokens }: Interpretation,
  firstLetter: string,
): Matcher {
  const prefixes = sortPrefixes(literalTokens);
  // One edit leaves one of these intact, which `includes` checks for less than the edits cost.
  const headLength = Math.floor((mistyped.length - 1) / 2);
  const head = mistyped.slice(0, headLength);
  const tail = mistyped.slice(headLength + 1);
  const matchField: FieldMatcher = field => {
    const { compactText } = field;
    if (!compactText.includes(head) && !compactText.includes(tail)) {
      return undefined;
    }
    const ranges = findWordPrefixes(field, prefixes);
    const typoRange = ranges && findNearPrefix(field, mistyped, ranges);
    return ranges && typoRange && sortRanges(ranges.concat(typoRange));
  };
  const firstEditIndex = mistyped.length < MIN_FIRST_LETTER_TYPO_LENGTH ? 1 : 0;
  const initials = literalTokens.map(token =>
    removeSeparators(token).charAt(0),
  );
  const claimedInitials =
    joinClaimedInitials(literalTokens) + mistyped.slice(0, firstEditIndex);
  return {
    kind: 'typo',
    condition: {
      keys: [
        ...literalTokens.flatMap(listWordPrefixKeys),
        ...listRepeatedInitialKeys(claimedInitials),
      ],
      alternativeKeys: listTypoKeys(mistyped, firstEditIndex),
    },
    titlePrefix: firstLetter,
    initialsMask: createCharacterMask(initials.join('')),
    matchEntry: entry => matchFields(entry, matchField),
  };
}

/** The matchers for word prefixes with one substitution, omission, insertion or transposition. */
export function createTypoMatchers(query: Query): Matcher[] {
  return allowsTypo(query)
    ? listInterpretations(query.tokens).map(interpretation =>
        createTypoMatcher(interpretation, query.firstLetter),
      )
    : [];
}
