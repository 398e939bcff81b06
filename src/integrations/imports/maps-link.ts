const GOOGLE_DOMAIN = String.raw`google\.(?:com|(?:co\.|com\.)?[a-z]{2})`;
const MAPS_LINK_PREFIXES = [
  String.raw`(?:www\.|maps\.)?${GOOGLE_DOMAIN}/maps(?:[/?]|$)`,
  String.raw`maps\.${GOOGLE_DOMAIN}/?\?`,
  String.raw`maps\.app\.goo\.gl/\w`,
  String.raw`goo\.gl/maps/\w`,
];
// A pattern, because the URL polyfill takes seconds for a long list on a phone.
const MAPS_LINK_PATTERN = new RegExp(
  `^(?:${MAPS_LINK_PREFIXES.join('|')})`,
  'i',
);
/** A `..` segment would lead out of /maps, for example to Google's redirector. */
const PARENT_SEGMENT_PATTERN = /^[^?#]*[/\\](?:\.|%2e){2}(?:[/\\?#]|$)/i;
const MAX_LINK_LENGTH = 4096;

/** The https form of a Google Maps or My Maps link, or null for any other text. */
export function normalizeMapsLink(text: string): string | null {
  const address = text
    .trim()
    .replace(/^https?:\/\//i, '')
    .replace(/\s/g, '%20');
  const isMapsLink =
    address.length <= MAX_LINK_LENGTH &&
    MAPS_LINK_PATTERN.test(address) &&
    !PARENT_SEGMENT_PATTERN.test(address);
  return isMapsLink ? `https://${address}` : null;
}

/** The id of the My Maps map that `link` opens. */
export function getMapId(link: string): string | undefined {
  return /\/maps\/d\/.*[?&]mid=([\w.-]+)/.exec(link)?.[1];
}

/**
 * Google's number for a place. Saved Places.json has it in decimal and the
 * lists in hexadecimal, so it identifies a place that is in both.
 */
export function getPlaceNumber(link: string): string | undefined {
  const [, digits] =
    /[?&]cid=(\d{1,20})\b/.exec(link) ??
    /(?:\/place\/.*!1s|[?&]ftid=)0x[\da-f]+:(0x[\da-f]{1,16})\b/.exec(link) ??
    [];
  const placeNumber = BigInt(digits ?? 0).toString();
  return placeNumber === '0' ? undefined : placeNumber;
}

/** The place name, address or coordinates that `link` spells out. */
export function getLinkName(link: string): string | undefined {
  const [, encodedName] =
    /[?&](?:q|query)=([^&#]+)/.exec(link) ??
    /\/maps\/(?:place|search)\/(?!data=|@)([^/?#]+)/.exec(link) ??
    [];
  const parameters = new URLSearchParams(
    `name=${encodedName?.replaceAll('&', '%26') ?? ''}`,
  );
  return parameters.get('name')?.trim() || undefined;
}
