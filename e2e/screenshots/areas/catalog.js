import { test } from '../support/fixtures';

test('catalog', async ({ tour }) => {
  await tour.selectTab('Catalog');
  await tour.captureScreen('list');
  await tour.visitScreen('Add product', 'new-product');
  await tour.visitScreen('Archived', 'archived');
  await tour.pressButtons('Price lists');
  await tour.captureScreen('price-lists');
  await tour.pressButtons(/^Property managers/);
  await tour.captureScreen('price-list');
  await tour.visitSheet('Raise prices', 'raise-prices');
  await tour.visitSheet(/, Catalog €/, 'list-price');
  await tour.pressButtons('Back', 'Back', /^Finishing plaster/);
  await tour.captureScreen('product');
  await tour.visitSheet('More actions', 'product-menu');
  await tour.pressButtons(/^Purchase/);
  await tour.scrollDown(0.6);
  await tour.captureScreen('product-purchase');
  await tour.pressButtons('Back');
  await tour.selectTab('Bundles');
  await tour.visitScreen(/^Painted feature arch/, 'bundle');
});

test('showroom', async ({ tour }) => {
  await tour.pressButtons('Showroom');
  await tour.captureScreen('showroom');
  await tour.selectTab('Bundles');
  await tour.pressButtons(/^Two-tone wall/);
  await tour.captureScreen('showroom-item');
  await tour.pressButtons('Details');
  await tour.captureScreen('showroom-details');
});

test('sample projects', async ({ tour }) => {
  await tour.pressButtons('Sample projects');
  await tour.captureScreen('samples');
  await tour.visitScreen(/^Two-room flat/, 'sample');
});
