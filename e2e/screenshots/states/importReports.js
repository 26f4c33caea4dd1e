import path from 'node:path';
import { PROJECT_DIRECTORY } from '../../../dev/paths';
import { createDocument } from '../../support';
import { SIGNED_OUT, test } from '../support/fixtures';

const PRODUCTS_FILE = {
  name: 'paints.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(
    [
      'Number;Name;Unit;Price',
      'M-1;Wall paint;l;8.50',
      'M-2;Primer;l;on request',
    ].join('\n'),
  ),
};

test.use(SIGNED_OUT);

test('import reports', async ({ tour, device, api }) => {
  const pickFile = file =>
    device.pickFiles(tour.getControl('button', 'Choose file'), file);

  await createDocument(api);
  const exportedDocuments = await api.get('/exports/documents');
  await device.signIn();
  await tour.selectTab('Catalog');
  await tour.pressButtons('Import');
  await pickFile(PRODUCTS_FILE);
  await tour.pressButtons('Continue', /^Import 1/);
  await tour.getControl('button', 'Done').waitFor();
  await tour.captureScreen('csv');
  await tour.pressButtons('Done');

  await tour.selectTab('Settings');
  await tour.pressButtons(/^Import and export/, /^Import documents/);
  await pickFile({
    name: 'documents.json',
    mimeType: 'application/json',
    buffer: Buffer.from(JSON.stringify(exportedDocuments)),
  });
  await tour.getControl('button', 'Done').waitFor();
  await tour.captureScreen('documents');
  await tour.visitScreen(/, Draft$/, 'imported-draft');

  await tour.pressButtons('Done', /^Import GAEB tender/);
  await pickFile(path.join(PROJECT_DIRECTORY, 'testdata/tender.x83'));
  await tour.getControl('button', 'Open offer').waitFor();
  await tour.captureScreen('tender');
});
