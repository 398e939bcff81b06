import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import React from 'react';
import { App } from '../../App';
import { createApp, createFakePhone, createFile } from '../fakes';
import { pressControl, startApp } from '../support/render-app';
import { createStoredRows } from '../support/stored-rows';

const apps = [createApp('Ledger', 'com.ledger')];
const LEDGER_REQUEST = {
  type: 'launch',
  shortcutId: 'app:com.ledger',
} as const;

describe('a home-screen shortcut', () => {
  test('opens once and closes Keyhop, while the files are still loading', async () => {
    const storage = createStoredRows({ onboarding: { isComplete: true } });
    const phone = createFakePhone({
      apps,
      storage,
      entryRequest: LEDGER_REQUEST,
    });
    jest
      .spyOn(phone.services.files, 'listFiles')
      .mockReturnValue(new Promise(() => {}));

    await render(<App services={phone.services} />);

    await waitFor(() => expect(phone.state.isClosed).toBe(true));
    expect(phone.state.launches).toMatchObject([{ packageName: 'com.ledger' }]);
  });

  test('opens again on a second tap', async () => {
    const phone = await startApp({ apps, entryRequest: LEDGER_REQUEST });
    await waitFor(() => expect(phone.state.isClosed).toBe(true));
    await act(async () => phone.sendEntryRequest(LEDGER_REQUEST));
    await waitFor(() => expect(phone.state.launches).toHaveLength(2));
  });

  test.each(['app:com.removed', 'custom:deleted', 'malformed'])(
    'to the missing %s says so and offers search',
    async shortcutId => {
      await startApp({ entryRequest: { type: 'launch', shortcutId } });
      expect(
        await screen.findByText('This shortcut is gone'),
      ).toBeOnTheScreen();
      await pressControl('Search instead');
      expect(await screen.findByTestId('overlay')).toBeOnTheScreen();
    },
  );

  test('to a recent search waits for the apps instead of calling it gone', async () => {
    const id = 'recent_search:youtube:lofi';
    const search = { id, providerId: 'youtube', query: 'lofi', createdAt: 0 };
    const phone = createFakePhone({
      storage: createStoredRows({
        recentSearches: { searches: [{ ...search, expiresAt: 9e12 }] },
      }),
      entryRequest: { type: 'launch', shortcutId: id },
    });
    jest
      .spyOn(phone.services.apps, 'listApps')
      .mockReturnValue(new Promise(() => {}));

    await render(<App services={phone.services} />);

    expect(await screen.findByLabelText('Opening…')).toBeOnTheScreen();
  });

  test('says why its launch failed', async () => {
    const phone = await startApp({
      apps,
      entryRequest: LEDGER_REQUEST,
      nextLaunchError: 'profile_paused',
    });
    expect(await screen.findByText(/Work apps are paused/)).toBeOnTheScreen();
    expect(phone.state.isClosed).toBe(false);
  });

  test('that failed is closed by a tap outside its card', async () => {
    const phone = await startApp({ entryRequest: LEDGER_REQUEST });
    await fireEvent.press(await screen.findByTestId('scrim'));
    expect(phone.state.isClosed).toBe(true);
  });

  test('asks for a revoked permission, and then opens', async () => {
    const phone = await startApp({
      files: [createFile('Lease.pdf')],
      permissions: { files: 'denied' },
      entryRequest: { type: 'launch', shortcutId: 'file:Download/Lease.pdf' },
    });
    expect(
      await screen.findByText(/needs access to your files/),
    ).toBeOnTheScreen();
    await pressControl('Grant');
    await waitFor(() =>
      expect(phone.state.launches).toMatchObject([{ type: 'file' }]),
    );
  });
});

describe('a launcher that picks a shortcut', () => {
  const phoneState = { apps, entryRequest: { type: 'pick' } };

  test('can take Keyhop search', async () => {
    const phone = await startApp(phoneState);
    await pressControl(/^Keyhop search/);
    expect(phone.state.homeScreenRequests).toEqual([
      { type: 'pick', shortcut: { shortcutId: null, label: 'Keyhop search' } },
    ]);
  });

  test('can take any result, which is not opened', async () => {
    const phone = await startApp(phoneState);
    await fireEvent.changeText(
      await screen.findByLabelText('Find anything to open'),
      'ledger',
    );
    await pressControl(/Ledger/);

    expect(phone.state.homeScreenRequests).toMatchObject([
      { type: 'pick', shortcut: { shortcutId: 'app:com.ledger' } },
    ]);
    expect(phone.state.launches).toEqual([]);
  });

  test('gets nothing on Back', async () => {
    const phone = await startApp(phoneState);
    await pressControl('Back');
    expect(phone.state.homeScreenRequests).toEqual([
      { type: 'pick', shortcut: null },
    ]);
  });
});
