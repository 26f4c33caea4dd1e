import { test } from '../support/fixtures';

const BLOCK_LABELS = [
  'Text',
  'Field',
  'Picture',
  'Condition',
  'Formula',
  'Table',
  'Chart',
  'Signature',
  'Box',
];

test('templates', async ({ tour }) => {
  await tour.selectTab('Settings');
  await tour.pressButtons(/^Templates/);
  await tour.captureScreen('list');
  await tour.pressButtons(/^Invoice,/);
  await tour.captureScreen('designer');
  await tour.visitSheet('More actions', 'menu');
  await tour.visitSheet(/^Preview with/, 'preview-document');
  await tour.visitSheet('Add block', 'add-block');
  for (const label of BLOCK_LABELS) {
    await tour.visitSheet(['Add block', label], label.toLowerCase());
  }
  await tour.visitSheet(
    ['Add block', 'Text', 'Insert a field'],
    'field-picker',
  );
  await tour.closeSheet();
  await tour.visitSheet(/^Actions for/, 'block-menu');
  await tour.visitSheet([/^Actions for/, 'Move to…'], 'move');
  await tour.visitSheet(['More actions', 'Paper size'], 'paper-size');
});
