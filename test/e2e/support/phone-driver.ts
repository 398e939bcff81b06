import type { Page } from '@playwright/test';
import type { EntryRequest } from '../../../src/services/host';
import type { FakePhoneChanges, FakePhoneState } from '../../fakes';
import { createStoredRows } from '../../support/stored-rows';

export interface OpenAppOptions {
  /** Persisted state by slice name. Onboarding is complete unless it is given. */
  slices?: Record<string, unknown>;
  /** Changes to the sample phone, on which only contacts are granted. */
  phone?: FakePhoneChanges;
  /** The phone page's URL parameters, such as `fileCount` or `keyboard`. */
  parameters?: Record<string, string | number>;
}

async function waitForApp(page: Page) {
  await page.waitForFunction(() => window.phone);
  await page.locator('#root > *').first().waitFor({ state: 'attached' });
}

export async function openApp(page: Page, options: OpenAppOptions = {}) {
  const slices = { onboarding: { isComplete: true }, ...options.slices };
  const storage = createStoredRows(slices);
  await page.addInitScript(
    state => {
      window.initialPhoneState = state;
    },
    { ...options.phone, storage: { ...storage, ...options.phone?.storage } },
  );
  const search = new URLSearchParams(
    Object.entries(options.parameters ?? {}).map(entry => entry.map(String)),
  );
  await page.goto(`/phone.html?${search}`);
  await waitForApp(page);
}

/** Controls `window.phone` from a test. */
export function createPhoneDriver(page: Page) {
  return {
    getState: <Key extends keyof FakePhoneState>(key: Key) =>
      page.evaluate(
        (name: keyof FakePhoneState) => window.phone!.state[name],
        key,
      ) as Promise<FakePhoneState[Key]>,
    update: (changes: FakePhoneChanges) =>
      page.evaluate(value => window.phone!.update(value), changes),
    sendEntryRequest: (request: EntryRequest) =>
      page.evaluate(value => window.phone!.sendEntryRequest(value), request),
    advanceClock: (durationMs: number) =>
      page.evaluate(value => window.phone!.advanceClock(value), durationMs),
    returnToApp: () => page.evaluate(() => window.phone!.returnToApp()),
    /** Ends the app's process and starts it again on what it has stored. */
    async restartApp() {
      await page.evaluate(() => window.phone!.flush());
      await page.reload();
      await waitForApp(page);
    },
  };
}

export type PhoneDriver = ReturnType<typeof createPhoneDriver>;
