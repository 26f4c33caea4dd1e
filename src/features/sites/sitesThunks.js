import { selectRecords } from '../records/recordsSelectors';
import { enqueueCommand, loadCollection } from '../records/recordsThunks';

const USAGES = [
  {
    entityType: 'document',
    label: 'finalized documents',
    isBlocking: document => document.finalizedAt || document.isNumberPending,
  },
  { entityType: 'timeEntry', label: 'time entries', isBlocking: () => true },
  { entityType: 'bill', label: 'bills', isBlocking: () => true },
];

/** Resolves to the users' name for the records that prevent a site's deletion, or to null. */
export const findSiteUsage = siteId => async (dispatch, getState) => {
  for (const { entityType, label, isBlocking } of USAGES) {
    await dispatch(loadCollection(entityType));
    const records = selectRecords(getState(), entityType);
    if (
      records.some(record => record.siteId === siteId && isBlocking(record))
    ) {
      return label;
    }
  }
  return null;
};

export const changeSitePhotos = (siteId, { added = [], removed = [] }) =>
  enqueueCommand({
    name: 'changeSitePhotos',
    recordId: siteId,
    payload: { added, removed },
  });
