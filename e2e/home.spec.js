import { createSite } from '../dev/api/siteBuilders';
import {
  createContact,
  createDocument,
  createFinalDocument,
  createPayment,
  createProduct,
  expect,
  getRelativeDate,
  test,
} from './support';

test('the amount waiting follows a payment from another device', async ({
  page,
  device,
  api,
}) => {
  const invoice = await createFinalDocument(api);
  await device.signIn();
  await expect(
    page.getByRole('button', { name: 'Waiting to be paid: €1,190.00' }),
  ).toBeVisible();

  await createPayment(api, invoice, { amount: '500' });

  await expect(
    page.getByRole('button', { name: 'Waiting to be paid: €690.00' }),
  ).toBeVisible();
});

test.describe('each count opens its filtered list', () => {
  test.beforeEach(async ({ api }) => {
    const createContactId = async name =>
      (await createContact(api, { name })).id;
    await createFinalDocument(api, {
      contactId: await createContactId('Offer Client'),
      type: 'offer',
    });
    await createFinalDocument(api, {
      contactId: await createContactId('Overdue Client'),
      date: getRelativeDate(-60),
      dueDate: getRelativeDate(-40),
    });
    await createFinalDocument(api, {
      contactId: await createContactId('Current Client'),
    });
    await createDocument(api, {
      contactId: await createContactId('Draft Client'),
    });
  });

  for (const [countLabel, expectedRow] of [
    ['Open offers', /Offer Client/],
    ['Overdue', /Overdue Client/],
  ]) {
    test(countLabel, async ({ page, device }) => {
      await device.signIn();

      await page.getByRole('button', { name: `${countLabel}: 1` }).click();

      await expect(page.getByRole('button', { name: /Client/ })).toHaveText([
        expectedRow,
      ]);
    });
  }
});

test('a company without documents sees which first steps are done', async ({
  page,
  device,
  api,
}) => {
  await createContact(api);

  await device.signIn();

  await expect(page.getByText('3 of 5 done')).toBeVisible();
});

test('an overdue invoice needs attention', async ({ page, device, api }) => {
  const invoice = await createFinalDocument(api, {
    date: getRelativeDate(-34),
    dueDate: getRelativeDate(-20),
  });
  await device.signIn();

  await page
    .getByRole('button', { name: /20 days late.*Send reminder/ })
    .click();

  await expect(
    page.getByRole('heading', { name: invoice.number }),
  ).toBeVisible();
});

test('one search finds contacts, sites, documents and products', async ({
  page,
  device,
  api,
}) => {
  const contact = await createContact(api, { name: 'Müller Estates' });
  await createSite(api, { name: 'Müllerstrasse 4' });
  await createFinalDocument(api, { contactId: contact.id });
  await createProduct(api, { name: 'Müller primer' });
  await createProduct(api, { name: 'Wall paint' });
  await device.signIn();

  await page.getByRole('button', { name: 'Search everything' }).click();
  await page.getByRole('searchbox').fill('muller');

  await expect(page.getByRole('button', { name: /Müller|paint/ })).toHaveText([
    /Müller Estates/,
    /Müllerstrasse 4/,
    /€1,190.00/,
    /Müller primer/,
  ]);
});
