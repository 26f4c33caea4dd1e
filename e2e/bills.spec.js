import { createBill, getAccountIds } from '../dev/api/ledgerBuilders';
import { expect, pressButton, test } from './support';

test('an expense entered offline is posted with its receipt after reconnecting', async ({
  page,
  device,
  api,
}) => {
  await device.signIn();
  await pressButton(page, 'Bills');
  await device.setOffline(true);

  await pressButton(page, 'Add bill or expense');
  await device.pickFiles(
    page.getByRole('button', { name: 'Take photo' }),
    'dev/demo/images/logo.png',
  );
  await page.getByRole('textbox', { name: 'Description' }).fill('Masking tape');
  await page.getByRole('textbox', { name: 'Amount incl. VAT' }).fill('23,80');
  await pressButton(page, 'Account');
  await pressButton(page, /^Materials,/);
  await page.getByRole('radio', { name: 'Cash' }).click();
  await pressButton(page, 'Save');
  await expect(
    page.getByRole('button', { name: /Masking tape.*Paid, Not sent yet/ }),
  ).toBeVisible();
  await device.setOffline(false);

  await expect
    .poll(async () => (await api.get('/bills')).items)
    .toMatchObject([
      { netTotal: '20', balance: '0', receiptUrls: [expect.any(String)] },
    ]);
});

test('a paid bill that is corrected upwards is reversed and open again', async ({
  page,
  device,
  api,
}) => {
  const accountId = (await getAccountIds(api))['5000'];
  await createBill(api, {
    lines: [{ accountId, net: '200', vat: '38', vatRate: '19' }],
  });
  await device.signIn();
  await pressButton(page, 'Bills');
  await pressButton(page, /^Wall paint/);
  await pressButton(page, 'Record payment');
  await pressButton(page, 'Save payment');

  await pressButton(page, 'Correct bill');
  await page.getByRole('textbox', { name: 'Amount incl. VAT' }).fill('357');
  await pressButton(page, 'Save');

  await expect
    .poll(async () => (await api.get('/bills')).items)
    .toMatchObject([{ balance: '119' }]);
  await pressButton(page, /^Journal entries/);
  await expect(page.getByText('Reversal: Wall paint')).toBeVisible();
});

test('a short payment with cash discount settles a bill', async ({
  page,
  device,
  api,
}) => {
  await createBill(api);
  await device.signIn();
  await pressButton(page, 'Bills');
  await pressButton(page, /^Wall paint/);

  await pressButton(page, 'Record payment');
  await page.getByRole('textbox', { name: 'Amount' }).fill('233.24');
  await page.getByRole('switch', { name: /4\.76 is cash discount/ }).click();
  await pressButton(page, 'Save payment');

  await expect
    .poll(() => api.get('/reports/tax-summary'))
    .toMatchObject({ inputVat: '37.24' });
});

test('a company that charges no VAT owes it on a reverse-charge bill', async ({
  page,
  device,
  createAccount,
}) => {
  const account = await createAccount({ taxTreatment: 'exempt' });
  await device.signIn(account);
  await pressButton(page, 'Bills');

  await pressButton(page, 'Add bill or expense');
  await page.getByRole('textbox', { name: 'Description' }).fill('Scaffolding');
  await page.getByRole('textbox', { name: 'Amount' }).fill('200');
  await pressButton(page, 'Account');
  await pressButton(page, /^Subcontractors,/);
  await pressButton(page, /^Special cases/);
  await page.getByRole('switch', { name: 'Reverse charge' }).click();
  await pressButton(page, 'Save');

  await expect
    .poll(() => account.api.get('/reports/tax-summary'))
    .toMatchObject({ vatPayable: '38' });
});
