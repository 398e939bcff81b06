import { act, screen } from '@testing-library/react-native';
import { createContactRows } from '../fakes';
import { createBackupDocument } from '../support/backup';
import {
  listRowTitles,
  openSettings,
  pressControl,
  restartApp,
  startApp,
  typeQuery,
  updatePhone,
  waitUntilIndexed,
} from '../support/render-app';

async function pickFile(phoneState = {}) {
  const phone = await startApp({
    pickedDocument: createBackupDocument(),
    ...phoneState,
  });
  await openSettings('Backup and restore');
  await pressControl('Restore from a file');
  return phone;
}

test('a picked file is described, and Cancel restores nothing', async () => {
  const phone = await pickFile();
  await screen.findByText('keyhop-backup-2027-01-03.json');
  expect(screen.getByText(/Web suggestions stay off/)).toBeTruthy();
  await pressControl('Cancel');
  await restartApp(phone);
  await typeQuery('team wiki');
  expect(listRowTitles()).not.toContain('Team wiki');
});

test('a fresh install finds the restored shortcuts, forums and pinned searches', async () => {
  const phone = await pickFile();
  await pressControl('Restore');
  await screen.findByText('Backup restored');
  await restartApp(phone);
  for (const title of ['Team wiki', 'Tea timer', 'r/gardening', 'lofi']) {
    await typeQuery(title);
    expect(listRowTitles()).toContain(title);
  }
});

test('a pinned contact returns once contacts are allowed', async () => {
  const phone = await pickFile({
    contactRows: createContactRows({
      name: 'Bella Ortiz',
      phones: ['415 555 0134'],
    }),
    permissions: { contacts: 'denied' },
  });
  await pressControl('Restore');
  await screen.findByText('2 contacts and apps not found yet');
  expect(screen.getByRole('button', { name: 'Open Sources' })).toBeTruthy();

  await updatePhone(phone, { permissions: { contacts: 'granted' } });
  await act(async () => phone.returnToApp());
  await waitUntilIndexed(phone);

  expect(
    await screen.findByText('1 contact or app not found yet'),
  ).toBeTruthy();
});

test('a newer backup is refused with its cause', async () => {
  await pickFile({
    pickedDocument: createBackupDocument(backup => (backup.version = 2)),
  });
  expect(await screen.findByText(/newer version of Keyhop/)).toBeTruthy();
});

test('a restore that cannot be stored says so', async () => {
  const phone = await pickFile();
  await updatePhone(phone, { storageFailure: 'write' });
  await pressControl('Restore');
  expect(await screen.findByText(/Free some space on your phone/)).toBeTruthy();
});

test('Settings shows the date of the last backup after a restart', async () => {
  const phone = await startApp({ now: new Date(2027, 0, 15, 12).getTime() });
  await openSettings('Backup and restore');
  await pressControl('Save a backup');
  await screen.findByText('Backup saved');
  await restartApp(phone);
  await pressControl('Settings', 'tab');
  expect(await screen.findByText('Last backup 15 Jan 2027')).toBeTruthy();
});

test('a failed export says so', async () => {
  await startApp({ saveOutcome: 'failed' });
  await openSettings('Backup and restore');
  await pressControl('Save a backup');
  expect(await screen.findByText('Backup not saved')).toBeTruthy();
});
