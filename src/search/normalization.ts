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
  const units: string[] = [];
  const types: string[] = [];
  const offsets: number[] = [];
  let offset = 0;
  let lastUnit = ' ';
  for (const character of original) {
    const folded = foldCharacter(character);
    for (let index = 0; index < folded.text.length; index++) {
      const unit = folded.text[index];
      if (unit !== ' ' || lastUnit !== ' ') {
        units.push(unit);
        types.push(folded.types[index]);
        offsets.push(offset);
      }
      lastUnit = unit;
    }
    if (usesDigraphs && hasUmlaut(character) && 'aou'.includes(lastUnit)) {
      units.push('e');
      types.push(types[types.length - 1]);
      offsets.push(offset);
    }
    offset += character.length;
  }
  if (lastUnit === ' ') {
    units.pop();
    types.pop();
    offsets.pop();
  }
  return { text: units.join(''), types: types.join(''), offsets };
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
