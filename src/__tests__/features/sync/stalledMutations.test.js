import { discardMutation } from '../../../features/outbox/outboxThunks';
import {
  selectSyncError,
  selectSyncSummary,
} from '../../../features/sync/syncSelectors';
import { buildProblem } from '../../utils/fakeServer';
import { CONTACT, createClient, DRAFT } from './syncHelpers';

const PUT_CONTACT = `put /contacts/${CONTACT.id}`;
const failRequest = () => buildProblem(500, 'internal');

let client;

const synchronizeThreeTimes = async transport => {
  await client.synchronize(transport);
  await client.synchronize(transport);
  await client.synchronize(transport);
};

beforeEach(async () => {
  client = await createClient();
  client.server.on(PUT_CONTACT, failRequest);
  await client.saveRecord('contact', CONTACT.id, { phone: '222' });
});

it('reports a mutation whose request keeps failing', async () => {
  await synchronizeThreeTimes();

  expect(client.select(selectSyncSummary).failedCount).toBe(1);
});

it('reports no mutation while the whole server fails', async () => {
  await synchronizeThreeTimes(failRequest);

  expect(client.select(selectSyncSummary).failedCount).toBe(0);
});

it('sends independent mutations past it', async () => {
  await client.saveRecord('document', DRAFT.id, { subject: 'Hall' });

  await synchronizeThreeTimes();

  expect(client.server.getRecord(DRAFT.id).subject).toBe('Hall');
});

it('holds back mutations that name its record', async () => {
  await client.saveRecord('document', DRAFT.id, { contactId: CONTACT.id });

  await synchronizeThreeTimes();

  expect(client.server.getRecord(DRAFT.id).contactId).toBeUndefined();
});

it('fails the cycle, so that another is scheduled', async () => {
  await synchronizeThreeTimes();

  expect(client.select(selectSyncError).status).toBe(500);
});

it('repeats it under one key until it succeeds', async () => {
  await synchronizeThreeTimes();
  client.server.off(PUT_CONTACT);

  await client.synchronize();

  const keys = client
    .getWriteRequests()
    .map(({ headers }) => headers['Idempotency-Key']);
  expect(new Set(keys).size).toBe(1);
  expect(client.getOutbox()).toEqual([]);
});

it('lets the user discard it', async () => {
  await synchronizeThreeTimes();

  await client.dispatch(discardMutation(client.getOutbox()[0].id));

  expect(client.getRecord('contact', CONTACT.id).phone).toBe('111');
});
