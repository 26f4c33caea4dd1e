import { useNavigation } from '@react-navigation/native';
import { shallowEqual, useSelector } from 'react-redux';
import { ListCard, ListRow } from '../../../components/cards';
import { useFormat } from '../../../context/FormatContext';
import {
  useRecords,
  useSyncState,
} from '../../../features/records/recordsHooks';
import { selectSyncState } from '../../../features/records/recordsSelectors';
import { getManualEntryRoute } from '../accountingNavigation';

const PendingRow = ({ entry }) => {
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const syncState = useSyncState(entry.id);
  return (
    <ListRow
      title={entry.description}
      subtitle={formatDate(entry.date)}
      syncState={syncState}
      badge={
        syncState === 'rejected'
          ? { label: 'Couldn’t be booked', tone: 'danger' }
          : { label: 'Not booked yet', tone: 'warning' }
      }
      onPress={() => navigation.push(...getManualEntryRoute(entry))}
    />
  );
};

/** The manual entries that are still in the outbox, and therefore not in the journal. */
export const PendingManualEntries = () => {
  const entries = useRecords('manualEntry');
  const pendingEntries = useSelector(
    state =>
      entries.filter(({ id }) => selectSyncState(state, id) !== 'synced'),
    shallowEqual,
  );
  return pendingEntries.length > 0 ? (
    <ListCard>
      {pendingEntries.map(entry => (
        <PendingRow key={entry.id} entry={entry} />
      ))}
    </ListCard>
  ) : null;
};
