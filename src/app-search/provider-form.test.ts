import { findKeywordError, urlTemplateSchema } from './provider-form';

test.each([
  ['', 'Enter a full link, starting with https://'],
  ['example.com/?q={q}', 'Enter a full link, starting with https://'],
  ['{q}://example.com', 'Enter a full link, starting with https://'],
  ['https://example.com/', 'Put {q} where the search words go.'],
  ['https://example.com/a b?q={q}', 'Remove the spaces from the link.'],
  ['https://example.com{q}', 'Put the site’s name first, and {q} after it.'],
  ['https://{q}.example.com/', 'Put the site’s name first, and {q} after it.'],
  ['File:///sdcard/{q}', expect.stringContaining('to keep you safe')],
  [`https://a.test/${'a'.repeat(2000)}{q}`, 'Use at most 2,000 characters.'],
])('template %# is refused with its reason', (template, message) => {
  expect(urlTemplateSchema.safeParse(template).error.issues).toMatchObject([
    { message },
  ]);
});

test("a browser's template is normalized", () => {
  expect(urlTemplateSchema.parse(' HTTPS://example.com/?q=%s ')).toBe(
    'https://example.com/?q={q}',
  );
});

test('a keyword with a space is refused', () => {
  expect(findKeywordError(['my site'], [])).toMatch('one word');
});

test("another provider's keyword is refused in any case", () => {
  expect(
    findKeywordError(['YT'], [{ name: 'YouTube', keywords: ['yt'] }]),
  ).toBe('“YT” already searches YouTube.');
});
