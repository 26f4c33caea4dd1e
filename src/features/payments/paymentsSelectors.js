import { createSelector } from '@reduxjs/toolkit';
import { selectDocumentSearch } from '../documents/documentList';
import {
  selectSortedDocuments,
  sortNewestFirst,
} from '../documents/documentsSelectors';
import { selectRecords } from '../records/recordsSelectors';

const selectDocuments = state => selectRecords(state, 'document');

const createDocumentRecordsSelector = entityType =>
  createSelector(
    [
      state => selectRecords(state, entityType),
      (_state, documentId) => documentId,
    ],
    (records, documentId) =>
      records.filter(record => record.documentId === documentId),
  );

/** `(state, documentId)` */
export const selectDocumentPayments = createDocumentRecordsSelector('payment');

/** `(state, documentId)` */
export const selectDocumentWriteOffs =
  createDocumentRecordsSelector('writeOff');

const selectSortedPayments = createSelector(
  [state => selectRecords(state, 'payment')],
  sortNewestFirst,
);

/** `(state, query)`: the payments and refunds of the documents that match `query`, newest first. */
export const selectReceivedPayments = createSelector(
  [
    selectSortedPayments,
    selectSortedDocuments,
    selectDocumentSearch,
    (_state, query) => query,
  ],
  (payments, documents, searchDocuments, query) => {
    const matchingIds = new Set(
      searchDocuments(documents, query).map(({ id }) => id),
    );
    return payments.filter(({ documentId }) => matchingIds.has(documentId));
  },
);

/** Overpaid and credited invoices, and credit notes without a source, that await a refund. */
export const selectCustomerCredits = createSelector(
  [selectDocuments],
  documents => documents.filter(({ balance }) => Number(balance) < 0),
);
