import { createBill } from '../dev/api/ledgerBuilders';
import {
  createFinalDocument,
  expect,
  getButton,
  pressButton,
  test,
} from './support';

test('an invoice posts a balanced entry, and its net counts as revenue', async ({
  page,
  device,
  api,
}) => {
  const invoice = await createFinalDocument(api);
  await device.signIn();
  await pressButton(page, 'Accounting');
  await expect(getButton(page, 'Revenue: €1,000.00')).toBeVisible();

  await page.getByRole('tab', { name: 'Journal' }).click();

  await expect(
    getButton(page, new RegExp(`^${invoice.number} ·`)),
  ).toContainText(
    /Receivables€1,190\.00.*Sales€1,000\.00.*Output VAT€190\.00Total€1,190\.00€1,190\.00/,
  );
});

test('a figure of the tax summary leads to its invoice', async ({
  page,
  device,
  api,
}) => {
  const invoice = await createFinalDocument(api);
  await device.signIn();
  await pressButton(page, 'Accounting');
  await page.getByRole('tab', { name: 'Tax' }).click();

  await pressButton(page, 'Sales 19%: €190.00');
  await pressButton(page, new RegExp(`^${invoice.number} ·`));
  await pressButton(page, `Open invoice ${invoice.number}`);

  await expect(getButton(page, 'Record payment')).toBeVisible();
});

test('a report shows its last result after a restart offline', async ({
  page,
  device,
  api,
}) => {
  await createFinalDocument(api);
  await createBill(api);
  await device.signIn();
  await pressButton(page, 'Accounting');
  await expect(getButton(page, 'Profit: €800.00')).toBeVisible();

  await device.setOffline(true);
  await device.restartApp();
  await pressButton(page, 'Accounting');

  await expect(getButton(page, 'Profit: €800.00')).toBeVisible();
  await expect(page.getByText(/^As of /)).toBeVisible();
});

test('a manual entry is posted only once it balances', async ({
  page,
  device,
  api,
}) => {
  await device.signIn();
  await pressButton(page, 'Accounting');
  await page.getByRole('tab', { name: 'Balance' }).click();
  await pressButton(page, 'Add to the books');
  await pressButton(page, 'Journal entry');
  await page
    .getByRole('textbox', { name: 'Description' })
    .fill('Cash withdrawal');
  for (const accountName of ['Cash', 'Bank']) {
    await getButton(page, 'Account').first().click();
    await pressButton(page, new RegExp(`^${accountName},`));
  }
  const amounts = page.getByRole('textbox', { name: 'Amount' });
  await amounts.first().fill('500');
  await amounts.last().fill('450');

  await pressButton(page, 'Book entry');
  await expect(page.getByRole('alert')).toContainText('differ by €50.00');
  await amounts.last().fill('500');
  await pressButton(page, 'Book entry');

  await expect(getButton(page, 'Cash: €500.00')).toBeVisible();
  expect((await api.get('/journal-entries')).items).toHaveLength(1);
});

test('the DATEV batch of a period is shared with the adviser’s numbers', async ({
  page,
  device,
  createAccount,
}) => {
  const account = await createAccount({ chartTemplate: 'skr03' });
  await createFinalDocument(account.api);
  await device.signIn(account);
  await pressButton(page, 'Accounting');
  await pressButton(page, 'More actions');
  await pressButton(page, 'DATEV export');
  await pressButton(page, 'Next month');
  await page.getByRole('textbox', { name: 'Adviser number' }).fill('29098');
  await page.getByRole('textbox', { name: 'Client number' }).fill('55003');

  const file = await device.receiveSharedFile(
    getButton(page, 'Share DATEV file'),
  );

  expect(file.name).toMatch(/^EXTF_.*\.csv$/);
  expect(file.content.toString('latin1')).toMatch(
    /;29098;55003;.*\r\n1190,00;"S";;;;;10001;8400;/s,
  );
});

test('without a German chart, the accountant gets the journal as CSV', async ({
  page,
  device,
  api,
}) => {
  const invoice = await createFinalDocument(api);
  await device.signIn();
  await pressButton(page, 'Accounting');

  await pressButton(page, 'Share report');
  const file = await device.receiveSharedFile(
    getButton(page, /^For your accountant/),
  );

  expect(file.content.toString()).toContain(invoice.number);
});
