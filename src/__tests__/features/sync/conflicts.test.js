import {
  deleteRecord,
  resolveConflict,
} from '../../../features/records/recordsThunks';
import {
  CONTACT,
  createClient,
  DRAFT,
  dropRequest,
  FINAL_FIELDS,
  POSITION,
} from './syncHelpers';

let client;
beforeEach(async () => {
  client = await createClient();
});

it('merges edits of different fields', async () => {
  await client.saveRecord('contact', CONTACT.id, { phone: '222' });
  client.server.updateRecord('contact', CONTACT.id, { name: 'Anna Lind' });

  await client.synchronize();

  expect(client.server.getRecord(CONTACT.id)).toMatchObject({
    name: 'Anna Lind',
    phone: '222',
  });
});

it("does not mistake the server's spelling of its own edit for a conflict", async () => {
  client.server.on(`put /contacts/${CONTACT.id}`, (request, handleByDefault) =>
    handleByDefault({
      ...request,
      data: { ...request.data, phone: request.data.phone.trim() },
    }),
  );
  await client.saveRecord('contact', CONTACT.id, { phone: '222 ' });
  await client.synchronize(dropRequest);
  await client.saveRecord('contact', CONTACT.id, { phone: '333' });

  await client.synchronize();

  expect(client.server.getRecord(CONTACT.id).phone).toBe('333');
});

it('asks before deleting a record that changed elsewhere', async () => {
  await client.dispatch(
    deleteRecord({ entityType: 'contact', id: CONTACT.id }),
  );
  client.server.updateRecord('contact', CONTACT.id, { phone: '333' });

  await client.synchronize();

  expect(client.getOutbox()[0].rejection.code).toBe('review_required');
  expect(client.getRecord('contact', CONTACT.id).phone).toBe('333');
});

it('keeps the edit of a record that was deleted elsewhere', async () => {
  await client.saveRecord('contact', CONTACT.id, { phone: '222' });
  client.server.setRecord('contact', CONTACT.id, null);

  await client.synchronize();

  expect(client.getOutbox()[0].rejection.code).toBe('not_found');
  expect(client.getRecord('contact', CONTACT.id)).toMatchObject({
    name: 'Anna Berg',
    phone: '222',
  });
});

it('refuses to patch a record whose deletion was pulled', async () => {
  client.server.setRecord('contact', CONTACT.id, null);
  await client.synchronize();

  await expect(
    client.saveRecord('contact', CONTACT.id, { phone: '222' }),
  ).rejects.toMatchObject({ code: 'not_found' });
});

describe('edits of the same field', () => {
  beforeEach(async () => {
    await client.saveRecord('contact', CONTACT.id, {
      phone: '222',
      name: 'Anna Lind',
    });
    client.server.updateRecord('contact', CONTACT.id, { phone: '333' });
    await client.synchronize();
  });

  it('are kept with both values', () => {
    expect(client.getOutbox()[0].rejection.conflicts).toEqual([
      { field: 'phone', localValue: '222', serverValue: '333' },
    ]);
  });

  it.each([
    ['local', '222'],
    ['server', '333'],
  ])(
    'resolve to the %s value, and the other fields are sent',
    async (choice, expectedPhone) => {
      await client.dispatch(
        resolveConflict({
          mutationId: client.getOutbox()[0].id,
          choices: { phone: choice },
        }),
      );
      await client.synchronize();

      expect(client.server.getRecord(CONTACT.id)).toMatchObject({
        name: 'Anna Lind',
        phone: expectedPhone,
      });
    },
  );
});

describe('a locally edited draft', () => {
  it.each([
    [
      'its positions changed',
      { ...DRAFT, version: 2, positions: [{ ...POSITION, qty: '30' }] },
    ],
    ['it was finalized', { ...DRAFT, version: 2, ...FINAL_FIELDS }],
    ['it was deleted', null],
  ])('is kept as a copy when %s elsewhere', async (_cause, serverRecord) => {
    await client.saveRecord('document', DRAFT.id, {
      positions: [{ ...POSITION, qty: '20' }],
    });
    await client.synchronize(dropRequest);
    await client.saveRecord('document', DRAFT.id, { subject: 'Hall' });
    client.server.setRecord('document', DRAFT.id, serverRecord);

    await client.synchronize();

    const [{ rejection }] = client.getOutbox();
    expect(client.server.getRecord(DRAFT.id)).toEqual(serverRecord);
    expect(client.server.getRecord(rejection.copyId)).toMatchObject({
      type: 'invoice',
      status: 'draft',
      subject: 'Hall',
      positions: [{ qty: '20' }],
    });
  });
});
