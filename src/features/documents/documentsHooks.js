import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { useRecords } from '../records/recordsHooks';
import {
  selectHasPurchaseLines,
  selectJobDocuments,
} from './documentsSelectors';

/** The documents linked to a document by conversions, itself included. */
export const useJobDocuments = documentId =>
  useSelector(state => selectJobDocuments(state, documentId), shallowEqual);

export const useHasPurchaseLines = document =>
  useSelector(state => selectHasPurchaseLines(state, document));

/** Newest first. */
export const useSignatures = documentId => {
  const signatures = useRecords('signature');
  return useMemo(
    () =>
      signatures
        .filter(signature => signature.documentId === documentId)
        .sort(
          (left, right) =>
            Date.parse(right.signedAt) - Date.parse(left.signedAt),
        ),
    [signatures, documentId],
  );
};
