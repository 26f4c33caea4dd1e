import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useSyncState } from '../../features/records/recordsHooks';
import { useIsOnline } from '../../features/sync/syncHooks';
import { synchronize } from '../../features/sync/syncThunks';
import { useListBidNoticesQuery } from '../../features/tenders/tendersApi';
import { shareBid } from '../../features/tenders/tendersThunks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { isRejection } from '../../services/api/errors';
import { ListCard } from '../cards';
import { Button, ListSkeleton, Notice } from '../common';
import { Sheet } from '../modals';
import { TenderNoticeRow } from './TenderNoticeRow';

export const BID_ACTION = { icon: 'gavel', label: 'Share GAEB bid' };

const OFFLINE_MESSAGE =
  'You’re offline. The bid can be made once you have signal.';
const SYNC_MESSAGES = {
  pending: 'Your latest changes are being sent. The bid follows.',
  rejected: 'Some changes to this offer couldn’t be sent. Resolve them first.',
};

const BidNotices = ({ query: { currentData, error, refetch } }) => {
  if (error) {
    return (
      <Notice
        tone="danger"
        message={error.message}
        actionLabel={isRejection(error) ? undefined : 'Retry'}
        onAction={refetch}
      />
    );
  }
  if (!currentData) {
    return <ListSkeleton rowCount={2} />;
  }
  if (currentData.items.length === 0) {
    return (
      <Notice tone="success" message="Every item is priced as requested." />
    );
  }
  return (
    <>
      <Notice
        tone="warning"
        message="A client may exclude a bid that is incomplete or differs from the tender."
      />
      <ListCard outlined>
        {currentData.items.map(notice => (
          <TenderNoticeRow key={notice.title} notice={notice} />
        ))}
      </ListCard>
    </>
  );
};

/** The server exports its own version of `document`, so the sheet waits for pending changes. */
export const BidSheet = ({ document, onClose }) => {
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const syncState = useSyncState(document.id);
  const blockingMessage = isOnline ? SYNC_MESSAGES[syncState] : OFFLINE_MESSAGE;
  const query = useListBidNoticesQuery(document.id, {
    skip: Boolean(blockingMessage),
    refetchOnMountOrArgChange: true,
  });
  const shareFile = useAsyncAction(async () => {
    await dispatch(shareBid(document));
    onClose();
  });

  useEffect(() => {
    dispatch(synchronize());
  }, [dispatch]);

  return (
    <Sheet
      title="GAEB bid"
      subtitle="Your prices for the client’s tender software"
      onClose={onClose}
      footer={
        <Button
          icon="ios-share"
          title="Share X84 file"
          disabled={Boolean(blockingMessage) || !query.isSuccess}
          onPress={shareFile}
        />
      }
    >
      {blockingMessage ? (
        <Notice message={blockingMessage} />
      ) : (
        <BidNotices query={query} />
      )}
    </Sheet>
  );
};
