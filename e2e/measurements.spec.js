import { createMeasurement, createSite } from '../dev/api/siteBuilders';
import {
  createContact,
  createDocument,
  createProduct,
  expect,
  fillField,
  getField,
  pressButton,
  test,
} from './support';
import { openDocumentsTab } from './support/documentSteps';
import { openSite } from './support/siteSteps';

const openCalculatorOfLine = async ({ page, device, api }, site) => {
  const contact = await createContact(api, { name: 'Harbour Dental' });
  const draft = await createDocument(api, {
    type: 'offer',
    contactId: contact.id,
    siteId: site?.id,
  });
  await device.signIn();
  await openDocumentsTab(page);
  await pressButton(page, /Harbour Dental/);
  await page.getByText('Paint walls').click();
  await pressButton(page, 'Measure');
  return draft;
};

const startOfferFromMeasurement = async page => {
  await pressButton(page, 'Measure');
  await fillField(page, 'Width', '5');
  await fillField(page, 'Height', '3');
  await pressButton(page, 'Use as quantity');
  await pressButton(page, 'Offer');
  await pressButton(page, /^Harbour Dental/);
};

const getQuantity = async (api, draft) =>
  (await api.get(`/documents/${draft.id}`)).positions[0].qty;

test('5 × 3 m less 2 m² becomes a quantity of 13 m²', async ({
  page,
  device,
  api,
}) => {
  const draft = await openCalculatorOfLine({ page, device, api });

  await fillField(page, 'Width', '5');
  await fillField(page, 'Height', '3');
  await pressButton(page, 'Deduct other');
  await page
    .getByRole('dialog', { name: 'Deduction' })
    .getByRole('radio', { name: 'Area' })
    .click();
  await fillField(page, 'Area', '2');
  await pressButton(page, 'Add deduction');
  await expect(page.getByText('13.00 m²')).toBeVisible();
  await pressButton(page, 'Use as quantity');
  await pressButton(page, /^Save/);

  await expect.poll(() => getQuantity(api, draft)).toBe('13');
});

test('saved measurements add up to a quantity', async ({
  page,
  device,
  api,
}) => {
  const site = await createSite(api);
  for (const label of ['North wall', 'East wall', 'South wall']) {
    await createMeasurement(api, site, { label });
  }
  const draft = await openCalculatorOfLine({ page, device, api }, site);

  await page.getByRole('radio', { name: 'Saved' }).click();
  await page.getByRole('checkbox', { name: 'North wall' }).click();
  await page.getByRole('checkbox', { name: 'South wall' }).click();
  await pressButton(page, 'Use as quantity');
  await pressButton(page, /^Save/);

  await expect.poll(() => getQuantity(api, draft)).toBe('30');
});

test('a measurement saved to a site is shared as a sheet', async ({
  page,
  device,
  api,
}) => {
  const site = await createSite(api);
  await device.signIn();
  await openSite(page, site);
  await pressButton(page, 'Measure');
  await fillField(page, 'Width', '5');
  await fillField(page, 'Height', '3');
  await pressButton(page, 'Save');
  await expect(page.getByText('15.00 m² saved')).toBeVisible();
  await pressButton(page, 'Back');

  const sheet = await device.receiveSharedFile(
    page.getByRole('button', { name: 'Print sheet' }),
  );

  expect(sheet.name).toBe('Measurements Mill Lane 14.pdf');
  expect(sheet.content.subarray(0, 5).toString()).toBe('%PDF-');
});

test('a result from Home starts a new offer', async ({ page, device, api }) => {
  await createContact(api, { name: 'Harbour Dental' });
  await createProduct(api, {
    name: 'Skim coat',
    sellPrice: '20',
    sellUnit: 'm²',
  });
  await device.signIn();

  await startOfferFromMeasurement(page);
  await page.getByRole('checkbox', { name: 'Skim coat' }).click();
  await pressButton(page, 'Add 1 item');
  await pressButton(page, 'Add to offer');

  await expect
    .poll(() => api.get('/documents'))
    .toMatchObject({ items: [{ type: 'offer', netTotal: '300' }] });
});

test('a catalog item created for a measurement is sold in its unit', async ({
  page,
  device,
  api,
}) => {
  await createContact(api, { name: 'Harbour Dental' });
  await device.signIn();
  await startOfferFromMeasurement(page);

  await pressButton(page, 'New catalog item');
  await fillField(page, 'Name', 'Slate roof');
  await pressButton(page, 'Save and add');

  await expect(getField(page, 'Quantity')).toHaveValue('15');
});

test('an item in another unit says that it did not take the measurement', async ({
  page,
  device,
  api,
}) => {
  await createContact(api, { name: 'Harbour Dental' });
  await createProduct(api, { name: 'Wall paint', sellUnit: 'l' });
  await device.signIn();
  await startOfferFromMeasurement(page);

  await page.getByRole('checkbox', { name: 'Wall paint' }).click();
  await pressButton(page, 'Add 1 item');

  await expect(page.getByText('Wall paint isn’t sold by the m²')).toBeVisible();
});
