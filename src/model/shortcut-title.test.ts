import { isTitleValid, truncateTitle } from './shortcut-title';

const FAMILY = '👨‍👩‍👧‍👦';

test.each([
  ['one letter', 'a', true],
  ['60 letters between spaces', ` ${'a'.repeat(60)} `, true],
  ['60 joined emoji', FAMILY.repeat(60), true],
  ['60 decomposed accents', 'e\u0301'.repeat(60), true],
  ['only spaces', '  ', false],
  ['only a zero-width space', '\u200b', false],
  ['10,000 letters', 'a'.repeat(10_000), false],
  ['61 joined emoji', FAMILY.repeat(61), false],
  ['61 letters', 'a'.repeat(61), false],
  ['one letter under 10,000 marks', `a${'\u0301'.repeat(10_000)}`, false],
])('isTitleValid of %s', (_name, title, expected) => {
  expect(isTitleValid(title)).toBe(expected);
});

test('truncateTitle cuts between graphemes', () => {
  expect(truncateTitle(FAMILY.repeat(61))).toBe(FAMILY.repeat(60));
});

test('truncateTitle joins lines', () => {
  expect(truncateTitle(' Team\n\nwiki ')).toBe('Team wiki');
});
