import { DEFAULT_SETTINGS } from '../../../src/model/settings';
import {
  captureScreen,
  expect,
  getSearchField,
  openSettings,
  pressButton,
} from '../support';

const slices = { settings: { ...DEFAULT_SETTINGS, suggestionsOn: true } };

function captureQuery(
  name: string,
  query: string,
  expectedText: string,
  options?: Parameters<typeof captureScreen>[2],
) {
  captureScreen(
    name,
    async page => {
      await getSearchField(page).fill(query);
      await expect(page.getByText(expectedText).first()).toBeVisible();
      await expect(page.getByTestId('app-row')).toBeInViewport({ ratio: 1 });
    },
    options,
  );
}

captureQuery('app-search-chips', 'bo', 'bossa nova', {
  slices,
  parameters: { keyboard: 1 },
});
captureQuery('app-search-overlay', 'lofi', 'lofi hip hop', {
  slices,
  parameters: { entry: 'overlay', keyboard: 1 },
});
captureQuery('app-search-scope', 'yt bo', 'bossa nova cafe', { slices });
captureQuery('app-search-offer', 'you', 'Turn on suggestions');
captureQuery('answer-conversion', '5 km in miles', '= 3.10686 miles');
captureQuery('answer-phone', '212 555 0100', 'Call 212 555 0100', {
  slices,
  parameters: { entry: 'overlay', keyboard: 1 },
});

captureQuery('app-search-no-results', 'lofi hip', 'No results', {
  slices,
  parameters: { keyboard: 1 },
});
captureQuery('overlay-no-results', 'lofi hip', 'No results', {
  slices,
  parameters: { entry: 'overlay', keyboard: 1 },
});

captureScreen(
  'answer-copied',
  async page => {
    await getSearchField(page).fill('15% of 80');
    await getSearchField(page).press('Enter');
    await expect(page.getByText('Copied 12')).toBeVisible();
  },
  { parameters: { entry: 'overlay', keyboard: 1 } },
);

captureScreen('app-search-consent', async page => {
  await getSearchField(page).fill('lofi');
  await pressButton(page, 'Turn on suggestions');
  await expect(page.getByText('Show web suggestions?')).toBeVisible();
});

captureScreen('search-apps', async page => {
  await openSettings(page, 'Search in apps');
  await expect(page.getByRole('switch', { name: 'Spotify' })).toBeVisible();
});

captureScreen('search-apps-not-installed', async page => {
  await openSettings(page, 'Search in apps');
  await pressButton(page, /^Show \d+ more/);
  await page.getByRole('switch', { name: 'Kagi' }).scrollIntoViewIfNeeded();
  await expect(page.getByRole('switch', { name: 'Kagi' })).not.toBeChecked();
});

captureScreen('search-apps-default', async page => {
  await openSettings(page, 'Search in apps');
  await pressButton(page, /Enter uses it/);
  await expect(page.getByRole('radio', { name: 'Google' })).toBeInViewport();
});

captureScreen('search-app-keywords', async page => {
  await openSettings(page, 'Search in apps');
  await pressButton(page, /^YouTube/);
  await expect(page.getByText('Opens in the app')).toBeVisible();
});

captureScreen('search-app-errors', async page => {
  await openSettings(page, 'Search in apps');
  await pressButton(page, 'Add a search');
  await page.getByLabel('Search link').fill('https://example.com/search');
  await pressButton(page, 'Save');
  await expect(page.getByText('Enter a name.')).toBeVisible();
});

captureScreen('answer-settings', async page => {
  await openSettings(page, 'Search behaviour');
  const footer = page.getByText('Answers are worked out');
  await footer.scrollIntoViewIfNeeded();
  await expect(footer).toBeInViewport();
});

captureScreen('recent-searches-empty', async page => {
  await openSettings(page, 'Recent searches');
  await expect(page.getByText('No recent searches')).toBeVisible();
});

captureScreen('recent-searches', async (page, { phone }) => {
  for (const [query, name] of [
    ['lofi', 'YouTube'],
    ['sunday brunch with outdoor seating near the river', 'Maps'],
    ['bossa nova', 'Spotify'],
  ]) {
    await getSearchField(page).fill(query);
    await pressButton(page, `Search in ${name}`);
    await expect(page.getByTestId('app-row')).toBeHidden();
    await phone.advanceClock(3 * 24 * 60 * 60 * 1000);
    await phone.returnToApp();
  }
  await openSettings(page, 'Recent searches');
  await pressButton(page, 'Pin lofi');
  await expect(page.getByLabel('Unpin lofi')).toBeVisible();
});
