import { useState } from 'react';
import { useSelector } from 'react-redux';
import {
  searchContacts,
  selectActiveContacts,
} from '../../features/contacts/contactsSelectors';
import { useIsCollectionLoading } from '../../features/records/recordsHooks';
import { EmptyState, ListSkeleton } from '../common';
import { PickerSheet } from '../modals';
import { getContactRowProps } from './ContactRow';
import { NewContactSheet } from './NewContactSheet';

const OpenContactPickerSheet = ({
  onClose,
  onSelect,
  selectedId,
  clearLabel,
  role = 'customer',
  title = 'Choose a contact',
}) => {
  const contacts = useSelector(selectActiveContacts);
  const isLoading = useIsCollectionLoading('contact');
  const [newContactName, setNewContactName] = useState(null);

  const selectCreatedContact = contact => {
    onClose();
    onSelect(contact);
  };

  return (
    <>
      <PickerSheet
        title={title}
        options={contacts}
        value={selectedId}
        onChange={(_id, contact) => onSelect(contact)}
        onClose={onClose}
        getValue={contact => contact.id}
        getLabel={contact => contact.name}
        getRowProps={getContactRowProps}
        filterOptions={searchContacts}
        searchPlaceholder="Search contacts"
        createLabel="New contact"
        onCreate={setNewContactName}
        clearLabel={clearLabel}
        empty={
          isLoading ? (
            <ListSkeleton />
          ) : (
            <EmptyState
              compact
              illustration="contacts"
              title="No contacts yet"
              message="Add the first one. A name is enough."
            />
          )
        }
      />
      {newContactName !== null && (
        <NewContactSheet
          name={newContactName}
          role={role}
          onClose={() => setNewContactName(null)}
          onCreated={selectCreatedContact}
        />
      )}
    </>
  );
};

/** Picks a contact, or creates one with `role`. `clearLabel` adds a row that selects null. */
export const ContactPickerSheet = ({ visible = true, ...props }) =>
  visible ? <OpenContactPickerSheet {...props} /> : null;
