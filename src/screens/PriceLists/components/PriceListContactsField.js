import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { getContactRowProps } from '../../../components/contacts/ContactRow';
import { FormSelectField } from '../../../components/forms';
import { selectPriceLists } from '../../../features/catalog/pricingSelectors';
import {
  searchContacts,
  selectActiveContacts,
} from '../../../features/contacts/contactsSelectors';
import { useIsCollectionLoading } from '../../../features/records/recordsHooks';

const describeOverlap = (contacts, otherLists) => {
  for (const priceList of otherLists) {
    const contact = contacts.find(({ id }) =>
      priceList.contactIds.includes(id),
    );
    if (contact) {
      return `${contact.name} is also on “${priceList.name}”. Where both lists have a price, the lower one applies.`;
    }
  }
  return undefined;
};

export const PriceListContactsField = ({ priceListId }) => {
  const isLoading = useIsCollectionLoading('contact');
  const contacts = useSelector(selectActiveContacts);
  const priceLists = useSelector(selectPriceLists);
  const contactIds = useWatch({ name: 'contactIds' });

  return (
    <FormSelectField
      multiple
      name="contactIds"
      label="Contacts"
      placeholder="Choose who gets these prices"
      disabled={isLoading}
      hint={describeOverlap(
        contacts.filter(({ id }) => contactIds.includes(id)),
        priceLists.filter(({ id }) => id !== priceListId),
      )}
      options={contacts}
      getValue={contact => contact.id}
      getLabel={contact => contact.name}
      getRowProps={getContactRowProps}
      filterOptions={searchContacts}
      searchPlaceholder="Search contacts"
    />
  );
};
