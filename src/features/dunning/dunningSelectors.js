import { createSelector } from '@reduxjs/toolkit';
import { selectCompany } from '../company/companySelectors';
import { selectOverdueInvoices } from '../documents/documentsSelectors';
import { sortByDueDate } from '../payments/aging';
import { selectRecords } from '../records/recordsSelectors';
import { buildDunningItems } from './dunningRules';

const selectLastReminderDates = createSelector(
  [state => selectRecords(state, 'document')],
  documents => {
    const datesByInvoiceId = {};
    for (const { type, sourceDocId, date } of documents) {
      if (type === 'reminder' && date > (datesByInvoiceId[sourceDocId] ?? '')) {
        datesByInvoiceId[sourceDocId] = date;
      }
    }
    return datesByInvoiceId;
  },
);

/** `(state, today)`: a DunningItem for each overdue invoice, oldest first. */
export const selectDunningItems = createSelector(
  [
    selectOverdueInvoices,
    state => selectCompany(state)?.dunningLevels,
    selectLastReminderDates,
    (_state, today) => today,
  ],
  (invoices, levels, lastReminderDates, today) =>
    buildDunningItems(sortByDueDate(invoices), {
      levels: levels ?? [],
      lastReminderDates,
      today,
    }),
);
