import { CharacterType, type FoldedText } from '../character-folding';
import type { Field } from '../field';
import {
  addDeletionKeys,
  addTrigramKeys,
  addWordPrefixKeys,
  DELETION_WINDOW_LENGTH,
} from '../index-keys';
import { removeSeparators, sliceFoldedText } from '../normalization';
import { splitTokens, type Query } from '../query';
import type { TextRange } from '../types';
import {
  matchFields,
  MatchWeight,
  type FieldMatcher,
  type Matcher,
} from './matcher';
import {
  findWordPrefixes,
  isClaimed,
  sortPrefixes,
  sortRanges,
} from './prefix-matcher';

const MIN_LETTER_COUNT = 4;

/** Digits do not count: a number with one digit changed is another number. */
export function allowsTypo({ types }: FoldedText): boolean {
  let letterCount = 0;
  for (const type of types) {
    if (type !== CharacterType.separator && type !== CharacterType.digit) {
      letterCount++;
    }
  }
  return letterCount >= MIN_LETTER_COUNT;
}

/** The length of the text at `start` that is at most one edit from `typed`, or 0. */
function measureNearPrefix(text: string, start: number, typed: string): number {
  let index = 0;
  while (index < typed.length && typed[index] === text[start + index]) {
    index++;
  }
  const offset = start + index;
  const isTransposition =
    typed[index] === text[offset + 1] &&
    typed[index + 1] === text[offset] &&
    text.startsWith(typed.slice(index + 2), offset + 2);
  const rest = typed.slice(index + 1);
  const isSubstitution =
    offset < text.length && text.startsWith(rest, offset + 1);
  if (index === typed.length || isTransposition || isSubstitution) {
    return typed.length;
  }
  if (text.startsWith(rest, offset)) {
    return typed.length - 1;
  }
  return text.startsWith(typed.slice(index), offset + 1) ? typed.length + 1 : 0;
}

/** Returns a function that finds `typed`, with one typo, at an unclaimed word. */
function createTypoFinder(
  typed: string,
): (field: Field, claimedRanges: TextRange[]) => TextRange[] | undefined {
  const middle = Math.floor(typed.length / 2);
  // The gap keeps a transposition from changing both halves.
  const firstHalf = typed.slice(0, middle);
  const secondHalf = typed.slice(middle + 1);
  const [first, second] = typed.split('');
  return ({ text, starts }, claimedRanges) => {
    if (!text.includes(firstHalf) && !text.includes(secondHalf)) {
      return undefined;
    }
    for (let index = 0; index < starts.length; index++) {
      const start = starts[index];
      const mayMatch =
        text[start] === first ||
        text[start] === second ||
        text[start + 1] === first ||
        text[start + 1] === second;
      const length = mayMatch ? measureNearPrefix(text, start, typed) : 0;
      if (length > 0 && !isClaimed(claimedRanges, start)) {
        return [...claimedRanges, { start, end: start + length }];
      }
    }
    return undefined;
  };
}

/** Matches with a typo in `mistypedToken` and every other token as a word prefix. */
function createTokenMatcher(
  tokens: readonly FoldedText[],
  mistypedToken: FoldedText,
): FieldMatcher {
  const prefixes = sortPrefixes(
    tokens.filter(token => token !== mistypedToken),
  );
  const findTypo = createTypoFinder(mistypedToken.text);
  return field => {
    const prefixRanges = findWordPrefixes(field, prefixes);
    const ranges = prefixRanges && findTypo(field, prefixRanges);
    return ranges && sortRanges(ranges);
  };
}

/** A typo leaves either the query's first four code units or its tail intact. */
function listKeySets(query: Query): number[][] {
  const head = sliceFoldedText(query.tokens[0], 0, DELETION_WINDOW_LENGTH);
  const tail = sliceFoldedText(query, DELETION_WINDOW_LENGTH + 1);
  const tailKeys = splitTokens(tail)
    .map(removeSeparators)
    .reduce(addTrigramKeys, []);
  return [
    addWordPrefixKeys([], head),
    ...addDeletionKeys([], query.text, 0).map(key => [key, ...tailKeys]),
  ];
}

/** Matches a word prefix with one substitution, omission, insertion or transposition. */
export function createTypoMatcher(query: Query): Matcher {
  const { text, tokens } = query;
  const findTypo = createTypoFinder(text);
  const tokenMatchers = (tokens.length > 1 ? tokens : [])
    .filter(allowsTypo)
    .map(token => createTokenMatcher(tokens, token));
  const matchField: FieldMatcher = field => {
    let ranges = findTypo(field, []);
    for (let index = 0; !ranges && index < tokenMatchers.length; index++) {
      ranges = tokenMatchers[index](field);
    }
    return ranges;
  };
  return {
    kind: 'typo',
    weight: MatchWeight.typo,
    keySets: listKeySets(query),
    initialsMask: 0,
    matchEntry: entry => matchFields(entry, matchField),
  };
}
