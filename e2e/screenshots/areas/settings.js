import { test } from '../support/fixtures';

const ROW_TITLES = [
  'Name and logo',
  'Address and contact',
  'Bank and payment terms',
  'Document numbers',
  'Language and dates',
  'Units',
  'Tax and currency',
  'Reminder levels',
  'Chart of accounts',
  'Account assignment',
  'Opening balances',
  'Lock date',
  'Import and export',
  'Integrations',
  'Signed-in devices',
];

test('settings', async ({ tour }) => {
  await tour.selectTab('Settings');
  await tour.captureScreen('list');
  for (const title of ROW_TITLES) {
    await tour.visitScreen(
      new RegExp(`^${title}`),
      title.toLowerCase().replaceAll(' ', '-'),
    );
  }
  await tour.visitSheet(/^Small openings/, 'small-openings');
  await tour.visitSheet([/^Document numbers/, /^Invoice,/], 'number-range');
  await tour.pressButtons('Back', /^Sign out/);
  await tour.captureScreen('sign-out');
});

test('API key', async ({ tour }) => {
  await tour.selectTab('Settings');
  await tour.pressButtons(/^Integrations/, 'Create key');
  await tour.fillFields({ Name: 'Web shop' });
  await tour.captureScreen('new-api-key');
  await tour.pressButtons('Create key');
  await tour.getControl('button', 'Done').waitFor();
  await tour.captureScreen('api-key-secret');
  await tour.pressButtons('Done');
  await tour.captureScreen('api-keys');
});
