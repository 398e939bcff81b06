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
