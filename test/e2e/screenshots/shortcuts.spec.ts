import type { Page } from '@playwright/test';
import { createCustomShortcut } from '../../support/custom-shortcuts';
import { captureScreen, expect, pressButton } from '../support';

const slices = {
  customShortcuts: {
    shortcuts: [
      createCustomShortcut('Go home', {
        icon: { type: 'glyph', glyph: 'house', tint: 'blue' },
        keywords: ['commute', 'drive'],
        target: {
          type: 'deeplink',
          url: 'google.navigation:q=Home',
          packageName: 'com.google.android.apps.maps',
        },
      }),
      createCustomShortcut('Lights off', {
        icon: { type: 'glyph', glyph: 'lightbulb', tint: 'amber' },
        target: { type: 'task', taskName: 'Lights off' },
      }),
      createCustomShortcut('Team wiki'),
    ],
  },
  customizations: {
    pinnedIds: ['custom:Go home'],
    hiddenIds: ['app:com.audible.application'],
    overrides: [
      {
        id: 'app:com.airbnb.android',
        title: 'Holiday stays',
        keywords: ['travel'],
      },
    ],
  },
};

function capture(
  name: string,
  navigate: (page: Page) => Promise<unknown>,
  expectedText: string,
  phone = {},
) {
  captureScreen(
    name,
    async page => {
      await page.getByRole('tab', { name: 'Shortcuts' }).click();
      await navigate(page);
      await expect(
        page.getByText(expectedText).filter({ visible: true }).first(),
      ).toBeInViewport();
    },
    { slices, phone },
  );
}

async function pressButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) {
    await pressButton(page, name);
  }
}

async function startShortcut(page: Page, type: string) {
  await pressButton(page, 'New shortcut');
  await page.getByRole('radio', { name: type, exact: true }).click();
}

async function openTasks(page: Page) {
  await startShortcut(page, 'Task');
  await pressButton(page, /^Tasker task/);
}

capture('shortcuts-list', async () => {}, 'Go home');
capture(
  'shortcuts-no-match',
  page => page.getByLabel('Filter shortcuts').fill('zzzz'),
  'No shortcuts match',
);
capture(
  'editor-blank',
  page => pressButton(page, 'New shortcut'),
  'Your shortcut',
);
capture(
  'editor-stored',
  page => pressButton(page, /^Go home/),
  'Edit shortcut',
);
capture(
  'editor-override',
  async page => {
    await page.getByLabel('Filter shortcuts').fill('holiday');
    await pressButton(page, /^Holiday stays/);
  },
  'Originally “Airbnb”',
);
capture(
  'editor-no-handler',
  async page => {
    await startShortcut(page, 'Deep link');
    await page.getByLabel('Name', { exact: true }).fill('Next train');
    await page.getByLabel('Link', { exact: true }).fill('railapp://departures');
    await pressButton(page, 'Save');
  },
  'No app can open this',
);
capture(
  'editor-intent',
  async page => {
    await startShortcut(page, 'Intent');
    await pressButton(page, 'Add an extra');
    await page.getByLabel('Key', { exact: true }).fill('count');
    await page.getByRole('radio', { name: 'Int', exact: true }).click();
    await page.getByLabel('Value').fill('many');
    await pressButton(page, 'Test');
  },
  'Enter a whole number',
);
capture(
  'editor-icon',
  page => pressButtons(page, /^Go home/, 'Change icon'),
  'Symbol',
);
capture(
  'editor-templates',
  page => pressButtons(page, 'New shortcut', 'Use a template'),
  'Text a number',
);
capture(
  'editor-templates-no-match',
  async page => {
    await pressButtons(page, 'New shortcut', 'Use a template');
    await page.getByLabel('Search templates').fill('zzzz');
  },
  'Nothing matches',
);
capture(
  'editor-template',
  async page => {
    await pressButtons(page, 'New shortcut', 'Use a template', /^Navigate/);
    await page.getByLabel('Address').fill('10 Market Street');
  },
  'Navigate to 10 Market Street',
);
capture(
  'editor-template-stored',
  async page => {
    await pressButtons(
      page,
      'New shortcut',
      'Use a template',
      /^Start a timer/,
    );
    await page.getByLabel('Minutes').fill('25');
    await pressButtons(page, 'Save', /^25 minute timer/);
  },
  'Start a timer',
);
capture(
  'editor-apps',
  async page => {
    await startShortcut(page, 'App');
    await pressButton(page, /^App.*Choose an app/);
  },
  '1Password',
);
capture(
  'editor-activities',
  async page => {
    await startShortcut(page, 'App');
    await pressButton(page, /^App.*Choose an app/);
    await page.getByLabel('Search apps', { exact: true }).fill('settings');
    await pressButton(page, 'Settings');
  },
  'Battery usage',
);
capture('editor-tasks', openTasks, 'Good night', {
  permissions: { tasker: 'granted' },
});
capture('editor-tasks-permission', openTasks, 'Needs permission');
capture('editor-tasks-missing', openTasks, 'Tasker is not installed', {
  apps: [],
});
capture('editor-tasks-access', openTasks, 'Allow External Access', {
  permissions: { tasker: 'granted' },
  isTaskerAccessOn: false,
});
capture(
  'editor-app-shortcuts',
  page => pressButtons(page, 'New shortcut', 'From another app'),
  'Direct message',
);
capture(
  'editor-picked',
  page => pressButtons(page, 'New shortcut', 'From another app', /^Directions/),
  'Directions to work',
);

captureScreen('editor-removed', async (page, { phone }) => {
  await page.getByRole('tab', { name: 'Shortcuts' }).click();
  await pressButton(page, /^1Password/);
  await page.getByLabel('Name', { exact: true }).fill('Passwords');
  await phone.update({ apps: [] });
  await expect(page.getByText('This shortcut is gone')).toBeInViewport();
});

captureScreen(
  'editor-keyboard',
  async page => {
    await page.getByLabel('Web address').fill('wiki');
    await page.getByLabel('Web address').blur();
    await pressButton(page, 'Save');
    await expect(page.getByText('Enter a web address')).toBeInViewport({
      ratio: 1,
    });
  },
  { parameters: { entry: 'share', keyboard: 1 } },
);
