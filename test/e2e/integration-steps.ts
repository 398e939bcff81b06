import type { Locator, Page } from '@playwright/test';
import { expect, pressButton } from './support';

export async function openIntegrations(page: Page) {
  await page.getByRole('tab', { name: 'Integrations' }).click();
}

export function getCard(page: Page, providerId: string): Locator {
  return page.getByTestId(`integration-${providerId}`).last();
}

/** Signs in on the stand-in's consent page and waits for the first sync. */
export async function connectAccount(
  page: Page,
  name: string,
  login = 'Alex Rivera',
) {
  const popupPromise = page.waitForEvent('popup');
  await pressButton(page, `Connect ${name}`);
  const popup = await popupPromise;
  await popup.getByRole('radio', { name: login }).check();
  await popup.getByRole('button', { name: 'Allow' }).click();
  await expect(page.getByLabel(`Sync now, ${name}`)).toBeVisible();
}

export async function importFile(page: Page, rowTitle: string, path: string) {
  const chooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: rowTitle }).click();
  await (await chooserPromise).setFiles(path);
}
