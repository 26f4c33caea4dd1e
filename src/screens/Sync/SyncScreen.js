import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { CardList } from '../../components/cards';
import {
  BottomBar,
  Button,
  EmptyState,
  Screen,
  TopBar,
} from '../../components/common';
import { isFailed } from '../../features/outbox/mutations';
import { selectMutationGroups } from '../../features/outbox/outboxSelectors';
import { useRecords } from '../../features/records/recordsHooks';
import { useSyncSummary } from '../../features/sync/syncHooks';
import { synchronize } from '../../features/sync/syncThunks';
import {
  FailedMutationRow,
  PendingMutationRow,
} from './components/MutationRows';
import { SyncStatusCard } from './components/SyncStatusCard';

const renderMutation = mutation =>
  isFailed(mutation) ? (
    <FailedMutationRow mutation={mutation} />
  ) : (
    <PendingMutationRow mutation={mutation} />
  );

export const SyncScreen = () => {
  const dispatch = useDispatch();
  const { isSyncing } = useSyncSummary();
  // A draft's label is the name of its contact.
  useRecords('contact');
  const groups = useSelector(selectMutationGroups);
  const sections = useMemo(
    () => [
      { title: 'Needs your attention', items: groups.failed },
      { title: 'Waiting for a change above', items: groups.blocked },
      { title: 'Waiting to be sent', items: groups.pending },
    ],
    [groups],
  );
  const synchronizeNow = () => dispatch(synchronize());

  return (
    <Screen
      scroll={false}
      topBar={<TopBar title="Sync" />}
      bottomBar={
        <BottomBar>
          <Button
            title="Sync now"
            icon="sync"
            loading={isSyncing}
            onPress={synchronizeNow}
          />
        </BottomBar>
      }
    >
      <CardList
        sections={sections}
        renderItem={renderMutation}
        header={<SyncStatusCard />}
        empty={
          <EmptyState
            illustration="done"
            title="Nothing is waiting"
            message="What you do without signal is listed here until it has been sent."
          />
        }
        onRefresh={synchronizeNow}
      />
    </Screen>
  );
};
