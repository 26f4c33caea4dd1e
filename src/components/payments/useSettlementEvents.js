import {
  useDocumentPayments,
  useDocumentWriteOffs,
} from '../../features/payments/paymentsHooks';

/** The payments and write-offs of a document, as events of its history. */
export const useSettlementEvents = documentId => {
  const payments = useDocumentPayments(documentId);
  const writeOffs = useDocumentWriteOffs(documentId);
  return [...writeOffs, ...payments].map(record => ({
    kind: 'settlement',
    record,
    date: record.date,
    timestamp: record.createdAt,
  }));
};
