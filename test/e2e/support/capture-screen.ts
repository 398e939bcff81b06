import path from 'node:path';
import type { Page } from '@playwright/test';
import { PROJECT_DIRECTORY } from '../../../dev/stack';
import { DEFAULT_THEME, FONT_SCALE_RANGE } from '../../../src/model/theme';
import { findAccessibilityViolations } from './accessibility';
import { expect, test, type UpstreamDriver } from './fixtures';
import type { OpenAppOptions, PhoneDriver } from './phone-driver';

const VARIANTS = [
  { suffix: 'light', colorScheme: 'light', width: 412, height: 915 },
  { suffix: 'dark', colorScheme: 'dark', width: 412, height: 915 },
  {
    suffix: 'small',
    colorScheme: 'light',
    width: 360,
    height: 640,
    themeChanges: { fontScale: FONT_SCALE_RANGE.max },
  },
] as const;

const SETTLED_FRAME_COUNT = 12;
const MAX_FRAME_COUNT = 180;

/** Waits for fonts, and for the frames in which animations still change the DOM. */
async function waitForSettledPage(page: Page) {
  await page.evaluate(
    async ([settledFrameCount, maxFrameCount]) => {
      await document.fonts.ready;
      let unchangedFrameCount = 0;
      const observer = new MutationObserver(() => (unchangedFrameCount = 0));
      observer.observe(document.body, {
        attributes: true,
        childList: true,
        subtree: true,
      });
      for (let frame = 0; frame < maxFrameCount; frame++) {
        await new Promise(requestAnimationFrame);
        if (++unchangedFrameCount >= settledFrameCount) {
          break;
        }
      }
      observer.disconnect();
    },
    [SETTLED_FRAME_COUNT, MAX_FRAME_COUNT],
  );
}

/**
 * Defines three tests that run `navigate`, save screenshots/<name>-light.png,
 * -dark.png and -small.png, and then check the screen's accessibility.
 */
export function captureScreen(
  name: string,
  navigate: (
    page: Page,
    drivers: { phone: PhoneDriver; upstream: UpstreamDriver },
  ) => Promise<void>,
  options: OpenAppOptions = {},
) {
  for (const variant of VARIANTS) {
    const { suffix, colorScheme, width, height } = variant;
    test(`${name}-${suffix}`, async ({ page, openApp, phone, upstream }) => {
      const theme = {
        ...DEFAULT_THEME,
        ...(options.slices?.theme as object),
        ...('themeChanges' in variant && variant.themeChanges),
      };
      await page.setViewportSize({ width, height });
      await page.emulateMedia({ colorScheme });
      await openApp({ ...options, slices: { ...options.slices, theme } });
      await navigate(page, { phone, upstream });
      await waitForSettledPage(page);
      await page.screenshot({
        path: path.join(PROJECT_DIRECTORY, `screenshots/${name}-${suffix}.png`),
        animations: 'disabled',
      });
      expect(await findAccessibilityViolations(page)).toEqual([]);
    });
  }
}
