import fc from 'fast-check';
import { fillTemplate } from './url-template';

const PROPERTY_OPTIONS = { seed: 4, numRuns: 300 };
const anyQuery = fc.oneof(
  fc.string({ unit: 'grapheme' }),
  fc.string({ unit: fc.constantFrom(...'&#+/%?"\' (){q}$2Fשלום', '😀') }),
);

test('reserved characters and spaces are percent-encoded', () => {
  expect(fillTemplate('geo:0,0?q={q}', 'c++ & c# (50%)/?')).toBe(
    'geo:0,0?q=c%2B%2B%20%26%20c%23%20%2850%25%29%2F%3F',
  );
});

test('every placeholder is filled', () => {
  expect(fillTemplate('https://a.test/{q}?q={q}', 'x')).toBe(
    'https://a.test/x?q=x',
  );
});

test('a lone surrogate becomes the replacement character', () => {
  expect(fillTemplate('{q}', '\uDE00a\uD83D')).toBe('%EF%BF%BDa%EF%BF%BD');
});

test('any query arrives as typed in a query string', () => {
  fc.assert(
    fc.property(anyQuery, query => {
      const url = new URL(fillTemplate('https://a.test/?q={q}&c=1', query));
      expect([...url.searchParams]).toEqual([
        ['q', query],
        ['c', '1'],
      ]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('any query stays one segment of a path', () => {
  fc.assert(
    fc.property(anyQuery, query => {
      const segments = fillTemplate('s/{q}/homes', query).split(/[/?#]/);
      expect(segments.map(decodeURIComponent)).toEqual(['s', query, 'homes']);
    }),
    PROPERTY_OPTIONS,
  );
});

test('no sequence of code units throws', () => {
  const codeUnit = fc.constantFrom('\uD83D', '\uDE00', 'a');
  fc.assert(
    fc.property(fc.string({ unit: codeUnit }), query => {
      expect(decodeURIComponent(fillTemplate('{q}', query))).toHaveLength(
        query.length,
      );
    }),
    PROPERTY_OPTIONS,
  );
});
