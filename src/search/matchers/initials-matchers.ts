import { createCharacterMask } from '../character-mask';
import type { Field, Words } from '../field';
import { listInitialsKeys } from '../index-keys';
import type { Query } from '../query';
import type { TextRange } from '../types';
import {
  matchFields,
  MatchWeight,
  type FieldMatcher,
  type Matcher,
} from './matcher';

/** In a longer title, initials that skip words are mostly accidents. */
const MAX_SHORT_FIELD_WORD_COUNT = 5;

export function isLongField(field: Field): boolean {
  return field.starts.length > MAX_SHORT_FIELD_WORD_COUNT;
}

function findConsecutiveInitials(
  words: Words,
  initials: string,
): TextRange[] | undefined {
  const firstWordIndex = words.initials.indexOf(initials);
  if (firstWordIndex < 0) {
    return undefined;
  }
  const ranges: TextRange[] = [];
  for (let index = 0; index < initials.length; index++) {
    const start = words.starts[firstWordIndex + index];
    ranges.push({ start, end: start + 1 });
  }
  return ranges;
}

/** Finds `initials` in order, with any words between them. */
export function findSkippingInitials(
  words: Words,
  initials: string,
): TextRange[] | undefined {
  if (initials.length > words.initials.length) {
    return undefined;
  }
  const ranges: TextRange[] = [];
  let wordIndex = -1;
  for (let index = 0; index < initials.length; index++) {
    wordIndex = words.initials.indexOf(initials[index], wordIndex + 1);
    if (wordIndex < 0) {
      return undefined;
    }
    const start = words.starts[wordIndex];
    ranges.push({ start, end: start + 1 });
  }
  return ranges;
}

/** Consecutive initials, then initials that skip words of a short title. */
export function createInitialsMatchers({ text }: Query): Matcher[] {
  const keySets = [listInitialsKeys(text)];
  const initialsMask = createCharacterMask(text);
  const matchConsecutive: FieldMatcher = field =>
    findConsecutiveInitials(field, text) ??
    (field.unsplitWords && findConsecutiveInitials(field.unsplitWords, text));
  const matchSkipping: FieldMatcher = field =>
    isLongField(field) ? undefined : findSkippingInitials(field, text);
  return [
    {
      kind: 'consecutiveInitials',
      weight: MatchWeight.initials,
      keySets,
      initialsMask,
      matchEntry: entry => matchFields(entry, matchConsecutive),
    },
    {
      kind: 'skippingInitials',
      weight: MatchWeight.initials,
      keySets,
      initialsMask,
      matchEntry: entry => matchFields(entry, matchSkipping),
    },
  ];
}
