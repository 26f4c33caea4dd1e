import { NavigationContext } from '@react-navigation/native';
import { useContext } from 'react';
import { IconButton } from '../common';
import { useSyncStatus } from './syncStatus';

/** The cloud icon of a top bar. */
export const SyncStatusButton = () => {
  const navigation = useContext(NavigationContext);
  const status = useSyncStatus();
  return (
    <IconButton
      icon={status.icon}
      label={`Sync: ${status.title}`}
      color={status.tone === 'danger' ? 'accent' : undefined}
      onPress={() => navigation.navigate('Sync')}
    />
  );
};
