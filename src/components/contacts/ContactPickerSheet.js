import { useState } from 'react';
import { useSelector } from 'react-redux';
import { searchContacts, selectActiveContacts } from '../../features/contacts/contactsSelectors';
import { EmptyState } from '../common';
import { PickerSheet } from '../modals';
import { getContactRowProps } from './ContactRow';
import { NewContactSheet } from './NewContactSheet';

/**
 * Picks a contact, or creates one with `role`. Keep it mounted while `visible`
 * is false: the creation form opens after the list closes.
 */
export const ContactPickerSheet = ({ visible, onClose, onSelect, selectedId, role = 'customer', title = 'Choose a contact' }) => {
  const contacts = useSelector(selectActiveContacts);
  const [newContactName, setNewContactName] = useState(null);

  return (
    <>
      <PickerSheet
        visible={visible}
        onClose={onClose}
        title={title}
        options={contacts}
        value={selectedId}
        onChange={(_id, contact) => onSelect(contact)}
        getValue={contact => contact.id}
        getLabel={contact => contact.name}
        getRowProps={getContactRowProps}
        filterOptions={searchContacts}
        searchable
        searchPlaceholder="Search contacts"
        createLabel="New contact"
        onCreate={setNewContactName}
        empty={<EmptyState illustration="contacts" title="No contacts yet" message="Tap New contact to add the first one." />}
      />
      {newContactName !== null && (
        <NewContactSheet name={newContactName} role={role} onClose={() => setNewContactName(null)} onCreated={onSelect} />
      )}
    </>
  );
};
