import { CharacterType, type FoldedText } from './character-folding';
import {
  normalizeWithOffsets,
  removeSeparators,
  type NormalizedText,
} from './normalization';

/** Text past this length is not searched, which bounds the cost of one item. */
const MAX_FIELD_LENGTH = 512;

/** In a longer field, initials that skip words are mostly accidents. */
const MAX_SHORT_FIELD_WORD_COUNT = 5;

export type FieldRole = 'title' | 'digraphTitle' | 'keyword';

export interface Words {
  /** The offset of each word in the field's text. */
  starts: readonly number[];
  /** The first code unit of each word. */
  initials: string;
}

/** A title or a keyword, prepared for matching. */
export interface Field extends FoldedText, Words {
  role: FieldRole;
  /** `text` without separators. */
  compactText: string;
  /** The words without inner splits ("YouTube" as one), if they differ. */
  unsplitWords: Words | undefined;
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
  const { text, types } = folded;
  const starts: number[] = [];
  let previousType: string = CharacterType.separator;
  for (let offset = 0; offset < types.length; offset++) {
    const type = types[offset];
    if (
      type === CharacterType.hangulInitial ||
      (type !== previousType && isWordBoundary(previousType, type))
    ) {
      starts.push(offset);
    }
    previousType = type;
  }
  const unsplitStarts = starts.filter(start => isUnsplitStart(folded, start));
  const words = createWords(text, starts);
  return {
    role,
    text,
    types,
    compactText: removeSeparators(folded),
    starts: words.starts,
    initials: words.initials,
    unsplitWords:
      unsplitStarts.length < starts.length
        ? createWords(text, unsplitStarts)
        : undefined,
  };
}

export function isLongField(field: Field): boolean {
  return field.starts.length > MAX_SHORT_FIELD_WORD_COUNT;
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

/** True after a separator, other than an apostrophe inside a word. */
function isUnsplitStart({ text, types }: FoldedText, start: number): boolean {
  const followsInnerApostrophe =
    start >= 2 &&
    text[start - 1] === "'" &&
    types[start - 2] !== CharacterType.separator;
  return (
    start === 0 ||
    (types[start - 1] === CharacterType.separator && !followsInnerApostrophe)
  );
}

function createWords(text: string, starts: number[]): Words {
  return {
    // The copy drops the spare capacity that `push` reserved.
    starts: starts.slice(),
    initials: starts.map(start => text[start]).join(''),
  };
}
