import {
  createIndex,
  createUsage,
  DAY_MS,
  HOUR_MS,
  NOW,
  rankItems,
  searchIds,
} from '../../test/search/support';

describe('without usage', () => {
  test.each([
    [
      'initials, a prefix, a substring',
      'bo',
      ['Bella Ortiz', 'Books', 'Jumbo'],
    ],
    [
      'a prefix before scattered initials',
      'af',
      ['Afternoon walk in the park today', 'A b c d e f'],
    ],
    [
      'substrings and scattered initials by the same tie-breakers',
      'af',
      ['A b c d e f', 'Decaf', 'X a b c d e f', 'Riverside cafe'],
    ],
    ['the exact title first', 'ab', ['AB', 'A B']],
    ['consecutive initials first', 'ab', ['Extra Apple Box', 'A X B']],
    [
      'initials of unsplit words as consecutive',
      'ym',
      ['YouTube Music', 'Y X M'],
    ],
    [
      'initials around an apostrophe as consecutive',
      'jp',
      ["Joe's Pizza", 'J X P'],
    ],
    ['the start of a title first', 'map', ['Maple Leaf', 'My Map']],
    ['the shorter title first', 'map', ['Maps', 'Maple']],
    ['a typo after every literal match', 'note', ['Keynotes', 'Nite']],
  ])('orders %s', async (_, query, expected) => {
    expect(await rankItems([...expected].reverse(), query)).toEqual(expected);
  });

  test('orders equal titles by id', async () => {
    const items = ['b', 'a'].map(id => ({ id, title: 'Mail' }));
    expect(await rankItems(items, 'ma')).toEqual(['a', 'b']);
  });

  test('orders phone numbers and substrings by the shorter title', async () => {
    const items = ['Room 15550', { title: 'Ada', phoneNumbers: ['555 0134'] }];
    expect(await rankItems(items, '555', { limit: 1 })).toEqual(['Ada']);
  });

  test('ranks a title by its first kind of match at any limit', async () => {
    const titles = ['A b c d e f cafe', 'Cafe'];
    expect(await rankItems(titles, 'af', { limit: 1 })).toEqual(['Cafe']);
  });

  test('puts source priority before consecutive initials among pins', async () => {
    const index = await createIndex({ contact: ['A X B'], app: ['Al Bo'] });
    const pinnedIds = new Set(['A X B', 'Al Bo']);
    expect(searchIds(index, 'ab', { pinnedIds })).toEqual(['A X B', 'Al Bo']);
  });

  test('breaks ties by source priority', async () => {
    const index = await createIndex({
      contact: ['Jo Marshall'],
      app: ['Maps'],
    });
    expect(searchIds(index, 'ma')).toEqual(['Jo Marshall', 'Maps']);
    expect(searchIds(index, 'ma', { sources: ['app', 'contact'] })).toEqual([
      'Maps',
      'Jo Marshall',
    ]);
  });

  test('puts an exact match before source priority', async () => {
    const index = await createIndex({ contact: ['Tom Vance'], app: ['TV'] });
    expect(searchIds(index, 'tv')).toEqual(['TV', 'Tom Vance']);
  });

  test('returns the best results up to the limit', async () => {
    const titles = ['Gmail', 'My Mail', 'Mailbox', 'Mail'];
    expect(await rankItems(titles, 'mail', { limit: 2 })).toEqual([
      'Mail',
      'Mailbox',
    ]);
  });
});

describe.each(['frequency', 'recency'])('in %s mode', mode => {
  test('choices for "sb" put the item first for "s"', async () => {
    const id = 'Music: Sunny Band';
    const usage = createUsage({ id, query: 'sb', count: 2 });
    expect(await rankItems(['Sam', id], 's', { mode, usage })).toEqual([
      id,
      'Sam',
    ]);
  });

  test('repeated choices lift a substring above initials', async () => {
    const usage = createUsage({ id: 'Gmail', query: 'ma', count: 3 });
    const ids = await rankItems(['Mia Adams', 'Gmail'], 'ma', {
      mode,
      usage,
      limit: 1,
    });
    expect(ids).toEqual(['Gmail']);
  });

  test('a pin lifts an item', async () => {
    const pinnedIds = new Set(['My Maps']);
    const ids = await rankItems(['Maps', 'My Maps'], 'map', {
      mode,
      pinnedIds,
    });
    expect(ids).toEqual(['My Maps', 'Maps']);
  });

  test('a used and pinned typo stays after a literal match', async () => {
    const usage = createUsage({ id: 'Nite', query: 'note', count: 50 });
    const overrides = { mode, usage, pinnedIds: new Set(['Nite']) };
    expect(await rankItems(['Nite', 'Keynotes'], 'note', overrides)).toEqual([
      'Keynotes',
      'Nite',
    ]);
  });

  test('hidden and expired items never show, however used', async () => {
    const items = [
      'Maps',
      { title: 'Mail', expiresAt: NOW },
      { title: 'Mars', expiresAt: NOW + 1 },
    ];
    const usage = createUsage(
      { id: 'Maps', query: 'm' },
      { id: 'Mail', query: 'm' },
    );
    const overrides = { mode, usage, hiddenIds: new Set(['Maps']) };
    expect(await rankItems(items, 'm', overrides)).toEqual(['Mars']);
  });
});

