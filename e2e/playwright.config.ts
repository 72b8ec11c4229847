import { defineConfig } from '@playwright/test';
import { chromiumOptions, TEST_TIME_ZONE } from '@porchlight/dev/testing';
import { PHONE } from './viewports';

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  workers: 2,
  // A test that passes only on its second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions(),
    viewport: PHONE,
    timezoneId: TEST_TIME_ZONE,
    // A click can miss a sheet that is still sliding. sheets.spec.ts runs with motion.
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
