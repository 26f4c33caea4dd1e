import {
  createEmailAddress,
  expect,
  findSignInLink,
  parseSignInCode,
  test,
} from './support';

const MAX_ATTEMPT_COUNT = 5;

const requestCode = async (page, email) => {
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
};

const enterCode = (page, code) => page.getByLabel('Sign-in code').fill(code);

const enterIncorrectCode = async (page, mail) => {
  await enterCode(
    page,
    parseSignInCode(mail) === '000000' ? '111111' : '000000',
  );
  await expect(page.getByLabel('Sign-in code')).toBeEmpty();
};

test('a new user signs in by code and reaches Company Setup', async ({
  page,
  device,
  inbox,
}) => {
  const email = createEmailAddress();
  await device.launchApp();

  await requestCode(page, email);
  await enterCode(page, parseSignInCode(await inbox.waitForMail(email)));

  await expect(
    page.getByRole('heading', { name: 'Your company' }),
  ).toBeVisible();
});

test('the mailed link signs in the running app', async ({
  page,
  device,
  inbox,
}) => {
  const email = createEmailAddress();
  await device.launchApp();
  await requestCode(page, email);

  await device.openLink(findSignInLink(await inbox.waitForMail(email)));

  await expect(
    page.getByRole('heading', { name: 'Your company' }),
  ).toBeVisible();
});

test('an incorrect code is rejected with a message', async ({
  page,
  device,
  inbox,
}) => {
  const email = createEmailAddress();
  await device.launchApp();
  await requestCode(page, email);

  await enterIncorrectCode(page, await inbox.waitForMail(email));

  await expect(page.getByText('That code isn’t right')).toBeVisible();
});

test('a resent code works after too many attempts', async ({
  page,
  device,
  inbox,
}) => {
  const email = createEmailAddress();
  await device.launchApp();
  await requestCode(page, email);
  const firstMail = await inbox.waitForMail(email);
  for (let attempt = 0; attempt <= MAX_ATTEMPT_COUNT; attempt += 1) {
    await enterIncorrectCode(page, firstMail);
  }

  await page.getByRole('button', { name: 'Send a new code' }).click();
  await enterCode(
    page,
    parseSignInCode(
      await inbox.waitForMail(email, mail => mail.id !== firstMail.id),
    ),
  );

  await expect(
    page.getByRole('heading', { name: 'Your company' }),
  ).toBeVisible();
});

test('sign-in can be retried after the server was unreachable', async ({
  page,
  device,
}) => {
  await device.launchApp();
  await device.setOffline(true);
  await requestCode(page, createEmailAddress());
  await expect(page.getByText('can’t reach the server')).toBeVisible();

  await device.setOffline(false);
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(
    page.getByRole('heading', { name: 'Check your e-mail' }),
  ).toBeVisible();
});

test('signing out revokes the session', async ({ page, device }) => {
  await device.signIn();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  const revocation = page.waitForResponse(/\/auth\/sign-out/);

  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();

  expect((await revocation).status()).toBe(204);
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
});

test('signing out warns of pending changes', async ({ page, device }) => {
  await device.signIn();
  await device.setOffline(true);
  await page.getByRole('button', { name: 'New contact' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Oakwood School');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('heading', { name: 'Oakwood School' }).waitFor();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();

  await expect(
    page.getByRole('dialog', { name: '1 change not sent yet' }),
  ).toBeVisible();
});
