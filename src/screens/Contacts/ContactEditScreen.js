import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { SectionHeader } from '../../components/common';
import { ContactBasicFields } from '../../components/contacts/ContactBasicFields';
import {
  toContactFields,
  toContactFormValues,
} from '../../components/contacts/contactFormValues';
import { FormKeyValueField, FormScreen } from '../../components/forms';
import { useToast } from '../../context/ToastContext';
import { useCompany } from '../../features/company/companyHooks';
import { buildContact } from '../../features/contacts/contactRules';
import { useRecord } from '../../features/records/recordsHooks';
import { saveRecord } from '../../features/records/recordsThunks';
import { pickChangedFields } from '../../utils/recordFields';
import { createId } from '../../utils/ids';
import { AddressListFields } from './components/AddressListFields';
import { BillingFields } from './components/BillingFields';
import { PersonListFields } from './components/PersonListFields';

export const ContactEditScreen = ({ navigation, route }) => {
  const { contactId, role = 'customer' } = route.params ?? {};
  const dispatch = useDispatch();
  const { showToast } = useToast();
  const company = useCompany();
  const contact = useRecord('contact', contactId);
  const [defaultValues] = useState(() =>
    toContactFormValues(
      contact ?? buildContact({ roles: [role] }),
      company.address.country,
    ),
  );
  const form = useForm({ defaultValues });

  const saveContact = async values => {
    const id = contact?.id ?? createId();
    const fields = toContactFields(values);
    await dispatch(
      saveRecord({
        entityType: 'contact',
        id,
        changes: contact
          ? pickChangedFields(toContactFields(defaultValues), fields)
          : fields,
      }),
    );
    showToast('Contact saved');
    if (contactId) {
      navigation.goBack();
    } else {
      navigation.replace('Contact', { contactId: id });
    }
  };

  return (
    <FormScreen
      form={form}
      title={contactId ? 'Edit contact' : 'New contact'}
      onSubmit={saveContact}
    >
      <ContactBasicFields />
      <AddressListFields />
      <PersonListFields />
      <SectionHeader title="Attributes" />
      <FormKeyValueField
        name="attributes"
        addLabel="Add attribute"
        keyLabel="Attribute"
        valueLabel="Value"
      />
      <BillingFields />
    </FormScreen>
  );
};
