import { test } from '../support/fixtures';

test('accounting', async ({ tour }) => {
  await tour.pressButtons('Accounting');
  for (const tabName of ['Profit', 'Balance', 'Tax', 'Journal']) {
    await tour.selectTab(tabName);
    await tour.captureScreen(tabName.toLowerCase());
  }
  await tour.selectOption('Dates');
  await tour.captureScreen('period');
  await tour.closeSheet();
  await tour.visitSheet('Share report', 'share');
  await tour.visitSheet(/^INV-/, 'entry');
  await tour.pressButtons('Add to the books');
  await tour.captureScreen('add-menu');
  await tour.pressButtons(/^Journal entry/);
  await tour.captureScreen('manual-entry');
  await tour.visitSheet(/^Account/, 'account-picker');
  await tour.pressButtons('Back');
  await tour.selectTab('Accounts');
  await tour.captureScreen('accounts');
  await tour.visitSheet('Add account', 'new-account');
  await tour.pressButtons(/^Bank,/);
  await tour.captureScreen('ledger');
  await tour.visitSheet('More actions', 'account-menu');
  await tour.pressButtons('Back', 'More actions');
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
  await tour.visitScreen('Correct bill', 'bill-correction');
});
