import { ListSkeleton } from '../../../components/common';
import { DocumentSection } from '../../../components/documents/DocumentSection';
import { selectSortedDocuments } from '../../../features/documents/documentsSelectors';
import { useIsCollectionLoading } from '../../../features/records/recordsHooks';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector';
import { FirstSteps } from './FirstSteps';

/** The newest documents, or the first steps while the company has none. */
export const RecentDocuments = ({ onNewDocument }) => {
  const documents = useFocusedSelector(selectSortedDocuments);
  const isLoading = useIsCollectionLoading('document');

  if (documents.length > 0) {
    return (
      <DocumentSection
        title="Recent documents"
        documents={documents.filter(document => !document.archivedAt)}
      />
    );
  }
  return isLoading ? (
    <ListSkeleton />
  ) : (
    <FirstSteps onNewDocument={onNewDocument} />
  );
};
