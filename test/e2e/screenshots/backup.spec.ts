import { VERSION_1_TEXT } from '../../support/backup';
import { captureScreen, expect, openSettings, pressButton } from '../support';

async function pickFile(page, text) {
  await openSettings(page, 'Backup and restore');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Restore from a file');
  await (
    await fileChooser
  ).setFiles({
    name: 'keyhop-backup-2027-01-03.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}

captureScreen('backup', async page => {
  await openSettings(page, 'Backup and restore');
  await expect(page.getByText('Save a backup')).toBeVisible();
});

captureScreen('backup-saved', async page => {
  await openSettings(page, 'Backup and restore');
  await pressButton(page, 'Save a backup');
  await expect(page.getByText('Backup saved')).toBeVisible();
});

captureScreen('backup-review', async page => {
  await pickFile(page, VERSION_1_TEXT);
  await expect(page.getByText('Restore this backup?')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Restore', exact: true }),
  ).toBeInViewport({ ratio: 1 });
});

captureScreen('backup-review-end', async page => {
  await pickFile(page, VERSION_1_TEXT);
  const restoreButton = page.getByRole('button', {
    name: 'Restore',
    exact: true,
  });
  await expect(restoreButton).toBeInViewport({ ratio: 1 });
  const dialog = page.getByRole('dialog');
  const lastRow = dialog.getByText('Settings and look', { exact: true });
  await dialog.getByText('Your shortcuts').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    const rowBox = (await lastRow.boundingBox())!;
    const buttonBox = (await restoreButton.boundingBox())!;
    expect(rowBox.y + rowBox.height).toBeLessThan(buttonBox.y);
  }).toPass({ timeout: 15_000 });
});

captureScreen(
  'backup-restored',
  async page => {
    await pickFile(page, VERSION_1_TEXT);
    await pressButton(page, 'Restore');
    await expect(page.getByText('Backup restored')).toBeVisible();
  },
  { phone: { permissions: { contacts: 'denied' } } },
);

captureScreen('backup-refused', async page => {
  await pickFile(page, VERSION_1_TEXT.slice(0, 500));
  await expect(page.getByText('Nothing was changed')).toBeVisible();
});
