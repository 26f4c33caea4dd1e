import { selectSyncState } from '../../../features/records/recordsSelectors';
import {
  deleteRecord,
  discardMutation,
  retryMutation,
} from '../../../features/records/recordsThunks';
import { createId } from '../../../utils/ids';
import { buildProblem } from '../../utils/fakeServer';
import {
  CONTACT,
  createClient,
  DRAFT,
  dropPulls,
  dropRequest,
  failWrite,
  loseWriteResponses,
  rejectAsInvalid,
} from './syncHelpers';

const PUT_CONTACT = `put /contacts/${CONTACT.id}`;

let client;
beforeEach(async () => {
  client = await createClient();
  await client.saveRecord('contact', CONTACT.id, { phone: '222' });
});

describe('an unanswered request', () => {
  it('is repeated unchanged after another edit and a restart', async () => {
    await client.synchronize(dropRequest);
    await client.saveRecord('contact', CONTACT.id, { phone: '333' });

    await (await client.restart()).synchronize();

    const [first, repeated, next] = client.getWriteRequests();
    expect(repeated).toEqual(first);
    expect(next.data).toMatchObject({ phone: '333', version: 2 });
  });

  it('is applied once when its response is lost', async () => {
    await client.synchronize(loseWriteResponses);
    await client.synchronize();

    expect(client.getRecord('contact', CONTACT.id)).toMatchObject({
      phone: '222',
      version: 2,
    });
    expect(client.getOutbox()).toEqual([]);
  });

  it('does not overwrite a newer pulled record with its late response', async () => {
    await client.synchronize(loseWriteResponses);
    client.server.updateRecord('contact', CONTACT.id, { name: 'Anna Lind' });
    await client.synchronize(loseWriteResponses);

    await client.synchronize(dropPulls);

    expect(client.getRecord('contact', CONTACT.id)).toMatchObject({
      name: 'Anna Lind',
      version: 3,
    });
  });

  it('does not restore a deleted record with its late response', async () => {
    await client.synchronize(loseWriteResponses);
    client.server.setRecord('contact', CONTACT.id, null);
    await client.synchronize(loseWriteResponses);

    await client.synchronize();

    expect(client.getRecords('contact')).toEqual([]);
  });

  it('cannot be discarded', async () => {
    await client.synchronize(dropRequest);

    await expect(
      client.dispatch(discardMutation(client.getOutbox()[0].id)),
    ).rejects.toMatchObject({ code: 'mutation_sent' });
  });
});

it('sends nothing that could not be stored first', async () => {
  client.device.storage.beforeWrite = failWrite;

  await client.synchronize();

  expect(client.getWriteRequests()).toEqual([]);
});

it.each([408, 429, 500, 503])(
  'keeps a mutation pending after status %i',
  async status => {
    client.server.on(PUT_CONTACT, () => buildProblem(status, 'unavailable'));

    await client.synchronize();

    expect(client.select(selectSyncState, CONTACT.id)).toBe('pending');
  },
);

describe('a rejected mutation', () => {
  beforeEach(async () => {
    client.server.on(PUT_CONTACT, rejectAsInvalid);
    await client.synchronize();
    client.server.off(PUT_CONTACT);
  });

  it('keeps the edit and the reason', () => {
    expect(client.getRecord('contact', CONTACT.id).phone).toBe('222');
    expect(client.getOutbox()[0].rejection).toEqual({
      code: 'validation_failed',
      message: 'Check the name.',
      fieldErrors: { name: 'Too long.' },
    });
  });

  it('lets unrelated mutations pass', async () => {
    await client.saveRecord('document', DRAFT.id, { subject: 'Hall' });
    await client.synchronize();

    expect(client.select(selectSyncState, DRAFT.id)).toBe('synced');
  });

  it('blocks references to its record, transitively', async () => {
    const orderId = createId();
    await client.saveRecord('document', DRAFT.id, { contactId: CONTACT.id });
    await client.saveRecord('document', orderId, {
      sourceDocId: DRAFT.id,
      positions: [],
    });

    await client.synchronize();

    expect(client.getOutbox().map(({ recordId }) => recordId)).toEqual([
      CONTACT.id,
      DRAFT.id,
      orderId,
    ]);
  });

  it('is repaired by the next edit, after what that edit refers to', async () => {
    const siteId = createId();
    await client.saveRecord('document', DRAFT.id, { contactId: CONTACT.id });
    await client.saveRecord('site', siteId, { name: 'Mill Lane' });
    await client.saveRecord('contact', CONTACT.id, { attributes: { siteId } });

    await client.synchronize();

    expect(
      client
        .getWriteRequests()
        .slice(1)
        .map(({ data }) => data),
    ).toMatchObject([
      { id: siteId },
      { id: CONTACT.id, phone: '222', attributes: { siteId } },
      { id: DRAFT.id },
    ]);
  });

  it('is retried under a new key', async () => {
    await client.dispatch(retryMutation(client.getOutbox()[0].id));
    await client.synchronize();

    const keys = client
      .getWriteRequests()
      .map(({ headers }) => headers['Idempotency-Key']);
    expect(new Set(keys).size).toBe(2);
  });

  it('is cancelled by deleting the record', async () => {
    await client.dispatch(
      deleteRecord({ entityType: 'contact', id: CONTACT.id }),
    );
    await client.synchronize();

    expect(client.server.getRecord(CONTACT.id)).toBeNull();
  });
});
