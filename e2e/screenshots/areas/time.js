import { test } from '../support/fixtures';

test('time', async ({ tour }) => {
  await tour.pressButtons('Time');
  await tour.captureScreen('week');
  await tour.visitSheet('Add time', 'entry');
  await tour.visitSheet('Export for payroll', 'payroll');
  await tour.visitSheet('Bill hours', 'unbilled');
  await tour.pressButtons('Start timer', 'Start');
  await tour.captureScreen('timer');
});
