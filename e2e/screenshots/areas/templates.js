import { test } from '../support/fixtures';

test('templates', async ({ tour }) => {
  await tour.selectTab('Settings');
  await tour.pressButtons(/^Templates/);
  await tour.captureScreen('list');
  await tour.pressButtons(/^Invoice,/);
  await tour.captureScreen('designer');
  await tour.visitSheet('More actions', 'menu');
  await tour.pressButtons('Add block');
  await tour.captureScreen('add-block');
  await tour.pressButtons('Condition');
  await tour.captureScreen('condition');
});
