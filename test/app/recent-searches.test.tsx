import { act, screen } from '@testing-library/react-native';
import { DEFAULT_SETTINGS } from '../../src/model/settings';
import { DAY_MS, listRecentSearches, YOUTUBE } from '../support/app-search';
import {
  answerDialog,
  listRowTitles,
  openSettings,
  pressControl,
  pressEnter,
  restartApp,
  startApp,
  typeQuery,
  waitUntilIndexed,
} from '../support/render-app';

async function searchYouTube(phone, query) {
  await typeQuery(query);
  await pressControl('Search in YouTube');
  await waitUntilIndexed(phone);
}

async function startWithSearches(...queries) {
  const phone = await startApp({ apps: [YOUTUBE] });
  for (const query of queries) {
    await searchYouTube(phone, query);
  }
  return phone;
}

test('a search is listed under Recent', async () => {
  await startWithSearches('lofi');
  expect(listRowTitles()).toContain('lofi');
});

test('running a query again refreshes it and makes no duplicate', async () => {
  const phone = await startWithSearches('lofi');
  phone.advanceClock(20 * DAY_MS);
  await searchYouTube(phone, 'LoFi ');
  expect(await listRecentSearches(phone)).toMatchObject([
    { query: 'LoFi', expiresAt: phone.state.now + 21 * DAY_MS },
  ]);
});

test('opening the shortcut refreshes it', async () => {
  const phone = await startWithSearches('lofi');
  phone.advanceClock(20 * DAY_MS);
  await pressEnter('lofi');
  expect(await listRecentSearches(phone)).toMatchObject([
    { expiresAt: phone.state.now + 21 * DAY_MS },
  ]);
});

test('a failed launch says why and stores nothing', async () => {
  const phone = await startApp({
    unhandledActions: ['android.intent.action.VIEW'],
  });
  await pressEnter('zzzz');
  expect(await screen.findByText('No app can open this.')).toBeOnTheScreen();
  expect(JSON.stringify(phone.state.storage)).not.toContain('zzzz');
});

test('a failed launch does not refresh an earlier search', async () => {
  const phone = await startWithSearches('lofi');
  const searches = await listRecentSearches(phone);
  phone.advanceClock(DAY_MS);
  jest
    .spyOn(phone.services.launcher, 'startIntent')
    .mockRejectedValue(new Error());
  await searchYouTube(phone, 'LOFI');
  expect(await listRecentSearches(phone)).toEqual(searches);
});

test('a search survives the process ending during its launch', async () => {
  const phone = await startApp({ apps: [YOUTUBE] });
  phone.services.launcher.startIntent = () => new Promise(() => {});
  await searchYouTube(phone, 'lofi');
  expect(await listRecentSearches(await restartApp(phone))).toMatchObject([
    { query: 'lofi' },
  ]);
});

test('nothing is stored while the source is off', async () => {
  const settings = { ...DEFAULT_SETTINGS, disabledSources: ['recent_search'] };
  const phone = await startApp({}, { settings });
  await pressEnter('zzzz');
  expect(phone.state.launches).toHaveLength(1);
  expect(JSON.stringify(phone.state.storage)).not.toContain('zzzz');
});

test('an expired search does not show before it is purged', async () => {
  const phone = await startWithSearches('lofi');
  phone.advanceClock(21 * DAY_MS);
  await typeQuery('lofi');
  expect(listRowTitles()).not.toContain('lofi');
});

test('expired searches are purged hourly', async () => {
  const setIntervalSpy = jest.spyOn(globalThis, 'setInterval');
  const phone = await startWithSearches('lofi');
  const hourlyCalls = setIntervalSpy.mock.calls.filter(
    ([, intervalMs]) => intervalMs === DAY_MS / 24,
  );
  setIntervalSpy.mockRestore();
  phone.advanceClock(21 * DAY_MS);
  await act(async () => hourlyCalls.forEach(([callback]) => callback()));
  expect(await listRecentSearches(phone)).toEqual([]);
});

test('a pinned search outlives the others', async () => {
  const phone = await startWithSearches('lofi jazz', 'lofi rain');
  await openSettings('Recent searches');
  await pressControl('Pin lofi jazz');
  await restartApp(phone, { now: phone.state.now + 100 * DAY_MS });
  await typeQuery('lofi');
  expect(listRowTitles()).toContain('lofi jazz');
  expect(listRowTitles()).not.toContain('lofi rain');
});

test('unpinning an old search does not delete it', async () => {
  const phone = await startWithSearches('lofi');
  await openSettings('Recent searches');
  await pressControl('Pin lofi');
  await restartApp(phone, { now: phone.state.now + 100 * DAY_MS });
  await openSettings('Recent searches');
  await pressControl('Unpin lofi');
  expect(screen.getByText('21 days left')).toBeOnTheScreen();
});

test('Settings deletes one search, with Undo', async () => {
  const phone = await startWithSearches('jazz');
  phone.advanceClock(DAY_MS);
  await searchYouTube(phone, 'rain');
  await openSettings('Recent searches');
  await pressControl('Delete jazz');
  expect(listRowTitles()).toEqual(['rain']);
  await pressControl('Undo');
  expect(await listRecentSearches(phone)).toMatchObject([
    { query: 'rain' },
    { query: 'jazz' },
  ]);
});

test('Clear all leaves no trace of the queries in storage', async () => {
  const phone = await startWithSearches('jazz', 'lofi');
  await openSettings('Recent searches');
  await pressControl('Clear all');
  await answerDialog('Clear all');
  expect(await screen.findByText('No recent searches')).toBeOnTheScreen();
  expect(JSON.stringify(phone.state.storage)).not.toMatch(/jazz|lofi/);
});
