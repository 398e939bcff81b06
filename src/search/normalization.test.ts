import fc from 'fast-check';

import { normalizeText } from './normalization';

test.each([
  ['case', 'MAILBOX', 'mailbox'],
  ['Cyrillic case', 'ПОЧТА', 'почта'],
  ['accents', 'Zoë Peña', 'zoe pena'],
  ['decomposed accents', 'Cafe\u0301', 'cafe'],
  ['stacked marks', 'Đặng Nguyễn', 'dang nguyen'],
  ['Turkish i', 'Iİıi', 'iiii'],
  ['sharp s', 'Maß MAẞ', 'mass mass'],
  ['letters with a stroke', 'Paweł Bjørn', 'pawel bjorn'],
  ['ligatures', 'Æble Cœur ﬁle', 'aeble coeur file'],
  ['Greek accents and final sigma', 'Χάρτης', 'χαρτησ'],
  ['full-width forms', 'ＴＶ１', 'tv1'],
  ['mathematical letters', '𝐁𝐨𝐥𝐝', 'bold'],
  ['katakana', 'テスト', 'てすと'],
  ['half-width katakana', 'ﾃｽﾄ', 'てすと'],
  ['Arabic vowel marks, hamza and tatweel', 'أَحْـمَد', 'احمد'],
  ['Persian letters', 'کیان', 'كيان'],
  ['Arabic digits', '٠٥٩۴', '0594'],
  ['invisible characters', 'co\u00adop\u200b\u202aera', 'coopera'],
  ['quotes and dashes', 'Joe’s – “Bar”', `joe's - "bar"`],
  ['whitespace', ' \ta\u00a0\n b\u3000', 'a b'],
  ['a lone surrogate', 'a\ud83d', 'a\ufffd'],
])('folds %s', (_, text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});

test('leaves typed digraphs alone', () => {
  expect(normalizeText('Michael')).toBe('michael');
});

test('gives composed and decomposed text one form', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), text => {
      expect(normalizeText(text.normalize('NFD'))).toBe(normalizeText(text));
    }),
    { seed: 1 },
  );
});
