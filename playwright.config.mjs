import { defineConfig } from '@playwright/test';
import { loadEnvironment } from './dev/environment';
import { getLaunchOptions, PHONE_OPTIONS } from './dev/services/chromium';

loadEnvironment();

// Mode 'development' is slower, because it has React's warnings and the transitions.
const previewMode = process.env.PREVIEW_MODE ?? 'production';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.js',
  metadata: { previewMode },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '100%',
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    ...PHONE_OPTIONS,
    launchOptions: getLaunchOptions(),
    contextOptions: {
      reducedMotion: previewMode === 'production' ? 'reduce' : 'no-preference',
    },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
