import type { FoldedText } from '../character-folding';
import { createCharacterMask } from '../character-mask';
import type { Entry } from '../entry';
import { toTextRange, type Field } from '../field';
import { listRepeatedInitialKeys, listWordPrefixKeys } from '../index-keys';
import { removeSeparators } from '../normalization';
import { joinClaimedInitials, type Query } from '../query';
import type { TextRange } from '../types';
import {
  matchFields,
  type FieldMatcher,
  type Match,
  type Matcher,
} from './matcher';

const NO_RANGES: readonly TextRange[] = [];

export function isClaimed(
  claimedRanges: readonly TextRange[],
  start: number,
): boolean {
  return (
    claimedRanges.length > 0 &&
    claimedRanges.some(range => range.start === start)
  );
}

/** Finds `prefix` at the start of a word, or of the punctuation that leads one. */
function findWordPrefix(
  { text, starts }: Field,
  prefix: string,
  claimedRanges: readonly TextRange[],
): TextRange | undefined {
  let start = text.indexOf(prefix);
  while (start >= 0) {
    const isWordStart =
      start === 0 || text[start - 1] === ' ' || starts.includes(start);
    if (isWordStart && !isClaimed(claimedRanges, start)) {
      return { start, end: start + prefix.length };
    }
    start = text.indexOf(prefix, start + 1);
  }
  return undefined;
}

/** Finds `prefix` at the start of a word whose inner punctuation it omits, as "k9" in "K-9". */
function findJoinedWordPrefix(
  field: Field,
  prefix: string,
  claimedRanges: readonly TextRange[],
): TextRange | undefined {
  const { text, compactText, starts } = field;
  let compactStart = prefix.length > 1 ? compactText.indexOf(prefix) : -1;
  while (compactStart >= 0) {
    const range = toTextRange(field, compactStart, prefix.length);
    if (
      starts.includes(range.start) &&
      !text.slice(range.start, range.end).includes(' ') &&
      !isClaimed(claimedRanges, range.start)
    ) {
      return range;
    }
    compactStart = compactText.indexOf(prefix, compactStart + 1);
  }
  return undefined;
}

/** Longest first, so that in "b bella" the "b" does not claim "Bella". */
export function sortPrefixes(tokens: readonly FoldedText[]): string[] {
  return tokens.map(token => token.text).sort((a, b) => b.length - a.length);
}

/** Gives each of `sortedPrefixes` a word of its own. The ranges are unsorted. */
export function findWordPrefixes(
  field: Field,
  sortedPrefixes: readonly string[],
): TextRange[] | undefined {
  const ranges: TextRange[] = [];
  for (let index = 0; index < sortedPrefixes.length; index++) {
    const prefix = sortedPrefixes[index];
    const range =
      findWordPrefix(field, prefix, ranges) ??
      findJoinedWordPrefix(field, prefix, ranges);
    if (range === undefined) {
      return undefined;
    }
    ranges.push(range);
  }
  return ranges;
}

export function sortRanges(ranges: TextRange[]): TextRange[] {
  return ranges.length < 2 ? ranges : ranges.sort((a, b) => a.start - b.start);
}

/** Matches the query, or each of its tokens in any order, at the start of a word. */
export function createPrefixMatcher(query: Query): Matcher {
  const { text, compactText, firstLetter, tokens } = query;
  const prefixes = sortPrefixes(tokens);
  const matchTokens: FieldMatcher = field => {
    const ranges = findWordPrefixes(field, prefixes);
    return ranges && sortRanges(ranges);
  };
  const matchField: FieldMatcher = field => {
    const range = findWordPrefix(field, text, NO_RANGES);
    if (range !== undefined) {
      return [range];
    }
    return tokens.length > 1 ? matchTokens(field) : undefined;
  };
  const matchAcrossFields = ({ combinedField }: Entry): Match | undefined => {
    const ranges =
      tokens.length > 1
        ? combinedField && matchTokens(combinedField)
        : undefined;
    return ranges && { field: combinedField, ranges };
  };
  return {
    kind: 'prefix',
    titlePrefix: tokens.length > 1 ? firstLetter : compactText,
    condition: {
      keys: [
        ...tokens.flatMap(listWordPrefixKeys),
        ...listRepeatedInitialKeys(joinClaimedInitials(tokens)),
      ],
    },
    initialsMask: createCharacterMask(
      tokens.map(token => removeSeparators(token).charAt(0)).join(''),
    ),
    matchEntry: entry =>
      matchFields(entry, matchField) ?? matchAcrossFields(entry),
  };
}
