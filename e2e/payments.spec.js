import {
  createContact,
  createDocument,
  createFinalDocument,
  createPayment,
  expect,
  pressButton,
  test,
} from './support';
import { finalizeDraft, openDocument } from './support/documentSteps';

test('a payment of 500 on 1,190 leaves 690 to pay', async ({
  page,
  device,
  api,
}) => {
  const invoice = await createFinalDocument(api);
  await device.signIn();
  await openDocument(page, invoice.number);

  await pressButton(page, 'Record payment');
  await page.getByRole('textbox', { name: 'Amount' }).fill('500');
  await pressButton(page, 'Save payment');

  await expect
    .poll(() => api.get(`/documents/${invoice.id}`))
    .toMatchObject({ status: 'partlyPaid', balance: '690' });
  await expect(page.getByText('€690.00', { exact: true })).toBeVisible();
  await expect(page.getByText('Partly paid').last()).toBeVisible();
});

test('a payment of the remaining 690 settles the invoice', async ({
  page,
  device,
  api,
}) => {
  const invoice = await createFinalDocument(api);
  await createPayment(api, invoice, { amount: '500' });
  await device.signIn();
  await openDocument(page, invoice.number);

  await pressButton(page, 'Record payment');
  await pressButton(page, 'Save payment');

  await expect
    .poll(() => api.get(`/documents/${invoice.id}`))
    .toMatchObject({ status: 'paid', balance: '0' });
  await expect(page.getByText('€1,190.00 of €1,190.00 paid')).toBeVisible();
});

test('cash taken while the number is pending is posted after reconnecting', async ({
  page,
  device,
  api,
}) => {
  const draft = await createDocument(api);
  await device.signIn();
  await openDocument(page, 'Invoice');
  await device.setOffline(true);
  await finalizeDraft(page, 'invoice');

  await pressButton(page, 'Record payment');
  await page.getByRole('radio', { name: 'Cash', exact: true }).click();
  await pressButton(page, 'Save payment');
  await expect(page.getByText('€1,190.00 of €1,190.00 paid')).toBeVisible();
  await device.setOffline(false);

  await expect
    .poll(() => api.get(`/documents/${draft.id}`))
    .toMatchObject({ status: 'paid', balance: '0' });
});

test('a short payment with cash discount lowers the VAT', async ({
  page,
  device,
  api,
}) => {
  const invoice = await createFinalDocument(api);
  await device.signIn();
  await openDocument(page, invoice.number);

  await pressButton(page, 'Record payment');
  await page.getByRole('textbox', { name: 'Amount' }).fill('1166,20');
  await page.getByRole('radio', { name: 'Cash discount' }).click();
  await pressButton(page, 'Save payment');

  await expect(
    page.getByRole('button', { name: /^Cash discount.*€23.80/ }),
  ).toBeVisible();
  await expect
    .poll(() => api.get('/write-offs'))
    .toMatchObject({ items: [{ vatBreakdown: [{ net: '20', vat: '3.8' }] }] });
});

test('an older invoice becomes an open item', async ({ page, device, api }) => {
  await createContact(api, { name: 'Westgate Builders' });
  await device.signIn();
  await pressButton(page, 'Payments');

  await page
    .getByRole('button', { name: 'Add an older invoice' })
    .first()
    .click();
  await pressButton(page, 'Customer');
  await pressButton(page, /^Westgate Builders/);
  await page.getByRole('textbox', { name: 'Invoice number' }).fill('R-88');
  await page.getByRole('textbox', { name: 'Invoice date' }).fill('01/03/2024');
  await page.getByRole('textbox', { name: 'Still owed' }).fill('2380');
  await pressButton(page, 'Add to open items');

  await expect(
    page.getByRole('button', {
      name: /R-88 · \d+ days late, €2,380.00, Carried over/,
    }),
  ).toBeVisible();
});
