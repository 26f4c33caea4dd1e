import { createSelector } from '@reduxjs/toolkit';
import { filterList } from '../../utils/segmentedList';
import { selectCompany } from '../company/companySelectors';
import { selectOverdueInvoices } from '../documents/documentsSelectors';
import { sortByDueDate } from '../payments/aging';
import { selectRecords } from '../records/recordsSelectors';
import { buildDunningItems } from './dunningRules';

const isReminder = document => document.type === 'reminder';

const selectLastReminderDates = createSelector(
  [state => filterList(selectRecords(state, 'document'), isReminder)],
  reminders => {
    const datesByInvoiceId = {};
    for (const { sourceDocId, date } of reminders) {
      if (date > (datesByInvoiceId[sourceDocId] ?? '')) {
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
