import { createSelector } from '@reduxjs/toolkit';
import { addDays } from '../../utils/dates';
import { sumDecimals } from '../../utils/decimal';
import { groupBy, listSortedGroups } from '../../utils/grouping';
import { selectCompany } from '../company/companySelectors';
import { selectRecord, selectRecords } from '../records/recordsSelectors';
import { createSortedCollection } from '../records/sortedCollection';
import { calculateDeductionFields, hasVariableDeductions } from './deductions';
import { listJobDocuments } from './documentChain';

const selectDocuments = state => selectRecords(state, 'document');
const selectStoredDocument = (state, id) => selectRecord(state, 'document', id);
const selectArgument = (_state, argument) => argument;

const compareCreatedAtDescending = (left, right) =>
  Date.parse(right.createdAt) - Date.parse(left.createdAt);

export const sortNewestFirst = documents =>
  listSortedGroups(groupBy(documents, document => document.date))
    .reverse()
    .flatMap(group => group.sort(compareCreatedAtDescending));

/** In the order of `sortNewestFirst`. */
export const sortedDocuments = createSortedCollection('document', {
  getSortKey: ({ date, createdAt, id }) =>
    [date, Date.parse(createdAt), id].join(' '),
  isDescending: true,
});

export const selectSortedDocuments = sortedDocuments.selectRecords;

/** `(state, contactId)`; newest first. */
export const selectContactDocuments = createSelector(
  [selectDocuments, selectArgument],
  (documents, contactId) =>
    sortNewestFirst(
      documents.filter(document => document.contactId === contactId),
    ),
);

/** `(state, documentId)`: the documents linked to it by conversions, itself included. */
export const selectJobDocuments = createSelector(
  [selectDocuments, selectStoredDocument],
  (documents, document) =>
    document ? listJobDocuments(document, documents) : [],
);

/** Whether `document` is the delivery note of a purchase order, which is addressed to the supplier. */
export const selectIsSupplierDelivery = (state, { sourceDocId }) =>
  selectStoredDocument(state, sourceDocId)?.type === 'purchaseOrder';

/** Whether the lines of `document` hold purchase prices and units, which no customer may see. */
export const selectHasPurchaseLines = (state, document) =>
  document.type === 'purchaseOrder' ||
  selectIsSupplierDelivery(state, document);

const selectDraftWithDeductions = createSelector(
  [selectDocuments, selectStoredDocument],
  (documents, draft) => ({
    ...draft,
    ...calculateDeductionFields(draft, documents),
  }),
);

/** Like `selectRecord`, but the totals of a draft follow the documents that it deducts. */
export const selectDocument = (state, documentId) => {
  const document = selectStoredDocument(state, documentId);
  return document && hasVariableDeductions(document)
    ? selectDraftWithDeductions(state, documentId)
    : document;
};

/** Documents on which the contact still owes money, archived ones included. */
export const selectOpenItems = createSelector([selectDocuments], documents =>
  documents.filter(({ balance }) => Number(balance) > 0),
);

const selectGraceDays = state =>
  selectCompany(state)?.dunningLevels[0]?.days ?? 0;

/** `(state, today)`: numbered open items past their dueDate plus the days of the first dunning level. */
export const selectOverdueInvoices = createSelector(
  [selectOpenItems, selectGraceDays, selectArgument],
  (openItems, graceDays, today) => {
    const cutoffDate = addDays(today, -graceDays);
    return openItems.filter(
      ({ dueDate, isNumberPending }) =>
        !isNumberPending && dueDate && dueDate < cutoffDate,
    );
  },
);

export const sumBalances = documents =>
  sumDecimals(documents.map(({ balance }) => balance));

/** `(state, today)` */
export const selectReceivablesSummary = createSelector(
  [selectOpenItems, selectOverdueInvoices],
  (openItems, overdueInvoices) => {
    const openTotal = sumBalances(openItems);
    const overdueTotal = sumBalances(overdueInvoices);
    return {
      openTotal: openTotal.toFixed(2),
      overdueTotal: overdueTotal.toFixed(2),
      onTimeTotal: openTotal.minus(overdueTotal).toFixed(2),
      openCount: openItems.length,
      overdueCount: overdueInvoices.length,
    };
  },
);

/** `(state, today)`: final or sent offers that are not converted, declined or expired. */
export const selectOpenOffers = createSelector(
  [selectDocuments, selectArgument],
  (documents, today) => {
    const convertedIds = new Set(
      documents.map(({ sourceDocId }) => sourceDocId),
    );
    return documents.filter(
      ({ id, type, status, dueDate, declinedAt }) =>
        type === 'offer' &&
        (status === 'final' || status === 'sent') &&
        !convertedIds.has(id) &&
        !declinedAt &&
        !(dueDate && dueDate < today),
    );
  },
);
