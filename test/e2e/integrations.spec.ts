import { connectAccount, getCard, openIntegrations } from './integration-steps';
import {
  expect,
  getRowTitles,
  getSearchField,
  pressButton,
  test,
} from './support';

test.beforeEach(async ({ page, openApp }) => {
  await openApp();
  await openIntegrations(page);
});

test('connects Spotify, syncs and opens a playlist from search', async ({
  page,
  phone,
  upstream,
}) => {
  const card = getCard(page, 'spotify');
  await connectAccount(page, 'Spotify');
  await upstream.setSwitches({ fault: 'delay', delayMs: 1000 });
  await pressButton(page, 'Sync now, Spotify');
  await expect(card).toContainText('Syncing');
  await expect(card).toContainText('Connected');

  await phone.restartApp();
  await getSearchField(page).fill('bfs');
  await expect(getRowTitles(page).first()).toHaveText('Bossa for Sundays');
  await page.keyboard.press('Enter');
  await expect
    .poll(() => phone.getState('launches'))
    .toMatchObject([
      {
        intent: {
          data: expect.stringMatching(/^spotify:playlist:/),
          packageName: 'com.spotify.music',
        },
      },
    ]);
});

test('keeps the items through a provider fault and a revoked token', async ({
  page,
  upstream,
}) => {
  const card = getCard(page, 'spotify');
  await connectAccount(page, 'Spotify');
  await upstream.setSwitches({ fault: '500' });
  await pressButton(page, 'Sync now, Spotify');
  await expect(card).toContainText('Spotify is having trouble');

  await upstream.setSwitches({ fault: '401' });
  await pressButton(page, 'Sync now, Spotify');
  await expect(card).toContainText('Needs re-auth');
  await expect(card).toContainText('13 items');
});

test('says that a large account is truncated', async ({ page }) => {
  await connectAccount(page, 'Spotify', 'Sam Lindqvist');
  await expect(getCard(page, 'spotify')).toContainText('5,000 items');
  await expect(getCard(page, 'spotify')).toContainText('some are missing');
});

test('syncs every other server provider', async ({ page }) => {
  for (const [id, name] of [
    ['youtube', 'YouTube'],
    ['google_calendar', 'Google Calendar'],
    ['slack', 'Slack'],
    ['reddit', 'Reddit'],
  ]) {
    await connectAccount(page, name);
    await expect(getCard(page, id)).toContainText(/[1-9]\d* items · just now/);
  }
});

test('the place form stays above the keyboard while the list is filtered', async ({
  page,
  phone,
}) => {
  await pressButton(page, 'Connect Google Maps');
  const openForm = () =>
    page.getByRole('button', { name: 'Paste a link' }).click();
  const linkField = page.getByLabel('Link', { exact: true });
  await openForm();
  await linkField.fill('https://maps.google.com/?q=Quay');
  await pressButton(page, 'Add');
  await page.getByLabel('Filter 1 item').fill('qu');
  await openForm();
  await phone.update({ keyboardHeight: 280 });
  await expect(getCard(page, 'google_maps')).toBeHidden();
  await expect(linkField).toBeVisible();
});
