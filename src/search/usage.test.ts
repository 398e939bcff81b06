import fc from 'fast-check';

import { createUsage, DAY_MS, NOW, rankItems } from '../../test/search/support';
import { EMPTY_USAGE, usageTableSchema } from '../model/usage';
import {
  countUsedItems,
  mapUsageIds,
  mergeUsage,
  recordLaunch,
  removeUsage,
  restoreUsage,
  summarizeUsage,
} from './usage';

const parseStoredUsage = usage =>
  usageTableSchema.parse(JSON.parse(JSON.stringify(usage)));

describe('summarizeUsage', () => {
  test('gives the launch count and the most frequent query', () => {
    const usage = createUsage(
      { id: 'a', query: ' BO', count: 3 },
      { id: 'a', query: '', count: 5 },
      { id: 'a', query: 'bel' },
    );
    expect(summarizeUsage(usage, 'a')).toEqual({
      launchCount: 9,
      usualQuery: 'bo',
    });
  });

  test('gives no query if none was typed', () => {
    const usage = createUsage({ id: 'a', query: '' });
    expect(summarizeUsage(usage, 'a')).toEqual({ launchCount: 1 });
  });

  test('gives nothing for an unused item', () => {
    expect(summarizeUsage(EMPTY_USAGE, 'constructor')).toBeUndefined();
  });
});

describe('recordLaunch', () => {
  test('leaves its input unchanged', () => {
    const usage = createUsage({ id: 'a', query: 'a' });
    const before = JSON.stringify(usage);
    recordLaunch(usage, 'a', 'a', NOW);
    expect(JSON.stringify(usage)).toBe(before);
  });

  test('does not store an overlong query', () => {
    const usage = createUsage({ id: 'a', query: 'a'.repeat(10_000) });
    expect(summarizeUsage(usage, 'a')).toEqual({ launchCount: 1 });
  });

  test('learns __proto__ as an id and a query, also after storage', async () => {
    const usage = parseStoredUsage(
      createUsage({ id: '__proto__', query: '__proto__' }),
    );
    expect(await rankItems(['__p', '__proto__'], '__', { usage })).toEqual([
      '__proto__',
      '__p',
    ]);
  });
});

describe('pruning', () => {
  const createLaunches = (count, createId) =>
    Array.from({ length: count }, (_, index) => ({
      id: createId(index),
      query: 'x',
    }));

  test('drops the least useful items, and never the latest launch', () => {
    const usage = createUsage(
      { id: 'stale', query: 's', count: 2, ageMs: 400 * DAY_MS },
      { id: 'frequent', query: 'f', count: 50, ageMs: 20 * DAY_MS },
      ...createLaunches(1100, String),
      { id: 'latest', query: 'l', ageMs: 900 * DAY_MS },
    );
    expect(countUsedItems(usage)).toBe(1000);
    expect(summarizeUsage(usage, 'stale')).toBeUndefined();
    expect(summarizeUsage(usage, 'frequent')).toBeDefined();
    expect(summarizeUsage(usage, 'latest')).toBeDefined();
  });

  test('keeps the stored table under 1 MB with long ids', () => {
    const usage = createUsage(
      ...createLaunches(400, index => '地'.repeat(2000) + index),
    );
    expect(Buffer.byteLength(JSON.stringify(usage))).toBeLessThan(800_000);
    expect(countUsedItems(usage)).toBeGreaterThan(100);
  });

  test("keeps an item's usual query among many rare ones", () => {
    const rareLaunches = Array.from({ length: 100 }, (_, index) => ({
      id: 'a',
      query: `q${index}`,
    }));
    const usage = createUsage(
      { id: 'a', query: 'bo', count: 2 },
      ...rareLaunches,
    );
    expect(usage.records[0].queryCounts).toHaveLength(64);
    expect(summarizeUsage(usage, 'a')).toEqual({
      launchCount: 102,
      usualQuery: 'bo',
    });
  });
});

describe('restoreUsage', () => {
  const previous = createUsage(
    { id: 'a', query: 'a' },
    { id: 'b', query: 'b' },
  );

  test.each(['a', 'new'])('rolls back a launch of "%s"', id => {
    expect(
      restoreUsage(recordLaunch(previous, id, 'x', NOW), previous, id),
    ).toEqual(previous);
  });

  test("keeps another item's later launch", () => {
    const usage = recordLaunch(
      recordLaunch(previous, 'a', 'a', NOW),
      'b',
      'b',
      NOW,
    );
    expect(
      summarizeUsage(restoreUsage(usage, previous, 'a'), 'b').launchCount,
    ).toBe(2);
  });
});

describe('removeUsage', () => {
  const usage = createUsage(
    { id: 'a', query: 'secret' },
    { id: 'b', query: 'b' },
  );

  test('removes the item and what was typed for it', () => {
    expect(removeUsage(usage, ['a'])).toEqual(
      createUsage({ id: 'b', query: 'b' }),
    );
  });

  test('returns the same table if nothing is removed', () => {
    expect(removeUsage(usage, ['c'])).toBe(usage);
  });
});

describe('mergeUsage', () => {
  const launchArbitrary = fc.record({
    id: fc.constantFrom('a', 'b', '__proto__'),
    query: fc.string({ maxLength: 2 }),
    ageMs: fc.integer({ min: -5, max: 20 }),
  });
  const usageArbitrary = fc
    .array(launchArbitrary, { maxLength: 80, size: 'max' })
    .map(launches => createUsage(...launches));

  test('keeps the larger counts and the items of both tables', () => {
    const merged = mergeUsage(
      createUsage({ id: 'a', query: 'x', count: 2 }, { id: 'b', query: 'b' }),
      createUsage({ id: 'a', query: 'y', count: 5 }, { id: 'c', query: 'c' }),
    );
    expect(countUsedItems(merged)).toBe(3);
    expect(summarizeUsage(merged, 'a')).toEqual({
      launchCount: 5,
      usualQuery: 'y',
    });
  });

  test('gives a valid table that a second merge leaves unchanged', () => {
    fc.assert(
      fc.property(usageArbitrary, usageArbitrary, (current, restored) => {
        const merged = parseStoredUsage(mergeUsage(current, restored));
        expect(mergeUsage(merged, restored)).toEqual(merged);
      }),
      { seed: 1 },
    );
  });
});

test('mapUsageIds replaces ids and merges those that collide', () => {
  const usage = createUsage(
    { id: 'a', query: 'a', count: 2 },
    { id: 'A', query: 'a' },
  );
  const mapped = mapUsageIds(usage, id => id.toUpperCase());
  expect(countUsedItems(mapped)).toBe(1);
  expect(summarizeUsage(mapped, 'A').launchCount).toBe(2);
});
