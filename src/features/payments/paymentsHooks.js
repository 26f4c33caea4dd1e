import { useMemo } from 'react';
import { useRecords } from '../records/recordsHooks';

export const useDocumentPayments = documentId => {
  const payments = useRecords('payment');
  return useMemo(
    () => payments.filter(payment => payment.documentId === documentId),
    [payments, documentId],
  );
};
