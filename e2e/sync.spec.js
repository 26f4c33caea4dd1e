import {
  createContact,
  createDocument,
  createProduct,
  expect,
  getRelativeDate,
  parseSignInCode,
  pressButton,
  test,
  updateRecord,
} from './support';
import { revokeOtherSessions } from './support/sessionSteps';

const openContactForm = async (page, { name }) => {
  await page.getByRole('tab', { name: 'Contacts' }).click();
  await page.getByRole('button', { name }).click();
  await pressButton(page, 'Edit contact');
};

const editContactOffline = async ({ page, device }, contact, valuesByLabel) => {
  await openContactForm(page, contact);
  await device.setOffline(true);
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await page.getByRole('textbox', { name: label, exact: true }).fill(value);
  }
  await pressButton(page, 'Save');
};

test('a pending change can be discarded from the banner', async ({
  api,
  device,
  page,
}) => {
  const contact = await createContact(api);
  await device.signIn();
  await editContactOffline({ page, device }, contact, {
    Name: 'Birch Court Ltd',
  });

  await pressButton(page, 'View');
  await expect(page.getByText('Contact · Birch Court Ltd')).toBeVisible();
  await pressButton(page, 'Discard this change');
  await pressButton(page, 'Discard change');

  await expect(page.getByText('Nothing is waiting')).toBeVisible();
});

test('a conflict is resolved field by field', async ({ api, device, page }) => {
  const contact = await createContact(api);
  const contactPath = `/contacts/${contact.id}`;
  await device.signIn();
  await editContactOffline({ page, device }, contact, {
    Name: 'Birch Court Ltd',
    Phone: '030 111',
  });
  await updateRecord(api, contactPath, {
    name: 'Birch Court GmbH',
    phone: '030 222',
  });
  await pressButton(page, 'View');
  await device.setOffline(false);

  await pressButton(page, 'Compare versions');
  await page
    .getByRole('radio', { name: 'This phone: Birch Court Ltd' })
    .click();
  await page.getByRole('radio', { name: 'Other device: 030 222' }).click();
  await pressButton(page, 'Keep chosen');

  await expect
    .poll(() => api.get(contactPath))
    .toMatchObject({ name: 'Birch Court Ltd', phone: '030 222' });
});

test('a rejected finalize shows the reason and leads back to the draft', async ({
  api,
  device,
  page,
}) => {
  const draft = await createDocument(api, { date: getRelativeDate(-2) });
  await device.signIn();
  await page.getByRole('tab', { name: 'Documents' }).click();
  await page.getByRole('button', { name: /^Birch Court Flats/ }).click();
  await device.setOffline(true);
  await page.getByRole('button', { name: 'Finalize' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Finalize/ })
    .click();
  await updateRecord(api, '/company', { lockDate: draft.date });
  await expect(page.getByText('Pending number').last()).toBeVisible();
  await device.restartApp();
  await device.setOffline(false);

  await pressButton(page, 'Sync: 1 change needs your attention');
  await expect(page.getByText(/locked|closed/)).toBeVisible();
  await pressButton(page, 'Edit');

  await expect(
    page.getByRole('button', { name: 'Finalize', exact: true }),
  ).toBeVisible();
});

test('a change that the server keeps failing is shown', async ({
  api,
  device,
  page,
}) => {
  const contact = await createContact(api);
  await device.signIn();
  await page.route(`**/contacts/${contact.id}`, route =>
    route.fulfill({ status: 500 }),
  );
  await editContactOffline({ page, device }, contact, { Phone: '030 111' });

  await device.setOffline(false);

  await expect(
    page.getByText('The server has trouble with this change.'),
  ).toBeVisible();
});

test('a failed storage write is shown and keeps the input', async ({
  api,
  device,
  page,
}) => {
  const contact = await createContact(api);
  await device.signIn();
  await openContactForm(page, contact);
  const phoneField = page.getByRole('textbox', { name: 'Phone', exact: true });
  await phoneField.fill('030 111');
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('storage is full', 'QuotaExceededError');
    };
  });

  await pressButton(page, 'Save');

  await expect(page.getByRole('alert')).toContainText('Free up some storage');
  await expect(phoneField).toHaveValue('030 111');
});

test('the first sync shows its progress and resumes after a restart', async ({
  api,
  device,
  page,
}) => {
  await createProduct(api);
  // Shortens the first page, and leaves the request for the second unanswered.
  await page.route('**/sync/changes?*', async route => {
    const url = new URL(route.request().url());
    if (!url.searchParams.has('cursor')) {
      url.searchParams.set('limit', '20');
      await route.continue({ url: url.href });
    }
  });
  await device.signIn();
  await expect(page.getByText(/Downloading your data · \d+%/)).toBeVisible();

  await device.setOffline(true);
  await page.unrouteAll();
  await device.restartApp();
  await page.getByRole('tab', { name: 'Catalog' }).click();
  const nextPull = page.waitForRequest(/\/sync\/changes/);
  await device.setOffline(false);

  expect((await nextPull).url()).toContain('cursor=');
  await expect(page.getByText('Wall paint')).toBeVisible();
});

test('Settings signs out another device', async ({ api, device, page }) => {
  await device.signIn();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Signed-in devices' }).click();

  await pressButton(page, 'Sign out');
  await pressButton(page, 'Sign out device');

  await expect(page.getByText('No other device is signed in.')).toBeVisible();
  expect((await api.sendRequest('GET', '/company')).status).toBe(401);
});

test('a revoked session keeps its work until the next sign-in', async ({
  account,
  api,
  device,
  inbox,
  page,
}) => {
  const contact = await createContact(api);
  await device.signIn();
  await editContactOffline({ page, device }, contact, { Phone: '030 111' });
  await revokeOtherSessions(api);
  await device.setOffline(false);
  await expect(page.getByText('You were signed out.')).toBeVisible();

  const earlierIds = (await inbox.listMails(account.email)).map(({ id }) => id);
  await pressButton(page, 'Send code');
  const mail = await inbox.waitForMail(
    account.email,
    ({ id }) => !earlierIds.includes(id),
  );
  await page
    .getByRole('textbox', { name: /code/i })
    .fill(parseSignInCode(mail));

  await expect
    .poll(() => api.get(`/contacts/${contact.id}`))
    .toMatchObject({ phone: '030 111' });
});
