export const MAX_URL_LENGTH = 8000;

const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:/i;
/** Looks like a scheme, as `example.com:8080` does. */
const HOST_AND_PORT_PATTERN = /^(localhost|[^:/.]+\.[^:/]+):\d+([/?#]|$)/i;
/** Without a scheme, only a dotted name or `localhost` counts as a host. */
const BARE_HOST_PATTERN =
  /^(localhost|[^@:/?#.]+(\.[^@:/?#.]+)+)(:\d+)?([/?#]|$)/i;
/** Devices on a local network rarely have a certificate. */
const LOCAL_HOST_PATTERN =
  /^(localhost|\d+(\.\d+){3}|[^:/?#]+\.local)([:/?#]|$)/i;
/** `URL` repairs missing slashes and backslashes, and Android does not. */
const WEB_AUTHORITY_PATTERN = /^https?:\/\/[^\s/\\?#]+([/?#]|$)/i;

function hasScheme(text: string): boolean {
  return SCHEME_PATTERN.test(text) && !HOST_AND_PORT_PATTERN.test(text);
}

function canParseUrl(url: string): boolean {
  try {
    return Boolean(new URL(url));
  } catch {
    return false;
  }
}

/** Keeps the text as typed, since `URL.href` rewrites links that apps match literally. */
function normalizeUrl(text: string): string | null {
  const url = text
    .replace(SCHEME_PATTERN, scheme => scheme.toLowerCase())
    .replace(/ /g, '%20');
  const isValid =
    url.length <= MAX_URL_LENGTH && !/\s/.test(url) && canParseUrl(url);
  return isValid ? url : null;
}

/** An http or https URL, or null. `example.com` gives `https://example.com`. */
export function parseWebAddress(input: string): string | null {
  const text = input.trim();
  if (text.length > MAX_URL_LENGTH) {
    return null;
  }
  const isBareHost = !hasScheme(text) && BARE_HOST_PATTERN.test(text);
  const defaultScheme = LOCAL_HOST_PATTERN.test(text) ? 'http' : 'https';
  const url = isBareHost ? `${defaultScheme}://${text}` : text;
  return WEB_AUTHORITY_PATTERN.test(url) ? normalizeUrl(url) : null;
}

/** A URL of any scheme, or null. Text without a scheme is read as a web address. */
export function parseLink(input: string): string | null {
  const text = input.trim();
  if (text.length > MAX_URL_LENGTH) {
    return null;
  }
  return hasScheme(text) && !/^https?:/i.test(text)
    ? normalizeUrl(text)
    : parseWebAddress(text);
}

/** The host of a web address as people say it, without `www.`. */
export function getSiteName(url: string): string | undefined {
  return /^https?:\/\/(?:[^/?#]*@)?(?:www\.)?([^/?#]+)/i.exec(url)?.[1];
}
