import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import moment from 'moment';

/** The zone of this machine, so that "today" is the same day for builders, browser and server. */
const LOCAL_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Returns today plus dayOffset days as YYYY-MM-DD. */
export const getRelativeDate = dayOffset =>
  moment().add(dayOffset, 'days').format('YYYY-MM-DD');

export const createRecord = (api, collection, fields) =>
  api.put(`/${collection}/${randomUUID()}`, { version: 0, ...fields });

/** Applies changes to the current version of the record at recordPath. */
export const updateRecord = async (api, recordPath, changes) =>
  api.put(recordPath, { ...(await api.get(recordPath)), ...changes });

/** Completes Company Setup: euros, English, 19% VAT. */
export const setUpCompany = (api, overrides) =>
  updateRecord(api, '/company', {
    name: 'Test Painting Ltd',
    taxId: 'DE123456789',
    address: {
      street: 'Werkstrasse 1',
      zip: '10115',
      city: 'Berlin',
      country: 'DE',
    },
    iban: 'DE89370400440532013000',
    currency: 'EUR',
    locale: 'en-IE',
    timeZone: LOCAL_TIME_ZONE,
    defaultVat: ['19', '7', '0'],
    paymentTermDays: 14,
    chartTemplate: 'general',
    ...overrides,
  });

export const createContact = (api, overrides) =>
  createRecord(api, 'contacts', {
    name: 'Birch Court Flats',
    roles: ['customer'],
    // Unique, because all tests share one inbox.
    email: `contact-${randomUUID().slice(0, 8)}@example.com`,
    addresses: [
      {
        type: 'billing',
        street: 'Birkenhof 3',
        zip: '10437',
        city: 'Berlin',
        country: 'DE',
      },
    ],
    ...overrides,
  });

export const createProduct = (api, overrides) =>
  createRecord(api, 'products', {
    number: `P-${randomUUID().slice(0, 8)}`,
    kind: 'material',
    name: 'Wall paint',
    sellPrice: '10',
    sellUnit: 'l',
    ...overrides,
  });

/** Returns an item of 1,000.00 net at 19% VAT. */
export const buildItem = overrides => ({
  id: randomUUID(),
  kind: 'item',
  text: 'Paint walls',
  qty: '100',
  unit: 'm²',
  unitPrice: '10',
  vatRate: '19',
  ...overrides,
});

export const buildGroup = (overrides, children) => ({
  id: randomUUID(),
  kind: 'title',
  text: 'Ground floor',
  ...overrides,
  children,
});

/** Converts a tree of buildGroup and buildItem results to the flat list of the API. */
export const flattenPositions = (nodes, parentId = null) =>
  nodes.flatMap(({ children = [], ...position }, index) => [
    { parentId, sort: index, ...position },
    ...flattenPositions(children, position.id),
  ]);

/** Creates a draft: by default an invoice of 1,190.00 gross, to a new contact. */
export const createDocument = async (
  api,
  { positions = [buildItem()], contactId, ...overrides } = {},
) =>
  createRecord(api, 'documents', {
    type: 'invoice',
    date: getRelativeDate(0),
    contactId:
      contactId === undefined ? (await createContact(api)).id : contactId,
    positions: flattenPositions(positions),
    ...overrides,
  });

export const finalizeDocument = (api, { id, version }) =>
  api.post(`/documents/${id}/finalize`, { version });

export const createFinalDocument = async (api, overrides) =>
  finalizeDocument(api, await createDocument(api, overrides));

/** Records a payment, by default of the whole balance. */
export const createPayment = (api, invoice, overrides) =>
  api.post('/payments', {
    id: randomUUID(),
    documentId: invoice.id,
    date: getRelativeDate(0),
    amount: invoice.balance,
    method: 'bank',
    ...overrides,
  });

/** Posts a file as a multipart form, and returns the response's JSON. */
export const uploadFile = (api, requestPath, { name, content }) => {
  const form = new FormData();
  form.append('file', new Blob([content]), name);
  return api.post(requestPath, form);
};

/** Uploads an image file and returns its media URL. */
export const uploadImage = async (api, filePath) => {
  const { url } = await uploadFile(api, '/media', {
    name: path.basename(filePath),
    content: await readFile(filePath),
  });
  return url;
};
