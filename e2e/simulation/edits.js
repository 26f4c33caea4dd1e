import { randomUUID } from 'node:crypto';
import { buildItem, getRelativeDate } from '../../dev/api/builders';
import { getParentId } from './EditLog';

// An edit takes `(simulation, app)`, and resolves to false if the app has no record to apply it to.

const TODAY = getRelativeDate(0);

/** For each entity type: the text fields that edits change, and the other fields of a new record. */
const RECORD_TYPES = {
  bill: {
    textFields: ['description', 'reference'],
    build: ({ contactId, siteId }) => ({
      contactId,
      siteId,
      date: TODAY,
      lines: [{ net: '200', vat: '38', vatRate: '19' }],
      payments: [],
    }),
  },
  contact: {
    textFields: ['name', 'phone'],
    build: () => ({ roles: ['customer', 'supplier'] }),
  },
  document: {
    textFields: ['subject', 'introText'],
    build: ({ contactId, siteId }) => ({
      contactId,
      siteId,
      type: 'invoice',
      status: 'draft',
      date: TODAY,
      positions: [buildItem({ parentId: null, sort: 0 })],
      grossTotal: '0',
      paidTotal: '0',
      creditedTotal: '0',
      writtenOffTotal: '0',
      feeTotal: '0',
    }),
  },
  measurement: {
    textFields: ['label'],
    build: ({ siteId }) => ({
      siteId,
      shape: 'rectangle',
      dims: { width: '5', height: '3' },
      result: '15',
      unit: 'm2',
    }),
  },
  note: {
    textFields: ['text'],
    build: ({ contactId }) => ({ targetType: 'contact', targetId: contactId }),
  },
  priceList: { textFields: ['name'], build: () => ({ entries: [] }) },
  product: {
    textFields: ['name', 'description'],
    build: () => ({ kind: 'material', sellPrice: '10' }),
  },
  sampleProject: { textFields: ['name'], build: () => ({ positions: [] }) },
  site: { textFields: ['name'], build: ({ contactId }) => ({ contactId }) },
  timeEntry: {
    textFields: ['activity', 'worker'],
    build: ({ siteId }) => ({
      siteId,
      date: TODAY,
      start: '08:00',
      end: '12:00',
    }),
  },
};
const ENTITY_TYPES = Object.keys(RECORD_TYPES);
const DELETED_TYPES = [
  'contact',
  'document',
  'measurement',
  'note',
  'sampleProject',
  'site',
  'timeEntry',
];

const isEditable = record => !record.finalizedAt && !record.isNumberPending;

const createRecord = async (simulation, app) => {
  const contact = await simulation.pickRecord(app, 'contact');
  const site = await simulation.pickRecord(app, 'site');
  const entityType = contact
    ? simulation.random.pickItem(ENTITY_TYPES)
    : 'contact';
  const { textFields, build } = RECORD_TYPES[entityType];
  const id = randomUUID();
  await app.saveRecord(entityType, id, {
    ...build({ contactId: contact?.id, siteId: site?.id ?? null }),
    ...Object.fromEntries(
      textFields.map(field => [field, simulation.editLog.createMarker()]),
    ),
  });
  simulation.addRecordId(entityType, id);
  return true;
};

/** Defines an edit of a random record that has one of `entityTypes` and matches `isMatch`. */
const defineEdit =
  ({ entityTypes, isMatch, apply }) =>
  async (simulation, app) => {
    const entityType = simulation.random.pickItem(entityTypes);
    const record = await simulation.pickRecord(app, entityType, isMatch);
    return (
      Boolean(record) &&
      (await apply({ simulation, app, entityType, record })) !== false
    );
  };

const changeText = defineEdit({
  entityTypes: ENTITY_TYPES,
  isMatch: isEditable,
  apply: ({ simulation: { editLog, random }, app, entityType, record }) => {
    const field = random.pickItem(RECORD_TYPES[entityType].textFields);
    editLog.releaseMarkers(record[field]);
    return app.saveRecord(entityType, record.id, {
      [field]: editLog.createMarker(),
    });
  },
});

const deleteRecord = defineEdit({
  entityTypes: DELETED_TYPES,
  isMatch: isEditable,
  apply: async ({ simulation: { editLog }, app, entityType, record }) => {
    const hasPayment = app
      .getOutbox()
      .some(
        ({ name, recordId }) =>
          name === 'recordPayment' && recordId === record.id,
      );
    if (hasPayment) {
      return false;
    }
    for (const childType of ['measurement', 'note']) {
      const records = await app.loadRecords(childType);
      editLog.allowHiding(
        records.filter(child => getParentId(child) === record.id),
      );
    }
    editLog.releaseMarkers(record);
    return app.deleteRecord(entityType, record.id);
  },
});

const addPosition = defineEdit({
  entityTypes: ['document'],
  isMatch: isEditable,
  apply: ({ simulation, app, record: { id, positions } }) => {
    const item = buildItem({
      parentId: null,
      sort: positions.length,
      text: simulation.editLog.createMarker(),
    });
    return app.saveRecord('document', id, { positions: [...positions, item] });
  },
});

const finalizeInvoice = defineEdit({
  entityTypes: ['document'],
  isMatch: isEditable,
  apply: ({ app, record }) => app.enqueueCommand('finalizeDocument', record.id),
});

const payInvoice = defineEdit({
  entityTypes: ['document'],
  isMatch: document => !isEditable(document),
  apply: ({ simulation, app, record }) => {
    const payment = {
      id: randomUUID(),
      documentId: record.id,
      amount: '1',
      method: 'bank',
    };
    simulation.invoicePaymentIds.push(payment.id);
    return app.enqueueCommand('recordPayment', record.id, payment);
  },
});

const payBill = defineEdit({
  entityTypes: ['bill'],
  apply: ({ simulation, app, record: { id, payments } }) => {
    const payment = {
      id: randomUUID(),
      date: TODAY,
      amount: '1',
      method: 'bank',
    };
    simulation.billPaymentIds.push(payment.id);
    return app.saveRecord('bill', id, { payments: [...payments, payment] });
  },
});

const addListPrice = defineEdit({
  entityTypes: ['priceList'],
  apply: async ({ simulation, app, record: { id, entries } }) => {
    const product = await simulation.pickRecord(app, 'product', other =>
      entries.every(entry => entry.productId !== other.id),
    );
    if (!product) {
      return false;
    }
    simulation.listPrices.push({ priceListId: id, productId: product.id });
    return app.saveRecord('priceList', id, {
      entries: [...entries, { productId: product.id, price: '9' }],
    });
  },
});

/** An edit that is listed more often is picked more often. */
export const EDITS = [
  ...Array(7).fill(changeText),
  ...Array(4).fill(createRecord),
  ...Array(3).fill(addPosition),
  addListPrice,
  deleteRecord,
  finalizeInvoice,
  payBill,
  payInvoice,
];
