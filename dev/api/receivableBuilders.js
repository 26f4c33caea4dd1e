import { randomUUID } from 'node:crypto';
import { getRelativeDate } from './builders.js';

/** Issues the next reminder for the current version of invoice. */
export const createReminder = async (api, invoice, overrides) => {
  const invoicePath = `/documents/${invoice.id}`;
  const { version } = await api.get(invoicePath);
  return api.post(`${invoicePath}/reminders`, {
    id: randomUUID(),
    version,
    ...overrides,
  });
};

/** Settles what payment leaves open of its invoice. */
export const createCashDiscount = (api, { id, documentId, date }) =>
  api.post('/write-offs', {
    id: randomUUID(),
    kind: 'cashDiscount',
    paymentId: id,
    documentId,
    date,
  });

export const createOpeningReceivable = (api, { daysAgo, ...fields }) =>
  api.post('/opening-receivables', {
    id: randomUUID(),
    date: getRelativeDate(-daysAgo),
    vatRate: '19',
    ...fields,
  });
