import { act, render, waitFor } from '@testing-library/react-native';
import React from 'react';
import { App } from '../../App';
import { createApp, createFakePhone } from '../fakes';
import { pressEnter, typeQuery, waitUntilIndexed } from '../support/render-app';
import { createStoredRows } from '../support/stored-rows';

const ZOTERO = createApp('Zotero', 'org.zotero');
const ZOTERO_LAUNCH = { type: 'app', packageName: ZOTERO.packageName };

function createPhone() {
  return createFakePhone({
    apps: [ZOTERO],
    storage: createStoredRows({ onboarding: { isComplete: true } }),
  });
}

/** Renders the app. Returns the function that lets the list of apps arrive. */
async function renderWithPendingApps(phone) {
  let resolveApps;
  const appsPromise = new Promise(resolve => (resolveApps = resolve));
  phone.services.apps.listApps = () => appsPromise;
  await render(<App services={phone.services} />);
  return () => act(async () => resolveApps([ZOTERO]));
}

test('Enter during start-up waits for the sources instead of searching the web', async () => {
  const phone = createPhone();
  const resolveApps = await renderWithPendingApps(phone);
  await typeQuery('zotero');
  await pressEnter();
  expect(phone.state.launches).toEqual([]);

  await resolveApps();
  await waitUntilIndexed(phone);
  expect(phone.state.launches).toMatchObject([ZOTERO_LAUNCH]);
});

test('Enter during start-up does not wait for a slow source once there is a result', async () => {
  const phone = createPhone();
  jest
    .spyOn(phone.services.contacts, 'listRows')
    .mockReturnValue(new Promise(() => {}));
  const resolveApps = await renderWithPendingApps(phone);
  await typeQuery('zotero');
  await pressEnter();

  await resolveApps();
  await waitFor(
    () => expect(phone.state.launches).toMatchObject([ZOTERO_LAUNCH]),
    { timeout: 8000 },
  );
});

test('Enter during start-up is forgotten when the text changes', async () => {
  const phone = createPhone();
  const resolveApps = await renderWithPendingApps(phone);
  await typeQuery('zotero');
  await pressEnter();
  await typeQuery('zoter');
  await typeQuery('zotero');

  await resolveApps();
  await waitUntilIndexed(phone);
  expect(phone.state.launches).toEqual([]);
});
