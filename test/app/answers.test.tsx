import { screen } from '@testing-library/react-native';
import { createApp, createContactRows } from '../fakes';
import { listIntents } from '../support/app-search';
import {
  listRowTitles,
  openSettings,
  openTab,
  pressControl,
  pressEnter,
  startApp,
  typeQuery,
} from '../support/render-app';

test('Enter copies the result of a calculation', async () => {
  const phone = await startApp();
  await typeQuery('15% of 80');
  await pressEnter();
  expect(phone.state.copiedTexts).toEqual(['12']);
  expect(screen.getByText('Copied 12')).toBeOnTheScreen();
});

test('Copy takes the number of a conversion without its unit', async () => {
  const phone = await startApp();
  await typeQuery('5 km in miles');
  await pressControl('Copy 3.10686');
  expect(phone.state.copiedTexts).toEqual(['3.10686']);
});

test('a typed number can be texted', async () => {
  const phone = await startApp();
  await typeQuery('415 555 0199');
  await pressControl('Text 415 555 0199');
  expect(listIntents(phone)[0].data).toBe('smsto:4155550199');
});

test('a duration starts a timer in the clock app', async () => {
  const phone = await startApp();
  await pressEnter('15 min');
  expect(listIntents(phone)).toEqual([
    {
      action: 'android.intent.action.SET_TIMER',
      extras: [
        { key: 'android.intent.extra.alarm.LENGTH', type: 'int', value: 900 },
      ],
    },
  ]);
});

test("a contact's number keeps the contact on top", async () => {
  await startApp({
    contactRows: createContactRows({
      name: 'Bella Ortiz',
      phones: ['+1 415 555 0134'],
    }),
  });
  await typeQuery('415 555 0134');
  expect(listRowTitles()).toEqual(['Bella Ortiz', 'Call 415 555 0134']);
  await typeQuery('415-555');
  expect(listRowTitles()).toEqual(['Bella Ortiz', '= -140']);
});

test('an app named like a web address stays on top', async () => {
  await startApp({ apps: [createApp('Booking.com', 'com.booking')] });
  await typeQuery('booking.com');
  expect(listRowTitles()).toEqual(['Booking.com', 'Open booking.com']);
});

test('an answer goes above a result that is only a typo away', async () => {
  await startApp({ apps: [createApp('Booking.com', 'com.booking')] });
  await typeQuery('boking.com');
  expect(listRowTitles()[0]).toBe('Open boking.com');
});

test('a switch in Search behaviour turns an answer off', async () => {
  await startApp();
  await openSettings('Search behaviour');
  await pressControl(/^Calculations/, 'switch');
  await pressControl('Back');
  await openTab('Search');
  await typeQuery('6*7');
  expect(screen.getByText('No results')).toBeOnTheScreen();
});
