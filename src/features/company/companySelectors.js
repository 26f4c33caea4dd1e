import { selectRecords } from '../records/recordsSelectors';

/** @returns {import('../../services/api/schema').Company | undefined} undefined while signed out */
export const selectCompany = state => selectRecords(state, 'company')[0];
