import {
  createDocument,
  createFinalDocument,
  expect,
  pressButton,
  test,
} from './support';
import { openDocument, openDocumentsTab } from './support/documentSteps';

test('completes the XRechnung details from the finalize confirmation', async ({
  page,
  device,
  api,
}) => {
  await createDocument(api, { buyerReference: '04011000-12345-34' });
  await device.signIn();
  await openDocumentsTab(page);
  await pressButton(page, /Birch Court Flats/);
  await pressButton(page, 'Finalize');
  await expect(page.getByText('Your phone number is missing.')).toBeVisible();

  await page.getByRole('dialog').getByRole('button', { name: 'Add' }).click();
  await page.getByRole('textbox', { name: 'Phone' }).fill('030 23125 100');
  await pressButton(page, 'Save');

  await expect(
    page.getByText('Ready to be sent as an XRechnung.'),
  ).toBeVisible();
});

test('shares the e-invoice of a final invoice', async ({
  page,
  device,
  api,
}) => {
  const invoice = await createFinalDocument(api);
  await device.signIn();
  await openDocument(page, invoice.number);
  await pressButton(page, 'More actions');

  const file = await device.receiveSharedFile(
    page.getByRole('button', { name: 'Share e-invoice' }),
  );

  expect(file.name).toBe(`Invoice ${invoice.number}.xml`);
  expect(String(file.content)).toContain('<ram:DuePayableAmount>1190.00<');
});
