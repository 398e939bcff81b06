import { createApp } from '../../fakes';
import {
  captureScreen,
  expect,
  getRowTitles,
  getSearchField,
  longPressButton,
  openSettings,
  pressButton,
} from '../support';

async function search(page, query) {
  await getSearchField(page).fill(query);
  await expect(getRowTitles(page).first()).toBeVisible();
}

async function chooseSheetAction(page, title, action) {
  await search(page, title);
  await longPressButton(page, new RegExp(`^${title}`));
  await pressButton(page, action);
}

async function launchItems(page, phone, queries) {
  for (const query of queries) {
    await search(page, query);
    await getSearchField(page).press('Enter');
    await expect(getSearchField(page)).toHaveValue('');
    await phone.returnToApp();
  }
}

async function pinItems(page) {
  for (const title of ['WhatsApp', 'Mom', 'Gmail', 'Wi-Fi', 'Spotify']) {
    await chooseSheetAction(page, title, 'Pin');
  }
  await getSearchField(page).fill('');
}

const ALL_GRANTED = { parameters: { permissions: 'granted' } };

captureScreen('search-first-start', async page => {
  await expect(page.getByText('Type a letter or two')).toBeVisible();
});

captureScreen(
  'search-start',
  async (page, { phone }) => {
    await pinItems(page);
    await launchItems(page, phone, ['lease', 'coffee', 'firefox', 'bo']);
  },
  ALL_GRANTED,
);

captureScreen('search-results', page => search(page, 'bo'), {
  parameters: { permissions: 'granted', keyboard: 1 },
});

captureScreen('search-long-titles', page => search(page, 'zoo'), {
  phone: {
    apps: [
      createApp(
        'Zoological Society of London Members and Patrons Companion',
        'org.zsl',
      ),
    ],
  },
});

captureScreen('search-no-results', async page => {
  await getSearchField(page).fill('lofi beats');
  await expect(page.getByText('No results')).toBeVisible();
});

captureScreen('search-sheet-contact', async (page, { phone }) => {
  await launchItems(page, phone, ['bo', 'bo']);
  await longPressButton(page, /^Bella Ortiz/);
  await expect(page.getByText('Opened 2 times')).toBeVisible();
});

captureScreen('search-sheet-app', async page => {
  await search(page, 'youtube');
  await longPressButton(page, /^YouTube App/);
  await expect(page.getByText('App info')).toBeVisible();
});

captureScreen('search-undo', page => chooseSheetAction(page, 'Gmail', 'Hide'));

captureScreen(
  'search-storage-damaged',
  async page => {
    await expect(page.getByText('Some saved data was damaged')).toBeVisible();
  },
  { phone: { storage: { 'persist:usage': '{' } } },
);

captureScreen('overlay-results', page => search(page, 'bo'), {
  parameters: { entry: 'overlay', permissions: 'granted', keyboard: 1 },
  phone: { wallpaperColor: '#C8743C' },
});

captureScreen(
  'overlay-start',
  async page => {
    await expect(getRowTitles(page).first()).toBeVisible();
  },
  { parameters: { entry: 'overlay', permissions: 'granted', keyboard: 1 } },
);

captureScreen('search-behaviour', async page => {
  await openSettings(page, 'Search behaviour');
  await expect(page.getByText('Most used')).toBeVisible();
});

captureScreen('search-behaviour-results', async page => {
  await openSettings(page, 'Search behaviour');
  await page
    .getByText('Pinned items', { exact: true })
    .scrollIntoViewIfNeeded();
});

captureScreen('search-behaviour-clear', async (page, { phone }) => {
  await launchItems(page, phone, ['bo']);
  await openSettings(page, 'Search behaviour');
  await pressButton(page, /^Clear learned ranking/);
});

captureScreen('pinned-items', async page => {
  await pinItems(page);
  await openSettings(page, 'Search behaviour');
  await pressButton(page, /^Pinned items/);
  await expect(page.getByRole('button', { name: 'Move Gmail' })).toBeVisible();
});

captureScreen('hidden-items', async page => {
  await chooseSheetAction(page, 'Gmail', 'Hide');
  await pressButton(page, 'Dismiss');
  await openSettings(page, 'Search behaviour');
  await pressButton(page, /^Hidden items/);
  await expect(page.getByRole('button', { name: 'Show Gmail' })).toBeVisible();
});

captureScreen('hidden-items-empty', async page => {
  await openSettings(page, 'Search behaviour');
  await pressButton(page, /^Hidden items/);
  await expect(page.getByText('Nothing is hidden')).toBeVisible();
});
