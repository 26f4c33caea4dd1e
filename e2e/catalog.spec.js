import { createProduct, expect, test } from './support';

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
