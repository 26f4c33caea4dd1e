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
  await tour.pressButtons(/^Sign out/);
  await tour.captureScreen('sign-out');
});
