import {
  selectDocumentPositions,
  selectSyncState,
} from '../../../features/records/recordsSelectors';
import {
  deleteRecord,
  loadCollection,
  loadDocumentPositions,
} from '../../../features/records/recordsThunks';
import { createId } from '../../../utils/ids';
import {
  CONTACT,
  createClient,
  DRAFT,
  dropPulls,
  failWrite,
  POSITION,
} from './syncHelpers';

let client;
beforeEach(async () => {
  client = await createClient();
});

describe('saveRecord', () => {
  it('shows the edit as pending', async () => {
    await client.saveRecord('contact', CONTACT.id, { phone: '222' });

    expect(client.getRecords('contact')).toMatchObject([
      { name: 'Anna Berg', phone: '222' },
    ]);
    expect(client.select(selectSyncState, CONTACT.id)).toBe('pending');
  });

  it('keeps the edit across a restart', async () => {
    await client.saveRecord('contact', CONTACT.id, { phone: '222' });

    const restarted = await client.restart();
    await restarted.dispatch(loadCollection('contact'));

    expect(restarted.getRecords('contact')).toMatchObject([{ phone: '222' }]);
  });

  it('rejects and shows nothing when storage fails', async () => {
    client.device.storage.beforeWrite = failWrite;

    await expect(
      client.saveRecord('contact', CONTACT.id, { phone: '222' }),
    ).rejects.toMatchObject({ code: 'storage_failed' });
    expect(client.getRecord('contact', CONTACT.id).phone).toBe('111');
  });

  it('patches only the fields that changed', async () => {
    await client.saveRecord('contact', CONTACT.id, {
      ...CONTACT,
      phone: '222',
    });

    expect(client.getOutbox()[0].changes).toEqual({ phone: '222' });
  });

  it('coalesces concurrent saves of one record', async () => {
    await Promise.all([
      client.saveRecord('contact', CONTACT.id, { phone: '222' }),
      client.saveRecord('contact', CONTACT.id, { name: 'Anna Lind' }),
    ]);

    expect(client.getOutbox()).toMatchObject([
      { changes: { phone: '222', name: 'Anna Lind' } },
    ]);
  });

  it('does not coalesce past another mutation', async () => {
    await client.saveRecord('contact', CONTACT.id, { phone: '222' });
    await client.saveRecord('document', DRAFT.id, { subject: 'Hall' });
    await client.saveRecord('contact', CONTACT.id, { phone: '333' });

    expect(client.getOutbox().map(({ recordId }) => recordId)).toEqual([
      CONTACT.id,
      DRAFT.id,
      CONTACT.id,
    ]);
  });

  it('drops a patch that was reverted', async () => {
    await client.saveRecord('contact', CONTACT.id, { phone: '222' });
    await client.saveRecord('contact', CONTACT.id, { phone: '111' });

    expect(client.getOutbox()).toEqual([]);
  });

  it('keeps the identity of other collections', async () => {
    await client.saveRecord('contact', CONTACT.id, { phone: '222' });
    const contacts = client.getRecords('contact');

    await client.saveRecord('document', DRAFT.id, { subject: 'Hall' });

    expect(client.getRecords('contact')).toBe(contacts);
  });

  it('patches a record whose collection is not loaded', async () => {
    const restarted = await client.restart();

    await restarted.saveRecord('contact', CONTACT.id, { phone: '222' });
    await restarted.synchronize();

    expect(client.server.getRecord(CONTACT.id)).toMatchObject({
      name: 'Anna Berg',
      phone: '222',
      version: 2,
    });
  });
});

describe('deleteRecord', () => {
  it('hides the record before it is sent', async () => {
    await client.dispatch(
      deleteRecord({ entityType: 'contact', id: CONTACT.id }),
    );

    expect(client.getRecords('contact')).toEqual([]);
  });

  it('deletes the record on the server', async () => {
    await client.dispatch(
      deleteRecord({ entityType: 'contact', id: CONTACT.id }),
    );
    await client.synchronize();

    expect(client.server.listRecords('contact')).toEqual([]);
    expect(client.getOutbox()).toEqual([]);
  });

  it('keeps the record hidden between the response and the next pull', async () => {
    await client.dispatch(
      deleteRecord({ entityType: 'contact', id: CONTACT.id }),
    );
    await client.synchronize(dropPulls);

    expect(client.getRecords('contact')).toEqual([]);
  });

  it('cancels a creation that was never sent', async () => {
    const id = createId();
    await client.saveRecord('contact', id, { name: 'Typo' });

    await client.dispatch(deleteRecord({ entityType: 'contact', id }));

    expect(client.getOutbox()).toEqual([]);
  });
});

describe('positions', () => {
  it('stay in storage when the collection loads', async () => {
    const restarted = await client.restart();
    await restarted.dispatch(loadCollection('document'));

    expect(restarted.getRecord('document', DRAFT.id)).not.toHaveProperty(
      'positions',
    );
    expect(restarted.select(selectDocumentPositions, DRAFT.id)).toBeUndefined();
  });

  it('are sent with an edit of another field', async () => {
    await client.saveRecord('document', DRAFT.id, { subject: 'Hall' });
    await client.synchronize();

    expect(client.getWriteRequests()[0].data.positions).toEqual([POSITION]);
  });

  it('keep their identity when a pull adds another', async () => {
    const [position] = await client.dispatch(loadDocumentPositions(DRAFT.id));
    client.server.updateRecord('document', DRAFT.id, {
      positions: [POSITION, { ...POSITION, id: createId() }],
    });

    await client.synchronize();

    const positions = client.select(selectDocumentPositions, DRAFT.id);
    expect(positions).toHaveLength(2);
    expect(positions[0]).toBe(position);
  });
});
