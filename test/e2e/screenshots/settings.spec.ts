import { createLicense } from '../../support/license';
import { captureScreen, expect, openSettings, pressButton } from '../support';

captureScreen('settings', async page => {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByText('Unlock Keyhop')).toBeVisible();
});

captureScreen('unlock', async page => {
  await openSettings(page, 'Unlock Keyhop');
  await expect(page.getByText('Buy for')).toBeVisible();
});

for (const [billingOutcome, expectedText] of [
  ['purchased', 'Thank you'],
  ['pending', 'Payment pending'],
  ['cancelled', 'Purchase cancelled'],
  ['unavailable', 'Try again later'],
]) {
  captureScreen(
    `unlock-${billingOutcome}`,
    async page => {
      await openSettings(page, 'Unlock Keyhop');
      await pressButton(page, /^Buy/);
      await expect(page.getByText(expectedText, { exact: true })).toBeVisible();
    },
    { phone: { billingOutcome } },
  );
}

captureScreen('unlock-nothing-to-restore', async page => {
  await openSettings(page, 'Unlock Keyhop');
  await pressButton(page, 'Restore purchase');
  await expect(page.getByText('Nothing to restore')).toBeVisible();
});

// In the background, the reminder's 3 s do not run out before the picture is taken.
captureScreen(
  'reminder',
  async page => {
    await expect(page.getByText('Enjoying Keyhop?')).toBeVisible();
  },
  {
    slices: { license: createLicense(15, { reminderDueAt: 1 }) },
    phone: { isForeground: false },
  },
);

captureScreen(
  'debug-data',
  async page => {
    await openSettings(page, 'Debug data');
    await expect(page.getByText('Stack trace')).toBeVisible();
  },
  { parameters: { beta: 1 } },
);

captureScreen(
  'storage-unread',
  async page => {
    await expect(page.getByText('could not be read')).toBeVisible();
  },
  { phone: { unreadableKeys: ['persist:usage'] } },
);

captureScreen(
  'storage-damaged',
  async page => {
    await page.getByRole('tab', { name: 'Settings' }).click();
    await expect(page.getByText('Unlock Keyhop')).toBeVisible();
  },
  { phone: { storageFailure: 'write' }, slices: { usage: { records: 1 } } },
);

captureScreen('recovery', async page => {
  await page.getByRole('tab', { name: 'Settings' }).waitFor();
  await page.evaluate(() => {
    // React logs the caught error, and a logged error would fail the test.
    console.error = () => {};
    Object.defineProperty(window.phone!.services.deviceInfo, 'appVersion', {
      enumerable: false,
      get() {
        throw new Error('appVersion is unreadable');
      },
    });
  });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByText('Something went wrong')).toBeVisible();
});
