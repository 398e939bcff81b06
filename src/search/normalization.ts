import { foldCharacter, type FoldedText } from './character-folding';

export interface NormalizedText extends FoldedText {
  /** For each code unit of `text`, the offset of its character in the original. */
  offsets: number[];
}

/** Folds each character, and trims and collapses whitespace. */
export function normalizeWithOffsets(original: string): NormalizedText {
  const units: string[] = [];
  const types: string[] = [];
  const offsets: number[] = [];
  let offset = 0;
  let isAfterSpace = true;
  for (const character of original) {
    const folded = foldCharacter(character);
    for (let index = 0; index < folded.text.length; index++) {
      const unit = folded.text[index];
      if (unit !== ' ' || !isAfterSpace) {
        units.push(unit);
        types.push(folded.types[index]);
        offsets.push(offset);
      }
      isAfterSpace = unit === ' ';
    }
    offset += character.length;
  }
  if (isAfterSpace) {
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
