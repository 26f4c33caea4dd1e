import { randomUUID } from 'node:crypto';
import path from 'node:path';
import {
  buildItem,
  createDocument,
  finalizeDocument,
  getRelativeDate,
  uploadImage,
} from '../api/builders.js';
import { PROJECT_DIRECTORY } from '../paths.js';

const TERM_DAYS_BY_TYPE = { offer: 30, invoice: 14 };

export const uploadDemoImage = (api, fileName) =>
  uploadImage(api, path.join(PROJECT_DIRECTORY, 'dev/demo/images', fileName));

/** Calls createOne for each value of fieldsByKey in turn, and returns the results under the same keys. */
export const createByKey = async (fieldsByKey, createOne) => {
  const records = {};
  for (const [key, fields] of Object.entries(fieldsByKey)) {
    records[key] = await createOne(fields);
  }
  return records;
};

export const buildProductItem = (product, qty, overrides) =>
  buildItem({
    productId: product.id,
    productNumber: product.number,
    productKind: product.kind,
    text: product.name,
    description: product.description,
    qty,
    unit: product.sellUnit,
    unitPrice: product.sellPrice,
    unitCost: (product.buyPrice / product.unitFactor).toFixed(4),
    unitLaborPrice: product.kind === 'labor' ? product.sellPrice : '0',
    ...overrides,
  });

const copyPositionTree = nodes =>
  nodes.map(node => ({
    ...node,
    id: randomUUID(),
    children: copyPositionTree(node.children ?? []),
  }));

/** Creates a draft that is dated daysAgo days before today. */
export const createDemoDraft = (
  api,
  { type, contact, daysAgo, positions, ...overrides },
) =>
  createDocument(api, {
    type,
    contactId: contact.id,
    date: getRelativeDate(-daysAgo),
    ...(type in TERM_DAYS_BY_TYPE && {
      dueDate: getRelativeDate(TERM_DAYS_BY_TYPE[type] - daysAgo),
    }),
    ...(type === 'invoice' && {
      serviceStartDate: getRelativeDate(-daysAgo - 6),
      serviceEndDate: getRelativeDate(-daysAgo - 2),
    }),
    positions: copyPositionTree(positions),
    ...overrides,
  });

/** Like createDemoDraft, then finalizes the document and mails it to its contact. */
export const issueDemoDocument = async (api, fields) => {
  const draft = await createDemoDraft(api, fields);
  const finalDocument = await finalizeDocument(api, draft);
  await api.post(`/documents/${draft.id}/send`, {
    recipients: [fields.contact.email],
  });
  return finalDocument;
};
