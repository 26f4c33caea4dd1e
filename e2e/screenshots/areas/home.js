import { test } from '../support/fixtures';

test('home', async ({ tour, page }) => {
  await tour.getControl('button', 'See all').waitFor();
  await tour.captureScreen('top');
  await tour.visitSheet('New document', 'new-document');
  await tour.visitSheet('Start timer', 'start-timer');
  await tour.visitScreen('Measure', 'measure');
  await tour.visitScreen(/^Sync:/, 'sync');
  await tour.visitScreen('See all', 'attention');
  await tour.scrollDown(3);
  await tour.captureScreen('business');

  await tour.pressButtons('Search everything');
  await tour.captureScreen('search');
  await page.getByRole('searchbox').fill('mill');
  await tour.captureScreen('search-results');
  await page.getByRole('searchbox').fill('zinc');
  await tour.captureScreen('search-no-matches');
});
