import { collectGraphemes, countGraphemes } from 'unicode-segmenter/grapheme';

/** In graphemes, the characters that a person counts. */
export const MAX_TITLE_LENGTH = 60;

/** The longest emoji has 15 UTF-16 code units; more is stacked combining marks. */
const MAX_CODE_UNIT_COUNT = MAX_TITLE_LENGTH * 32;

/** Whether `title`, trimmed, has 1 to `MAX_TITLE_LENGTH` graphemes. */
export function isTitleValid(title: string): boolean {
  const trimmedTitle = title.trim();
  return (
    trimmedTitle !== '' &&
    trimmedTitle.length <= MAX_CODE_UNIT_COUNT &&
    countGraphemes(trimmedTitle) <= MAX_TITLE_LENGTH
  );
}

/** Makes a title of text from elsewhere: one line, cut between graphemes. */
export function truncateTitle(text: string): string {
  const line = text.trim().slice(0, MAX_CODE_UNIT_COUNT).replace(/\s+/g, ' ');
  return collectGraphemes(line).slice(0, MAX_TITLE_LENGTH).join('').trim();
}
