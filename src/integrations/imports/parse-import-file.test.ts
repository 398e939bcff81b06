import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';
import { ImportError } from './import-error';
import { MAX_ADDED_ITEM_COUNT } from './import-limits';
import { parseImportFile } from './parse-import-file';

const PROPERTY_OPTIONS = { seed: 6, numRuns: 200 };

function readFixture(name) {
  return readFileSync(path.join(__dirname, 'fixtures', name), 'utf8');
}

function parseText(type, text) {
  const task = parseImportFile(type, text);
  let step = task.next();
  while (!step.done) {
    step = task.next();
  }
  return step.value;
}

function listTitles(type, text) {
  return parseText(type, text).items.map(item => item.title);
}

const SAVED_PLACES = readFixture('saved-places.json');
const SAVED_LIST = readFixture('saved-list.csv');
const SUBREDDITS = readFixture('subscribed_subreddits.csv');
const LIST_TITLES = [
  'Café Lumière',
  'Harbour Books, Maps & Prints',
  'Dropped pin',
];
const LINK = 'https://maps.google.com/?cid=7';

describe('Saved Places.json', () => {
  test('reads current keys, older keys and a place with only a link', () => {
    expect(parseText('places', SAVED_PLACES).items).toEqual([
      {
        id: 'place:255',
        kind: 'place',
        title: 'Café Lumière',
        detail: '12 Rue des Lilas, Paris',
        webUrl: 'https://maps.google.com/?cid=255',
      },
      expect.objectContaining({ title: 'Marktplatz 4, Köln' }),
      expect.objectContaining({
        id: 'place:1234567890123456789',
        title: 'Old Quay Bakery',
        detail: '3 Quay Street, London',
      }),
    ]);
  });

  test('reads a file with a byte-order mark', () => {
    expect(listTitles('places', `\uFEFF${SAVED_PLACES}`)).toHaveLength(3);
  });

  test('counts null and malformed features as skipped', () => {
    const { features } = JSON.parse(SAVED_PLACES);
    const text = JSON.stringify({ features: [null, {}, ...features] });
    expect(parseText('places', text).skippedCount).toBe(2);
  });
});

