import { getAccountStorage, runWithWriteLock } from '../../store/accountThunks';
import { lockAndUpdateOutbox } from '../outbox/outboxThunks';
import { storeConfirmedRecords } from '../records/confirmedRecordThunks';
import { ENTITIES, ENTITY_TYPES } from '../records/entities';
import { selectFeed, selectHasAcknowledgedCommand } from './syncSelectors';
import { feedAdvanced } from './syncSlice';

// A document takes two rows, and a storage transaction holds fewer than 999.
const PAGE_SIZE = 400;
const PULL_TIMEOUT_MS = 60_000;

/**
 * Records are stored before the cursor: after a crash in between, the page is pulled again.
 *
 * @param {import('../../services/api/schema').ChangePage} page
 */
const storePage = page => async (dispatch, getState) => {
  const previousFeed = selectFeed(getState());
  if (previousFeed.isComplete && page.nextCursor === previousFeed.cursor) {
    return;
  }
  await dispatch(
    storeConfirmedRecords(
      page.changes.filter(({ entityType }) => entityType in ENTITIES),
    ),
  );

  const feed = {
    cursor: page.nextCursor,
    entityTypes: ENTITY_TYPES,
    isComplete: previousFeed.isComplete || !page.hasMore,
    receivedCount: previousFeed.receivedCount + page.changes.length,
    remainingCount: page.remainingCount,
  };
  await dispatch(getAccountStorage()).writeFeed(feed);
  dispatch(feedAdvanced(feed));
};

/** Reads the feed to its end, which contains the result of every acknowledged command. */
export const pullChanges =
  signal =>
  async (dispatch, getState, { apiClient }) => {
    let hasMore = true;
    while (hasMore) {
      const { data: page } = await apiClient.get('/sync/changes', {
        params: { cursor: selectFeed(getState()).cursor, limit: PAGE_SIZE },
        timeout: PULL_TIMEOUT_MS,
        signal,
      });
      await dispatch(runWithWriteLock(() => dispatch(storePage(page))));
      hasMore = page.hasMore;
    }

    if (selectHasAcknowledgedCommand(getState())) {
      await dispatch(
        lockAndUpdateOutbox(outbox =>
          outbox.filter(({ isAcknowledged }) => !isAcknowledged),
        ),
      );
    }
  };
