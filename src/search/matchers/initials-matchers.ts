import { createCharacterMask } from '../character-mask';
import { isLongField, listUnsplitStarts, type Field } from '../field';
import { listInitialsKeys, listScatteredInitialsKeys } from '../index-keys';
import type { TextRange } from '../types';
import {
  matchFields,
  type FieldMatcher,
  type Matcher,
  type MatchKind,
} from './matcher';

function listInitialRanges(
  starts: readonly number[],
  firstWordIndex: number,
  wordCount: number,
): TextRange[] {
  const ranges: TextRange[] = [];
  for (let index = 0; index < wordCount; index++) {
    const start = starts[firstWordIndex + index];
    ranges.push({ start, end: start + 1 });
  }
  return ranges;
}

function findConsecutiveInitials(
  field: Field,
  initials: string,
): TextRange[] | undefined {
  const wordIndex = field.initials.indexOf(initials);
  if (wordIndex >= 0) {
    return listInitialRanges(field.starts, wordIndex, initials.length);
  }
  const unsplitWordIndex = field.unsplitInitials?.indexOf(initials) ?? -1;
  if (unsplitWordIndex >= 0) {
    const starts = listUnsplitStarts(field, field.starts);
    return listInitialRanges(starts, unsplitWordIndex, initials.length);
  }
  return undefined;
}

/** Finds `initials` in order, with any words between them. */
function findSkippingInitials(
  field: Field,
  initials: string,
): TextRange[] | undefined {
  if (initials.length > field.initials.length) {
    return undefined;
  }
  const ranges: TextRange[] = [];
  let wordIndex = -1;
  for (let index = 0; index < initials.length; index++) {
    wordIndex = field.initials.indexOf(initials[index], wordIndex + 1);
    if (wordIndex < 0) {
      return undefined;
    }
    const start = field.starts[wordIndex];
    ranges.push({ start, end: start + 1 });
  }
  return ranges;
}

function createInitialsMatcher(
  kind: MatchKind,
  initials: string,
  matchField: FieldMatcher,
): Matcher {
  return {
    kind,
    condition: {
      keys:
        kind === 'scatteredInitials'
          ? listScatteredInitialsKeys(initials)
          : listInitialsKeys(initials),
    },
    titlePrefix: initials[0],
    initialsMask: createCharacterMask(initials),
    matchEntry: entry => matchFields(entry, matchField),
  };
}

export function createConsecutiveInitialsMatcher(initials: string): Matcher {
  return createInitialsMatcher('consecutiveInitials', initials, field =>
    findConsecutiveInitials(field, initials),
  );
}

/** Matches initials that skip words of a short field. */
export function createSkippingInitialsMatcher(initials: string): Matcher {
  return createInitialsMatcher('skippingInitials', initials, field =>
    isLongField(field) ? undefined : findSkippingInitials(field, initials),
  );
}

/** Matches initials that skip words of a long field. */
export function createScatteredInitialsMatcher(initials: string): Matcher {
  return createInitialsMatcher('scatteredInitials', initials, field =>
    isLongField(field) ? findSkippingInitials(field, initials) : undefined,
  );
}
