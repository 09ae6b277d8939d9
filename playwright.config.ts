import { defineConfig } from '@playwright/test';

import { LAUNCH_OPTIONS } from './e2e/support/chromium';

export default defineConfig({
  globalSetup: './e2e/support/exportWebApp.ts',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    colorScheme: 'dark',
    timezoneId: 'UTC',
    actionTimeout: 15_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: LAUNCH_OPTIONS,
  },
  projects: [
    { name: 'flows', testDir: './e2e', testIgnore: '**/screenshots/**' },
    { name: 'screenshots', testDir: './e2e/screenshots', timeout: 300_000, use: { deviceScaleFactor: 2 } },
  ],
});
