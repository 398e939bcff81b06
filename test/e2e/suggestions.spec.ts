import type { Page } from '@playwright/test';
import { DEFAULT_SETTINGS } from '../../src/model/settings';
import { expect, test } from './support';

const SUGGESTIONS_ON = {
  slices: { settings: { ...DEFAULT_SETTINGS, suggestionsOn: true } },
};

function getSearchField(page: Page) {
  return page.getByLabel('Search apps, people, anything');
}

function getChips(page: Page) {
  return page.getByRole('button', { name: /^Search for / });
}

test('chips arrive through the server after consent, and search', async ({
  page,
  openApp,
  phone,
  upstream,
}) => {
  await openApp();
  await getSearchField(page).fill('lofi');
  await page.getByRole('button', { name: 'Turn on suggestions' }).click();
  expect(await upstream.listRequests()).toEqual([]);

  await page.getByRole('button', { name: 'Turn on', exact: true }).click();
  await page.getByRole('button', { name: 'Search for lofi hip hop' }).click();
  await expect
    .poll(() => phone.getState('launches'))
    .toMatchObject([{ intent: { extras: [{ value: 'lofi hip hop' }] } }]);
});

test('a scoped video query gets video suggestions', async ({
  page,
  openApp,
}) => {
  await openApp(SUGGESTIONS_ON);
  await getSearchField(page).fill('yt lofi');
  await page.getByRole('button', { name: /^Put lofi hip hop radio/ }).click();
  await expect(getSearchField(page)).toHaveValue('yt lofi hip hop radio');
  await expect(getSearchField(page)).toBeFocused();
});

test('late chips shift no result', async ({ page, openApp, upstream }) => {
  await upstream.setSwitches({ fault: 'delay', delayMs: 1500 });
  await openApp(SUGGESTIONS_ON);
  await getSearchField(page).fill('bo');
  const firstRow = page.getByTestId('enter-target');
  await expect(firstRow).toContainText('Bella Ortiz');
  const initialBox = await firstRow.boundingBox();

  await expect(getChips(page).first()).toBeVisible();
  expect(await firstRow.boundingBox()).toEqual(initialBox);
});

for (const fault of ['delay', '401', '500'] as const) {
  test(`search stays usable under the ${fault} switch`, async ({
    page,
    openApp,
    phone,
    upstream,
  }) => {
    await upstream.setSwitches({ fault });
    await openApp(SUGGESTIONS_ON);
    const requestPromise = page.waitForRequest(/\/suggest\?/);
    await getSearchField(page).fill('bo');
    await expect(page.getByTestId('enter-target')).toContainText('Bella Ortiz');

    const response = await (await requestPromise).response();
    expect(response?.ok()).not.toBe(true);
    await expect(getChips(page)).toHaveCount(0);
    await expect(page.getByRole('alert')).toHaveCount(0);

    await page.getByRole('button', { name: 'Search in Reddit' }).click();
    await expect.poll(() => phone.getState('launches')).toHaveLength(1);
    expect(await upstream.listRequests()).toHaveLength(1);

    await upstream.setSwitches({ fault: 'none' });
    await phone.returnToApp();
    await getSearchField(page).fill('pizza');
    await expect(getChips(page).first()).toHaveText('pizza near me');
  });
}

test('new suggestions scroll the chips back to the first', async ({
  page,
  openApp,
}) => {
  await openApp(SUGGESTIONS_ON);
  await getSearchField(page).fill('lof');
  await getChips(page).last().scrollIntoViewIfNeeded();
  await expect(getChips(page).first()).not.toBeInViewport();

  await getSearchField(page).fill('lofi');
  await expect(getChips(page).first()).toBeInViewport({ ratio: 1 });
});
