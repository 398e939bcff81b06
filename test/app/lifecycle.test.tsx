import { act, render, screen } from '@testing-library/react-native';
import React from 'react';
import { App } from '../../App';
import { runBackgroundSync } from '../../src/store/integrations/background-sync';
import { createApp, createFakePhone } from '../fakes';
import {
  launchTopResult,
  listRowTitles,
  renderApp,
  restartApp,
  startApp,
  typeQuery,
} from '../support/render-app';
import { createStoredRows } from '../support/stored-rows';

const apps = [createApp('Ledger', 'com.ledger')];

function createOnboardedPhone(phoneState = {}) {
  const storage = createStoredRows({ onboarding: { isComplete: true } });
  return createFakePhone({ storage, ...phoneState });
}

test('a request that arrives while the navigator mounts is shown', async () => {
  const phone = createOnboardedPhone();
  // The search field mounts with the navigator, before that is ready.
  jest
    .spyOn(phone.services.host, 'showKeyboard')
    .mockImplementationOnce(() => phone.sendEntryRequest({ type: 'pick' }));
  await renderApp(phone);
  expect(await screen.findByText('Choose a shortcut')).toBeOnTheScreen();
});

test('an entry request that cannot be read opens the tabs', async () => {
  const phone = createOnboardedPhone();
  jest
    .spyOn(phone.services.host, 'takeEntryRequest')
    .mockRejectedValue(new Error('the activity is gone'));
  await renderApp(phone);
  expect(screen.getByRole('tab', { name: 'Search' })).toBeOnTheScreen();
});

test('a second mount in one process finds an app installed in between', async () => {
  const phone = await startApp();
  await screen.unmount();
  phone.installApp(apps[0]);
  await renderApp(phone);
  await typeQuery('ledger');
  expect(listRowTitles()).toEqual(['Ledger']);
});

test('a second mount in one process saves each crash once', async () => {
  const phone = await startApp({ deviceInfo: { isBeta: true } });
  await screen.unmount();
  await renderApp(phone);
  phone.emitUncaughtError(new Error('failed'));
  expect(phone.state.savedCrashes).toHaveLength(1);
});

test('an error while stored state is still loading is saved', async () => {
  const phone = createOnboardedPhone({ deviceInfo: { isBeta: true } });
  jest
    .spyOn(phone.services.storage, 'getItem')
    .mockReturnValue(new Promise(() => {}));
  await render(<App services={phone.services} />);
  phone.emitUncaughtError(new TypeError('failed'));
  expect(phone.state.savedCrashes).toHaveLength(1);
});

test('a background sync beside the app keeps what the app has learned', async () => {
  const phone = createOnboardedPhone({ apps });
  const earlierSync = runBackgroundSync(phone.services);
  await renderApp(phone);
  await launchTopResult(phone, 'ledger');
  await act(() =>
    Promise.all([earlierSync, runBackgroundSync(phone.services)]),
  );

  await restartApp(phone);
  expect(listRowTitles()).toEqual(['Ledger']);
});
