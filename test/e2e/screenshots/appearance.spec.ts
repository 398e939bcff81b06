import {
  captureScreen,
  expect,
  getSearchField,
  longPressButton,
  openSettings,
} from '../support';

const EXTREME_THEMES = {
  square: {
    radius: 0,
    density: 'compact',
    fontScale: 0.8,
    useWallpaper: false,
    accent: '#C4490B',
  },
  round: { radius: 24, useWallpaper: false, accent: '#FFFF00' },
};

captureScreen('appearance', async page => {
  await openSettings(page, 'Appearance');
  await expect(page.getByText('Match wallpaper')).toBeVisible();
});

captureScreen('appearance-end', async page => {
  await openSettings(page, 'Appearance');
  await page.getByRole('radio', { name: 'Teal' }).click();
  await page.getByText('Reset appearance').scrollIntoViewIfNeeded();
  await expect(page.getByText('Reset appearance')).toBeInViewport();
});

captureScreen(
  'appearance-errors',
  async page => {
    await openSettings(page, 'Appearance');
    await page.getByLabel('Any colour, as a hex code').fill('teal');
    await page.keyboard.press('Enter');
    await page.getByText('Use 3 or 6').scrollIntoViewIfNeeded();
    await expect(page.getByText('Android gives no colour')).toBeVisible();
  },
  { phone: { wallpaperColor: null } },
);

captureScreen('appearance-keyboard', async (page, { phone }) => {
  await openSettings(page, 'Appearance');
  const field = page.getByLabel('Any colour, as a hex code');
  await field.fill('#8E24AA');
  await phone.update({ keyboardHeight: 280 });
  await field.scrollIntoViewIfNeeded();
  await expect(field).toBeInViewport();
});

for (const [name, theme] of Object.entries(EXTREME_THEMES)) {
  captureScreen(
    `theme-${name}-sheet`,
    async page => {
      await getSearchField(page).fill('bo');
      await longPressButton(page, /Bella Ortiz/);
      await expect(page.getByRole('dialog')).toBeVisible();
    },
    { slices: { theme } },
  );

  captureScreen(
    `theme-${name}-dialog`,
    async page => {
      await getSearchField(page).fill('wifi');
      await page.keyboard.press('Enter');
      await openSettings(page, 'Search behaviour');
      await page.getByRole('button', { name: /^Clear/ }).click();
      await expect(page.getByTestId('confirm-dialog')).toBeVisible();
    },
    { slices: { theme } },
  );
}
