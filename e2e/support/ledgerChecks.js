import { expect } from '@playwright/test';
import Big from 'big.js';

const sumAmounts = amounts =>
  amounts.reduce((sum, amount) => sum.plus(amount), new Big(0)).toFixed(2);

export const listAllItems = async (api, path) => {
  const items = [];
  let cursor = '';
  do {
    const page = await api.get(
      `${path}?${new URLSearchParams({ cursor, limit: 200 })}`,
    );
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
};

/** Expects consecutive invoice numbers, one entry for each invoice and only balanced entries. Resolves to the invoices. */
export const expectConsistentLedger = async api => {
  const invoices = (await listAllItems(api, '/documents')).filter(
    ({ number }) => number,
  );
  const entries = await listAllItems(api, '/journal-entries');

  const counters = invoices.map(({ number }) =>
    Number(number.match(/\d+$/)[0]),
  );
  expect(
    counters.toSorted((a, b) => a - b),
    'invoice numbers',
  ).toEqual(invoices.map((_, index) => index + 1));

  const invoiceEntries = entries.filter(
    entry => entry.documentId && !entry.paymentId,
  );
  expect(
    invoiceEntries.map(entry => entry.documentId).sort(),
    'posted invoices',
  ).toEqual(invoices.map(({ id }) => id).sort());

  const unbalancedEntries = entries.filter(
    ({ lines }) =>
      sumAmounts(lines.map(line => line.debit)) !==
      sumAmounts(lines.map(line => line.credit)),
  );
  expect(unbalancedEntries, 'unbalanced entries').toEqual([]);
  return invoices;
};
