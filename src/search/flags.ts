/** A flag emoji is a pair of these, and nothing separates it from the next flag. */
const LEADING_INDICATOR_PATTERN = /^[\u{1F1E6}-\u{1F1FF}]/u;
const INDICATOR_LENGTH = 2;

export function startsWithRegionalIndicator(text: string): boolean {
  return LEADING_INDICATOR_PATTERN.test(text);
}

/** True if an odd number of regional indicators directly precedes `offset`. */
function followsUnpairedIndicator(text: string, offset: number): boolean {
  let isUnpaired = false;
  let start = offset - INDICATOR_LENGTH;
  while (start >= 0 && startsWithRegionalIndicator(text.slice(start))) {
    isUnpaired = !isUnpaired;
    start -= INDICATOR_LENGTH;
  }
  return isUnpaired;
}

/**
 * Like `text.indexOf(flagText)` for a `flagText` that starts with a regional indicator, but skips
 * each occurrence that starts inside a flag.
 */
export function findFlagOffset(text: string, flagText: string): number {
  let offset = text.indexOf(flagText);
  while (offset >= 0 && followsUnpairedIndicator(text, offset)) {
    offset = text.indexOf(flagText, offset + 1);
  }
  return offset;
}
