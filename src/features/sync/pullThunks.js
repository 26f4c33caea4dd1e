import { getAccountStorage, runWithWriteLock } from '../../store/accountThunks';
import { selectCompanyId } from '../auth/authSelectors';
import { buildNotice } from '../outbox/mutations';
import { lockAndUpdateOutbox, updateOutbox } from '../outbox/outboxThunks';
import { storeConfirmedRecords } from '../records/confirmedRecordThunks';
import { ENTITIES, ENTITY_TYPES } from '../records/entities';
import { selectFeed, selectHasAcknowledgedCommand } from './syncSelectors';
import { feedAdvanced, INITIAL_FEED } from './syncSlice';

// A document takes two rows, and a storage transaction holds fewer than 999.
const PAGE_SIZE = 400;
const PULL_TIMEOUT_MS = 60_000;
const FEED_RESET = {
  code: 'feed_reset',
  message:
    'The server was restored from a backup, so your latest work may be missing there. This phone still shows the records added since. Note them down, sign out and in, then enter them again.',
};

const storeFeed = feed => async dispatch => {
  await dispatch(getAccountStorage()).writeFeed(feed);
  dispatch(feedAdvanced(feed));
};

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
  await dispatch(storeFeed(feed));
};

/** The notice is stored before the cursor, so that a crash in between cannot lose it. */
const resetFeed = () => async (dispatch, getState) => {
  const notice = buildNotice(
    { entityType: 'company', recordId: selectCompanyId(getState()) },
    FEED_RESET,
  );
  await dispatch(updateOutbox(outbox => [...outbox, notice]));
  await dispatch(storeFeed(INITIAL_FEED));
};

/** Resolves to whether more pages follow. */
const pullPage =
  signal =>
  async (dispatch, getState, { apiClient }) => {
    try {
      const { data: page } = await apiClient.get('/sync/changes', {
        params: { cursor: selectFeed(getState()).cursor, limit: PAGE_SIZE },
        timeout: PULL_TIMEOUT_MS,
        signal,
      });
      await dispatch(runWithWriteLock(() => dispatch(storePage(page))));
      return page.hasMore;
    } catch (error) {
      if (error.code !== FEED_RESET.code) {
        throw error;
      }
      await dispatch(runWithWriteLock(() => dispatch(resetFeed())));
      return true;
    }
  };

/** Reads the feed to its end, which contains the result of every acknowledged command. */
export const pullChanges = signal => async (dispatch, getState) => {
  let hasMore = true;
  while (hasMore) {
    hasMore = await dispatch(pullPage(signal));
  }

  if (selectHasAcknowledgedCommand(getState())) {
    await dispatch(
      lockAndUpdateOutbox(outbox =>
        outbox.filter(({ isAcknowledged }) => !isAcknowledged),
      ),
    );
  }
};
