import {
  CharacterType,
  foldCharacter,
  type FoldedText,
} from './character-folding';

export interface NormalizedText extends FoldedText {
  /** For each code unit of `text`, the offset of its character in the original. */
  offsets: number[];
}

const UMLAUT_PATTERN = /[äöüÄÖÜ\u0308]/;

export function hasUmlaut(text: string): boolean {
  return UMLAUT_PATTERN.test(text);
}

/**
 * Folds each character, and trims and collapses whitespace. With `usesDigraphs`,
 * ä, ö and ü become ae, oe and ue instead of a, o and u.
 */
export function normalizeWithOffsets(
  original: string,
  usesDigraphs = false,
): NormalizedText {
  let text = '';
  let types = '';
  const offsets: number[] = [];
  let offset = 0;
  let previous = ' ';
  for (const character of original) {
    const folded = foldCharacter(character);
    const current = folded.text;
    if (current !== '' && (current !== ' ' || previous !== ' ')) {
      text += current;
      types += folded.types;
      previous = current;
    }
    if (usesDigraphs && hasUmlaut(character) && 'aou'.includes(previous)) {
      text += 'e';
      types += types.slice(-1);
    }
    while (offsets.length < text.length) {
      offsets.push(offset);
    }
    offset += character.length;
  }
  const { length } = text.trimEnd();
  return {
    text: text.slice(0, length),
    types: types.slice(0, length),
    offsets,
  };
}

/** The locale-independent form in which queries and titles are compared. */
export function normalizeText(text: string): string {
  return normalizeWithOffsets(text).text;
}

/** Keeps the letters and digits. */
export function removeSeparators({ text, types }: FoldedText): string {
  const words: string[] = [];
  let start = 0;
  let end = types.indexOf(CharacterType.separator);
  while (end >= 0) {
    words.push(text.slice(start, end));
    start = end + 1;
    end = types.indexOf(CharacterType.separator, start);
  }
  words.push(text.slice(start));
  return words.join('');
}
