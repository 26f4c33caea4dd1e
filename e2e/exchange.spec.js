import {
  createContact,
  createFinalDocument,
  expect,
  getButton,
  test,
} from './support';

const pickFile = ({ page, device }, name, content) =>
  device.pickFiles(getButton(page, 'Choose file'), {
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });

const openSetting = async ({ page, device }, name) => {
  await device.signIn();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, name).click();
};

const startImport = async ({ page, device }, tabName, content) => {
  await device.signIn();
  await page.getByRole('tab', { name: tabName }).click();
  await getButton(page, 'Import from a file').click();
  await pickFile({ page, device }, 'list.csv', content);
};

test('a price list imports once its ambiguous column is answered', async ({
  page,
  device,
}) => {
  await startImport(
    { page, device },
    'Catalog',
    'Art.-Nr.;Bezeichnung;Preis;Farbton;Rabattgruppe\n007;Airless sprayer;1,234;Blue;A\n008;Masking tape;ask;Yellow;B\n',
  );

  await page.getByRole('radio', { name: '1234' }).click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Import 1 item').click();

  await expect(page.getByText('Import finished')).toBeVisible();
  await expect(page.getByText('Row 3')).toBeVisible();
  await getButton(page, 'Done').click();
  await expect(getButton(page, /Airless sprayer.*1,234\.00/)).toBeVisible();
});

test('a column with an unknown heading can be mapped by hand', async ({
  page,
  device,
}) => {
  await startImport(
    { page, device },
    'Contacts',
    'Who,Email,Town\nAlder Homes,office@alder.example,York\n',
  );

  await getButton(page, /^Who/).click();
  await getButton(page.getByRole('dialog'), /^Name$/).click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Import 1 contact').click();
  await getButton(page, 'Done').click();

  await expect(getButton(page, /^Alder Homes/)).toBeVisible();
});

test('a file that is not CSV is rejected with advice', async ({
  page,
  device,
}) => {
  await startImport({ page, device }, 'Contacts', '%PDF-1.7');

  await expect(page.getByText(/This isn't a CSV file/)).toBeVisible();
});

test('an exported invoice imports back as a draft', async ({
  page,
  device,
  api,
}) => {
  const contact = await createContact(api);
  await createFinalDocument(api, { contactId: contact.id });
  await openSetting({ page, device }, /^Import and export/);
  await getButton(page, /^Export documents/).click();
  const { name, content } = await device.receiveSharedFile(
    getButton(page, 'All documents'),
  );

  await getButton(page, /^Import documents/).click();
  await pickFile({ page, device }, name, content);

  await expect(page.getByText('Added 1 draft to Documents.')).toBeVisible();
});

test('an API key works until it is revoked', async ({
  page,
  device,
  request,
}) => {
  await openSetting({ page, device }, /^Integrations/);
  await getButton(page, 'Create key').click();
  await page.getByLabel('Name', { exact: true }).fill('Web shop');
  await getButton(page.getByRole('dialog'), 'Create key').click();
  const secret = await page.getByText(/^corbel_/).textContent();
  const getStatus = async () => {
    const response = await request.get(`${device.apiUrl}/contacts`, {
      headers: { Authorization: `Bearer ${secret}` },
    });
    return response.status();
  };
  expect(await getStatus()).toBe(200);

  await getButton(page, 'Done').click();
  await getButton(page, 'Revoke Web shop').click();
  await getButton(page, /^Revoke$/).click();

  await expect.poll(getStatus).toBe(401);
});
