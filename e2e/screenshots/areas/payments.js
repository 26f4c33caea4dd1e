import { test } from '../support/fixtures';

test('payments', async ({ tour }) => {
  await tour.pressButtons('Payments');
  await tour.captureScreen('open-items');
  await tour.visitScreen('Add an older invoice', 'older-invoice');
  await tour.visitSheet(/^Old Station Hotel/, 'open-item-menu');
  await tour.selectTab('Dunning');
  await tour.captureScreen('dunning');
  await tour.visitSheet(/^Create all due reminders/, 'all-reminders');
  await tour.visitSheet(/^Create reminder for/, 'reminder');
  await tour.selectTab('Received');
  await tour.captureScreen('received');
});

// Offline, so that the payment does not reach the company that the other tests share.
test('overpayment', async ({ tour, device }) => {
  await device.setOffline(true);
  await tour.pressButtons('Search everything');
  await tour.openSearchResult('R-1191', /R-1191/);
  await tour.pressButtons('Record payment');
  await tour.fillFields({ Amount: '500' });
  await tour.captureScreen('overpayment');
  await tour.visitSheet(['Save payment', 'Record refund'], 'refund');
});
