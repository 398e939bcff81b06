import { DEFAULT_SETTINGS } from '../../src/model/settings';
import { connectAccount, openIntegrations } from './integration-steps';
import {
  expect,
  getRowTitles,
  getSearchField,
  openSettings,
  pressButton,
  test,
} from './support';

/** Records the app's requests, without the preview's own pages, scripts and fonts. */
function recordRequests(page) {
  const requests = [];
  page.on('request', request => {
    const url = new URL(request.url());
    const isPreviewFile =
      /^\/(assets\/|phone\.html)/.test(url.pathname) &&
      url.hostname === 'localhost';
    if (url.protocol.startsWith('http') && !isPreviewFile) {
      requests.push({ url, body: request.postData() ?? '' });
    }
  });
  return requests;
}

async function launchTopResults(page, phone, queries) {
  for (const query of queries) {
    await getSearchField(page).pressSequentially(query);
    await expect(getRowTitles(page).first()).toBeVisible();
    await page.keyboard.press('Enter');
    await expect(getSearchField(page)).toHaveValue('');
    await phone.returnToApp();
  }
}

test('a full run with the default settings sends only provider calls', async ({
  page,
  openApp,
  phone,
  stack,
}) => {
  const requests = recordRequests(page);
  await openApp({ parameters: { permissions: 'granted' } });
  await launchTopResults(page, phone, [
    'bella',
    'lease',
    'yt lofi',
    '415 555 0199',
  ]);
  await page.getByRole('tab', { name: 'Shortcuts' }).click();
  await openIntegrations(page);
  await connectAccount(page, 'Spotify');
  await openSettings(page, 'Backup and restore');
  await pressButton(page, 'Save a backup');
  await expect(page.getByText('Backup saved')).toBeVisible();
  await phone.restartApp();
  await launchTopResults(page, phone, ['bossa']);

  const endpoints = requests.map(({ url }) => url.origin + url.pathname);
  expect([...new Set(endpoints)].sort()).toEqual(
    [
      '/integrations',
      '/integrations/spotify/items',
      '/integrations/spotify/token',
    ].map(path => stack.previewUrl + path),
  );
  expect(JSON.stringify(requests)).not.toMatch(/bella|lease|lofi|bossa/i);
});

test('with suggestions on, numbers, addresses and calculations are not sent', async ({
  page,
  openApp,
}) => {
  const requests = recordRequests(page);
  await openApp({
    slices: {
      settings: {
        ...DEFAULT_SETTINGS,
        suggestionsOn: true,
        suggestionsAsked: true,
      },
    },
  });
  for (const text of [
    '415 555 0134',
    'bella@example.com',
    'example.com/a',
    '12*7',
  ]) {
    await getSearchField(page).fill(text);
    // Longer than the debounce, so that a request would have been sent.
    await page.waitForTimeout(600);
  }
  await getSearchField(page).fill('lofi');

  await expect
    .poll(() => requests.map(({ url }) => url.searchParams.get('q')))
    .toEqual(['lofi']);
});
