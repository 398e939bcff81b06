import * as z from 'zod';
import { MAX_TIMER_SECONDS } from '../launch/clock-intents';

const MAX_INPUT_LENGTH = 500;
const MAX_TIMER_MINUTES = MAX_TIMER_SECONDS / 60;
/** `encodeURIComponent` throws on these. */
const LONE_SURROGATE_PATTERN = /[\ud800-\udfff]/u;
/** Includes the direction marks around a number copied from Contacts. */
const PHONE_SEPARATOR_PATTERN = /[\s()./\u2010-\u2015\p{Cf}-]/gu;
const PROFILE_LINK_PATTERN =
  /^(?:https?:\/\/)?[^\s/:]+\/([^\s/?#]+)\/?(?:\?|$)/;
/** Without the @, the segment names a video or a page. */
const CHANNEL_LINK_PATTERN = /youtube\.com\/(@[^\s/?#]+)/i;

function findMatch(pattern: RegExp, text: string): string | null {
  return pattern.exec(text)?.[1] ?? null;
}

/** Also drops the trunk prefix that follows a country code, as in `+44 (0)20`. */
function removePhoneFormatting(text: string): string {
  return text
    .replace(/(\d\s?)\(0\)/, '$1')
    .replace(PHONE_SEPARATOR_PATTERN, '');
}

/** The text itself, or the decoded path segment that `linkPattern` captures. */
function parseUsername(linkPattern: RegExp, text: string): string | null {
  const segment = findMatch(linkPattern, text);
  try {
    const name = segment === null ? text : decodeURIComponent(segment);
    return findMatch(/^@?([^\s/@:]+)$/, name);
  } catch {
    return null;
  }
}

/** Gives 24-hour `H:MM`. */
function parseTime(text: string): string | null {
  const match = /^(\d{1,2})(?:[:.]([0-5]\d))?\s*(?:([ap])\.?m\.?)?$/i.exec(
    text,
  );
  if (!match) {
    return null;
  }
  const [, hourText, minuteText = '00', period] = match;
  const hour = Number(hourText);
  if (period === undefined) {
    return hour < 24 ? `${hour}:${minuteText}` : null;
  }
  const hourOffset = period.toLowerCase() === 'p' ? 12 : 0;
  return hour >= 1 && hour <= 12
    ? `${(hour % 12) + hourOffset}:${minuteText}`
    : null;
}

const INPUT_PARSERS = {
  address: text => text.replace(/\s+/g, ' '),
  phone: text => findMatch(/^(\+?[\d*#]{2,20})$/, removePhoneFormatting(text)),
  internationalPhone: text =>
    findMatch(
      /^(\+[1-9]\d{6,14})$/,
      removePhoneFormatting(text).replace(/^00/, '+'),
    ),
  email: text =>
    z.email({ pattern: z.regexes.unicodeEmail }).safeParse(text).data ?? null,
  username: text => parseUsername(PROFILE_LINK_PATTERN, text),
  youtubeChannel: text => parseUsername(CHANNEL_LINK_PATTERN, text),
  forum: text =>
    findMatch(/(?:^|\/)r\/(\w+)(?:[/?#]|$)/i, text) ??
    findMatch(/^(\w+)$/, text),
  spotifyPlaylist: text => findMatch(/playlist[/:]([a-z\d]{22})\b/i, text),
  youtubePlaylist: text => findMatch(/[?&]list=([\w-]+)/, text),
  minutes: text =>
    /^[1-9]\d*$/.test(text) && Number(text) <= MAX_TIMER_MINUTES ? text : null,
  time: parseTime,
} satisfies Record<string, (text: string) => string | null>;

export type TemplateInputType = keyof typeof INPUT_PARSERS;

/** The plain, unencoded value in what the user typed or pasted, or null. */
export function parseTemplateInput(
  inputType: TemplateInputType,
  input: string,
): string | null {
  const text = input.trim();
  const isReadable =
    text !== '' &&
    text.length <= MAX_INPUT_LENGTH &&
    !LONE_SURROGATE_PATTERN.test(text);
  return isReadable ? INPUT_PARSERS[inputType](text) : null;
}
