import { buildItem, createDocument, uploadFile } from '../../support';
import { SIGNED_OUT, test } from '../support/fixtures';

const ROW_COUNT = 5000;

const buildRows = buildRow =>
  Array.from({ length: ROW_COUNT }, (_value, index) =>
    buildRow(String(index + 1).padStart(4, '0')),
  );

const importCsv = (api, collection, header, buildRow) =>
  uploadFile(api, `/imports/${collection}`, {
    name: `${collection}.csv`,
    content: [header, ...buildRows(buildRow)].join('\n'),
  });

test.use(SIGNED_OUT);

test('lists of 5,000 rows', async ({ tour, api, device }) => {
  const captureListEnd = async name => {
    await tour.scrollDown(ROW_COUNT);
    await tour.captureScreen(name);
  };

  await importCsv(
    api,
    'contacts',
    'Name;Street;City',
    number => `Tenant ${number};Canal Street ${Number(number)};Northfield`,
  );
  await importCsv(
    api,
    'products',
    'Number;Name;Unit;Price',
    number => `T-${number};Tinted matt, shade ${number};l;12.90`,
  );
  await createDocument(api, {
    positions: buildRows(number => buildItem({ text: `Paint room ${number}` })),
  });
  await device.signIn();
  await tour
    .getControl('button', 'Sync: Up to date')
    .waitFor({ timeout: 120_000 });

  await tour.selectTab('Contacts');
  await captureListEnd('contacts');
  await tour.selectTab('Catalog');
  await captureListEnd('catalog');
  await tour.selectTab('Documents');
  await tour.pressButtons(/^Birch Court Flats/);
  await captureListEnd('editor');
  await tour.pressButtons('Add line');
  await captureListEnd('product-picker');
});
