import { createId } from '../../utils/ids';
import { buildQueryString } from '../../utils/queryString';
import { pickChangedFields } from '../../utils/recordFields';
import { selectCompany } from '../company/companySelectors';
import { selectFileNameTerm } from '../company/fileNames';
import { shareServerFile } from '../media/mediaThunks';
import { deleteRecord, saveRecord } from '../records/recordsThunks';
import { synchronize } from '../sync/syncThunks';

const MIME_TYPES = { csv: 'text/csv', pdf: 'application/pdf' };

/** Sends pending changes first, so that the file includes them. */
const shareLedgerFile = file => async dispatch => {
  await dispatch(synchronize());
  await dispatch(shareServerFile(file));
};

/** @param {{title: string, type: string, startDate?: string, endDate: string, accountId?: string, accountNumber?: string}} report */
export const shareReport =
  ({ title, accountNumber, ...params }, format) =>
  (dispatch, getState) => {
    const nameParts = [
      ...selectFileNameTerm(getState(), title).split(' '),
      accountNumber,
      params.startDate,
      params.endDate,
    ];
    return dispatch(
      shareLedgerFile({
        path: `/exports/ledger-report?${buildQueryString({ ...params, format })}`,
        name: `${nameParts.filter(Boolean).join('_')}.${format}`,
        mimeType: MIME_TYPES[format],
      }),
    );
  };

/** Also stores the two numbers in the company, for the next export. */
export const shareDatevBatch =
  (period, { datevAdviserNumber, datevClientNumber }) =>
  async (dispatch, getState) => {
    const company = selectCompany(getState());
    const changes = pickChangedFields(company, {
      datevAdviserNumber,
      datevClientNumber,
    });
    await dispatch(
      saveRecord({ entityType: 'company', id: company.id, changes }),
    );
    const query = buildQueryString({
      ...period,
      adviserNumber: datevAdviserNumber,
      clientNumber: datevClientNumber,
    });
    await dispatch(
      shareLedgerFile({
        path: `/exports/datev?${query}`,
        name: `EXTF_Buchungsstapel_${period.startDate}_${period.endDate}.csv`,
        mimeType: MIME_TYPES.csv,
      }),
    );
  };

/** Assigns `accountId` to a slot of `listAssignmentSlots`. Null returns a VAT rate to its role's default. */
export const assignAccount =
  ({ role, vatRate, assignment }, accountId) =>
  async dispatch => {
    const record = {
      entityType: 'accountAssignment',
      id: assignment?.id ?? createId(),
    };
    if (accountId) {
      await dispatch(
        saveRecord({ ...record, changes: { role, vatRate, accountId } }),
      );
    } else if (assignment) {
      await dispatch(deleteRecord(record));
    }
  };
