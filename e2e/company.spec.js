import {
  createEmailAddress,
  createFinalDocument,
  createSession,
  expect,
  fillField,
  pressButton,
  test,
} from './support';

const continueToStep = async (page, title) => {
  await pressButton(page, 'Continue');
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
};

test.describe('Company Setup', () => {
  /** Signs in a new account, completes the first step and returns the account's API client. */
  const startSetup = async ({ page, device }, country) => {
    const { apiUrl, inbox } = device;
    const account = await createSession({
      apiUrl,
      inbox,
      email: createEmailAddress(),
    });
    await device.signIn(account);
    await fillField(page, 'Company name', 'Ridge Roofing');
    await pressButton(page, /^Country/);
    await page
      .getByRole('dialog')
      .getByRole('button', { name: country })
      .click();
    await continueToStep(page, 'Your address');
    return account.api;
  };

  test('stores every step on the server', async ({ page, device }) => {
    const api = await startSetup({ page, device }, 'United Kingdom');

    await fillField(page, 'City', 'Leeds');
    await continueToStep(page, 'Tax and currency');
    await fillField(page, 'VAT number', 'GB123456789');
    await continueToStep(page, 'Getting paid');
    await fillField(page, 'Sort code', '12-34-56');
    await continueToStep(page, 'Your documents');
    await continueToStep(page, 'Bookkeeping');
    await pressButton(page, 'Finish');

    await expect(
      page.getByRole('heading', { name: 'Ridge Roofing' }),
    ).toBeVisible();
    await expect
      .poll(() => api.get('/company'))
      .toMatchObject({
        name: 'Ridge Roofing',
        address: { city: 'Leeds', country: 'GB' },
        taxId: 'GB123456789',
        bankCode: '12-34-56',
        chartTemplate: 'general',
      });
  });

  test('finishing early keeps the typed values and the country defaults', async ({
    page,
    device,
  }) => {
    const api = await startSetup({ page, device }, 'Switzerland');

    await fillField(page, 'City', 'Bern');
    await pressButton(page, 'Finish later');

    await expect(
      page.getByRole('heading', { name: 'First steps' }),
    ).toBeVisible();
    await expect
      .poll(() => api.get('/company'))
      .toMatchObject({
        address: { city: 'Bern' },
        currency: 'CHF',
        defaultVat: ['8.1', '2.6', '0'],
        timeZone: 'Europe/Zurich',
      });
  });
});

test.describe('Settings', () => {
  const openSetting = async ({ page, device }, title) => {
    await device.signIn();
    await page.getByRole('tab', { name: 'Settings' }).click();
    await pressButton(page, title);
  };

  test('stores the small-business exemption', async ({ page, device, api }) => {
    await openSetting({ page, device }, /^Tax and currency/);

    await page.getByRole('switch', { name: 'I don’t charge VAT' }).click();
    await pressButton(page, /^Save$/);

    await expect
      .poll(() => api.get('/company'))
      .toMatchObject({ taxTreatment: 'exempt' });
  });

  test('the next invoice follows an edited number range', async ({
    page,
    device,
    api,
  }) => {
    await openSetting({ page, device }, /^Document numbers/);
    await pressButton(page, /^Invoice,/);
    await fillField(page, 'Prefix', 'RE-');
    await fillField(page, 'Next number', '250');

    await Promise.all([
      page.waitForResponse(/\/number-ranges\//),
      pressButton(page, /^Save$/),
    ]);

    expect((await createFinalDocument(api)).number).toBe('RE-0250');
  });

  test('rejects a number range that would repeat a number', async ({
    page,
    device,
    api,
  }) => {
    const invoice = await createFinalDocument(api);
    await openSetting({ page, device }, /^Document numbers/);
    await pressButton(page, /^Invoice,/);

    await fillField(page, 'Next number', '1');
    await pressButton(page, /^Save$/);

    await expect(
      page.getByText(`${invoice.number} is already used`),
    ).toBeVisible();
  });
});
