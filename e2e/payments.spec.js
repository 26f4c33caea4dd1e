import { createFinalDocument, createPayment, expect, test } from './support';
import { openDocument, pressButton } from './support/documentSteps';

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
