import {
  createContext,
  createIndex,
  createItem,
  createUsage,
  DAY_MS,
  HOUR_MS,
  NOW,
  searchIds,
} from '../../test/search/support';

const listIds = items => items.map(item => item.id);

describe('setSource', () => {
  const files = Array.from({ length: 600 }, (_, index) =>
    createItem(`Map ${600 - index}`),
  );

  beforeEach(() => {
    let now = 0;
    jest.spyOn(Date, 'now').mockImplementation(() => now++);
  });
  afterEach(() => jest.restoreAllMocks());

  test('serves the previous items and other sources between slices', async () => {
    const index = await createIndex({ contact: ['Mia'], app: ['Mail'] });
    const resultsBetweenSlices = new Set();
    await index.setSource('app', files, async () => {
      resultsBetweenSlices.add(searchIds(index, 'm').join());
    });
    expect([...resultsBetweenSlices]).toEqual(['Mia,Mail']);
    expect(searchIds(index, 'm', { limit: 3 })).toEqual([
      'Mia',
      'Map 1',
      'Map 2',
    ]);
  });

  test('is superseded by a later call for the same source', async () => {
    const index = await createIndex({});
    const yieldControl = jest.fn(async () => {});
    const earlierBuild = index.setSource('app', files, yieldControl);
    await index.setSource('app', [createItem('Mail')], async () => {});
    await earlierBuild;
    expect(searchIds(index, 'm')).toEqual(['Mail']);
    expect(yieldControl).toHaveBeenCalledTimes(1);
  });

  test('replaces results for an unchanged context', async () => {
    const index = await createIndex({ app: ['Mail'] });
    const context = createContext();
    expect(index.search('m', context)).toHaveLength(1);
    await index.setSource('app', [], async () => {});
    expect(index.search('m', context)).toEqual([]);
  });

  test('keeps the first of two items with one id', async () => {
    const index = await createIndex({
      app: [
        { id: 'a', title: 'Maps' },
        { id: 'a', title: 'Mail' },
      ],
    });
    expect(searchIds(index, 'm')).toEqual(['a']);
    expect(index.getItem('a').title).toBe('Maps');
  });
});

describe('search', () => {
  test.each([
    ['usage', createUsage({ id: 'Maps', query: 'm' })],
    [
      'systemUsage',
      new Map([['Maps', { foregroundMs: HOUR_MS, lastUsedAt: NOW }]]),
    ],
    ['pinnedIds', new Set(['Maps'])],
    ['hiddenIds', new Set(['Mia'])],
    ['sources', ['app']],
  ])('sees a change of only %s', async (property, value) => {
    const index = await createIndex({ contact: ['Mia'], app: ['Maps'] });
    const context = createContext();
    expect(index.search('m', context)[0].item.id).toBe('Mia');
    expect(
      index.search('m', { ...context, [property]: value })[0].item.id,
    ).toBe('Maps');
  });

  test('does not depend on the previous query', async () => {
    const index = await createIndex({ app: ['Teams', 'The Times'] });
    expect(searchIds(index, 'teams')).toEqual(['Teams']);
    expect(searchIds(index, 'the')).toEqual(['The Times']);
  });
});

test('getItem finds an item of any source', async () => {
  const index = await createIndex({ contact: ['Mia'], app: ['Maps'] });
  expect(index.getItem('Maps').title).toBe('Maps');
  expect(index.getItem('__proto__')).toBeUndefined();
});

describe('listLikelyItems', () => {
  test("orders launched items by recent use, then the system's apps", async () => {
    const index = await createIndex({
      app: ['Old', 'New', 'Unused', 'System 1', 'System 2'],
    });
    const context = createContext({
      usage: createUsage(
        { id: 'Old', query: 'o', count: 20, ageMs: 30 * DAY_MS },
        { id: 'New', query: '', ageMs: HOUR_MS },
      ),
      systemUsage: new Map([
        ['System 1', { foregroundMs: HOUR_MS, lastUsedAt: NOW - HOUR_MS }],
        ['System 2', { foregroundMs: HOUR_MS, lastUsedAt: NOW }],
      ]),
    });
    expect(listIds(index.listLikelyItems(context))).toEqual([
      'New',
      'Old',
      'System 2',
      'System 1',
    ]);
    expect(listIds(index.listLikelyItems({ ...context, limit: 1 }))).toEqual([
      'New',
    ]);
  });

  test('omits pinned, hidden, expired, disabled and removed items', async () => {
    const index = await createIndex({
      app: ['Pinned', 'Hidden', { title: 'Expired', expiresAt: NOW }, 'Shown'],
      file: ['Disabled'],
    });
    const ids = ['Pinned', 'Hidden', 'Expired', 'Disabled', 'Removed', 'Shown'];
    const context = createContext({
      usage: createUsage(...ids.map(id => ({ id, query: '' }))),
      pinnedIds: new Set(['Pinned']),
      hiddenIds: new Set(['Hidden']),
    });
    expect(listIds(index.listLikelyItems(context))).toEqual(['Shown']);
  });
});

describe('filter', () => {
  const inputs = {
    app: ['Keynotes', 'Nite', 'Note'],
    contact: ['Nora Otte'],
    file: ['notes.txt'],
  };

  test("lists literal matches in the sources' own order", async () => {
    const index = await createIndex(inputs);
    expect(listIds(index.filter('note', ['file', 'app']))).toEqual([
      'notes.txt',
      'Keynotes',
      'Note',
    ]);
  });

  test('does not match a flag across two flags', async () => {
    const index = await createIndex({ app: ['🇩🇪🇸🇪', '🇩🇪🇸🇪🇪🇸'] });
    expect(index.filter('🇪🇸', ['app']).map(({ id }) => id)).toEqual(['🇩🇪🇸🇪🇪🇸']);
  });

  test('lists everything for a blank query', async () => {
    const index = await createIndex(inputs);
    expect(listIds(index.filter(' ', ['app', 'unknown']))).toEqual(inputs.app);
  });

  test('lists nothing for an overlong query', async () => {
    const index = await createIndex(inputs);
    expect(index.filter('n'.repeat(10_000), ['app'])).toEqual([]);
  });
});
