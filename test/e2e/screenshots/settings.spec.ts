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
