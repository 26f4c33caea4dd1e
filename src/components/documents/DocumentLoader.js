import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectDocument } from '../../features/documents/documentsSelectors';
import {
  useDocumentPositions,
  useIsCollectionLoading,
} from '../../features/records/recordsHooks';
import { EmptyState, ListSkeleton, Screen, TopBar } from '../common';

/** Renders `children(document)`, or a whole screen for the loading and deleted states. */
export const DocumentLoader = ({
  documentId,
  withPositions = false,
  children,
}) => {
  const navigation = useNavigation();
  const document = useSelector(state => selectDocument(state, documentId));
  const positions = useDocumentPositions(withPositions ? documentId : null);
  const isLoading = useIsCollectionLoading('document');

  if (document && !withPositions) {
    return children(document);
  }
  if (document && positions) {
    return children({ ...document, positions });
  }
  return (
    <Screen topBar={<TopBar title="Document" />}>
      {isLoading || document ? (
        <ListSkeleton />
      ) : (
        <EmptyState
          illustration="documents"
          title="This draft was deleted"
          actionLabel="Go back"
          onAction={navigation.goBack}
        />
      )}
    </Screen>
  );
};
