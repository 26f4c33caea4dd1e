import { defineConfig } from '@playwright/test';
import { loadEnvironment } from './dev/environment';
import { getLaunchOptions, PHONE_OPTIONS } from './dev/services/chromium';

loadEnvironment();

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.js',
  // React warns only in mode 'development', which is much slower.
  metadata: { previewMode: process.env.PREVIEW_MODE ?? 'production' },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '100%',
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    ...PHONE_OPTIONS,
    launchOptions: getLaunchOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
