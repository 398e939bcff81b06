import { act, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';
import {
  getSearchField,
  openSettings,
  openTab,
  pressControl,
  startApp,
} from '../support/render-app';

/** Android's default for an unhandled Back key, with which `MainActivity` closes. */
const exitApp = jest.spyOn(BackHandler, 'exitApp');

beforeEach(() => exitApp.mockClear());

async function pressBackKey() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

/** Sends `request` while a Settings screen is open, and waits for `expectedText`. */
async function openOverSettings(request, expectedText) {
  const phone = await startApp();
  await openSettings('Sources');
  await act(async () => phone.sendEntryRequest(request));
  await screen.findByText(expectedText);
  return phone;
}

test('on the Search tab, Back leaves Keyhop', async () => {
  await startApp();
  await pressBackKey();
  expect(exitApp).toHaveBeenCalledTimes(1);
});

test('on another tab, Back returns to Search', async () => {
  await startApp();
  await openTab('Settings');
  await pressBackKey();
  expect(getSearchField()).toBeOnTheScreen();
  expect(exitApp).not.toHaveBeenCalled();
});

test.each([
  'Unlock Keyhop',
  'Sources',
  'Search in apps',
  'Search behaviour',
  'Recent searches',
  'Appearance',
  'Open from anywhere',
  'Backup',
  'Debug data',
])('on %s, Back returns to Settings', async title => {
  await startApp({ deviceInfo: { isBeta: true } });
  await openSettings(title);
  await screen.findByRole('button', { name: 'Back' });
  await pressBackKey();
  expect(
    screen.getByRole('tab', { name: 'Settings', selected: true }),
  ).toBeOnTheScreen();
});

test('in onboarding, Back returns to the welcome and then leaves Keyhop', async () => {
  await startApp({}, { onboarding: { isComplete: false } });
  await pressControl('Get started');
  await pressBackKey();
  expect(screen.getByText('Welcome to Keyhop')).toBeOnTheScreen();
  expect(exitApp).not.toHaveBeenCalled();

  await pressBackKey();
  expect(exitApp).toHaveBeenCalledTimes(1);
});

test('on an overlay that started the app, Back leaves Keyhop', async () => {
  await startApp({ entryRequest: { type: 'overlay' } });
  await pressBackKey();
  expect(exitApp).toHaveBeenCalledTimes(1);
});

test('on an overlay over open screens, Back closes Keyhop and keeps them', async () => {
  const phone = await openOverSettings(
    { type: 'overlay', text: 'bluetooth' },
    'Bluetooth',
  );
  await pressBackKey();
  expect(phone.state.isClosed).toBe(true);

  await act(async () => phone.sendEntryRequest({ type: 'tabs' }));
  expect(screen.getByText('More permissions')).toBeOnTheScreen();
});

test('on a failed home-screen shortcut, Back closes Keyhop', async () => {
  const phone = await openOverSettings(
    { type: 'launch', shortcutId: 'custom:deleted' },
    'This shortcut is gone',
  );
  await pressBackKey();
  expect(phone.state.isClosed).toBe(true);
});

test('on the shortcut picker, Back cancels the pick', async () => {
  const phone = await openOverSettings({ type: 'pick' }, 'Choose a shortcut');
  await pressBackKey();
  expect(phone.state.homeScreenRequests).toEqual([
    { type: 'pick', shortcut: null },
  ]);
});
