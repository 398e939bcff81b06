import { truncateTitle } from '../model/shortcut-title';
import { getSiteName, MAX_URL_LENGTH, parseLink } from './url-parsing';

export interface SharedText {
  text: string;
  subject?: string;
}

interface SharedLink {
  title: string;
  /** Empty when the text holds no link. */
  url: string;
}

const MAX_SCANNED_LENGTH = 2 * MAX_URL_LENGTH;
const EMBEDDED_LINK_PATTERNS = [
  /https?:\/\/[^\s<>"“”。，]+/i,
  /\b[a-z][a-z\d+.-]{0,63}:\/\/[^\s<>"“”。，]+/i,
  /\bwww\.[^\s<>"“”。，]+/i,
];
const SENTENCE_PUNCTUATION = ".,;:!?'’";
const OPENING_BRACKETS: Record<string, string> = { ')': '(', ']': '[' };

/** Ends at a space, so that a link at the limit is left out rather than cut. */
function getLeadingWords(text: string): string {
  return text.length <= MAX_SCANNED_LENGTH
    ? text
    : text.slice(0, text.lastIndexOf(' ', MAX_SCANNED_LENGTH) + 1);
}

/** Drops the sentence's punctuation, and keeps a bracket that the link opened. */
function trimLinkEnd(link: string): string {
  let end = link.length;
  while (end > 0) {
    const character = link[end - 1];
    const openingBracket = OPENING_BRACKETS[character];
    const isOutsideLink = openingBracket
      ? link.lastIndexOf(openingBracket, end - 2) <=
        link.lastIndexOf(character, end - 2)
      : SENTENCE_PUNCTUATION.includes(character);
    if (!isOutsideLink) {
      break;
    }
    end--;
  }
  return link.slice(0, end);
}

/** The first link among other text, as it stands in `text`. */
function findEmbeddedLink(text: string): string | undefined {
  return EMBEDDED_LINK_PATTERNS.flatMap(pattern => pattern.exec(text) ?? [])
    .map(trimLinkEnd)
    .find(link => parseLink(link) !== null);
}

/** A link on its own is taken whole. In `Link:https://…`, the first word is a label. */
function findLink(text: string): string | undefined {
  const isWholeLink =
    !/\s|^\w+:https?:\/\//i.test(text) && parseLink(text) !== null;
  return isWholeLink ? text : findEmbeddedLink(text);
}

/** Drops the words around a pasted link. Text that begins as a link stays as it is. */
export function extractPastedLink(input: string): string {
  const text = input.trim();
  const link = parseLink(text) === null ? findEmbeddedLink(text) : undefined;
  return link === undefined || text.startsWith(link) ? text : link;
}

/** Splits what another app shared into a name and its first link. */
export function parseSharedText({
  text,
  subject = '',
}: SharedText): SharedLink {
  const scannedText = getLeadingWords(text).trim();
  const link = findLink(scannedText);
  if (link === undefined) {
    return { title: truncateTitle(subject) || truncateTitle(text), url: '' };
  }
  const url = parseLink(link) ?? '';
  const [textBefore, textAfter] = scannedText.split(link);
  const titles = [subject.replace(link, ''), textBefore, textAfter]
    .map(truncateTitle)
    .map(title => title.replace(/^[\s.,:;!?)\]>|–—-]+|[\s,:;([<|–—-]+$/g, ''));
  const title = titles.find(candidate => /[^\s"“”'’]/.test(candidate));
  return { title: title ?? truncateTitle(getSiteName(url) ?? ''), url };
}
