import { expect, pressButton, test } from './support';

const TENDER_PATH = 'testdata/tender.x83';

const importFile = async ({ page, device }, file) => {
  await device.signIn();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, /^Integration/);
  await pressButton(page, /^GAEB tenders/);
  await device.pickFiles(
    page.getByRole('button', { name: 'Choose file' }),
    file,
  );
};

test('prices an imported tender and shares the bid', async ({
  page,
  device,
}) => {
  await importFile({ page, device }, TENDER_PATH);
  await expect(page.getByText('Pictures left out')).toBeVisible();
  await pressButton(page, 'Open offer');
  await expect(page.getByText(/01\.01\.010\.A/)).toBeVisible();

  await page.getByText('Paint walls').click();
  await page.getByRole('textbox', { name: 'Unit price' }).fill('10');
  await pressButton(page, /^Save/);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Share GAEB bid');
  await expect(page.getByText('No price yet')).toBeVisible();
  const bid = await device.receiveSharedFile(
    page.getByRole('button', { name: 'Share X84 file' }),
  );

  expect(String(bid.content)).toContain('<Total>1205.00</Total>');
});

test('says why a file is not a tender', async ({ page, device }) => {
  const file = {
    name: 'tender.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF-1.7'),
  };

  await importFile({ page, device }, file);

  await expect(page.getByText(/isn’t a GAEB XML file/)).toBeVisible();
});
