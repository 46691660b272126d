import { defineConfig } from '@playwright/test';
import { getLaunchOptions, PHONE_VIEWPORT } from './test/support/chromium.ts';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/support/template-database.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: '100%',
  // Node strips the types itself, which is much faster than Playwright's Babel transform.
  build: { external: ['**/apps/server/**', '**/packages/**'] },
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: PHONE_VIEWPORT,
    actionTimeout: 20_000,
    // Far from the facility's zone, so that a screen which shows device time fails.
    timezoneId: 'Asia/Tokyo',
    launchOptions: getLaunchOptions(),
  },
});
