import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from '@playwright/test';
import { PROJECT_DIRECTORY } from '../../dev/paths';
import { PHONE_OPTIONS } from '../../dev/services/chromium';
import { getScreenshotPath } from './support/paths';

const IMAGE_PATH = path.join(PROJECT_DIRECTORY, 'docs/images/screens.png');
const SCREEN_NAMES = [
  'home-top',
  'editor-draft',
  'sites-measure',
  'catalog-showroom-item',
  'payments-open-items',
];

const buildImageTag = async name => {
  const content = await readFile(
    getScreenshotPath(PHONE_OPTIONS.viewport, 'filled', name),
    'base64',
  );
  return `<img src="data:image/png;base64,${content}">`;
};

test('joins five screens for the README', async ({ page }) => {
  const imageTags = await Promise.all(SCREEN_NAMES.map(buildImageTag));
  await page.setContent(`
    <style>
      main { display: flex; gap: 16px; width: max-content; }
      img { width: 260px; border: 1px solid #cbd2d9; border-radius: 22px; }
    </style>
    <main>${imageTags.join('')}</main>
  `);
  await page
    .locator('main')
    .screenshot({ path: IMAGE_PATH, omitBackground: true });
});