test('in Most used, launches by other letters lift a substring above a prefix', async () => {
  // 1 + 0.5 × ln 4 + 1 = 2.69, against 2.
  const usage = createUsage({
    id: 'Gmail',
    query: 'g',
    count: 3,
    ageMs: HOUR_MS,
  });
  expect(await rankItems(['Maps', 'Gmail'], 'ma', { usage, limit: 1 })).toEqual(
    ['Gmail'],
  );
});

describe('Recent habits', () => {
  const mode = 'recency';

  test('lets recent choices outweigh old counts, unlike Most used', async () => {
    const usage = createUsage(
      { id: 'Mail', query: 'm', count: 200, ageMs: 60 * DAY_MS },
      { id: 'Maps', query: 'm', count: 2, ageMs: 3 * DAY_MS },
    );
    expect(await rankItems(['Mail', 'Maps'], 'm', { mode, usage })).toEqual([
      'Maps',
      'Mail',
    ]);
    expect(await rankItems(['Mail', 'Maps'], 'm', { usage })).toEqual([
      'Mail',
      'Maps',
    ]);
  });

  test('prefers several choices to a slightly later single one', async () => {
    const usage = createUsage(
      { id: 'Maps', query: 'm', count: 4, ageMs: 3 * HOUR_MS },
      { id: 'Mail', query: 'm', ageMs: 2 * HOUR_MS },
    );
    expect(await rankItems(['Mail', 'Maps'], 'm', { mode, usage })).toEqual([
      'Maps',
      'Mail',
    ]);
  });

  test.each(['b', 'be', 'bel', 'bella', 'bella o'])(
    'keeps a launched top result on top at "%s"',
    async query => {
      const usage = createUsage(
        { id: 'Bella Olsen', query: 'bella o', count: 3, ageMs: 5 * DAY_MS },
        { id: 'Bella Ortiz', query: 'bo', ageMs: HOUR_MS },
      );
      const titles = ['Bo Evans', 'Bella', 'Bella Olsen', 'Bella Ortiz'];
      const [first] = await rankItems(titles, query, { mode, usage });
      expect(first).toBe('Bella Ortiz');
    },
  );

  test.each(['b', 'bo', 'bob'])(
    'keeps an unused top result on top at "%s"',
    async query => {
      const [first] = await rankItems(['Bella Ortiz', 'Bob Li'], query, {
        mode,
      });
      expect(first).toBe('Bob Li');
    },
  );

  test('puts initials first, unless the query spells the top result', async () => {
    const titles = ['Ben', 'Bob Li', 'Bella Ortiz'];
    expect(await rankItems(titles, 'bo', { mode })).toEqual([
      'Bella Ortiz',
      'Bob Li',
    ]);
  });

  test('keeps a top result on top while an inner word is typed', async () => {
    const index = await createIndex({
      contact: ['Jo Marshall'],
      app: ['My Apps'],
    });
    expect(searchIds(index, 'ma', { mode })).toEqual([
      'Jo Marshall',
      'My Apps',
    ]);
  });

  test('lets an exact match displace an unused top result', async () => {
    const index = await createIndex({ contact: ['Tom Maps'], app: ['Maps'] });
    expect(searchIds(index, 'map', { mode })[0]).toBe('Tom Maps');
    expect(searchIds(index, 'maps', { mode })[0]).toBe('Maps');
  });

  test('does not apply a habit to another word of the title', async () => {
    const usage = createUsage(
      { id: 'Gmail', query: 'g', ageMs: 9 * DAY_MS },
      { id: 'Google Maps', query: 'm', count: 9, ageMs: HOUR_MS },
    );
    const [first] = await rankItems(['Gmail', 'Google Maps'], 'g', {
      mode,
      usage,
    });
    expect(first).toBe('Gmail');
  });

  test.each([
    ['b', 'Bob Li'],
    ['bo', 'Bella Ortiz'],
  ])(
    'after a launch by "%s", weighs the initials "bo" to put %s first',
    async (query, expected) => {
      const usage = createUsage(
        { id: 'Bob Li', query: 'b', ageMs: 3 * DAY_MS },
        { id: 'Bella Ortiz', query, ageMs: 2 * DAY_MS },
      );
      const [first] = await rankItems(['Bella Ortiz', 'Bob Li'], 'bo', {
        mode,
        usage,
      });
      expect(first).toBe(expected);
    },
  );
});
