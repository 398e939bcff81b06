import { createPermissions } from '../fakes';
import {
  expect,
  getRowTitles,
  getSearchField,
  openSettings,
  pressButton,
  test,
} from './support';

test('a newcomer allows contacts, skips the rest and finds Bella Ortiz', async ({
  page,
  openApp,
  phone,
}) => {
  await openApp({
    slices: { onboarding: undefined },
    phone: { permissions: createPermissions('denied') },
  });
  for (const name of [
    'Get started',
    'Skip',
    'Allow contacts',
    'Continue',
    'Skip',
    'Skip',
    'Keep them off',
    'Start searching',
  ]) {
    await pressButton(page, name);
  }
  await phone.restartApp();
  await getSearchField(page).fill('bo');

  await expect(getRowTitles(page).first()).toHaveText('Bella Ortiz');
});

test('dragging a source changes the stored order', async ({
  page,
  openApp,
  phone,
}) => {
  await openApp();
  await openSettings(page, 'Sources');
  const handles = page.getByRole('button', { name: /^Move / });
  await handles.first().hover();
  await page.mouse.down();
  const targetBox = (await handles.nth(2).boundingBox())!;
  await page.mouse.move(targetBox.x + 20, targetBox.y + 24, { steps: 12 });
  await page.mouse.up();
  await expect(handles.nth(2)).toHaveAccessibleName('Move Contacts');

  await phone.restartApp();
  await openSettings(page, 'Sources');
  await expect(handles.nth(2)).toHaveAccessibleName('Move Contacts');
});
