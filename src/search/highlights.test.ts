import {
  createContext,
  createIndex,
  type ItemInput,
} from '../../test/search/support';

async function listHighlightedParts(input: ItemInput, query: string) {
  const index = await createIndex({ app: [input] });
  const [{ item, highlights }] = index.search(query, createContext());
  return highlights.map(({ start, end }) => item.title.slice(start, end));
}

test.each([
  ['initials', 'Music: Sunny Band', 'sb', ['S', 'B']],
  ['a prefix', 'Bella Ortiz', 'ort', ['Ort']],
  ['words in title order', 'Bella Ortiz', 'ortiz bel', ['Bel', 'Ortiz']],
  ['a match across separators', 'My Wi-Fi', 'wifi', ['Wi-Fi']],
  ['a typo', 'The Calculator', 'calclat', ['Calculat']],
  ['a title with extra whitespace', '  Play   Store', 'sto', ['Sto']],
  ['text after a letter that expands', 'Große Liste', 'lis', ['Lis']],
  ['all of a letter that is half typed', 'Straße', 'stras', ['Straß']],
  ['an umlaut typed as a digraph', 'Jana Köhler', 'koeh', ['Köh']],
  [
    'a combining mark with its letter',
    'Cafe\u0301 Noir',
    'cafe',
    ['Cafe\u0301'],
  ],
  ['a Cyrillic prefix', 'Моя Почта', 'поч', ['Поч']],
  ['a typo across punctuation', 'My F-Droid', 'fdriod', ['F-Droid']],
  ['a Devanagari syllable', 'राम कुमार', 'क', ['कु']],
  [
    'a decomposed Hangul syllable',
    '가나'.normalize('NFD'),
    'ㄴ',
    ['나'.normalize('NFD')],
  ],
  ['text after an emoji', '🎈 Party', 'par', ['Par']],
  ['a whole emoji sequence', 'Us 👩‍👩‍👧', '👧', ['👩‍👩‍👧']],
  ['a whole flag', '🇫🇷🇩🇪', '\u{1F1E9}', ['🇩🇪']],
  ['a flag after its halves in two others', '🇩🇪🇸🇪🇪🇸', '🇪🇸', ['🇪🇸']],
  ['whole Hangul syllables, merged', '네이버', 'ㄴㅇ', ['네이']],
])('covers %s', async (_, title, query, expected) => {
  expect(await listHighlightedParts(title, query)).toEqual(expected);
});

test('covers nothing for a keyword', async () => {
  const item = { title: 'Display', keywords: ['screen'] };
  expect(await listHighlightedParts(item, 'scr')).toEqual([]);
});

test("covers only the title's part of a match across fields", async () => {
  const item = { title: 'Display', keywords: ['screen'] };
  expect(await listHighlightedParts(item, 'scr dis')).toEqual(['Dis']);
});
