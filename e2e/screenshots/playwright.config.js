import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config.mjs';
import { getStoragePath } from './support/paths';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  globalSetup: '../support/globalSetup.js',
  outputDir: '../../test-results',
  timeout: 300_000,
  projects: [
    { name: 'companies', testMatch: 'companies.setup.js' },
    {
      name: 'filled',
      testMatch: 'areas/*.js',
      dependencies: ['companies'],
      use: { storageState: getStoragePath('demo') },
    },
    {
      name: 'extreme',
      testMatch: 'areas/*.js',
      dependencies: ['companies'],
      use: { storageState: getStoragePath('extreme'), fontScale: 1.3 },
    },
    {
      name: 'states',
      testMatch: 'states/*.js',
      dependencies: ['companies'],
      use: { storageState: getStoragePath('demo') },
    },
    {
      name: 'readme',
      testMatch: 'readmeImage.js',
      dependencies: ['filled'],
    },
  ],
});
