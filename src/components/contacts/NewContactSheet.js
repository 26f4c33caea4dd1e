import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { useCompany } from '../../features/company/companyHooks';
import { buildContact } from '../../features/contacts/contactRules';
import { saveRecord } from '../../features/records/recordsThunks';
import { createId } from '../../utils/ids';
import { AddressFields } from '../company/AddressFields';
import { FormSheet } from '../forms';
import { ContactBasicFields } from './ContactBasicFields';
import { toContactFields, toContactFormValues } from './contactFormValues';

export const NewContactSheet = ({ name, role, onClose, onCreated }) => {
  const dispatch = useDispatch();
  const company = useCompany();
  const form = useForm({
    defaultValues: toContactFormValues(
      buildContact({ name, roles: [role] }),
      company.address.country,
    ),
  });

  const createContact = async values => {
    const id = createId();
    const changes = toContactFields(values);
    await dispatch(saveRecord({ entityType: 'contact', id, changes }));
    onCreated({ id, ...changes });
  };

  return (
    <FormSheet
      form={form}
      title="New contact"
      submitLabel="Save contact"
      onSubmit={createContact}
      onClose={onClose}
    >
      <ContactBasicFields />
      <AddressFields name="addresses.0" />
    </FormSheet>
  );
};
