import path from 'node:path';
import { PROJECT_DIRECTORY } from '../../../dev/stack';
import { DEFAULT_SETTINGS } from '../../../src/model/settings';
import {
  connectAccount,
  getCard,
  importFile,
  openIntegrations,
} from '../integration-steps';
import { captureScreen, expect, pressButton } from '../support';

const FIXTURE_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  'src/integrations/imports/fixtures',
);
const HOUR_MS = 60 * 60_000;

async function openProvider(page, providerId) {
  await getCard(page, providerId).getByRole('button').first().click();
}

async function importPlaces(page, fixtureName) {
  await openIntegrations(page);
  await pressButton(page, 'Connect Google Maps');
  await importFile(
    page,
    'Import from Google Takeout',
    path.join(FIXTURE_DIRECTORY, fixtureName),
  );
}

captureScreen('integrations-states', async (page, { phone, upstream }) => {
  await openIntegrations(page);
  for (const name of ['Spotify', 'YouTube', 'Google Calendar', 'Slack']) {
    await connectAccount(page, name);
  }
  await phone.advanceClock(2 * HOUR_MS);
  await phone.returnToApp();
  for (const [fault, id, name, status] of [
    ['401', 'google_calendar', 'Google Calendar', 'Needs re-auth'],
    ['500', 'slack', 'Slack', 'Error'],
    ['delay', 'youtube', 'YouTube', 'Syncing'],
  ]) {
    await upstream.setSwitches({ fault });
    await pressButton(page, `Sync now, ${name}`);
    await expect(getCard(page, id)).toContainText(status);
  }
  await getCard(page, 'spotify').scrollIntoViewIfNeeded();
});

captureScreen(
  'integrations-offline',
  async page => {
    await openIntegrations(page);
    await expect(page.getByText('You are offline')).toBeVisible();
  },
  { phone: { isOnline: false } },
);

captureScreen(
  'integrations-on-device',
  async page => {
    await openIntegrations(page);
    await pressButton(page, 'Connect Tasker');
    await expect(getCard(page, 'tasker')).toContainText('3 items');
    await page.getByText('Accounts sync every').scrollIntoViewIfNeeded();
  },
  { parameters: { permissions: 'granted' } },
);

captureScreen('integration-events', async page => {
  await openIntegrations(page);
  await connectAccount(page, 'Google Calendar');
  await openProvider(page, 'google_calendar');
  await expect(page.getByLabel(/^Filter \d+ items/)).toBeVisible();
});

captureScreen(
  'integrations-connecting',
  async page => {
    await openIntegrations(page);
    await pressButton(page, 'Connect Spotify');
    await expect(getCard(page, 'spotify')).toContainText('Connecting');
  },
  {
    slices: {
      settings: { ...DEFAULT_SETTINGS, disabledSources: ['integration'] },
    },
  },
);

captureScreen('integration-truncated', async page => {
  await openIntegrations(page);
  await connectAccount(page, 'Spotify', 'Sam Lindqvist');
  await openProvider(page, 'spotify');
  await page.getByLabel(/^Filter [\d,]+ items/).fill('zzqq');
  await expect(page.getByText('No matching items')).toBeVisible();
});

captureScreen('integration-empty', async page => {
  await openIntegrations(page);
  await connectAccount(page, 'Spotify', 'Noor Haddad');
  await openProvider(page, 'spotify');
  await expect(page.getByText('Nothing here yet')).toBeVisible();
});

captureScreen('integration-forum-form', async page => {
  await openIntegrations(page);
  await openProvider(page, 'reddit');
  await page.getByRole('button', { name: 'Type community names' }).click();
  await expect(
    page.getByLabel('Community names', { exact: true }),
  ).toBeVisible();
});

captureScreen('integration-not-configured', async page => {
  await page.route('**/integrations', route =>
    route.fulfill({ json: { providers: [] } }),
  );
  await openIntegrations(page);
  await openProvider(page, 'slack');
  await expect(page.getByText('Not available yet')).toBeVisible();
});

captureScreen('integration-places', async page => {
  await importPlaces(page, 'saved-places.json');
  await expect(page.getByText('Added 3 items.')).toBeVisible();
});

captureScreen('integration-import-refused', async page => {
  await importPlaces(page, 'subscribed_subreddits.csv');
  await expect(page.getByText('Nothing was imported')).toBeVisible();
});

captureScreen('integration-place-form', async (page, { phone }) => {
  await openIntegrations(page);
  await pressButton(page, 'Connect Google Maps');
  await page.getByRole('button', { name: 'Paste a link' }).click();
  await page.getByLabel('Link', { exact: true }).fill('https://example.com');
  await phone.update({ keyboardHeight: 280 });
  await pressButton(page, 'Add');
  await expect(page.getByText(/^Paste a Google Maps link/)).toBeVisible();
});

captureScreen(
  'integration-tasker-access',
  async page => {
    await openIntegrations(page);
    await openProvider(page, 'tasker');
    await expect(page.getByText('Find it in a letter or two')).toBeVisible();
    await getCard(page, 'tasker').getByLabel('Connect Tasker').click();
    await expect(page.getByText('Keyhop cannot read your tasks')).toBeVisible();
  },
  { phone: { isTaskerAccessOn: false } },
);
