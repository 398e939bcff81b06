import fc from 'fast-check';

import { searchLinearly } from '../../test/search/linear-search';
import {
  createContext,
  createIndex,
  createUsage,
  DAY_MS,
  NOW,
  rankItems,
} from '../../test/search/support';
import { normalizeText } from './normalization';

const RUN_OPTIONS = { seed: 20270115, numRuns: 100 };

// A small alphabet makes accidental matches and ties common.
const COMMON_UNITS = [...'aabbcdeABC  '];
const RARE_UNITS = [
  ...`012-'.+(öÖß🍕\u{1F1EA}\u{1F1F8}한가ㄱ地\u0308\u200d`,
  '\ud83c',
];
const unitArbitrary = fc.oneof(
  { arbitrary: fc.constantFrom(...COMMON_UNITS), weight: 5 },
  fc.constantFrom(...RARE_UNITS),
);
const textArbitrary = fc.string({
  unit: unitArbitrary,
  maxLength: 18,
  size: 'max',
});
const phoneNumberArbitrary = fc.stringMatching(/^(\+1|\+12|00|0)?[012 ]{3,9}$/);

const itemArbitrary = fc.record({
  title: fc.oneof(
    { arbitrary: textArbitrary, weight: 9 },
    phoneNumberArbitrary,
  ),
  keywords: fc.array(textArbitrary, { maxLength: 1 }),
  phoneNumbers: fc.array(phoneNumberArbitrary, { maxLength: 1 }),
  expiresAt: fc.constantFrom(undefined, undefined, NOW + 1, NOW),
});

const MAX_ITEM_COUNT = 60;
const idArbitrary = fc.nat(MAX_ITEM_COUNT).map(String);
const idSetArbitrary = fc
  .array(idArbitrary, { maxLength: 4 })
  .map(ids => new Set(ids));
const ageArbitrary = fc.integer({ min: -DAY_MS, max: 5 * DAY_MS });

const launchArbitrary = fc.record({
  id: idArbitrary,
  query: fc.string({ unit: unitArbitrary, maxLength: 3 }),
  count: fc.integer({ min: 1, max: 9 }),
  ageMs: ageArbitrary,
});
const systemUsageArbitrary = fc.record({
  foregroundMs: fc.nat(DAY_MS),
  lastUsedAt: ageArbitrary.map(ageMs => NOW - ageMs),
});
const switchArbitrary = fc.constantFrom(true, true, true, false);

const contextArbitrary = fc.record({
  mode: fc.constantFrom('frequency', 'recency'),
  usage: fc
    .array(launchArbitrary, { maxLength: 25, size: 'max' })
    .map(launches => createUsage(...launches)),
  systemUsage: fc
    .array(fc.tuple(idArbitrary, systemUsageArbitrary), { maxLength: 4 })
    .map(entries => new Map(entries)),
  pinnedIds: idSetArbitrary,
  hiddenIds: idSetArbitrary,
  sources: fc.shuffledSubarray(['contact', 'app'], { minLength: 1 }),
  matching: fc.record({
    initials: switchArbitrary,
    substring: switchArbitrary,
    typos: switchArbitrary,
  }),
  limit: fc.constantFrom(1, 2, 5, 12, 100),
});

/** A part of an item's text, with up to two code units replaced and its words reversed. */
const excerptArbitrary = fc.record({
  itemIndex: fc.nat(),
  start: fc.nat(6),
  length: fc.integer({ min: 1, max: 12 }),
  editIndex: fc.nat(12),
  deletedCount: fc.nat(1),
  inserted: fc.string({ unit: unitArbitrary, maxLength: 1 }),
  isReversed: fc.boolean(),
});

function createExcerpt(items, excerpt) {
  const { title, keywords } = items[excerpt.itemIndex % items.length];
  const units = [title, ...keywords]
    .join(' ')
    .split('')
    .splice(excerpt.start, excerpt.length);
  units.splice(excerpt.editIndex, excerpt.deletedCount, excerpt.inserted);
  const words = units.join('').split(' ');
  return (excerpt.isReversed ? words.reverse() : words).join(' ');
}

const scenarioArbitrary = fc
  .record({
    inputs: fc.array(itemArbitrary, {
      minLength: 1,
      maxLength: MAX_ITEM_COUNT,
      size: 'max',
    }),
    randomQueries: fc.array(
      fc.oneof(
        fc.string({ unit: unitArbitrary, maxLength: 5 }),
        phoneNumberArbitrary,
      ),
      { minLength: 8 },
    ),
    excerpts: fc.array(excerptArbitrary, { minLength: 8 }),
  })
  .map(({ inputs, randomQueries, excerpts }) => {
    const items = inputs.map((input, index) => ({
      ...input,
      id: String(index),
    }));
    return {
      itemsBySource: {
        contact: items.filter((_, index) => index % 3 === 0),
        app: items.filter((_, index) => index % 3 !== 0),
      },
      queries: [
        ...randomQueries,
        ...excerpts.map(excerpt => createExcerpt(items, excerpt)),
      ],
    };
  });

