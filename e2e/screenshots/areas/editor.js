import { test } from '../support/fixtures';

test('editor', async ({ tour }) => {
  await tour.pressButtons('Search everything');
  await tour.openSearchResult('Stairwell', /Draft/);
  await tour.captureScreen('draft');
  await tour.pressButtons(/^Mill Lane Estates/);
  await tour.captureScreen('header');
  await tour.visitSheet('Open calendar', 'calendar');
  await tour.pressButtons(/^Site:/);
  await tour.captureScreen('site-picker');
  await tour.visitSheet('New site', 'new-site');
  await tour.closeSheet();
  await tour.closeSheet();
  await tour.visitSheet('More actions', 'menu');
  await tour.visitSheet('Finalize', 'finalize');
  await tour.visitSheet(/^Options for/, 'group-menu');
  await tour.visitSheet([/^Options for Walls/, 'Move to…'], 'move');
  await tour.visitSheet(/^[\d. ]*Walls, two coats/, 'line');
  await tour.scrollDown(10);
  await tour.visitSheet('Add group', 'group');
  await tour.visitSheet('Text', 'text');
  await tour.visitSheet('Measurement', 'measurement');
  await tour.visitSheet('Sample', 'sample');

  await tour.pressButtons('Add line', 'Free text line');
  await tour.captureScreen('free-text');
  await tour.pressButtons('More');
  await tour.scrollDown();
  await tour.captureScreen('free-text-more');
  await tour.closeSheet();
  await tour.visitSheet(['Add line', 'New catalog item'], 'new-product');
  await tour.getControl('checkbox', /^Apprentice/).click();
  await tour.getControl('checkbox', /^Ceilings/).click();
  await tour.captureScreen('add-line');
  await tour.visitSheet('Add 2 items', 'quantities');
  await tour.pressButtons('More actions', 'Show cost and margin');
  await tour.captureScreen('margin');
  await tour.pressButtons('More actions', 'Save as sample');
  await tour.captureScreen('sample-name');
});

test('tender', async ({ tour }) => {
  await tour.pressButtons('Search everything');
  await tour.openSearchResult('Library extension', /Draft/);
  await tour.captureScreen('tender');
  await tour.visitSheet(['More actions', 'Share GAEB bid'], 'bid');
  await tour.pressButtons('Options for Protect floors');
  await tour.captureScreen('line-menu');
  await tour.visitSheet('Save to catalog', 'save-to-catalog');
});

// Offline, so that the draft does not reach the company that the other tests share.
test('new repair order', async ({ tour, device }) => {
  await device.setOffline(true);
  await tour.pressButtons('New document', 'Repair order');
  await tour.captureScreen('contact-picker');
  await tour.visitSheet('New contact', 'new-contact');
  await tour.pressButtons(/^Birch Court Flats/);
  await tour.captureScreen('repair-order');
  await tour.visitSheet(/^Fault/, 'fault');
});
