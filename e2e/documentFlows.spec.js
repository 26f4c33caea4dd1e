import {
  buildItem,
  createContact,
  createDocument,
  createFinalDocument,
  createProduct,
  expect,
  pressButton,
  test,
} from './support';
import {
  convertDocument,
  finalizeDraft,
  openDocument,
} from './support/documentSteps';

const listDocuments = async (api, type) =>
  (await api.get(`/documents?type=${type}`)).items;

const createDraftOverAmount = async (page, amount) => {
  await page.getByRole('radio', { name: 'Amount' }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill(amount);
  await pressButton(page, 'Create draft');
};

const drawSignature = async page => {
  const { x, y } = await page
    .getByRole('img', { name: 'Signature pad' })
    .boundingBox();
  await page.mouse.move(x + 40, y + 120);
  await page.mouse.down();
  await page.mouse.move(x + 240, y + 60, { steps: 8 });
  await page.mouse.up();
};

const createSuppliedProduct = async (api, name) => {
  const supplier = await createContact(api, {
    name: `${name} Supplies`,
    roles: ['supplier'],
  });
  return createProduct(api, {
    name,
    supplierId: supplier.id,
    buyPrice: '52',
    buyUnit: 'bucket',
    unitFactor: '10',
    buyMultiple: '1',
  });
};

test('bills an order offline in two parts, a credit and a final invoice', async ({
  page,
  device,
  api,
}) => {
  await createDocument(api, {
    type: 'order',
    positions: [buildItem({ unitPrice: '100' })],
  });
  await device.signIn();
  await openDocument(page, 'Order');
  await device.setOffline(true);
  await finalizeDraft(page, 'order');

  await convertDocument(page, 'Partial invoice');
  await page.getByRole('radio', { name: '30%' }).click();
  await pressButton(page, 'Create draft');
  await finalizeDraft(page, 'partial invoice');
  await pressButton(page, 'Back');
  await convertDocument(page, 'Partial invoice');
  await createDraftOverAmount(page, '2000');
  await finalizeDraft(page, 'partial invoice');
  await pressButton(page, 'Credit note');
  await createDraftOverAmount(page, '333,33');
  await finalizeDraft(page, 'credit note');
  await pressButton(page, /^From order/);
  await convertDocument(page, 'Final invoice');
  await finalizeDraft(page, 'final invoice');
  await device.setOffline(false);

  await page.getByText('FIN-0001 · Birch Court Flats').waitFor();
  // 11,900.00 − 3,570.00 − 2,000.00 + 333.33
  expect(await listDocuments(api, 'finalInvoice')).toMatchObject([
    { balance: '6663.33' },
  ]);
});

test('cancels an invoice with a full credit note', async ({
  page,
  device,
  api,
}) => {
  const invoice = await createFinalDocument(api);
  await device.signIn();
  await openDocument(page, invoice.number);

  await pressButton(page, 'Credit note');
  await pressButton(page, 'Create draft');
  await finalizeDraft(page, 'credit note');

  await expect(
    page.getByRole('button', { name: /^From invoice INV-0001.*cancelled/ }),
  ).toBeVisible();
});

test('keeps a signature taken offline and shares the signed copy', async ({
  page,
  device,
  api,
}) => {
  await createDocument(api, { type: 'offer' });
  await device.signIn();
  await openDocument(page, 'Offer');
  await device.setOffline(true);
  await finalizeDraft(page, 'offer');

  await pressButton(page, 'Get signature');
  await drawSignature(page);
  await pressButton(page, 'Save signature');
  await device.setOffline(false);

  await pressButton(page, /^Signed by Birch Court Flats/);
  await page.getByText('Signed copy', { exact: true }).waitFor();
  const file = await device.receiveSharedFile(
    page.getByRole('button', { name: 'Share PDF' }),
  );
  expect(file.name).toBe('Offer-OFF-0001-signed.pdf');
});

test('records that an offer was declined', async ({ page, device, api }) => {
  const offer = await createFinalDocument(api, { type: 'offer' });
  await device.signIn();
  await openDocument(page, offer.number);

  await pressButton(page, 'Declined');

  await expect
    .poll(() => listDocuments(api, 'offer'))
    .toMatchObject([{ declinedAt: expect.any(String) }]);
});

test('drafts one purchase order for each supplier of an order', async ({
  page,
  device,
  api,
}) => {
  const products = [
    await createSuppliedProduct(api, 'Paint'),
    await createSuppliedProduct(api, 'Primer'),
  ];
  const order = await createFinalDocument(api, {
    type: 'order',
    positions: products.map(({ id }) =>
      buildItem({ productId: id, qty: '25', unit: 'l' }),
    ),
  });
  await device.signIn();
  await openDocument(page, order.number);

  await pressButton(page, 'Materials');
  await pressButton(page, 'Order material');

  await expect
    .poll(() => listDocuments(api, 'purchaseOrder'))
    .toEqual(
      expect.arrayContaining(
        products.map(({ supplierId }) =>
          expect.objectContaining({ contactId: supplierId, netTotal: '156' }),
        ),
      ),
    );
});

test('bills a supplier’s delivery to the customer at sales prices', async ({
  page,
  device,
  api,
}) => {
  const product = await createSuppliedProduct(api, 'Paint');
  const order = await createFinalDocument(api, { type: 'order' });
  const purchase = {
    contactId: product.supplierId,
    positions: [
      buildItem({
        productId: product.id,
        qty: '2',
        unit: 'bucket',
        unitPrice: '52',
      }),
    ],
  };
  const purchaseOrder = await createFinalDocument(api, {
    ...purchase,
    type: 'purchaseOrder',
    sourceDocId: order.id,
  });
  const deliveryNote = await createFinalDocument(api, {
    ...purchase,
    type: 'deliveryNote',
    sourceDocId: purchaseOrder.id,
  });
  await device.signIn();
  await openDocument(page, deliveryNote.number);

  await convertDocument(page, 'Invoice');
  await pressButton(page, 'Create invoice');

  await expect
    .poll(() => listDocuments(api, 'invoice'))
    .toMatchObject([{ contactId: order.contactId, netTotal: '200' }]);
});

test('shows the standard subject before sending', async ({
  page,
  device,
  api,
}) => {
  const invoice = await createFinalDocument(api);
  await device.signIn();
  await openDocument(page, invoice.number);

  await pressButton(page, 'Send');

  await expect(page.getByRole('textbox', { name: 'Subject' })).toHaveValue(
    'Invoice INV-0001 from Test Painting Ltd',
  );
});
