import { createApp } from '../fakes';
import {
  expect,
  getRowTitles,
  getSearchField,
  longPressButton,
  openSettings,
  pressButton,
  test,
} from './support';

/** "Zq 10" to "Zq 29": as many as the default result limit. */
const NUMBERED_APPS = Array.from({ length: 20 }, (_value, index) =>
  createApp(`Zq ${index + 10}`, `org.example.zq${index + 10}`),
);

test('"bo" finds Bella Ortiz, and the choice is remembered after a restart', async ({
  page,
  openApp,
  phone,
}) => {
  await openApp();
  await expect(getSearchField(page)).toBeFocused();
  await getSearchField(page).pressSequentially('bo');
  await expect(getRowTitles(page).first()).toHaveText('Bella Ortiz');
  await expect(
    page.getByRole('button', { name: 'Call Bella Ortiz' }),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Text Bella Ortiz' }),
  ).toBeVisible();

  await pressButton(page, /^Bella Ortiz/);
  await expect.poll(() => phone.getState('launches')).toHaveLength(1);
  await phone.restartApp();

  await expect(getRowTitles(page).first()).toHaveText('Bella Ortiz');
});

test('an item launched twice by its initials ranks first for one letter', async ({
  page,
  openApp,
  phone,
}) => {
  await openApp();
  await getSearchField(page).fill('y');
  await expect(getRowTitles(page).first()).not.toHaveText('YouTube Music');
  for (let count = 0; count < 2; count++) {
    await getSearchField(page).fill('ym');
    await pressButton(page, /^YouTube Music/);
    await expect(getSearchField(page)).toHaveValue('');
    await phone.returnToApp();
  }
  await phone.restartApp();

  await getSearchField(page).fill('y');
  await expect(getRowTitles(page).first()).toHaveText('YouTube Music');
});

test('the start view returns scrolled to its first item', async ({
  page,
  openApp,
  phone,
}) => {
  await page.setViewportSize({ width: 360, height: 420 });
  await openApp();
  for (const title of ['Gmail', 'Spotify', 'Firefox', 'WhatsApp', 'YouTube']) {
    await getSearchField(page).fill(title);
    await pressButton(page, new RegExp(`^${title} App`));
    await expect(getSearchField(page)).toHaveValue('');
    await phone.returnToApp();
  }
  await getRowTitles(page).last().scrollIntoViewIfNeeded();
  await expect(getRowTitles(page).first()).not.toBeInViewport();

  await getSearchField(page).fill('bo');
  await getSearchField(page).fill('');
  await expect(getRowTitles(page).first()).toBeInViewport();
});

for (const entry of ['tabs', 'overlay']) {
  test.describe(`the results in the ${entry}`, () => {
    async function scrollResults(page) {
      await page.getByTestId('enter-target').hover();
      await page.mouse.wheel(0, 2000);
    }

    test.beforeEach(({ openApp }) =>
      openApp({
        parameters: { entry, keyboard: 1 },
        phone: { apps: NUMBERED_APPS, contactRows: [] },
      }),
    );

    test('scroll to the last result', async ({ page }) => {
      await getSearchField(page).fill('zq');
      await scrollResults(page);
      await expect(page.getByText('Zq 29', { exact: true })).toBeInViewport();
    });

    test('return to the best result on the next letter', async ({ page }) => {
      await getSearchField(page).fill('zq');
      await scrollResults(page);
      await expect(page.getByText('Zq 10')).not.toBeInViewport();
      await page.keyboard.type(' ');
      await expect(page.getByText('Zq 10')).toBeInViewport({ ratio: 1 });
    });
  });
}

test('a tap beside the results closes the overlay', async ({
  page,
  openApp,
  phone,
}) => {
  await openApp({ parameters: { entry: 'overlay' } });
  await getSearchField(page).fill('bella ortiz');
  await expect(getRowTitles(page).first()).toHaveText('Bella Ortiz');
  await page.mouse.click(200, 120);
  await expect.poll(() => phone.getState('isClosed')).toBe(true);
});

test("a tap that misses the overlay's controls does not close it", async ({
  page,
  openApp,
  phone,
}) => {
  await openApp({ parameters: { entry: 'overlay' } });
  await getSearchField(page).click();
  await getSearchField(page).fill('qqxx');
  const field = await getSearchField(page).boundingBox();
  const searchIconX = field.x - 24;
  await page.mouse.click(searchIconX, field.y + field.height / 2);
  await page.getByText('No results').click();
  await page
    .getByTestId('suggestion-row')
    .click({ position: { x: 300, y: 24 } });
  await page.getByTestId('app-row').click({ position: { x: 100, y: 1 } });

  expect(await phone.getState('isClosed')).toBe(false);
});

for (const entry of ['tabs', 'overlay']) {
  test(`a toast leaves the app row free in the ${entry}`, async ({
    page,
    openApp,
  }) => {
    await openApp({ parameters: { entry } });
    await getSearchField(page).fill('6*7');
    await pressButton(page, 'Copy 42');

    const toast = await page.getByTestId('toast').boundingBox();
    const appRow = await page.getByTestId('app-row').boundingBox();
    expect(toast.y + toast.height).toBeLessThanOrEqual(appRow.y);
  });
}

test('dragging a pin changes the order', async ({ page, openApp }) => {
  await openApp();
  for (const title of ['Spotify', 'Firefox']) {
    await getSearchField(page).fill(title);
    await longPressButton(page, new RegExp(`^${title} App`));
    await pressButton(page, 'Pin');
  }
  await openSettings(page, 'Search behaviour');
  await pressButton(page, /^Pinned items/);

  const handle = await page
    .getByRole('button', { name: 'Move Spotify' })
    .boundingBox();
  await page.mouse.move(handle.x + 24, handle.y + 24);
  await page.mouse.down();
  await page.mouse.move(handle.x + 24, handle.y + 100, { steps: 10 });
  await page.mouse.up();

  await expect(getRowTitles(page)).toHaveText(['Firefox', 'Spotify']);
});

test('a tap on a slider sets its value', async ({ page, openApp }) => {
  await openApp();
  await openSettings(page, 'Search behaviour');
  const slider = page.getByRole('slider', { name: 'Number of results' });
  await slider.click({ position: { x: 4, y: 24 } });
  await expect(slider).toHaveAttribute('aria-valuenow', '5');
});
