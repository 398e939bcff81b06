import { collectGraphemes, countGraphemes } from 'unicode-segmenter/grapheme';

/** In graphemes, the characters that a person counts. */
export const MAX_TITLE_LENGTH = 60;

/** The longest emoji has 15 UTF-16 code units; more is stacked combining marks. */
const MAX_CODE_UNIT_COUNT = MAX_TITLE_LENGTH * 32;

/** Excludes spaces, control and format characters, and the blank Hangul fillers. */
const VISIBLE_PATTERN = /[^\s\p{Cc}\p{Cf}\u115f\u1160\u3164\uffa0]/u;

/** `text` as one trimmed line; empty if none of it is visible. */
export function normalizeTitle(text: string): string {
  return VISIBLE_PATTERN.test(text) ? text.replace(/\s+/g, ' ').trim() : '';
}

/** Whether `title` is visible and, trimmed, has at most `MAX_TITLE_LENGTH` graphemes. */
export function isTitleValid(title: string): boolean {
  const trimmedTitle = title.trim();
  return (
    trimmedTitle.length <= MAX_CODE_UNIT_COUNT &&
    VISIBLE_PATTERN.test(trimmedTitle) &&
    countGraphemes(trimmedTitle) <= MAX_TITLE_LENGTH
  );
}

/** Makes a title of text from elsewhere: one line, cut between graphemes. */
export function truncateTitle(text: string): string {
  const line = normalizeTitle(text.trim().slice(0, MAX_CODE_UNIT_COUNT));
  return normalizeTitle(
    collectGraphemes(line).slice(0, MAX_TITLE_LENGTH).join(''),
  );
}
