import { createFormat } from '../../../context/FormatContext';
import {
  resolveConflict,
  retryMutation,
} from '../../../features/outbox/outboxThunks';
import { storeConfirmedRecords } from '../../../features/records/confirmedRecordThunks';
import { deleteRecord } from '../../../features/records/recordsThunks';
import { formatFieldValue } from '../../../features/sync/fieldDescriptions';
import { createId } from '../../../utils/ids';
import { CONTACT, createClient } from './syncHelpers';

const PAINT = { productId: createId(), price: '10' };
const TAPE = { productId: createId(), price: '2' };
const PRICE_LIST = { id: createId(), name: 'Trade', entries: [PAINT, TAPE] };
const BILL = { id: createId(), description: 'Paint', payments: [] };
const NOTE = { id: createId(), text: 'Ring twice' };
const SITE = { id: createId(), name: 'Mill Lane', photoUrls: [] };
const MEASUREMENT = {
  id: createId(),
  dims: { width: '5', height: '3' },
  deductions: '0',
  result: '15',
};

let client;
let server;

const resolveFirstConflict = async choices => {
  await client.dispatch(
    resolveConflict({ mutationId: client.getOutbox()[0].id, choices }),
  );
  await client.synchronize();
};

beforeEach(async () => {
  client = await createClient({
    records: {
      bill: [BILL],
      contact: [CONTACT],
      measurement: [MEASUREMENT],
      note: [NOTE],
      priceList: [PRICE_LIST],
      site: [SITE],
    },
  });
  server = client.server;
});

describe('a list that two devices edited', () => {
  const editEntries = async (localEntries, serverEntries) => {
    await client.saveRecord('priceList', PRICE_LIST.id, {
      entries: localEntries,
    });
    server.updateRecord('priceList', PRICE_LIST.id, { entries: serverEntries });
    await client.synchronize();
  };

  it('keeps the changes to different items', async () => {
    await editEntries([{ ...PAINT, price: '11' }, TAPE], [PAINT]);

    expect(server.getRecord(PRICE_LIST.id).entries).toEqual([
      { ...PAINT, price: '11' },
    ]);
  });

  it.each([
    ['local', '11'],
    ['server', '12'],
  ])(
    'applies the choice "%s" to the conflicting item only',
    async (choice, price) => {
      await editEntries(
        [{ ...PAINT, price: '11' }, TAPE],
        [
          { ...PAINT, price: '12' },
          { ...TAPE, price: '3' },
        ],
      );

      await resolveFirstConflict({ [`entries/${PAINT.productId}`]: choice });

      expect(server.getRecord(PRICE_LIST.id).entries).toEqual([
        { ...PAINT, price },
        { ...TAPE, price: '3' },
      ]);
    },
  );

  it('conflicts if one removed the item that the other changed', async () => {
    await editEntries([TAPE], [{ ...PAINT, price: '12' }, TAPE]);

    expect(client.getOutbox()[0].rejection.conflicts).toMatchObject([
      { localValue: null, serverValue: { price: '12' } },
    ]);
  });

  it('keeps the payments that both added to a bill', async () => {
    const payments = [{ id: createId() }, { id: createId() }];
    await client.saveRecord('bill', BILL.id, { payments: [payments[0]] });
    server.updateRecord('bill', BILL.id, { payments: [payments[1]] });

    await client.synchronize();

    expect(server.getRecord(BILL.id).payments).toEqual(payments);
  });
});

it.each([
  ['local', { dims: { width: '6' }, deductions: '0', result: '18' }],
  ['server', { dims: { width: '5' }, deductions: '2', result: '13' }],
])(
  "keeps a measurement's figures together on the choice %s",
  async (choice, expected) => {
    await client.saveRecord('measurement', MEASUREMENT.id, {
      dims: { width: '6', height: '3' },
      result: '18',
    });
    server.updateRecord('measurement', MEASUREMENT.id, {
      deductions: '2',
      result: '13',
    });
    await client.synchronize();

    await resolveFirstConflict({ figures: choice });

    expect(server.getRecord(MEASUREMENT.id)).toMatchObject(expected);
  },
);

it("asks before deleting a record whose local edit hid another device's", async () => {
  await client.saveRecord('note', NOTE.id, { text: 'Knock' });
  server.updateRecord('note', NOTE.id, { text: 'Gate code 4711' });
  await client.synchronize();

  await client.dispatch(deleteRecord({ entityType: 'note', id: NOTE.id }));
  await client.synchronize();

  expect(client.getOutbox()[0].rejection.code).toBe('review_required');
});

it('still asks if the record was edited again after the pull', async () => {
  await client.saveRecord('note', NOTE.id, { text: 'Knock' });
  server.updateRecord('note', NOTE.id, { text: 'Gate code 4711' });
  await client.synchronize();
  await client.saveRecord('note', NOTE.id, { text: 'Knock twice' });

  await client.dispatch(deleteRecord({ entityType: 'note', id: NOTE.id }));
  await client.synchronize();

  expect(client.getOutbox()[0].rejection.code).toBe('review_required');
});

describe('work on a record that another device deleted', () => {
  const restoreAfterEdit = async (entityType, { id }, changes) => {
    await client.saveRecord(entityType, id, changes);
    server.setRecord(entityType, id, null);
    await client.synchronize();
    await client.dispatch(retryMutation(client.getOutbox()[0].id));
    await client.synchronize();
  };

  it('restores a soft-deleted record under its ID', async () => {
    await restoreAfterEdit('contact', CONTACT, { phone: '222' });

    expect(server.getRecord(CONTACT.id)).toMatchObject({
      name: CONTACT.name,
      phone: '222',
    });
  });

  it('restores any other record as a new one', async () => {
    await restoreAfterEdit('note', NOTE, { text: 'Knock' });

    expect(server.getRecord(NOTE.id)).toBeNull();
    expect(server.listRecords('note')).toMatchObject([{ text: 'Knock' }]);
  });

  it('sends the photos of a site', async () => {
    await client.enqueueCommand('changeSitePhotos', SITE.id, {
      added: ['/media/1'],
      removed: [],
    });
    await client.dispatch(
      storeConfirmedRecords([
        { entityType: 'site', id: SITE.id, record: null },
      ]),
    );

    await client.synchronize();

    expect(client.getWriteRequests()).toMatchObject([
      { route: `post /sites/${SITE.id}/photos` },
    ]);
  });
});

it.each([
  ['contact', 'roles', ['customer', 'supplier'], 'Customer\nSupplier'],
  ['contact', 'paymentTermDays', 0, '0 days'],
  ['contact', 'attributes', { Gate: '4711' }, 'Gate: 4711'],
  ['document', 'contactId', CONTACT.id, 'Anna Berg'],
  ['document', 'dueDate', '2027-03-01', '1 Mar 2027'],
  ['document', 'fixedPrice', null, ''],
  ['product', 'sellPrice', '1234.5', '€1,234.50'],
  ['bill', 'lines', [{ net: '200', vat: '38' }], '€200.00 + €38.00 VAT'],
  ['site', 'pin', { lat: null, lng: null }, ''],
])('formats %s.%s for the user', (entityType, field, value, expected) => {
  const context = { format: createFormat(), getRecord: client.getRecord };

  expect(formatFieldValue({ entityType, field, value }, context)).toBe(
    expected,
  );
});
