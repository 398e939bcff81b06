import { createFakePhone } from '../../../test/fakes';
import { createPlaylist } from '../../../test/support/integration-data';
import {
  connectSpotify,
  flushPromises,
  loadIntegration,
} from '../../../test/support/integration-store';
import { runBackgroundSync } from './background-sync';
import { watchIntegrations } from './watch-integrations';

const HOUR_MS = 60 * 60_000;

let stopWatching;
afterEach(() => stopWatching?.());

async function startWatching(integration) {
  stopWatching = integration.store.dispatch(watchIntegrations());
  await flushPromises();
  return integration;
}

async function reopenAfter({ phone }, durationMs) {
  phone.advanceClock(durationMs);
  phone.returnToApp();
  await flushPromises();
}

test.each([
  [11, 1],
  [12, 2],
  [-24, 2],
])('opening after %d hours makes %d requests in all', async (hours, count) => {
  const spotify = await startWatching(await connectSpotify());
  await reopenAfter(spotify, hours * HOUR_MS);
  expect(spotify.calls.listItems).toHaveLength(count);
});

test('a failing provider is not asked again on the next opening', async () => {
  const spotify = await startWatching(await connectSpotify());
  spotify.failWith('listItems', 'provider_error');
  await reopenAfter(spotify, 12 * HOUR_MS);
  await reopenAfter(spotify, 60_000);
  expect(spotify.calls.listItems).toHaveLength(2);
});

test('an overdue sync runs when the network returns', async () => {
  const spotify = await startWatching(await connectSpotify());
  spotify.phone.update({ isOnline: false });
  await reopenAfter(spotify, 12 * HOUR_MS);
  spotify.phone.update({ isOnline: true });
  await flushPromises();
  expect(spotify.calls.listItems).toHaveLength(2);
});

test('the background job is scheduled only while an account is connected', async () => {
  const spotify = await connectSpotify();
  expect(spotify.phone.state.isSyncScheduled).toBe(true);
  await spotify.disconnect();
  expect(spotify.phone.state.isSyncScheduled).toBe(false);
});

test('the background job stores new items before it resolves', async () => {
  const spotify = await connectSpotify();
  await spotify.saveState();
  const phone = createFakePhone(spotify.phone.state);
  phone.backend.handlers.listItems = async () => ({
    items: [createPlaylist('Morning Run')],
    isTruncated: false,
  });
  await runBackgroundSync(phone.services);
  const restarted = await loadIntegration('spotify', phone.state);
  expect(restarted.getTitles()).toEqual(['Morning Run']);
});

/** A calendar at 23:00 with one event, at 14:00 on the next day. */
async function watchCalendar(languageTag) {
  const calendar = await loadIntegration('google_calendar', {
    deviceInfo: { languageTag },
    now: new Date(2027, 0, 15, 23).getTime(),
  });
  const startsAt = new Date(2027, 0, 16, 14).getTime();
  calendar.setItems([
    {
      id: 'event:1',
      kind: 'event',
      title: 'Dentist',
      webUrl: 'https://www.google.com/calendar/event?eid=1',
      startsAt,
      endsAt: startsAt + HOUR_MS,
    },
  ]);
  await calendar.connect();
  return startWatching(calendar);
}

test.each([
  ['en-US', 'Tomorrow, 2:00\u00A0PM'],
  ['de-DE', 'Tomorrow, 14:00'],
])('in the locale %s an event is at "%s"', async (languageTag, subtitle) => {
  const calendar = await watchCalendar(languageTag);
  expect(calendar.getShortcuts()[0].subtitle).toBe(subtitle);
});

test('an event moves from tomorrow to today after midnight', async () => {
  const calendar = await watchCalendar('en-GB');
  await reopenAfter(calendar, 2 * HOUR_MS);
  expect(calendar.getShortcuts()[0].subtitle).toBe('Today, 14:00');
});
