import { test } from '../support/fixtures';

test('list and invoice', async ({ tour }) => {
  await tour.selectTab('Documents');
  await tour.captureScreen('list');
  await tour.visitSheet('Type', 'type-filter');
  await tour.selectTab('Archive');
  await tour.captureScreen('archive');

  await tour.selectTab('Home');
  await tour.pressButtons('Search everything');
  await tour.openSearchResult('Entrance hall', /Partly paid/);
  await tour.captureScreen('invoice');
  await tour.visitScreen('Preview PDF', 'preview');
  await tour.visitSheet('Send', 'send');
  await tour.visitScreen('Credit note', 'credit-note');
  await tour.visitSheet('Record payment', 'payment');
  await tour.pressButtons('More actions');
  await tour.captureScreen('invoice-menu');
  await tour.visitScreen('Journal entries', 'journal-entries');
  await tour.visitSheet(['More actions', /^Write off the rest/], 'write-off');
  await tour.visitSheet(/^Payment received/, 'payment-menu');
  await tour.scrollDown();
  await tour.captureScreen('invoice-scrolled');
});

test('offer and order', async ({ tour }) => {
  await tour.pressButtons('Search everything');
  await tour.openSearchResult('Sports hall', /OFF-/);
  await tour.captureScreen('offer');
  await tour.visitScreen('Sign', 'signature');
  await tour.visitSheet(
    ['More actions', 'Bill of quantities'],
    'bill-of-quantities',
  );
  await tour.visitSheet(['Convert', /^Order/], 'optional-lines');

  await tour.pressButtons('Back');
  await tour.openSearchResult('Attic flat', /ORD-/);
  await tour.captureScreen('order');
  await tour.visitScreen('Materials', 'materials');
  await tour.pressButtons('Convert');
  await tour.captureScreen('convert');
  await tour.pressButtons(/^Partial invoice/);
  await tour.captureScreen('partial-invoice');
  await tour.selectOption('Work done');
  await tour.captureScreen('partial-quantities');
  await tour.visitSheet(/^Finishing plaster/, 'partial-quantity');

  await tour.pressButtons('Back', 'Back');
  await tour.openSearchResult('Water damage, flat 4', /^Birch Court Flats/);
  await tour.captureScreen('repair-order');
});
