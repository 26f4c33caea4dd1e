import { useNavigation } from '@react-navigation/native';
import {
  useIsCollectionLoading,
  useRecord,
} from '../../features/records/recordsHooks';
import { EmptyState, ListSkeleton, Screen, TopBar } from '../common';

/** Renders `children(document)`, or a whole screen for the loading and deleted states. */
export const DocumentLoader = ({ documentId, children }) => {
  const navigation = useNavigation();
  const document = useRecord('document', documentId);
  const isLoading = useIsCollectionLoading('document');

  if (document) {
    return children(document);
  }
  return (
    <Screen topBar={<TopBar title="Document" />}>
      {isLoading ? (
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
