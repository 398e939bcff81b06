import { expect, openSettings, pressButton, test } from './support';

test('the preview stays in view and follows a dragged slider', async ({
  page,
  openApp,
}) => {
  await openApp();
  await openSettings(page, 'Appearance');
  const preview = page.getByRole('img', { name: /^Preview of search/ });
  const slider = page.getByRole('slider', { name: 'Corner radius' });

  await slider.hover();
  await page.mouse.down();
  await page.mouse.move(1, (await slider.boundingBox()).y + 24, { steps: 8 });
  await page.mouse.up();
  await expect(preview).toHaveCSS('border-radius', '0px');

  await pressButton(page, 'Reset appearance');
  await expect(preview).toHaveCSS('border-radius', '16px');
  await expect(preview).toBeInViewport({ ratio: 1 });
});

test('the hex field keeps its focus above the keyboard', async ({
  page,
  openApp,
}) => {
  await openApp({ parameters: { keyboard: 1 } });
  await page.getByLabel('Search apps, people, anything').blur();
  await openSettings(page, 'Appearance');
  const hexField = page.getByLabel('Any colour, as a hex code');
  await hexField.fill('');
  await page.keyboard.type('c7386f');
  await expect(hexField).toHaveValue('#C7386F');
  await expect(hexField).toBeFocused();
  await expect(hexField).toBeInViewport();
  await expect(page.getByRole('radio', { name: 'Pink' })).toBeChecked();
});
