import moment from 'moment';
import { test } from '../support/fixtures';

test('time', async ({ tour, page }) => {
  await tour.pressButtons('Time');
  await tour.captureScreen('week');
  await tour.visitSheet('Add time', 'entry');
  await tour.visitSheet('Export for payroll', 'payroll');
  await tour.pressButtons('Start timer', 'Start');
  await tour.captureScreen('timer');
  await tour.scrollDown();
  await tour.visitSheet(/, Billed$/, 'billed-entry');

  await page.clock.setSystemTime(moment().add(14, 'hours').toDate());
  await tour.visitSheet('Stop', 'overlong-timer');
});

test('unbilled hours', async ({ tour }) => {
  await tour.pressButtons('Time', 'Bill hours');
  await tour.captureScreen('unbilled');
  await tour.pressButtons(/^Mill Lane 14/);
  await tour.captureScreen('bill-hours');
  await tour.visitSheet(/^Continue with/, 'rate');
});
