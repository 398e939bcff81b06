import fc from 'fast-check';
import { URL as PhoneUrl } from 'react-native-url-polyfill';
import { getSiteName, parseLink, parseWebAddress } from './url-parsing';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 300 };
const urlLikeText = fc.string({
  unit: fc.constantFrom(
    'https:',
    'app:',
    '//',
    'a',
    'b.c',
    '\ud800',
    ...'/:.@?#% \\\n80é',
  ),
});

beforeAll(() => {
  globalThis.URL = PhoneUrl;
});

test.each([
  ['example.com', 'https://example.com'],
  ['  Example.com/a?b=c#d\n', 'https://Example.com/a?b=c#d'],
  ['example.com:8080/x', 'https://example.com:8080/x'],
  ['localhost:3000', 'http://localhost:3000'],
  ['192.168.1.1', 'http://192.168.1.1'],
  ['printer.local/jobs', 'http://printer.local/jobs'],
  ['1.1.1.1.example.com', 'https://1.1.1.1.example.com'],
  ['пример.рф/путь', 'https://пример.рф/путь'],
  ['münchen.de', 'https://münchen.de'],
  ['HTTP://router', 'http://router'],
  ['example.com/a b%20c', 'https://example.com/a%20b%20c'],
])('reads the web address %j', (input, expected) => {
  expect(parseWebAddress(input)).toBe(expected);
});

test.each([
  '',
  'wiki',
  'two words.com',
  'name@example.com',
  'https://',
  'https:example.com',
  'https://example.com:99999',
  'spotify:collection',
  'example.com/a\nb',
])('refuses the web address %j', input => {
  expect(parseWebAddress(input)).toBeNull();
});

test('refuses a link over the length limit', () => {
  expect(parseLink(`app://${'a'.repeat(1_000_000)}`)).toBeNull();
});

test.each([
  ['Spotify:playlist:AbC', 'spotify:playlist:AbC'],
  ['tel:112', 'tel:112'],
  ['google.navigation:q=Main Street', 'google.navigation:q=Main%20Street'],
  ['example.com', 'https://example.com'],
])('reads the link %j', (input, expected) => {
  expect(parseLink(input)).toBe(expected);
});

test('the site name leaves out www and credentials', () => {
  expect(getSiteName('https://me:secret@www.example.com/a')).toBe(
    'example.com',
  );
});

test('a valid web address is kept as typed', () => {
  fc.assert(
    fc.property(
      fc.webUrl({ withQueryParameters: true, withFragments: true }),
      url => {
        expect(parseWebAddress(url)).toBe(url);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('parsing a parsed link changes nothing', () => {
  fc.assert(
    fc.property(urlLikeText, input => {
      const url = parseLink(input);
      expect(parseLink(url ?? '')).toBe(url);
    }),
    PROPERTY_OPTIONS,
  );
});

test('an accepted web address has the scheme http or https', () => {
  fc.assert(
    fc.property(urlLikeText, input => {
      const url = parseWebAddress(input);
      expect(url === null || /^https?:$/.test(new URL(url).protocol)).toBe(
        true,
      );
    }),
    PROPERTY_OPTIONS,
  );
});
