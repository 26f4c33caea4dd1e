import { useNavigation } from '@react-navigation/native';
import { Notice } from '../common';

const COMPANY_SECTIONS = {
  address: 'address',
  country: 'business',
  email: 'address',
  iban: 'bank',
  phone: 'address',
  taxId: 'tax',
  zip: 'address',
};

/** Names a detail of the company or the contact, and links to its form. */
export const MissingDetailNotice = ({ detail, contactId }) => {
  const navigation = useNavigation();
  const openForm = () =>
    detail.owner === 'company'
      ? navigation.push('CompanySettings', {
          section: COMPANY_SECTIONS[detail.field],
        })
      : navigation.push('ContactEdit', { contactId });
  return (
    <Notice
      tone="warning"
      message={`${detail.label} is missing.`}
      actionLabel="Add"
      onAction={openForm}
    />
  );
};
