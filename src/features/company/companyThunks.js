import { selectSessionEmail } from '../auth/authSelectors';
import { saveRecord } from '../records/recordsThunks';
import { selectCompany } from './companySelectors';
import { getCountryDefaults } from './countries';

/** Saves `fields` of Company Setup. Unlike Settings, choosing a country here also applies its defaults. */
export const saveSetupStep = fields => (dispatch, getState) => {
  const company = selectCompany(getState());
  const { country } = fields.address ?? company.address;
  const isFirstSave = !company.isSetupComplete;
  const changes = {
    ...((isFirstSave || country !== company.address.country) &&
      getCountryDefaults(country)),
    ...(isFirstSave && {
      email: selectSessionEmail(getState()),
      isSetupComplete: true,
    }),
    ...fields,
  };
  return dispatch(
    saveRecord({ entityType: 'company', id: company.id, changes }),
  );
};
