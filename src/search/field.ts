import { CharacterType, type FoldedText } from './character-folding';
import {
  normalizeWithOffsets,
  removeSeparators,
  type NormalizedText,
} from './normalization';
import type { TextRange } from './types';

/** Text past this length is not searched, which bounds the cost of one item. */
const MAX_FIELD_LENGTH = 512;

/** In a longer field, initials that skip words are mostly accidents. */
const MAX_SHORT_FIELD_WORD_COUNT = 5;

type FieldRole = 'title' | 'digraphTitle' | 'keyword';

/** A title or a keyword, prepared for matching. */
export interface Field extends FoldedText {
  role: FieldRole;
  /** `text` without separators. */
  compactText: string;
  /** The offset of each word in `text`. */
  starts: readonly number[];
  /** The first code unit of each word. */
  initials: string;
  /** The initials without inner splits ("YouTube" as one word), if they differ. */
  unsplitInitials: string | undefined;
  /** True if each code unit of `text` is a whole character at the same offset of the original. */
  hasIdentityOffsets: boolean;
}

export function normalizeField(
  original: string,
  role: FieldRole,
): NormalizedText {
  return normalizeWithOffsets(
    original.slice(0, MAX_FIELD_LENGTH),
    role === 'digraphTitle',
  );
}

export function createField(original: string, role: FieldRole): Field {
  const folded = normalizeField(original, role);
  const { text, types, offsets } = folded;
  const starts = listWordStarts(types);
  const unsplitStarts = listUnsplitStarts(folded, starts);
  return {
    role,
    text,
    types,
    compactText: removeSeparators(folded),
    // The copy drops the spare capacity that `push` reserved.
    starts: starts.slice(),
    initials: joinInitials(text, starts),
    unsplitInitials:
      unsplitStarts.length < starts.length
        ? joinInitials(text, unsplitStarts)
        : undefined,
    hasIdentityOffsets:
      text.length === original.length &&
      !types.includes(CharacterType.hangulInitial) &&
      isIdentity(offsets),
  };
}

export function isLongField(field: Field): boolean {
  return field.starts.length > MAX_SHORT_FIELD_WORD_COUNT;
}

/** Converts an offset in `text` to the offset of the same code unit in `compactText`. */
export function toCompactOffset({ types }: Field, offset: number): number {
  let compactOffset = offset;
  let separatorOffset = types.indexOf(CharacterType.separator);
  while (separatorOffset >= 0 && separatorOffset < offset) {
    compactOffset--;
    separatorOffset = types.indexOf(
      CharacterType.separator,
      separatorOffset + 1,
    );
  }
  return compactOffset;
}

function toTextOffset({ types }: Field, compactOffset: number): number {
  let offset = compactOffset;
  let separatorOffset = types.indexOf(CharacterType.separator);
  while (separatorOffset >= 0 && separatorOffset <= offset) {
    offset++;
    separatorOffset = types.indexOf(
      CharacterType.separator,
      separatorOffset + 1,
    );
  }
  return offset;
}

/** Converts a non-empty range of `compactText` to the range of `text` that covers it. */
export function toTextRange(
  field: Field,
  compactStart: number,
  length: number,
): TextRange {
  return {
    start: toTextOffset(field, compactStart),
    end: toTextOffset(field, compactStart + length - 1) + 1,
  };
}

/** The `starts` that follow a separator, other than an apostrophe inside a word. */
export function listUnsplitStarts(
  { text, types }: FoldedText,
  starts: readonly number[],
): number[] {
  return starts.filter(start => {
    const followsInnerApostrophe =
      start >= 2 &&
      text[start - 1] === "'" &&
      types[start - 2] !== CharacterType.separator;
    return (
      start === 0 ||
      (types[start - 1] === CharacterType.separator && !followsInnerApostrophe)
    );
  });
}

function listWordStarts(types: string): number[] {
  const starts: number[] = [];
  const { hangulInitial } = CharacterType;
  let previousType: string = CharacterType.separator;
  for (let offset = 0; offset < types.length; offset++) {
    const type = types[offset];
    if (
      type === hangulInitial ||
      (type !== previousType && isWordBoundary(previousType, type))
    ) {
      starts.push(offset);
    }
    previousType = type;
  }
  return starts;
}

/** Any change of type starts a word, except within "Word" and a Hangul syllable. */
function isWordBoundary(previousType: string, type: string): boolean {
  const continuesCapital =
    previousType === CharacterType.uppercase &&
    type === CharacterType.lowercase;
  const continuesSyllable =
    previousType === CharacterType.hangulInitial &&
    type === CharacterType.uncased;
  return (
    type !== CharacterType.separator && !continuesCapital && !continuesSyllable
  );
}

function joinInitials(text: string, starts: readonly number[]): string {
  return starts.map(start => text[start]).join('');
}

function isIdentity(offsets: readonly number[]): boolean {
  return offsets.every((offset, index) => offset === index);
}
