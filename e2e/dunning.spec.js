import {
  createContact,
  createFinalDocument,
  createPayment,
  expect,
  getRelativeDate,
  pressButton,
  test,
  updateRecord,
} from './support';

const createLateInvoice = (api, overrides) =>
  createFinalDocument(api, {
    date: getRelativeDate(-34),
    dueDate: getRelativeDate(-20),
    ...overrides,
  });

const listReminders = async api =>
  (await api.get('/documents?type=reminder')).items;

const createReminder = async (page, invoice) => {
  await pressButton(page, `Create reminder for ${invoice.number}`);
  await pressButton(page, 'Create and send');
};

const openDunning = async device => {
  await device.signIn();
  await pressButton(device.page, 'Dunning');
  await expect(device.page.getByText('Ready for reminder 1')).toBeVisible();
};

test.beforeEach(({ api }) =>
  updateRecord(api, '/company', {
    dunningLevels: [
      { level: 1, days: 14, fee: '5' },
      { level: 2, days: 28, fee: '10' },
    ],
  }),
);

test('a reminder for an invoice 20 days late sets level 1 and adds the fee', async ({
  page,
  device,
  api,
}) => {
  const invoice = await createLateInvoice(api);
  await openDunning(device);

  await createReminder(page, invoice);

  await expect
    .poll(() => api.get(`/documents/${invoice.id}`))
    .toMatchObject({ dunningLevel: 1, balance: '1195' });
  await pressButton(page, /20 days late, €1,195.00/);
  await expect(page.getByRole('button', { name: /REM-0001/ })).toBeVisible();
});

test('all due reminders are mailed with their PDFs', async ({
  page,
  device,
  api,
  inbox,
}) => {
  const contacts = [await createContact(api), await createContact(api)];
  for (const contact of contacts) {
    await createLateInvoice(api, { contactId: contact.id });
  }
  await openDunning(device);

  await pressButton(page, 'Create all due reminders (2)');
  await pressButton(page, 'Create and send');

  for (const contact of contacts) {
    expect((await inbox.waitForMail(contact.email)).attachments).toHaveLength(
      1,
    );
  }
});

test('a reminder created offline counts the payment before it', async ({
  page,
  device,
  api,
  inbox,
}) => {
  const contact = await createContact(api);
  const invoice = await createLateInvoice(api, { contactId: contact.id });
  await openDunning(device);
  await device.setOffline(true);
  await pressButton(page, /20 days late, €1,190.00$/);
  await pressButton(page, 'Record payment');
  await page.getByRole('textbox', { name: 'Amount' }).fill('500');
  await pressButton(page, 'Save payment');
  await pressButton(page, 'Back');
  await createReminder(page, invoice);

  await device.setOffline(false);

  expect((await inbox.waitForMail(contact.email)).text).toContain('€695.00');
});

test('a reminder is rejected once another phone has recorded the payment', async ({
  page,
  device,
  api,
}) => {
  const invoice = await createLateInvoice(api);
  await openDunning(device);
  await device.setOffline(true);
  await createReminder(page, invoice);
  await createPayment(api, invoice);

  await device.setOffline(false);

  await expect(
    page.getByText(/is already paid or settled/).last(),
  ).toBeVisible();
  expect(await listReminders(api)).toEqual([]);
});
