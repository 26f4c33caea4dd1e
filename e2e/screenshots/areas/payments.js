import { test } from '../support/fixtures';

test('payments', async ({ tour }) => {
  await tour.pressButtons('Payments');
  await tour.captureScreen('open-items');
  await tour.visitScreen('Add an older invoice', 'older-invoice');
  await tour.selectTab('Dunning');
  await tour.captureScreen('dunning');
  await tour.visitSheet(/^Create all due reminders/, 'all-reminders');
  await tour.visitSheet(/^Create reminder for/, 'reminder');
  await tour.selectTab('Received');
  await tour.captureScreen('received');
});
