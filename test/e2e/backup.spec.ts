import { createCustomShortcut } from '../support/custom-shortcuts';
import {
  expect,
  getRowTitles,
  getSearchField,
  longPressButton,
  openSettings,
  pressButton,
  test,
} from './support';

test('a deleted shortcut returns from a downloaded backup', async ({
  page,
  openApp,
  phone,
}) => {
  const shortcuts = [createCustomShortcut('Zebra café')];
  await openApp({ slices: { customShortcuts: { shortcuts } } });
  await openSettings(page, 'Backup and restore');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Save a backup');
  const backupPath = await (await download).path();

  await phone.restartApp();
  await getSearchField(page).fill('zebra');
  await longPressButton(page, /Zebra café/);
  await pressButton(page, 'Delete');
  await expect(getRowTitles(page)).toHaveCount(0);

  await openSettings(page, 'Backup and restore');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Restore from a file');
  await (await fileChooser).setFiles(backupPath);
  await pressButton(page, 'Restore');
  await expect(page.getByText('Backup restored')).toBeVisible();

  await phone.restartApp();
  await getSearchField(page).fill('zebra');
  await expect(getRowTitles(page)).toHaveText(['Zebra café']);
});
