import { test as base, expect } from '@playwright/test';
import type { RecordedRequest } from '../../../dev/upstream/server';
import type { Switches } from '../../../dev/upstream/switches';
import {
  createPhoneDriver,
  openApp,
  type OpenAppOptions,
  type PhoneDriver,
} from './phone-driver';
import { startStack, type Stack } from './stack';

/** Console errors that come from the browser or react-native-web, not from the app. */
const IGNORED_ERRORS = [
  /^Failed to load resource/,
  /^BackHandler is not supported on web/,
];

export interface UpstreamDriver {
  setSwitches(switches: Switches): Promise<void>;
  listRequests(): Promise<RecordedRequest[]>;
}

interface Fixtures {
  /** Each test has its own servers, so faults and rate limits stay within it. */
  stack: Stack;
  upstream: UpstreamDriver;
  phone: PhoneDriver;
  openApp(options?: OpenAppOptions): Promise<void>;
  /** Must be empty when the test ends; a test that expects an error removes it. */
  pageErrors: string[];
}

export const test = base.extend<Fixtures>({
  stack: async ({}, provide) => {
    const stack = await startStack();
    await provide(stack);
    await stack.stop();
  },
  baseURL: ({ stack }, provide) => provide(stack.previewUrl),
  upstream: ({ stack, request }, provide) =>
    provide({
      async setSwitches(data) {
        const url = `${stack.upstreamUrl}/switches`;
        await request.put(url, { data, failOnStatusCode: true });
      },
      listRequests: async () =>
        (await request.get(`${stack.upstreamUrl}/requests`)).json(),
    }),
  phone: ({ page }, provide) => provide(createPhoneDriver(page)),
  openApp: ({ page }, provide) => provide(options => openApp(page, options)),
  pageErrors: [
    async ({ page }, provide) => {
      const errors: string[] = [];
      page.on('pageerror', error => errors.push(error.stack ?? error.message));
      page.on('console', message => {
        const text = message.text();
        const isIgnored = IGNORED_ERRORS.some(pattern => pattern.test(text));
        if (message.type() === 'error' && !isIgnored) {
          errors.push(text);
        }
      });
      await provide(errors);
      expect(errors, 'page and console errors').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
