import { createCharacterMask } from '../character-mask';
import { isLongField, type Words } from '../field';
import { listInitialsKeys, listScatteredInitialsKeys } from '../index-keys';
import type { Query } from '../query';
import type { TextRange } from '../types';
import {
  matchFields,
  type FieldMatcher,
  type Matcher,
  type MatchKind,
} from './matcher';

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
function findSkippingInitials(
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

function createInitialsMatcher(
  kind: MatchKind,
  { text, firstLetter }: Query,
  matchField: FieldMatcher,
): Matcher {
  return {
    kind,
    condition: {
      keys:
        kind === 'scatteredInitials'
          ? listScatteredInitialsKeys(text)
          : listInitialsKeys(text),
    },
    titlePrefix: firstLetter,
    initialsMask: createCharacterMask(text),
    matchEntry: entry => matchFields(entry, matchField),
  };
}

export function createConsecutiveInitialsMatcher(query: Query): Matcher {
  const { text } = query;
  return createInitialsMatcher(
    'consecutiveInitials',
    query,
    field =>
      findConsecutiveInitials(field, text) ??
      (field.unsplitWords && findConsecutiveInitials(field.unsplitWords, text)),
  );
}

/** Matches initials that skip words of a short field. */
export function createSkippingInitialsMatcher(query: Query): Matcher {
  return createInitialsMatcher('skippingInitials', query, field =>
    isLongField(field) ? undefined : findSkippingInitials(field, query.text),
  );
}

/** Matches initials that skip words of a long field. */
export function createScatteredInitialsMatcher(query: Query): Matcher {
  return createInitialsMatcher('scatteredInitials', query, field =>
    isLongField(field) ? findSkippingInitials(field, query.text) : undefined,
  );
}
