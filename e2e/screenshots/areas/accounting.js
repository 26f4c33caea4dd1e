import { test } from '../support/fixtures';

test('accounting', async ({ tour }) => {
  await tour.pressButtons('Accounting');
  for (const tabName of ['Profit', 'Balance', 'Tax', 'Journal']) {
    await tour.selectTab(tabName);
    await tour.captureScreen(tabName.toLowerCase());
  }
  await tour.visitSheet('Share report', 'share');
  await tour.visitSheet(/^INV-/, 'entry');
  await tour.pressButtons('Add to the books');
  await tour.visitScreen(/^Journal entry/, 'manual-entry');
  await tour.selectTab('Accounts');
  await tour.captureScreen('accounts');
  await tour.visitScreen(/^Bank,/, 'ledger');
  await tour.pressButtons('More actions');
  await tour.captureScreen('menu');
  await tour.visitScreen(/^DATEV export/, 'datev-other-chart');
});

test('bills', async ({ tour }) => {
  await tour.pressButtons('Bills');
  await tour.captureScreen('bills');
  await tour.visitScreen('Add bill or expense', 'new-bill');
  await tour.pressButtons(/^Drywall sander/);
  await tour.captureScreen('bill');
  await tour.visitSheet('Record payment', 'bill-payment');
});
