import {
  expect,
  getRowTitles,
  getSearchField,
  pressButton,
  test,
} from './support';

test('a shared link becomes a shortcut that opens after a restart', async ({
  page,
  openApp,
  phone,
}) => {
  await openApp();
  await phone.sendEntryRequest({
    type: 'share',
    text: 'Leek soup https://example.com/soup',
  });
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue(
    'Leek soup',
  );
  await pressButton(page, 'Save');
  await expect(page.getByText('Leek soup saved')).toBeVisible();

  await phone.restartApp();
  await getSearchField(page).fill('leek');
  await expect(getRowTitles(page).first()).toHaveText('Leek soup');
  await getSearchField(page).press('Enter');
  await expect
    .poll(() => phone.getState('launches'))
    .toMatchObject([{ intent: { data: 'https://example.com/soup' } }]);
});

test('Back from a picker keeps the form, and asks nothing', async ({
  page,
  openApp,
}) => {
  await openApp();
  await page.getByRole('tab', { name: 'Shortcuts' }).click();
  await pressButton(page, 'New shortcut');
  await page.getByLabel('Name', { exact: true }).fill('Draft');
  await pressButton(page, /^Open with/);
  await pressButton(page, 'Back');
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Draft');
  await expect(page.getByText('Discard your changes?')).toBeHidden();
});

test('the tab lists 50,000 files with few rows rendered', async ({
  page,
  openApp,
}) => {
  await openApp({ parameters: { fileCount: '50000', permissions: 'granted' } });
  await page.getByRole('tab', { name: 'Shortcuts' }).click();
  await page.getByRole('radio', { name: 'Files 50,000' }).click();
  await expect(page.getByRole('heading', { name: 'Files' })).toBeVisible();
  expect(await getRowTitles(page).count()).toBeLessThan(60);
});

test('scrolling reaches the last source', async ({ page, openApp }) => {
  await openApp({ parameters: { fileCount: '3', permissions: 'granted' } });
  await page.getByRole('tab', { name: 'Shortcuts' }).click();
  await page.getByRole('heading', { name: 'Apps', exact: true }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    await expect(page.getByRole('heading', { name: 'Files' })).toBeInViewport({
      timeout: 1000,
    });
  }).toPass({ timeout: 30_000 });
});
