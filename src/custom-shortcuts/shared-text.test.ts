import fc from 'fast-check';
import { isTitleValid } from '../model/shortcut-title';
import { parseSharedText } from './shared-text';
import { parseLink } from './url-parsing';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 300 };

test.each([
  ['https://www.example.com/a.', 'example.com', 'https://www.example.com/a.'],
  ['Great read: https://example.com/a.', 'Great read', 'https://example.com/a'],
  ['Café Luna\nhttps://maps.example/x', 'Café Luna', 'https://maps.example/x'],
  ['https://example.com - The news', 'The news', 'https://example.com'],
  ['See (https://example.com/A_(b))', 'See', 'https://example.com/A_(b)'],
  ['Board: railapp://departures', 'Board', 'railapp://departures'],
  ['Visit www.example.com!', 'Visit', 'https://www.example.com'],
  ['Link:https://example.com/a', 'Link', 'https://example.com/a'],
  ['spotify:collection', '', 'spotify:collection'],
  ['Note: no link here', 'Note: no link here', ''],
])('splits %j', (text, title, url) => {
  expect(parseSharedText({ text })).toEqual({ title, url });
});

test('the subject is the name', () => {
  const shared = { text: 'Look https://example.com', subject: 'Recipe' };
  expect(parseSharedText(shared).title).toBe('Recipe');
});

test('a link over the length limit is dropped, not cut', () => {
  const text = `${'word '.repeat(3000)}https://example.com/${'a'.repeat(9000)}`;
  expect(parseSharedText({ text }).url).toBe('');
});

test('a link between words is found whole', () => {
  const link = fc.webUrl().map(url => `${url}/a`);
  fc.assert(
    fc.property(fc.lorem(), link, fc.lorem(), (before, url, after) => {
      const text = `${before} ${url}, ${after}`;
      expect(parseSharedText({ text }).url).toBe(url);
    }),
    PROPERTY_OPTIONS,
  );
});

test('any text gives fields that are empty or valid', () => {
  const anyText = fc.string({
    unit: fc.oneof(fc.string({ unit: 'binary' }), fc.webUrl()),
  });
  fc.assert(
    fc.property(anyText, anyText, (text, subject) => {
      const { title, url } = parseSharedText({ text, subject });
      expect(title === '' || isTitleValid(title)).toBe(true);
      expect(parseLink(url) ?? '').toBe(url);
    }),
    PROPERTY_OPTIONS,
  );
});
