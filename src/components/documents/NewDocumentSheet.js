import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import {
  createDraft,
  updateDraft,
} from '../../features/documents/documentsThunks';
import {
  CREATABLE_TYPES,
  DOCUMENT_TYPES,
  getTypeNoun,
} from '../../features/documents/documentTypes';
import { useRecord } from '../../features/records/recordsHooks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDisclosure } from '../../hooks/useDisclosure';
import { QuickActions } from '../cards';
import { Button } from '../common';
import { ContactPickerSheet } from '../contacts/ContactPickerSheet';
import { Sheet } from '../modals';
import { SamplePickerSheet } from '../samples/SamplePickerSheet';
import { useSamplePositions } from '../samples/useSamplePositions';

const TypeSheet = ({ presetSample, onSelect, onClose }) => {
  const [sample, setSample] = useState(presetSample);
  const samplePicker = useDisclosure();
  // A sample holds sales prices.
  const types = CREATABLE_TYPES.filter(
    type => !sample || DOCUMENT_TYPES[type].priceSide !== 'buy',
  );

  return (
    <>
      <Sheet
        title="New document"
        subtitle={sample && `From the sample “${sample.name}”`}
        onClose={onClose}
      >
        <QuickActions
          outlined
          actions={types.map(type => ({
            icon: DOCUMENT_TYPES[type].icon,
            label: DOCUMENT_TYPES[type].label,
            onPress: () => onSelect({ type, sample }),
          }))}
        />
        {!sample && (
          <Button
            variant="outline"
            icon="bookmark-border"
            title="Start from a sample project"
            onPress={samplePicker.open}
          />
        )}
      </Sheet>
      {samplePicker.visible && (
        <SamplePickerSheet onSelect={setSample} onClose={samplePicker.close} />
      )}
    </>
  );
};

/**
 * Asks for the type and, without `contactId`, the contact; then creates and opens the draft.
 * `siteId`, the sample project `sample` and a `measurement` for a new line are optional presets.
 */
export const NewDocumentSheet = ({
  visible,
  onClose,
  contactId,
  siteId,
  sample: presetSample,
  measurement,
}) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const presetContact = useRecord('contact', contactId);
  const loadSamplePositions = useSamplePositions();
  const [selection, setSelection] = useState(null);

  const openNewDraft = useAsyncAction(async ({ type, sample }, contact) => {
    const positions = sample
      ? await loadSamplePositions(sample, contact.id)
      : [];
    const documentId = await dispatch(createDraft({ type, contact, siteId }));
    if (sample) {
      await dispatch(updateDraft({ documentId, changes: { positions } }));
    }
    navigation.navigate('Document', { documentId, measurement });
  });

  const selectType = selected => {
    onClose();
    if (presetContact) {
      openNewDraft(selected, presetContact);
    } else {
      setSelection(selected);
    }
  };

  return (
    <>
      {visible && (
        <TypeSheet
          presetSample={presetSample}
          onSelect={selectType}
          onClose={onClose}
        />
      )}
      {selection && (
        <ContactPickerSheet
          visible
          title={`Who is the ${getTypeNoun(selection.type)} for?`}
          role={DOCUMENT_TYPES[selection.type].contactRole ?? 'prospect'}
          onSelect={contact => openNewDraft(selection, contact)}
          onClose={() => setSelection(null)}
        />
      )}
    </>
  );
};
