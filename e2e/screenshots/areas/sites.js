import { test } from '../support/fixtures';

test('sites', async ({ tour }) => {
  await tour.pressButtons('Sites');
  await tour.captureScreen('list');
  await tour.visitScreen('Add site', 'new');
  await tour.pressButtons(/^Mill Lane 14/);
  await tour.captureScreen('site');
  await tour.visitScreen('Edit site', 'edit');
  await tour.visitSheet('More actions', 'menu');
  await tour.visitSheet('Change pin', 'pin');
  await tour.pressButtons('Photo 1');
  await tour.captureScreen('photo');
  await tour.pressButtons('Close');
  await tour.scrollDown();
  await tour.captureScreen('site-scrolled');
  await tour.visitSheet('Add up', 'sum');
  await tour.pressButtons(/^Living room, north wall/);
  await tour.captureScreen('measure');
  await tour.visitSheet('Deduct other', 'deduction');
  await tour.visitSheet('Save and use as quantity', 'add-to-document');
  await tour.pressButtons('Back');
  await tour.visitSheet(/^Add note/, 'note');

  await tour.pressButtons('Back', /^Oakwood main/, /^Project accounting/);
  await tour.captureScreen('project-accounting');
  await tour.scrollDown();
  await tour.captureScreen('project-accounting-scrolled');
});
