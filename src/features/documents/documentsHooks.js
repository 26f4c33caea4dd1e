import { useEffect, useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useRecords } from '../records/recordsHooks';
import { selectDocumentSearch } from './documentList';
import {
  selectHasPurchaseLines,
  selectJobDocuments,
} from './documentsSelectors';

/** The documents linked to a document by conversions, itself included. */
export const useJobDocuments = documentId =>
  useSelector(state => selectJobDocuments(state, documentId), shallowEqual);

/** Returns the filter of `selectDocumentSearch`, and indexes `documents` ahead of the first keystroke. */
export const useDocumentSearch = documents => {
  const searchDocuments = useFocusedSelector(selectDocumentSearch);
  useEffect(() => {
    searchDocuments.prepareItems(documents);
  }, [searchDocuments, documents]);
  return searchDocuments;
};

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
