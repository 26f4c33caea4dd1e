import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { FormScreen } from '../../components/forms';
import { useToast } from '../../context/ToastContext';
import { useCompany } from '../../features/company/companyHooks';
import { saveRecord } from '../../features/records/recordsThunks';
import { pickChangedFields } from '../../utils/recordFields';
import { buildCompanyFields, COMPANY_SECTIONS } from './sections';

export const CompanySettingsScreen = ({ navigation, route }) => {
  const section = COMPANY_SECTIONS[route.params.section];
  const dispatch = useDispatch();
  const { showToast } = useToast();
  const company = useCompany();
  const [defaultValues] = useState(() => section.toFormValues(company));
  const form = useForm({ defaultValues });

  const saveSection = async values => {
    const changes = pickChangedFields(
      buildCompanyFields(section, defaultValues, company),
      buildCompanyFields(section, values, company),
    );
    await dispatch(
      saveRecord({ entityType: 'company', id: company.id, changes }),
    );
    showToast('Settings saved');
    navigation.goBack();
  };

  return (
    <FormScreen form={form} title={section.title} onSubmit={saveSection}>
      <section.Fields />
    </FormScreen>
  );
};
