import { SIGNED_OUT, test } from '../support/fixtures';

const TILE_NAMES = [
  'Time',
  'Sites',
  'Payments',
  'Dunning',
  'Bills',
  'Showroom',
  'Sample projects',
];

test.use(SIGNED_OUT);

test('empty company', async ({ tour, device }) => {
  const captureTabs = async tabNames => {
    for (const tabName of tabNames) {
      await tour.selectTab(tabName);
      await tour.captureScreen(tabName.toLowerCase());
    }
  };

  await device.signIn();
  await captureTabs(['Contacts', 'Documents', 'Catalog']);
  await tour.visitScreen('Price lists', 'price-lists');
  await captureTabs(['Home']);
  for (const name of TILE_NAMES) {
    await tour.visitScreen(name, name.toLowerCase().replace(' ', '-'));
  }
  await tour.pressButtons('Accounting');
  await captureTabs(['Profit', 'Balance', 'Tax', 'Journal']);
});
