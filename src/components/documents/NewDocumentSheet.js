import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { createDraft } from '../../features/documents/documentsThunks';
import {
  CREATABLE_TYPES,
  DOCUMENT_TYPES,
  getTypeNoun,
} from '../../features/documents/documentTypes';
import { useRecord } from '../../features/records/recordsHooks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { ContactPickerSheet } from '../contacts/ContactPickerSheet';
import { ActionMenu } from '../modals';

/** Asks for the type and, without `contactId`, the contact; then creates and opens the draft. */
export const NewDocumentSheet = ({ visible, onClose, contactId }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const presetContact = useRecord('contact', contactId);
  const [selectedType, setSelectedType] = useState(null);

  const openNewDraft = useAsyncAction(async (type, contact) => {
    const documentId = await dispatch(createDraft({ type, contact }));
    navigation.navigate('Document', { documentId });
  });

  return (
    <>
      <ActionMenu
        visible={visible}
        onClose={onClose}
        title="New document"
        actions={CREATABLE_TYPES.map(type => ({
          icon: DOCUMENT_TYPES[type].icon,
          label: DOCUMENT_TYPES[type].label,
          subtitle: DOCUMENT_TYPES[type].description,
          onPress: () =>
            presetContact
              ? openNewDraft(type, presetContact)
              : setSelectedType(type),
        }))}
      />
      {selectedType && (
        <ContactPickerSheet
          visible
          title={`Who is the ${getTypeNoun(selectedType)} for?`}
          role={DOCUMENT_TYPES[selectedType].contactRole}
          onSelect={contact => openNewDraft(selectedType, contact)}
          onClose={() => setSelectedType(null)}
        />
      )}
    </>
  );
};
