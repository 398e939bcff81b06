import { getProvider } from './catalog';
import { createItemShortcuts } from './item-shortcuts';

function getLocalTime(day, hour = 0) {
  return new Date(2027, 0, day, hour).getTime();
}

function createEventShortcut(start, end, dayStart = getLocalTime(15)) {
  const provider = getProvider('google_calendar');
  const event = { id: 'event:1', kind: 'event', title: 'Review', start, end };
  const context = { icon: provider.icon, isStale: false, dayStart };
  return createItemShortcuts(provider, [event], context)[0];
}

test.each([
  ['Today, 14:00', getLocalTime(15, 14), getLocalTime(15, 15)],
  ['Tomorrow, 00:00', getLocalTime(16), getLocalTime(16, 1)],
  ['Mon 18 Jan, 09:00', getLocalTime(18, 9), getLocalTime(18, 10)],
  ['Today, until 06:00', getLocalTime(14, 22), getLocalTime(15, 6)],
  ['Today, all day', '2027-01-15', '2027-01-16'],
  ['Tomorrow – Mon 18 Jan', '2027-01-16', '2027-01-19'],
  ['Today – Tomorrow', '2027-01-10', '2027-01-17'],
])('an event has the subtitle "%s"', (subtitle, start, end) => {
  expect(createEventShortcut(start, end).subtitle).toBe(subtitle);
});

test('a timed event expires at its end', () => {
  const end = getLocalTime(15, 15);
  expect(createEventShortcut(getLocalTime(15, 14), end).expiresAt).toBe(end);
});

test('an all-day event expires at local midnight', () => {
  expect(createEventShortcut('2027-01-15', '2027-01-16').expiresAt).toBe(
    getLocalTime(16),
  );
});