describe('a saved list', () => {
  test.each([
    ['as exported', SAVED_LIST],
    ['with a byte-order mark', `\uFEFF${SAVED_LIST}`],
    ['with CRLF', SAVED_LIST.replaceAll('\n', '\r\n')],
    ['with a description', `"Paris, in spring; maybe"\n\n${SAVED_LIST}`],
    ['with a quote in its description', `"Best" of Paris\n${SAVED_LIST}`],
    ['after 60 empty rows', `${',,,,\n'.repeat(60)}${SAVED_LIST}`],
    ['with a title in brackets', `[Trip] Paris\n${SAVED_LIST}`],
    [
      'with a translated header',
      SAVED_LIST.replace('Title,Note', 'Titel,Notiz'),
    ],
    [
      'with semicolons',
      Papa.unparse(Papa.parse(SAVED_LIST).data, { delimiter: ';' }),
    ],
  ])('is read %s', (_name, text) => {
    expect(listTitles('places', text)).toEqual(LIST_TITLES);
  });

  test('gives a place the id that Saved Places.json gives it', () => {
    expect(parseText('places', SAVED_LIST).items[0].id).toBe('place:255');
  });

  test('skips links that are not Google Maps links', () => {
    const text = `${SAVED_LIST}Recipe,,https://example.com/maps/\n`;
    expect(parseText('places', text).skippedCount).toBe(1);
  });

  test('names a place from its link when no column has titles', () => {
    const text =
      'Note,URL\nGood bread,https://www.google.com/maps/place/Old+Quay/';
    expect(listTitles('places', text)).toEqual(['Old Quay']);
  });

  test('names a place from its link when its title is too long', () => {
    const text = `Title,URL\n${'x'.repeat(1000)},https://maps.google.com/?q=Quay`;
    expect(listTitles('places', text)).toEqual(['Quay']);
  });

  test('is read although a link spells a name in another encoding', () => {
    const text = `${SAVED_LIST},,https://maps.google.com/?q=Caf%E9\n`;
    expect(listTitles('places', text)).toHaveLength(4);
  });

  test('keeps any title, whatever the delimiter and line ending', () => {
    const titleArbitrary = fc
      .string({ unit: fc.constantFrom(...'aé漢,;"\'&=#'), minLength: 1 })
      .map(text => `x${text}`);
    fc.assert(
      fc.property(
        fc.array(titleArbitrary, { minLength: 1 }),
        fc.constantFrom(',', ';', '\t'),
        fc.constantFrom('\n', '\r\n'),
        (titles, delimiter, newline) => {
          const rows = [['Title', 'URL'], ...titles.map(text => [text, LINK])];
          const text = Papa.unparse(rows, { delimiter, newline });
          expect(listTitles('places', text)).toEqual(titles);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe('subscribed_subreddits.csv', () => {
  test.each([
    ['as exported', SUBREDDITS],
    ['with a title and empty rows', `My forums\n\n${SUBREDDITS}\n\n`],
    [
      'with more empty rows than the limit',
      SUBREDDITS + ',\r\n'.repeat(60_000),
    ],
    ['with a repeated header', SUBREDDITS.replace('\n', '\nsubreddit\n')],
    ['with padded columns', SUBREDDITS.replaceAll('\n', ';;\r\n')],
  ])('is read %s', (_name, text) => {
    expect(listTitles('forums', text)).toEqual([
      'r/AskHistorians',
      'r/2007scape',
      'r/u_trail-notes',
    ]);
  });
});

test.each([
  ['empty', 'places', '\uFEFF \n'],
  ['archive', 'places', 'PK\x03\x04\x14\0'],
  ['encoding', 'forums', Buffer.from(SUBREDDITS, 'utf16le').toString()],
  ['encoding', 'places', Buffer.from(SAVED_LIST, 'latin1').toString()],
  ['damaged', 'places', SAVED_PLACES.slice(0, 200)],
  ['damaged', 'places', `Title,URL\n"Open quote,${LINK}\nNext,${LINK}`],
  ['not_places', 'places', '{"settings": {}}'],
  ['not_places', 'places', '<?xml version="1.0"?><kml></kml>'],
  ['not_places', 'places', SUBREDDITS],
  ['no_places', 'places', 'Title,Note,URL\n,,\n'],
  ['too_many', 'forums', `subreddit${'\nab'.repeat(MAX_ADDED_ITEM_COUNT + 1)}`],
  [
    'too_many',
    'places',
    `{"features":[${'0,'.repeat(MAX_ADDED_ITEM_COUNT)}0]}`,
  ],
  ['too_many', 'forums', `subreddit${'\nab'.repeat(1_000_000)}`],
  ['not_forums', 'forums', SAVED_LIST],
  ['no_forums', 'forums', 'subreddit\n'],
])('refuses with %s (%s, case %#)', (failure, type, text) => {
  expect(() => parseText(type, text)).toThrow(
    expect.objectContaining({ failure }),
  );
});

test('a corrupted file gives https items or an ImportError', () => {
  const samples = [
    ['places', SAVED_PLACES],
    ['places', SAVED_LIST],
    ['forums', SUBREDDITS],
  ];
  fc.assert(
    fc.property(
      fc.constantFrom(...samples),
      fc.nat(1200),
      fc.nat(40),
      fc.string({ unit: 'binary' }),
      ([type, sample], offset, length, insertion) => {
        const start = offset % sample.length;
        const text =
          sample.slice(0, start) + insertion + sample.slice(start + length);
        try {
          const { items } = parseText(type, text);
          return items.every(item => item.webUrl.startsWith('https://'));
        } catch (error) {
          return error instanceof ImportError;
        }
      },
    ),
    PROPERTY_OPTIONS,
  );
});
