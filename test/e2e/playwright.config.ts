import os from 'node:os';
import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { findChromium } from './support/chromium';

// Workers inherit the variable, so one run has one directory and runs never share one.
process.env.E2E_RUN_DIRECTORY ??= path.join(
  os.tmpdir(),
  `keyhop-e2e-${process.pid}`,
);

export default defineConfig({
  globalSetup: './support/global-setup.ts',
  outputDir: path.join(process.env.E2E_RUN_DIRECTORY, 'results'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 412, height: 915 },
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-background-networking'],
    },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts', testIgnore: '**/screenshots/**' },
    {
      name: 'screenshots',
      testDir: './screenshots',
      use: { deviceScaleFactor: 2 },
    },
    { name: 'bench', testDir: '../../bench/app', timeout: 480_000 },
  ],
});
