import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { loadEnvironment } from './dev/environment';
import { getLaunchOptions, PHONE_OPTIONS } from './dev/services/chromium';

loadEnvironment();

// Mode 'development' is slower, because it has React's warnings and the transitions.
const previewMode = process.env.PREVIEW_MODE ?? 'production';
const isProduction = previewMode === 'production';

const launchOptions = getLaunchOptions();
// A test's page lives for seconds, so optimizing its code costs more CPU than it saves.
launchOptions.args.push('--js-flags=--disable-optimizing-compilers');

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.js',
  metadata: { previewMode },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A percentage would ignore the CPU affinity. The extra worker runs while another awaits mail or a timer.
  workers: availableParallelism() + (isProduction ? 1 : 0),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    ...PHONE_OPTIONS,
    launchOptions,
    contextOptions: {
      reducedMotion: isProduction ? 'reduce' : 'no-preference',
    },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
