import { readFile } from 'node:fs/promises';
import { createInboxClient } from '../dev/api/inboxClient';
import { createTestStack } from '../dev/services/testStack';
import {
  test as baseTest,
  createContact,
  createDocument,
  expect,
} from './support';
import { HeadlessApp } from './support/HeadlessApp';
import { expectConsistentLedger } from './support/ledgerChecks';

const DRAFT_COUNT = 30;

/** These tests start and kill servers, so they share a stack of their own. */
const test = baseTest.extend({
  stack: [
    async ({}, use) => {
      const stack = await createTestStack();
      await use(stack);
      await stack.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  server: async ({ stack }, use, testInfo) =>
    use(
      await stack.startServer({ logPath: testInfo.outputPath('server.log') }),
    ),
  apiUrl: ({ server }, use) => use(server.url),
  inbox: ({ stack }, use) => use(createInboxClient(stack.inboxUrl)),

  /** Starts an app that synchronizes automatically with the server at `apiUrl`. */
  startApp: async ({ account, inbox }, use) => {
    const stopFunctions = [];
    await use(async apiUrl => {
      const app = new HeadlessApp({ apiUrl });
      await app.signIn({ email: account.email, inbox });
      stopFunctions.push(app.startAutomaticSync());
      return app;
    });
    stopFunctions.forEach(stop => stop());
  },
});

test.describe.configure({ mode: 'default' });

const waitForPhone = (app, contact, phone) =>
  expect
    .poll(() => app.loadRecord('contact', contact.id))
    .toMatchObject({ phone });

/**
 * An idle app pulls only when its socket announces a revision. The pull at its
 * start may bring the first change, but not the second.
 */
const expectLiveUpdates = async ({ writer, reader, contact }) => {
  for (const phone of ['030 1', '030 2']) {
    await writer.saveRecord('contact', contact.id, { phone });
    await waitForPhone(reader, contact, phone);
  }
  await expect
    .poll(() => reader.announcedRevisions)
    .toContain(Number(reader.getCursor()));
};

test('a second app receives a change through its socket', async ({
  api,
  apiUrl,
  startApp,
}) => {
  const contact = await createContact(api);
  const writer = await startApp(apiUrl);
  const reader = await startApp(apiUrl);

  await expectLiveUpdates({ writer, reader, contact });
});

test('an app on a second instance receives a change through its socket', async ({
  api,
  apiUrl,
  stack,
  startApp,
}) => {
  const contact = await createContact(api);
  const writer = await startApp(apiUrl);
  const reader = await startApp((await stack.startServer()).url);

  await expectLiveUpdates({ writer, reader, contact });
});

test('an app reconnects to a restarted server', async ({
  api,
  server,
  stack,
  startApp,
}) => {
  const app = await startApp(server.url);

  await server.stop('SIGKILL');
  await stack.startServer({ port: server.port });

  await waitForPhone(
    app,
    await createContact(api, { phone: '030 1' }),
    '030 1',
  );
});

test('the server log contains no token', async ({
  api,
  server,
  startApp,
}, testInfo) => {
  const app = await startApp(server.url);
  await waitForPhone(
    app,
    await createContact(api, { phone: '030 1' }),
    '030 1',
  );

  await server.stop();

  const log = await readFile(testInfo.outputPath('server.log'), 'utf8');
  const [tokenHeader] = api.token.split('.');
  expect(log).toContain('/sync/');
  expect(log).not.toContain(tokenHeader);
});

test('killing the server during finalizes leaves no gap and posts each once', async ({
  api,
  server,
  stack,
}) => {
  const { id: contactId } = await createContact(api);
  const drafts = await Promise.all(
    Array.from({ length: DRAFT_COUNT }, () =>
      createDocument(api, { contactId }),
    ),
  );
  const finalizeDraft = ({ id, version }) =>
    api.sendRequest(
      'POST',
      `/documents/${id}/finalize`,
      { version },
      { 'Idempotency-Key': id },
    );

  const requests = drafts.map(finalizeDraft);
  await Promise.any(requests);
  await server.stop('SIGKILL');
  await Promise.allSettled(requests);
  await stack.startServer({ port: server.port });
  const responses = await Promise.all(drafts.map(finalizeDraft));

  expect(responses.map(({ status }) => status)).toEqual(drafts.map(() => 200));
  expect(await expectConsistentLedger(api)).toHaveLength(DRAFT_COUNT);
});
