import { createContact, createProduct, expect, test } from './support';

const openCatalog = async ({ page, device }) => {
  await device.signIn();
  await page.getByRole('tab', { name: 'Catalog' }).click();
};

test('a new service is stored with its suggested number', async ({
  page,
  device,
  api,
}) => {
  await openCatalog({ page, device });
  await page.getByRole('tab', { name: 'Services' }).click();

  await page.getByRole('button', { name: 'Add service' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Paint walls');
  await page.getByLabel('Price excl. VAT').fill('12,5');
  await page.getByRole('button', { name: 'Unit' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'm²' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Paint walls' })).toContainText(
    '€12.50',
  );
  await expect
    .poll(() => api.get('/products'))
    .toMatchObject({
      items: [
        {
          kind: 'service',
          number: 'S-0001',
          sellPrice: '12.5',
          sellUnit: 'm²',
        },
      ],
    });
});

test('editing the price keeps the other fields', async ({
  page,
  device,
  api,
}) => {
  const product = await createProduct(api, { buyPrice: '4.2', sellMin: '5' });
  await openCatalog({ page, device });

  await page.getByRole('button', { name: product.name }).click();
  await page.getByLabel('Price excl. VAT').fill('11');
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect
    .poll(() => api.get(`/products/${product.id}`))
    .toMatchObject({ sellPrice: '11', buyPrice: '4.2', sellMin: '5' });
});

test('search leads to a match in another tab', async ({
  page,
  device,
  api,
}) => {
  await createProduct(api, { kind: 'service', name: 'Façade cleaning' });
  await openCatalog({ page, device });

  await page.getByRole('button', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill('clean facade');
  await page.getByRole('button', { name: 'Show Services' }).click();

  await expect(
    page.getByRole('button', { name: 'Façade cleaning' }),
  ).toBeVisible();
});

test('purchase data and a discount tier entered offline reach the server', async ({
  page,
  device,
  api,
}) => {
  const product = await createProduct(api);
  await openCatalog({ page, device });
  await page.getByRole('button', { name: product.name }).click();
  await device.setOffline(true);

  await page.getByRole('button', { name: 'Purchase', exact: true }).click();
  await page.getByLabel('Purchase price').fill('52');
  await page.getByLabel('Conversion factor').fill('10');
  await page.getByRole('button', { name: 'Quantity discounts' }).click();
  await page.getByRole('button', { name: 'Add discount' }).click();
  await page.getByLabel('From quantity').fill('50');
  await page.getByLabel('Discount', { exact: true }).fill('10');
  await expect(page.getByText('Margin per l · 48%')).toBeVisible();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await device.setOffline(false);

  await expect
    .poll(() => api.get(`/products/${product.id}`))
    .toMatchObject({
      buyPrice: '52',
      unitFactor: '10',
      discountTiers: [{ minQty: '50', percent: '10' }],
    });
});

test('a new bundle follows a price change of its component offline', async ({
  page,
  device,
  api,
}) => {
  await createProduct(api, { name: 'Wall paint', sellPrice: '10' });
  await createProduct(api, { name: 'Painter', kind: 'labor', sellPrice: '60' });
  await openCatalog({ page, device });
  await expect(page.getByRole('button', { name: 'Wall paint' })).toBeVisible();
  await device.setOffline(true);

  await page.getByRole('tab', { name: 'Bundles' }).click();
  await page.getByRole('button', { name: 'Add bundle' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Finished wall');
  await page.getByRole('button', { name: 'Add components' }).click();
  await page.getByRole('checkbox', { name: 'Wall paint' }).click();
  await page.getByRole('checkbox', { name: 'Painter' }).click();
  await page.getByRole('button', { name: 'Add 2 items' }).click();
  await page.getByLabel('Quantity of Painter').fill('0,25');
  await expect(page.getByText('€15.00 · 60%')).toBeVisible();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('tab', { name: 'Labor' }).click();
  await page.getByRole('button', { name: /^Painter/ }).click();
  await page.getByLabel('Price excl. VAT').fill('64');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('tab', { name: 'Bundles' }).click();

  await expect(
    page.getByRole('button', { name: 'Finished wall' }),
  ).toContainText('€26.00');
});

test('a new price list is stored with its contact and raised price', async ({
  page,
  device,
  api,
}) => {
  const product = await createProduct(api);
  const contact = await createContact(api);
  await openCatalog({ page, device });

  await page.getByRole('button', { name: 'Price lists' }).click();
  await page.getByRole('button', { name: 'Add price list' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Landlords');
  await page.getByRole('button', { name: 'Contacts' }).click();
  await page.getByRole('checkbox', { name: contact.name }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Add items' }).click();
  await page.getByRole('checkbox', { name: product.name }).click();
  await page.getByRole('button', { name: 'Add 1 item' }).click();
  await page.getByLabel('List price').fill('9');
  await page.getByRole('button', { name: 'Set price' }).click();
  await page.getByRole('button', { name: 'Raise prices' }).click();
  await page.getByLabel('Raise by').fill('5');
  await page.getByRole('button', { name: 'Change 1 price' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect
    .poll(() => api.get('/price-lists'))
    .toMatchObject({
      items: [
        {
          name: 'Landlords',
          contactIds: [contact.id],
          entries: [{ productId: product.id, price: '9.45' }],
        },
      ],
    });
});
