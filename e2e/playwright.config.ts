import { defineConfig } from '@playwright/test';
import { getChromiumOptions } from '../dev/testing/chromium';

export default defineConfig({
  globalSetup: './support/globalSetup.ts',
  tsconfig: '../tsconfig.json',
  timeout: 240_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  workers: 2,
  use: {
    launchOptions: getChromiumOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Asia/Jakarta',
    colorScheme: 'dark',
    screenshot: 'only-on-failure',
  },
});
