import { act, screen } from '@testing-library/react-native';
import { SearchIndex } from '../../src/search';
import {
  getSearchField,
  openTab,
  pressControl,
  restartApp,
  startApp,
  typeQuery,
} from '../support/render-app';

const BETA = { deviceInfo: { isBeta: true } };
const SAVED_CRASH = { stackTrace: 'TypeError', appVersion: '0.9.0' };

afterEach(() => jest.restoreAllMocks());

async function causeRenderError() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(SearchIndex.prototype, 'search').mockImplementation(() => {
    throw new RangeError('failed');
  });
  await typeQuery('bo');
  jest.restoreAllMocks();
}

test('a report holds the stack trace, the crashed version and the device model', async () => {
  const phone = await startApp({ ...BETA, savedCrashes: [SAVED_CRASH] });
  expect(phone.backend.calls.sendCrashReport).toEqual([
    [{ ...SAVED_CRASH, deviceModel: 'Pixel 9' }],
  ]);
});

test('an exception message is never saved', async () => {
  const phone = await startApp(BETA);
  phone.emitUncaughtError(new TypeError('no number for Bella Ortiz'));
  const [{ stackTrace }] = phone.state.savedCrashes;
  expect(stackTrace).toMatch(/^TypeError\n\s+at /);
  expect(stackTrace).not.toContain('Bella');
});

test('a failed upload is dropped', async () => {
  const phone = await startApp({
    ...BETA,
    isOnline: false,
    savedCrashes: [SAVED_CRASH],
  });
  const nextRun = await restartApp(phone, { isOnline: true });
  expect(nextRun.backend.calls.sendCrashReport).toEqual([]);
});

test('a release build saves and sends nothing', async () => {
  const phone = await startApp({ savedCrashes: [SAVED_CRASH] });
  phone.emitUncaughtError(new Error('failed'));
  expect(phone.state.savedCrashes).toEqual([]);
  expect(phone.backend.calls.sendCrashReport).toEqual([]);
});

test('a release build has no Debug data row', async () => {
  await startApp();
  await openTab('Settings');
  await screen.findByText('Keyhop 1.0.0');
  expect(screen.queryByText('Debug data')).toBeNull();
});

test('a render error is saved and shows a way back to search', async () => {
  const phone = await startApp(BETA);
  await causeRenderError();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(phone.state.savedCrashes[0].stackTrace).toMatch(/^RangeError/);

  await pressControl('Back to search');
  expect(getSearchField()).toBeOnTheScreen();
});

test('opening search ends the recovery screen', async () => {
  const phone = await startApp();
  await causeRenderError();
  await act(async () => phone.sendEntryRequest({ type: 'overlay' }));
  expect(screen.getByTestId('overlay')).toBeOnTheScreen();
});
