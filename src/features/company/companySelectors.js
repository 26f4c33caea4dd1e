import { selectRecords } from '../records/recordsSelectors';

/** @returns {import('../../services/api/schema').Company | undefined} undefined before the first sync */
export const selectCompany = state => selectRecords(state, 'company')[0];
