import { saveRecord } from '../records/recordsThunks';
import { selectCompany } from './companySelectors';
import { getCountryDefaults } from './countries';

/**
 * Saves `fields` of Company Setup, which the server counts as complete from the
 * first save. Unlike in Settings, choosing a country also applies its defaults.
 */
export const saveSetupStep = fields => (dispatch, getState) => {
  const company = selectCompany(getState());
  const { country } = fields.address ?? company.address;
  const changes = {
    ...(country !== company.address.country && getCountryDefaults(country)),
    ...fields,
    isSetupComplete: true,
  };
  return dispatch(
    saveRecord({ entityType: 'company', id: company.id, changes }),
  );
};
