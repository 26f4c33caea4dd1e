import { randomUUID } from 'node:crypto';
import { test as baseTest, expect } from '@playwright/test';
import { setUpCompany } from '../../dev/api/builders';
import { createInboxClient } from '../../dev/api/inboxClient';
import { createSession } from '../../dev/api/signIn';
import { seedDemoCompany } from '../../dev/demo/seedDemoCompany';
import { collectConsoleProblems } from './consoleProblems';
import { Device } from './Device';

/** Returns an address that no other test uses. */
export const createEmailAddress = () =>
  `user-${randomUUID().slice(0, 8)}@example.com`;

export const test = baseTest.extend({
  baseURL: ({}, use) => use(process.env.E2E_PREVIEW_URL),
  apiUrl: ({}, use) => use(process.env.E2E_API_URL),
  inbox: ({}, use) => use(createInboxClient(process.env.E2E_INBOX_URL)),

  /** Creates an account with a set-up company: `{api, email, companyId}`. */
  createAccount: ({ apiUrl, inbox }, use) =>
    use(async companyOverrides => {
      const email = createEmailAddress();
      const { api, companyId } = await createSession({ apiUrl, inbox, email });
      await setUpCompany(api, { email, ...companyOverrides });
      return { api, email, companyId };
    }),

  /** Lazy, so that a test that starts signed out creates no account. */
  getDefaultAccount: ({ createAccount }, use) => {
    let account;
    return use(() => (account ??= createAccount()));
  },

  account: async ({ getDefaultAccount }, use) => use(await getDefaultAccount()),
  api: ({ account }, use) => use(account.api),

  /** Fills the account with the demo company, and holds its records by key. */
  demo: async ({ api }, use) => use(await seedDemoCompany(api)),

  /** Fails the test unless it is empty at the end. */
  consoleProblems: async ({}, use) => {
    const problems = [];
    await use(problems);
    expect(problems, 'console errors and warnings').toEqual([]);
  },

  context: ({ context, consoleProblems }, use) => {
    collectConsoleProblems(context, consoleProblems);
    return use(context);
  },

  /** The device that shows `page`. */
  device: ({ page, apiUrl, inbox, getDefaultAccount }, use) =>
    use(new Device({ page, apiUrl, inbox, getDefaultAccount })),

  /** Creates another device, with its own storage and `page`. */
  createDevice: async (
    { browser, consoleProblems, apiUrl, inbox, getDefaultAccount },
    use,
  ) => {
    const contexts = [];
    await use(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      collectConsoleProblems(context, consoleProblems);
      const page = await context.newPage();
      return new Device({ page, apiUrl, inbox, getDefaultAccount });
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});
