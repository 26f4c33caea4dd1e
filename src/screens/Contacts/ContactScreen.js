import { useSelector } from 'react-redux';
import {
  BottomBar,
  Button,
  IconButton,
  Notice,
  Screen,
  TopBar,
} from '../../components/common';
import { MissingRecordScreen } from '../../components/common/MissingRecordScreen';
import { NewDocumentSheet } from '../../components/documents/NewDocumentSheet';
import { ActionMenu } from '../../components/modals';
import { NotesSection } from '../../components/notes/NotesSection';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { RejectionNotice } from '../../components/sync/RejectionNotice';
import { formatRoles } from '../../features/contacts/contactRules';
import { selectContactOpenItems } from '../../features/contacts/contactsSelectors';
import {
  useIsCollectionLoading,
  useRecord,
} from '../../features/records/recordsHooks';
import { useDisclosure } from '../../hooks/useDisclosure';
import { ContactBalance } from './components/ContactBalance';
import { ContactChannels } from './components/ContactChannels';
import { ContactDetails } from './components/ContactDetails';
import { ContactDocuments } from './components/ContactDocuments';
import { ContactPersons } from './components/ContactPersons';
import { ContactSites } from './components/ContactSites';
import { useContactActions } from './useContactActions';

const ContactOverview = ({ contact, onEdit }) => {
  const menu = useDisclosure();
  const newDocumentSheet = useDisclosure();
  const { archiveContact, restoreContact, deleteContact } =
    useContactActions(contact);
  const openItems = useSelector(state =>
    selectContactOpenItems(state, contact.id),
  );
  const isArchived = Boolean(contact.archivedAt);

  return (
    <Screen
      topBar={
        <TopBar
          title={contact.name}
          subtitle={formatRoles(contact)}
          actions={
            <>
              <IconButton icon="edit" label="Edit contact" onPress={onEdit} />
              <IconButton
                icon="more-vert"
                label="More actions"
                onPress={menu.open}
              />
            </>
          }
        >
          {openItems.length > 0 && <ContactBalance openItems={openItems} />}
        </TopBar>
      }
      banner={<OfflineBanner />}
      bottomBar={
        <BottomBar>
          {isArchived ? (
            <Button
              title="Restore contact"
              icon="unarchive"
              onPress={restoreContact}
            />
          ) : (
            <Button
              title="New document"
              icon="note-add"
              onPress={newDocumentSheet.open}
            />
          )}
        </BottomBar>
      }
    >
      <RejectionNotice recordId={contact.id} />
      {isArchived && (
        <Notice
          tone="neutral"
          icon="archive"
          message="This contact is archived and hidden from your lists."
        />
      )}
      <ContactChannels contact={contact} onEdit={onEdit} />
      <ContactPersons persons={contact.persons} />
      <ContactSites contactId={contact.id} />
      <NotesSection targetType="contact" targetId={contact.id} />
      <ContactDocuments contactId={contact.id} openItems={openItems} />
      <ContactDetails contact={contact} />
      <NewDocumentSheet
        visible={newDocumentSheet.visible}
        onClose={newDocumentSheet.close}
        contactId={contact.id}
      />
      <ActionMenu
        visible={menu.visible}
        onClose={menu.close}
        title={contact.name}
        actions={[
          !isArchived && {
            icon: 'archive',
            label: 'Archive',
            onPress: archiveContact,
          },
          {
            icon: 'delete',
            label: 'Delete',
            destructive: true,
            onPress: deleteContact,
          },
        ]}
      />
    </Screen>
  );
};

export const ContactScreen = ({ navigation, route }) => {
  const { contactId } = route.params;
  const contact = useRecord('contact', contactId);
  const areContactsLoading = useIsCollectionLoading('contact');
  // Whether the contact can be deleted depends on its documents.
  const areDocumentsLoading = useIsCollectionLoading('document');
  const isLoading = areContactsLoading || areDocumentsLoading;

  if (isLoading || !contact) {
    return (
      <MissingRecordScreen
        title="Contact"
        illustration="contacts"
        isLoading={isLoading}
      />
    );
  }
  return (
    <ContactOverview
      contact={contact}
      onEdit={() => navigation.navigate('ContactEdit', { contactId })}
    />
  );
};
