import type { Settings } from '../model/settings';
import type { Shortcut } from '../model/shortcut';
import { normalizeText } from '../search';
import { parseEmailAddress, parsePhoneNumber, parseUrl } from './addresses';
import type {
  Answer,
  AnswerKind,
  AnswerParser,
  DecimalSeparator,
} from './answer';
import { parseCalculation } from './calculation';
import { parseTimerOrAlarm } from './clock';
import { parseConversion } from './conversion';

const MAX_TEXT_LENGTH = 2000;
/** The text of every answer has a number or an address. Most queries have neither. */
const ANSWER_CHARACTER_PATTERN = /[\d.:@]/;
/** Part of a phone number, which may read as a calculation too, as "415-555" does. */
const PARTIAL_NUMBER_PATTERN = /^[(+]*[\d ()./-]+$/;

const PARSERS: Record<AnswerKind, AnswerParser> = {
  calculation: parseCalculation,
  conversion: parseConversion,
  phoneNumber: parsePhoneNumber,
  url: parseUrl,
  email: parseEmailAddress,
  timer: parseTimerOrAlarm,
};

export const ANSWER_KINDS = Object.keys(PARSERS) as AnswerKind[];

/** Pasted text carries direction marks and typographic dashes, phone numbers above all. */
function cleanText(text: string): string {
  return text
    .replace(/[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[\u2010-\u2013\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

/** The answer of the first enabled kind that reads `text`. */
export function findAnswer(
  text: string,
  enabledKinds: Settings['answers'],
  decimalSeparator: DecimalSeparator,
): (Answer & { kind: AnswerKind }) | undefined {
  if (text.length > MAX_TEXT_LENGTH || !ANSWER_CHARACTER_PATTERN.test(text)) {
    return undefined;
  }
  const cleanedText = cleanText(text);
  for (const kind of ANSWER_KINDS) {
    const answer =
      enabledKinds[kind] && PARSERS[kind](cleanedText, decimalSeparator);
    if (answer) {
      return { ...answer, kind };
    }
  }
  return undefined;
}

/**
 * Whether a search result keeps Enter although `text` has an answer. It does
 * when it holds the text literally; a typo match or an earlier search does not.
 */
export function outranksAnswer(shortcut: Shortcut, text: string): boolean {
  if (shortcut.source === 'recent_search') {
    return false;
  }
  const query = normalizeText(text);
  return (
    normalizeText(shortcut.title).includes(query) ||
    shortcut.keywords.some(keyword => normalizeText(keyword) === query) ||
    (Boolean(shortcut.phoneNumbers?.length) &&
      PARTIAL_NUMBER_PATTERN.test(query))
  );
}
