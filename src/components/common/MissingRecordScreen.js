import { useNavigation } from '@react-navigation/native';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ListSkeleton } from './Skeleton';
import { TopBar } from './TopBar';

/** Replaces the screen of a record that is loading or was deleted. `title` names its type. */
export const MissingRecordScreen = ({ title, illustration, isLoading }) => {
  const navigation = useNavigation();
  return (
    <Screen topBar={<TopBar title={title} />}>
      {isLoading ? (
        <ListSkeleton />
      ) : (
        <EmptyState
          illustration={illustration}
          title={`This ${title.toLowerCase()} was deleted`}
          actionLabel="Go back"
          onAction={navigation.goBack}
        />
      )}
    </Screen>
  );
};
