import { launchSucceeded } from '../shortcut-events';
import { licenseSlice, purchaseConfirmed } from './license-slice';

function launchOnDays(days, state = licenseSlice.getInitialState()) {
  return days
    .map(day => new Date(2027, 0, day, 12).getTime())
    .map(launchedAt => launchSucceeded({ launchedAt }))
    .reduce(licenseSlice.reducer, state);
}

function listDays(count) {
  return Array.from({ length: count }, (_, index) => index + 1);
}

test('several launches on one date count once', () => {
  expect(launchOnDays([1, 1, 1]).activeDates).toEqual(['2027-01-01']);
});

test('moving the clock back counts no date twice', () => {
  expect(launchOnDays([1, 2, 3, 1, 2, 3]).activeDates).toHaveLength(3);
});

test('dates still count after the clock was once far ahead', () => {
  expect(launchOnDays([900, 1, 2]).activeDates).toHaveLength(3);
});

test('no reminder is due on day 14', () => {
  expect(launchOnDays(listDays(14)).reminderDueAt).toBeNull();
});

test('a reminder is due on day 15', () => {
  expect(launchOnDays(listDays(15)).reminderDueAt).not.toBeNull();
});

test('no reminder is due after a purchase', () => {
  const unlocked = licenseSlice.reducer(undefined, purchaseConfirmed('token'));
  expect(launchOnDays(listDays(20), unlocked).reminderDueAt).toBeNull();
});
