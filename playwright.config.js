import { defineConfig } from '@playwright/test';

import { PHONE_SIZES } from './dev/browser/phoneSizes.js';
import { findChromium } from './e2e/support/findChromium.js';

const { width, height } = PHONE_SIZES.regular;

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Gestures and animations depend on the machine's load. A test that needs the retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  // Generous, because a two-core machine draws the map in software.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium(process.env) },
    viewport: { width, height },
    // Not Chicago's zone, so a test fails if the app formats a time in the phone's zone.
    timezoneId: 'Asia/Tokyo',
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.js' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.screenshots.js',
      timeout: 600_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
});
