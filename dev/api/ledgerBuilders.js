import { randomUUID } from 'node:crypto';
import { createRecord, getRelativeDate } from './builders.js';

/** Returns the IDs of the company's accounts by account number. */
export const getAccountIds = async api => {
  const { items } = await api.get('/accounts?limit=500');
  return Object.fromEntries(items.map(({ number, id }) => [number, id]));
};

/** Creates a bill: by default an unpaid one of 200.00 net at 19% VAT. */
export const createBill = (api, overrides) =>
  createRecord(api, 'bills', {
    date: getRelativeDate(0),
    description: 'Wall paint',
    lines: [{ net: '200', vat: '38', vatRate: '19' }],
    ...overrides,
  });

/** Pays the balance of a bill, by default by bank on its date. */
export const payBill = (api, bill, overrides) =>
  api.put(`/bills/${bill.id}`, {
    ...bill,
    payments: [
      ...bill.payments,
      {
        id: randomUUID(),
        date: bill.date,
        amount: bill.balance,
        method: 'bank',
        ...overrides,
      },
    ],
  });