test('search equals the linear reference', async () => {
  await fc.assert(
    fc.asyncProperty(
      scenarioArbitrary,
      contextArbitrary,
      async ({ itemsBySource, queries }, overrides) => {
        const index = await createIndex(itemsBySource);
        const context = createContext(overrides);
        for (const query of queries) {
          const results = index.search(query, context);
          const matches = searchLinearly(itemsBySource, query, context);
          // Recent habits may move one match to the top.
          const keptIndex =
            context.mode === 'recency'
              ? matches.findIndex(({ item }) => item.id === results[0]?.item.id)
              : 0;
          if (keptIndex > 0) {
            matches.splice(keptIndex, 1);
            matches.unshift(results[0]);
          }
          expect({ query, results }).toEqual({
            query,
            results: matches.slice(0, context.limit),
          });
        }
      },
    ),
    RUN_OPTIONS,
  );
});

test('titles that differ only in their digits rank as in the linear reference', async () => {
  const numberedItemsArbitrary = fc
    .record({
      templates: fc.array(fc.stringMatching(/^[abAB# .]{3,10}$/), {
        minLength: 1,
        maxLength: 3,
      }),
      variants: fc.array(
        fc.record({
          digit: fc.stringMatching(/^[12]$/),
          keywords: fc.array(fc.stringMatching(/^[ab]{1,4}$/), {
            maxLength: 1,
          }),
        }),
        { minLength: 6 },
      ),
    })
    .map(({ templates, variants }) =>
      variants.map(({ digit, keywords }, index) => ({
        id: String(index),
        title: templates[index % templates.length].replaceAll('#', digit),
        keywords,
      })),
    );
  await fc.assert(
    fc.asyncProperty(
      numberedItemsArbitrary,
      fc.array(fc.stringMatching(/^[ab12 .]{1,6}$/), { minLength: 10 }),
      async (items, queries) => {
        const index = await createIndex({ app: items });
        const context = createContext({ sources: ['app'] });
        for (const query of queries) {
          expect(index.search(query, context)).toEqual(
            searchLinearly({ app: items }, query, context),
          );
        }
      },
    ),
    { ...RUN_OPTIONS, numRuns: 300 },
  );
});

test('filter equals the literal matches of the linear reference', async () => {
  const context = createContext({
    now: 0,
    sources: ['app'],
    matching: { initials: true, substring: true, typos: false },
  });
  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async ({ itemsBySource, queries }) => {
      const index = await createIndex(itemsBySource);
      for (const query of queries.filter(text => normalizeText(text))) {
        const expected = searchLinearly(itemsBySource, query, context);
        expect(new Set(index.filter(query, ['app']))).toEqual(
          new Set(expected.map(({ item }) => item)),
        );
      }
    }),
    { ...RUN_OPTIONS, numRuns: 20 },
  );
});

test('in Recent habits, the top result stays on top while its title is typed', async () => {
  await fc.assert(
    fc.asyncProperty(
      scenarioArbitrary,
      contextArbitrary,
      async ({ itemsBySource }, overrides) => {
        const index = await createIndex(itemsBySource);
        const context = createContext({ ...overrides, mode: 'recency' });
        for (const { id, title } of itemsBySource.app.slice(0, 8)) {
          let wasFirst = false;
          let query = '';
          for (const character of title) {
            query += character;
            const first = index.search(query, context)[0]?.item;
            const isFirst = first?.id === id;
            const isExactMatch =
              first !== undefined &&
              [first.title, ...first.keywords].some(
                text => normalizeText(text) === normalizeText(query),
              );
            expect({
              query,
              isDisplaced: wasFirst && !isFirst && !isExactMatch,
            }).toEqual({ query, isDisplaced: false });
            wasFirst = isFirst;
          }
        }
      },
    ),
    RUN_OPTIONS,
  );
});

test('one edit anywhere in a word still finds it', async () => {
  const edits = [
    (head, tail, letter) => head + letter + tail.slice(1),
    (head, tail, letter) => head + letter + tail,
    (head, tail) => head + tail.slice(1),
    (head, tail) => head + tail.charAt(1) + tail[0] + tail.slice(2),
  ];
  await fc.assert(
    fc.asyncProperty(
      fc.stringMatching(/^[a-z]{5,10}$/),
      fc.nat(),
      fc.constantFrom(...edits),
      fc.stringMatching(/^[a-z]$/),
      async (word, position, applyEdit, letter) => {
        const index = position % word.length;
        const query = applyEdit(
          word.slice(0, index),
          word.slice(index),
          letter,
        );
        expect(await rankItems([`1 ${word} 2`], query)).toHaveLength(1);
      },
    ),
    RUN_OPTIONS,
  );
});

test('a flag finds exactly the titles that have it', async () => {
  const flagArbitrary = fc.constantFrom('🇪🇸', '🇸🇪', '🇪🇪', '🇸🇸');
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.oneof(flagArbitrary, fc.constantFrom('a', ' ', '🍕'))),
      flagArbitrary,
      async (characters, flag) => {
        const ids = await rankItems([characters.join('')], flag);
        expect(ids.length > 0).toBe(characters.includes(flag));
      },
    ),
    RUN_OPTIONS,
  );
});

test('any title is found at every prefix, with well-formed highlights', async () => {
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'grapheme' }), async rest => {
      const title = `x${rest}`;
      const index = await createIndex({ app: [title] });
      let query = '';
      for (const character of title) {
        query += character;
        const [{ highlights }] = index.search(query, createContext());
        const parts = highlights.map(({ start, end }) =>
          title.slice(start, end),
        );
        expect(parts.length).toBeGreaterThan(0);
        expect(parts.filter(part => !part || !part.isWellFormed())).toEqual([]);
      }
    }),
    RUN_OPTIONS,
  );
});
