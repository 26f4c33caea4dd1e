import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectSortedDocuments } from '../../features/documents/documentsSelectors';

/** Chooses the document that the preview prints: the newest at first, and none for sample data. */
export const usePreviewDocument = docType => {
  const allDocuments = useSelector(selectSortedDocuments);
  // The server lays out the preview, so it must have a version of the document.
  const documents = useMemo(
    () =>
      allDocuments.filter(
        ({ type, version }) => type === docType && version > 0,
      ),
    [allDocuments, docType],
  );
  const [documentId, setDocumentId] = useState(
    () =>
      documents.find(
        ({ finalizedAt, itemCount }) => finalizedAt || itemCount > 0,
      )?.id,
  );

  const document = documents.find(({ id }) => id === documentId);
  const label = document ? (document.number ?? 'Draft') : 'Sample data';

  return { documents, document, label, setDocumentId };
};
