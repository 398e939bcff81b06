import { captureScreen, expect, openSettings, pressButton } from '../support';

captureScreen('sources', async page => {
  await openSettings(page, 'Sources');
  await expect(page.getByRole('button', { name: 'Grant Files' })).toBeVisible();
});

captureScreen(
  'sources-restricted',
  async page => {
    await openSettings(page, 'Sources');
    await pressButton(page, 'Grant Chats');
    await expect(page.getByText(/Allow restricted settings/)).toBeVisible();
  },
  { phone: { permissions: { notifications: 'restricted' } } },
);

captureScreen(
  'sources-notices',
  async (page, { phone }) => {
    await openSettings(page, 'Sources');
    await page.evaluate(() => {
      window.phone!.services.contacts.listRows = () =>
        Promise.reject(new Error('cursor is null'));
    });
    await phone.update({ contactRows: [] });
    await expect(page.getByText('File limit reached')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  },
  {
    phone: { permissions: { files: 'granted' } },
    parameters: { fileCount: 51_000 },
  },
);

captureScreen(
  'launch-shortcut-permission',
  async page => {
    await expect(page.getByRole('button', { name: 'Grant' })).toBeVisible();
  },
  { phone: { entryRequest: { type: 'launch', shortcutId: 'file:Lease.pdf' } } },
);

captureScreen(
  'launch-shortcut-failed',
  async page => {
    await expect(page.getByText('No app can open this.')).toBeVisible();
  },
  {
    phone: {
      entryRequest: { type: 'launch', shortcutId: 'assistant:weather' },
      nextLaunchError: 'no_handler',
    },
  },
);

captureScreen(
  'pick-shortcut',
  async page => {
    await expect(page.getByText('Keyhop search')).toBeVisible();
  },
  { parameters: { entry: 'pick' } },
);

captureScreen(
  'pick-shortcut-results',
  async page => {
    await page.getByLabel('Find anything to open').fill('bo');
    await expect(page.getByText('Bella Ortiz')).toBeVisible();
  },
  { parameters: { entry: 'pick' } },
);
