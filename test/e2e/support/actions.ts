import type { Page } from '@playwright/test';

export function getSearchField(page: Page) {
  return page
    .getByLabel('Search apps, people, anything')
    .filter({ visible: true });
}

export function getRowTitles(page: Page) {
  return page.getByTestId('shortcut-title').filter({ visible: true });
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).first().click();
}

export function longPressButton(page: Page, name: string | RegExp) {
  return page
    .getByRole('button', { name, exact: true })
    .first()
    .click({ delay: 700 });
}

/** Opens the Settings tab, then the row with this title. */
export async function openSettings(page: Page, title: string) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, new RegExp(`^${title}`));
}
