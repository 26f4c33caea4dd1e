import {
  buildItem,
  createContact,
  createDocument,
  createEmailAddress,
  createFinalDocument,
  createProduct,
  expect,
  fillField,
  pressButton,
  test,
} from './support';
import {
  convertDocument,
  finalizeDraft,
  openDocument,
  openDocumentsTab,
} from './support/documentSteps';

const addGroup = async (page, name) => {
  await pressButton(page, 'Add group');
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await pressButton(page, 'Add to offer');
};

test('writes an offer with groups, a catalog line and a free line', async ({
  page,
  device,
  api,
}) => {
  await createContact(api);
  await createProduct(api);
  await device.signIn();
  await openDocumentsTab(page);

  await pressButton(page, 'New document');
  await pressButton(page, 'Offer');
  await pressButton(page, /^Birch Court Flats/);
  await addGroup(page, 'Painting');
  await pressButton(page, 'Add line');
  await page.getByRole('checkbox', { name: 'Wall paint' }).click();
  await pressButton(page, 'Add 1 item');
  await page.getByRole('textbox', { name: 'Quantity' }).fill('12,5');
  await pressButton(page, 'Add to offer');
  await addGroup(page, 'Plastering');
  await pressButton(page, 'Add line');
  await pressButton(page, /free text/i);
  await page
    .getByRole('textbox', { name: 'Work or material' })
    .fill('Skim coat');
  await page.getByRole('textbox', { name: 'Unit price' }).fill('875');
  await pressButton(page, 'Add to offer');

  await expect(
    page.getByRole('button', { name: /1 Painting.*€125\.00/ }),
  ).toBeVisible();
  await expect(page.getByText('Net €1,000.00 + VAT €190.00')).toBeVisible();
  await expect
    .poll(async () => (await api.get('/documents')).items)
    .toMatchObject([{ type: 'offer', grossTotal: '1190' }]);
});

test('numbers and links an offer, its order and its invoice', async ({
  page,
  device,
  api,
}) => {
  await createDocument(api, { type: 'offer' });
  await device.signIn();
  await openDocument(page, 'Offer');

  await finalizeDraft(page, 'offer');
  await convertDocument(page, 'Order');
  await finalizeDraft(page, 'order');
  await convertDocument(page, 'Invoice');
  await finalizeDraft(page, 'invoice');

  await expect(
    page.getByRole('heading', { name: 'Invoice INV-0001' }),
  ).toBeVisible();
  await pressButton(page, /^From order ORD-0001/);
  await pressButton(page, /^From offer OFF-0001/);
  await expect(
    page.getByRole('button', { name: /^Order, ORD-0001/ }),
  ).toBeVisible();
});

test('numbers a document finalized offline after reconnecting', async ({
  page,
  device,
  api,
}) => {
  await createDocument(api);
  await device.signIn();
  await openDocument(page, 'Invoice');
  await device.setOffline(true);
  await finalizeDraft(page, 'invoice');
  await page.getByText('Pending number').waitFor();

  await device.setOffline(false);

  await expect(
    page.getByRole('heading', { name: 'Invoice INV-0001' }),
  ).toBeVisible();
});

test('copies a final document to a draft', async ({ page, device, api }) => {
  await createFinalDocument(api);
  await device.signIn();
  await openDocument(page, 'INV-0001');

  await pressButton(page, 'Copy');

  await expect
    .poll(async () => (await api.get('/documents?status=draft')).items)
    .toMatchObject([{ type: 'invoice', grossTotal: '1190' }]);
});

test('moves an archived document to the Archive tab', async ({
  page,
  device,
  api,
}) => {
  const invoice = await createFinalDocument(api);
  await device.signIn();
  await openDocument(page, invoice.number);

  await pressButton(page, 'More actions');
  await pressButton(page, 'Archive');
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Archive' }).click();

  await expect(
    page.getByRole('button', { name: /INV-0001.*Archived$/ }),
  ).toBeVisible();
});

test('deletes a draft', async ({ page, device, api }) => {
  await createDocument(api);
  await device.signIn();
  await openDocument(page, 'Invoice');

  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete draft');
  await pressButton(page, 'Delete');

  await expect(page.getByText('No documents yet').last()).toBeVisible();
  await expect.poll(() => api.get('/documents')).toMatchObject({ items: [] });
});

test('mails the PDF to the contact', async ({ page, device, api, inbox }) => {
  const contact = await createContact(api);
  await createFinalDocument(api, { contactId: contact.id });
  await device.signIn();
  await openDocument(page, 'INV-0001');

  await pressButton(page, 'Send');
  await pressButton(page, 'Send e-mail');

  await expect(page.getByText('Sent by e-mail')).toBeVisible();
  const mail = await inbox.waitForMail(contact.email);
  const content = await inbox.readAttachment(mail, mail.attachments[0]);
  expect(Buffer.from(content).toString('latin1', 0, 5)).toBe('%PDF-');
});

test('shares the PDF under the document number', async ({
  page,
  device,
  api,
}) => {
  await createFinalDocument(api);
  await device.signIn();
  await openDocument(page, 'INV-0001');

  const file = await device.receiveSharedFile(
    page.getByRole('button', { name: 'Share PDF' }),
  );

  expect(file.name).toBe('Invoice-INV-0001.pdf');
});

test('keeps an opened preview readable after an offline restart', async ({
  page,
  device,
  api,
}) => {
  await createFinalDocument(api, {
    positions: [buildItem({ description: 'Washable matt finish' })],
  });
  await device.signIn();
  await openDocument(page, 'INV-0001');
  await pressButton(page, 'Preview PDF');
  await page.getByText('Washable matt finish').waitFor();

  await device.setOffline(true);
  await device.restartApp();
  await openDocument(page, 'INV-0001');
  await pressButton(page, 'Preview PDF');

  await expect(page.getByText('Washable matt finish')).toBeVisible();
});

test('an address typed for a contact without one is saved to it', async ({
  page,
  device,
  api,
}) => {
  const contact = await createContact(api, { email: '' });
  await createFinalDocument(api, { contactId: contact.id });
  const email = createEmailAddress();
  await device.signIn();
  await openDocument(page, 'INV-0001');

  await pressButton(page, 'Send');
  await fillField(page, 'To', email);
  await pressButton(page, 'Send e-mail');

  await expect
    .poll(() => api.get(`/contacts/${contact.id}`))
    .toMatchObject({ email });
});
