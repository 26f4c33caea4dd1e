import { test } from '../support/fixtures';

const CONTACTS_FILE = {
  name: 'customers.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(
    [
      'Name;E-mail;Street;City',
      'Elm Street Bakery;bakery@example.com;Elm Street 4;Northfield',
      'Westgate Builders;office@example.com;Westgate 19;Northfield',
    ].join('\n'),
  ),
};

test('imports', async ({ tour, device }) => {
  const pickFile = file =>
    device.pickFiles(tour.getControl('button', 'Choose file'), file);

  await tour.selectTab('Settings');
  await tour.pressButtons(/^Import and export/);
  await tour.visitScreen(/^Import documents/, 'documents');
  await tour.visitSheet(/^Export documents/, 'export-documents');
  await tour.pressButtons(/^Import GAEB tender/);
  await tour.captureScreen('tender');
  await pickFile(CONTACTS_FILE);
  await tour.getControl('button', 'Choose another file').waitFor();
  await tour.captureScreen('wrong-file');

  await tour.pressButtons('Back', /^Import contacts/);
  await tour.captureScreen('csv');
  await pickFile(CONTACTS_FILE);
  await tour.getControl('button', 'Continue').waitFor();
  await tour.captureScreen('csv-columns');
  await tour.visitSheet(/^Street/, 'csv-field');
  await tour.pressButtons('Continue');
  await tour.captureScreen('csv-preview');
});
