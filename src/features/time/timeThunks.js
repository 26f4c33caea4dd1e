import { AppError } from '../../services/api/errors';
import { getToday } from '../../utils/dates';
import { createId } from '../../utils/ids';
import { buildQueryString } from '../../utils/queryString';
import { pickChangedFields } from '../../utils/recordFields';
import { selectCompany } from '../company/companySelectors';
import {
  buildDocument,
  getContactDefaults,
} from '../documents/documentBuilders';
import { insertDraft } from '../documents/documentsThunks';
import { shareServerFile } from '../media/mediaThunks';
import { selectOutbox } from '../outbox/outboxSelectors';
import { saveRecord } from '../records/recordsThunks';
import { synchronize } from '../sync/syncThunks';
import { getDateRange } from './timeBilling';
import { buildTimeEntry, calculateMinutes } from './timeEntryRules';

export const createTimeEntry = fields =>
  saveRecord({
    entityType: 'timeEntry',
    id: createId(),
    changes: buildTimeEntry(fields),
  });

/** Saves those of `fields` that differ from `entry`. */
export const updateTimeEntry = (entry, fields) =>
  saveRecord({
    entityType: 'timeEntry',
    id: entry.id,
    changes: pickChangedFields(entry, {
      ...fields,
      minutes: calculateMinutes({ ...entry, ...fields }),
    }),
  });

export const setEntriesNonBillable =
  (entries, isNonBillable) => async dispatch => {
    for (const { id } of entries) {
      await dispatch(
        saveRecord({ entityType: 'timeEntry', id, changes: { isNonBillable } }),
      );
    }
  };

/** Stores a draft whose service period spans `entries`, and resolves to its ID. */
export const createTimeDraft =
  ({ type, contact, siteId, entries, positions }) =>
  (dispatch, getState) => {
    const [serviceStartDate, serviceEndDate] = getDateRange(entries);
    return dispatch(
      insertDraft(
        buildDocument({
          type,
          date: getToday(),
          ...getContactDefaults(contact, selectCompany(getState())),
          siteId,
          serviceStartDate,
          serviceEndDate,
          positions,
        }),
      ),
    );
  };

/** The server writes the file, so this fails while a change to an entry has not reached it. */
export const sharePayrollCsv =
  ({ startDate, endDate, worker }) =>
  async (dispatch, getState) => {
    await dispatch(synchronize());
    if (
      selectOutbox(getState()).some(
        ({ entityType }) => entityType === 'timeEntry',
      )
    ) {
      throw new AppError({
        code: 'time_entries_pending',
        message:
          'Some hours on this phone haven’t been sent yet, so the file would be incomplete. Tap the cloud on Home to see why.',
      });
    }
    await dispatch(
      shareServerFile({
        path: `/exports/time-entries?${buildQueryString({ startDate, endDate, worker })}`,
        name: `Hours-${startDate}-to-${endDate}.csv`,
        mimeType: 'text/csv',
      }),
    );
  };
