import * as z from 'zod';
import { t } from '../i18n';
import type { Answer } from './answer';
import { isPhoneNumber } from './digit-patterns';

// prettier-ignore
/** Common top-level domains, without those that are file extensions too, such as md and zip. */
const TOP_LEVEL_DOMAINS = new Set([
  'com', 'org', 'net', 'edu', 'gov', 'int', 'info', 'biz', 'app', 'dev', 'xyz',
  'blog', 'cloud', 'news', 'online', 'shop', 'site', 'social', 'store', 'tech',
  'wiki', 'ae', 'ai', 'ar', 'at', 'au', 'be', 'bg', 'br', 'ca', 'ch', 'cl',
  'cn', 'co', 'cz', 'de', 'dk', 'ee', 'eg', 'es', 'eu', 'fi', 'fm', 'fr', 'gg',
  'gr', 'hk', 'hr', 'hu', 'id', 'ie', 'il', 'in', 'io', 'ir', 'is', 'it', 'jp',
  'ke', 'kr', 'lt', 'lv', 'ly', 'me', 'mx', 'my', 'ng', 'nl', 'no', 'nz', 'pe',
  'ph', 'pk', 'pl', 'pt', 'ro', 'ru', 'sa', 'se', 'sg', 'si', 'sk', 'th', 'to',
  'tr', 'tv', 'tw', 'ua', 'uk', 'us', 'vn', 'za',
]);

const WEB_URL_PATTERN = /^(https?):\/\/[^\s/?#]\S*$/i;
/** Captures the host and the path of an address without a scheme. */
const BARE_URL_PATTERN =
  /^((?:[a-z\d\u00c0-\ud7ff-]+\.)+[a-z\d]+)(?::\d{2,5})?([/?#]\S*)?$/i;

const emailSchema = z.email();
const ipAddressSchema = z.ipv4();

function toUrl(text: string): string | undefined {
  const scheme = WEB_URL_PATTERN.exec(text)?.[1];
  if (scheme) {
    // Android matches schemes in lower case only.
    return scheme.toLowerCase() + text.slice(scheme.length);
  }
  const [, host, path] = BARE_URL_PATTERN.exec(text) ?? [];
  if (host === undefined) {
    return undefined;
  }
  if (ipAddressSchema.safeParse(host).success) {
    // Routers and printers rarely have a certificate.
    return `http://${text}`;
  }
  const labels = host.toLowerCase().split('.');
  const topLevelDomain = labels[labels.length - 1];
  const hasUrlSyntax =
    (labels[0] === 'www' && labels.length > 2) || path?.startsWith('/');
  return TOP_LEVEL_DOMAINS.has(topLevelDomain) ||
    (hasUrlSyntax && /^[a-z]{2,}$/.test(topLevelDomain))
    ? `https://${text}`
    : undefined;
}

export function parseUrl(text: string): Answer | undefined {
  const url = toUrl(text);
  return url === undefined
    ? undefined
    : {
        type: 'target',
        target: { type: 'url', url },
        title: t('answers.open', { url: text }),
        icon: { type: 'glyph', glyph: 'globe', tint: 'blue' },
      };
}

export function parseEmailAddress(address: string): Answer | undefined {
  return address.includes('@') && emailSchema.safeParse(address).success
    ? {
        type: 'target',
        target: { type: 'email', address },
        title: t('answers.write', { address }),
        icon: { type: 'glyph', glyph: 'mail', tint: 'orange' },
      }
    : undefined;
}

export function parsePhoneNumber(text: string): Answer | undefined {
  if (!isPhoneNumber(text)) {
    return undefined;
  }
  // In "+44 (0)20", the trunk prefix is not dialled.
  const phoneNumber = text
    .replace(/^(\+\d+ ?)\(0\)/, '$1')
    .replace(/[^\d+]/g, '');
  return {
    type: 'target',
    target: { type: 'call', phoneNumber },
    title: t('answers.call', { number: text }),
    icon: { type: 'glyph', glyph: 'phone', tint: 'green' },
    buttons: [
      {
        label: t('answers.text', { number: text }),
        glyph: 'message-square',
        target: { type: 'sms', phoneNumber },
      },
    ],
  };
}
