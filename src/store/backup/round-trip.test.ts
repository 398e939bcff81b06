import fc from 'fast-check';
import { createApp, createContactRows } from '../../../test/fakes';
import { startBackupRuntime } from '../../../test/support/backup-runtime';
import { createRecentSearch } from '../../app-search/recent-searches';
import { forumEntrySchema } from '../../integrations/imports/forums';
import { GLYPH_NAMES, TINT_NAMES } from '../../model/icon';
import { DEFAULT_SETTINGS } from '../../model/settings';
import { isTitleValid } from '../../model/shortcut-title';
import { SOURCE_IDS } from '../../model/source';
import { EMPTY_USAGE } from '../../model/usage';
import { recordLaunch } from '../../search';
import { selectUserData } from './user-data';

const PARAMETERS = { seed: 7, numRuns: 25 };

const DEVICE = {
  apps: [
    createApp('Mail', 'com.mail'),
    createApp('Mail', 'com.mail', { userSerial: 10 }),
  ],
  contactRows: [1, 2].flatMap(id => createContactRows({ id, name: 'Sam' })),
};
const SEARCH = createRecentSearch('youtube', 'lofi', 1);

// prettier-ignore
const IDS = [
  'app:com.mail', 'app:com.mail@10', 'app:com.absent', 'contact:lookup-1',
  'contact:lookup-2', 'custom:1', 'file:Download/__proto__', 'setting:wifi',
];

const createRecord = model => fc.record(model, { noNullPrototype: true });
const text = fc.string({ unit: 'binary', maxLength: 12 });
const title = text.filter(isTitleValid);
const keywords = fc.array(text, { maxLength: 3 });
const time = fc.integer({ min: 0, max: 2e12 });
const ids = fc.shuffledSubarray(IDS);
const createFraction = (min, max) =>
  fc.integer({ min, max }).map(value => value / 100);

const icon = createRecord({
  type: fc.constant('glyph'),
  glyph: fc.constantFrom(...GLYPH_NAMES),
  tint: fc.constantFrom(...TINT_NAMES),
});

const target = fc.oneof(
  fc.constant({ type: 'app', packageName: 'com.mail', userSerial: 10 }),
  fc.webUrl().map(url => ({ type: 'url', url })),
  fc.nat().map(key => ({ type: 'deeplink', url: `spotify:album:${key}` })),
  title.map(taskName => ({ type: 'task', taskName })),
  text.map(value => ({
    type: 'intent',
    intent: { action: 'a.B', extras: [{ key: 'k', type: 'string', value }] },
  })),
);

const shortcut = createRecord({
  id: fc.nat(9).map(key => `custom:${key}`),
  source: fc.constant('custom'),
  title,
  keywords,
  icon,
  target,
  createdAt: time,
  updatedAt: time,
});

const forum = fc
  .nat(9)
  .map(key => forumEntrySchema.parse({ names: `forum${key}` })[0]);

const createEntries = (entry, minLength = 0) =>
  fc.uniqueArray(entry, { selector: ({ id }) => id, minLength, maxLength: 5 });

const slices = createRecord({
  customShortcuts: createRecord({ shortcuts: createEntries(shortcut) }),
  recentSearches: fc.constant({ searches: [SEARCH] }),
  customizations: createRecord({
    pinnedIds: ids.map(pinnedIds => [...pinnedIds, SEARCH.id]),
    hiddenIds: ids,
    overrides: createEntries(
      createRecord({
        id: fc.constantFrom(...IDS.filter(id => !id.startsWith('custom:'))),
        title: fc.option(title, { nil: undefined }),
        keywords,
        icon,
      }),
    ),
  }),
  settings: createRecord({
    sourceOrder: fc.shuffledSubarray([...SOURCE_IDS], {
      minLength: SOURCE_IDS.length,
    }),
    disabledSources: fc.subarray([...SOURCE_IDS]),
    rankingMode: fc.constantFrom('frequency', 'recency'),
    resultLimit: fc.integer({ min: 5, max: 50 }),
    typosOn: fc.boolean(),
    suggestionsAsked: fc.boolean(),
    crashReports: fc.boolean(),
  }).map(changes => ({ ...DEFAULT_SETTINGS, ...changes })),
  theme: createRecord({
    useWallpaper: fc.boolean(),
    accent: fc.stringMatching(/^#[0-9A-F]{6}$/),
    radius: fc.nat(24),
    density: fc.constantFrom('compact', 'normal'),
    fontScale: createFraction(80, 140),
    dark: fc.constantFrom('system', 'on', 'off'),
    overlayOpacity: createFraction(0, 100),
    showSourceTags: fc.boolean(),
    showActionButtons: fc.boolean(),
  }),
  searchProviders: createRecord({
    customProviders: createEntries(
      createRecord({
        id: fc.nat(9).map(key => `custom-${key}`),
        name: title,
        urlTemplate: fc.constant('https://example.com/?q={q}'),
      }),
    ),
    overrides: createEntries(
      createRecord({
        id: fc.constantFrom('youtube', 'custom-1'),
        isEnabled: fc.boolean(),
      }),
    ),
    orderedIds: fc.shuffledSubarray(['youtube', 'custom-1', 'custom-2']),
    defaultProviderId: fc.constantFrom(null, 'custom-1'),
  }),
  integrationItems: createEntries(forum, 1).map(reddit => ({
    synced: {},
    added: { reddit },
  })),
  usage: fc
    .array(fc.tuple(fc.constantFrom(...IDS), text, time), {
      maxLength: 60,
      size: 'max',
    })
    .map(launches =>
      launches
        .sort((first, second) => first[2] - second[2])
        .reduce((usage, launch) => recordLaunch(usage, ...launch), EMPTY_USAGE),
    ),
});

function readUserData({ store }) {
  return selectUserData(store.getState());
}

test('export then restore on a fresh install returns the same state', async () => {
  await fc.assert(
    fc.asyncProperty(slices, async oldSlices => {
      const oldPhone = await startBackupRuntime(DEVICE, oldSlices);
      const newPhone = await startBackupRuntime(DEVICE);
      await newPhone.restoreDocument(await oldPhone.exportDocument());
      expect(readUserData(newPhone)).toEqual(readUserData(oldPhone));
    }),
    PARAMETERS,
  );
});

test('restoring twice changes nothing more', async () => {
  await fc.assert(
    fc.asyncProperty(
      slices,
      slices,
      fc.constantFrom(DEVICE, {}),
      async (oldSlices, newSlices, newDevice) => {
        const oldPhone = await startBackupRuntime(DEVICE, oldSlices);
        const newPhone = await startBackupRuntime(newDevice, newSlices);
        const document = await oldPhone.exportDocument();
        expect(await newPhone.restoreDocument(document)).toBe('restored');
        const stateBefore = newPhone.store.getState();
        newPhone.phone.advanceClock(1000);
        await newPhone.restoreDocument(document);
        expect(newPhone.store.getState()).toEqual(stateBefore);
      },
    ),
    PARAMETERS,
  );
});
