import { createUsage, DAY_MS, HOUR_MS, NOW } from '../../test/search/support';
import { parseQuery } from './query';
import { createScorer } from './scoring';

function scoreItem({
  mode = 'frequency',
  query = 'b',
  kind = 'prefix',
  launches = [],
  systemUsage,
  isPinned = false,
}) {
  const [record] = createUsage(
    ...launches.map(launch => ({ id: 'item', ...launch })),
  ).records;
  const calculateScore = createScorer(mode, parseQuery(query), NOW);
  return calculateScore({ record, systemUsage, isPinned }, kind, true);
}

describe('Most used', () => {
  test.each([
    ['exact', 3],
    ['consecutiveInitials', 3],
    ['skippingInitials', 3],
    ['prefix', 2],
    ['substring', 1],
    ['scatteredInitials', 1],
    ['phoneNumber', 1],
  ])('scores an unused %s match %d', (kind, expected) => {
    expect(scoreItem({ kind })).toBe(expected);
  });

  test('is 3 × (1 + ln 3) + 0.5 × ln 6 + 1 + 2 with every term', () => {
    const launches = [
      { query: 'ortiz', count: 3 },
      { query: 'bo', count: 2, ageMs: HOUR_MS },
    ];
    expect(
      scoreItem({
        query: 'bo',
        kind: 'consecutiveInitials',
        launches,
        isPinned: true,
      }),
    ).toBeCloseTo(10.1917, 4);
  });

  test('counts a launch for each shorter prefix, and once in the total', () => {
    // 2 × (1 + ln 2) + 0.5 × ln 2
    const score = scoreItem({ query: 'b', launches: [{ query: 'Bella' }] });
    expect(score).toBeCloseTo(3.7329, 4);
  });

  test('counts every launch of an item that is opened by many queries', () => {
    // 2 × (1 + ln 41) + 0.5 × ln 41
    const launches = Array.from({ length: 40 }, (_, index) => ({
      query: `b${index}`,
    }));
    expect(scoreItem({ launches })).toBeCloseTo(11.2839, 4);
  });

  test('does not count a launch for a longer prefix', () => {
    // 2 + 0.5 × ln 2
    const score = scoreItem({ query: 'be', launches: [{ query: 'b' }] });
    expect(score).toBeCloseTo(2.3466, 4);
  });

  test('adds 1 for exactly 24 hours', () => {
    const scoreAtAge = ageMs => scoreItem({ launches: [{ query: '', ageMs }] });
    expect(scoreAtAge(DAY_MS - 1) - scoreAtAge(DAY_MS)).toBeCloseTo(1);
  });

  test("seeds at most three launches and recency from the system's usage", () => {
    // 2 + 0.5 × ln 4 + 1
    const systemUsage = { foregroundMs: 100 * HOUR_MS, lastUsedAt: NOW };
    expect(scoreItem({ systemUsage })).toBeCloseTo(3.6931, 4);
  });
});

describe.each(['frequency', 'recency'])('in %s mode', mode => {
  test('a launch in the future scores like one as far in the past', () => {
    const scoreAtAge = ageMs =>
      scoreItem({ mode, launches: [{ query: 'b', ageMs }] });
    expect(scoreAtAge(-400 * DAY_MS)).toBe(scoreAtAge(400 * DAY_MS));
  });

  test("one choice outweighs any amount of the system's usage", () => {
    const systemUsage = { foregroundMs: 1000 * HOUR_MS, lastUsedAt: NOW };
    expect(scoreItem({ mode, launches: [{ query: 'b' }] })).toBeGreaterThan(
      scoreItem({ mode, systemUsage }),
    );
  });

  test('a negative foreground time adds nothing', () => {
    const lastUsedAt = NOW - 999 * DAY_MS;
    const systemUsage = { foregroundMs: -HOUR_MS, lastUsedAt };
    expect(scoreItem({ mode, systemUsage })).toBeCloseTo(2);
  });
});
