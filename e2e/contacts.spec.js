import {
  createContact,
  createFinalDocument,
  expect,
  pressButton,
  test,
} from './support';

const openContacts = async ({ page, device }) => {
  await device.signIn();
  await page.getByRole('tab', { name: 'Contacts' }).click();
};

const openContact = async ({ page, device }, contact) => {
  await openContacts({ page, device });
  await page.getByRole('button', { name: `${contact.name}, Customer` }).click();
};

test('a new account adds its first contact from the empty state', async ({
  page,
  device,
}) => {
  await openContacts({ page, device });
  await expect(page.getByText('No contacts yet')).toBeVisible();

  await pressButton(page, 'Add contact');
  await page.getByLabel('Name', { exact: true }).fill('Sample Roofing Ltd');
  await pressButton(page, 'Save');
  await page.getByRole('heading', { name: 'Sample Roofing Ltd' }).waitFor();
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: ', Customer' })).toHaveText([
    /Sample Roofing Ltd/,
  ]);
});

test('persons, attributes and payment terms reach the server', async ({
  page,
  device,
  api,
}) => {
  const contact = await createContact(api);
  await openContact({ page, device }, contact);

  await pressButton(page, 'Edit contact');
  await pressButton(page, 'Add person');
  await page.getByLabel('Person’s name').fill('Petra Lang');
  await pressButton(page, 'Add attribute');
  await page.getByLabel('Attribute 1').fill('Gate code');
  await page.getByLabel('Value 1').fill('4711');
  await pressButton(page, 'Invoicing');
  await page.getByLabel('Payment terms').fill('0');
  await pressButton(page, 'Save');

  await expect
    .poll(() => api.get(`/contacts/${contact.id}`))
    .toMatchObject({
      persons: [{ name: 'Petra Lang' }],
      attributes: { 'Gate code': '4711' },
      paymentTermDays: 0,
    });
});

test('a contact without documents can be deleted', async ({
  page,
  device,
  api,
}) => {
  await openContact({ page, device }, await createContact(api));

  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete');
  await pressButton(page.getByRole('dialog', { name: /^Delete/ }), 'Delete');

  await expect(page.getByText('No contacts yet')).toBeVisible();
  await expect.poll(() => api.get('/contacts')).toMatchObject({ items: [] });
});

test('a contact with a finalized document is archived instead of deleted', async ({
  page,
  device,
  api,
}) => {
  const contact = await createContact(api);
  await createFinalDocument(api, { contactId: contact.id });
  await openContact({ page, device }, contact);

  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete');
  await pressButton(
    page.getByRole('dialog', { name: 'This contact can’t be deleted' }),
    'Archive',
  );

  await expect
    .poll(() => api.get(`/contacts/${contact.id}`))
    .toMatchObject({ archivedAt: expect.any(String) });
});

test('an archived contact can be restored', async ({ page, device, api }) => {
  const contact = await createContact(api);
  await api.post(`/contacts/${contact.id}/archive`);
  await openContacts({ page, device });

  await page.getByRole('radio', { name: 'Archived' }).click();
  await page.getByRole('button', { name: contact.name }).click();
  await pressButton(page, 'Restore contact');

  await expect
    .poll(() => api.get(`/contacts/${contact.id}`))
    .toMatchObject({ archivedAt: null });
});
