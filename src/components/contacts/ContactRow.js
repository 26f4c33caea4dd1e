import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import {
  formatRoles,
  getBillingAddress,
} from '../../features/contacts/contactRules';
import { useSyncState } from '../../features/records/recordsHooks';
import { joinDetails } from '../../utils/text';
import { ListRow } from '../cards';
import { ContactAvatar } from './ContactAvatar';

export const getContactRowProps = contact => ({
  thumbnail: <ContactAvatar name={contact.name} />,
  title: contact.name,
  subtitle: joinDetails([
    formatRoles(contact),
    getBillingAddress(contact)?.city,
  ]),
});

export const ContactRow = memo(({ contact }) => {
  const navigation = useNavigation();
  const syncState = useSyncState(contact.id);
  return (
    <ListRow
      {...getContactRowProps(contact)}
      syncState={syncState}
      chevron
      onPress={() => navigation.navigate('Contact', { contactId: contact.id })}
    />
  );
});
