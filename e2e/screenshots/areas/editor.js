import { test } from '../support/fixtures';

test('editor', async ({ tour }) => {
  await tour.pressButtons('Search everything');
  await tour.openSearchResult('Stairwell', /Draft/);
  await tour.captureScreen('draft');
  await tour.visitSheet(/^Mill Lane Estates/, 'header');
  await tour.visitSheet('More actions', 'menu');
  await tour.visitSheet('Finalize', 'finalize');
  await tour.visitSheet(/^Options for/, 'line-menu');
  await tour.visitSheet(/^[\d. ]*Walls, two coats/, 'line');
  await tour.scrollDown(10);
  await tour.visitSheet('Add group', 'group');

  await tour.pressButtons('Add line');
  await tour.getControl('checkbox', /^Apprentice/).click();
  await tour.getControl('checkbox', /^Ceilings/).click();
  await tour.captureScreen('add-line');
  await tour.pressButtons('Add 2 items');
  await tour.captureScreen('quantities');
});
