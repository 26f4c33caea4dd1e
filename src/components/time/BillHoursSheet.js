import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useToast } from '../../context/ToastContext';
import {
  DOCUMENT_TYPES,
  getTypeNoun,
} from '../../features/documents/documentTypes';
import { useRecord } from '../../features/records/recordsHooks';
import { selectUnbilledEntries } from '../../features/time/timeSelectors';
import {
  createTimeDraft,
  setEntriesNonBillable,
} from '../../features/time/timeThunks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { SegmentedControl } from '../common';
import { ContactPickerSheet } from '../contacts/ContactPickerSheet';
import { LaborRateSheet } from './LaborRateSheet';
import { UnbilledEntriesSheet } from './UnbilledEntriesSheet';

const TYPE_OPTIONS = ['invoice', 'hourlyReport'].map(type => ({
  value: type,
  label: DOCUMENT_TYPES[type].label,
}));

/** Turns unbilled entries of a site, or of none if `siteId` is null, into a draft and opens it. */
export const BillHoursSheet = ({ siteId, onClose }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const site = useRecord('site', siteId);
  const siteContact = useRecord('contact', site?.contactId);
  const unbilledEntries = useSelector(selectUnbilledEntries);
  const [selection, setSelection] = useState(null);
  const [type, setType] = useState('invoice');

  const openDraft = async positions => {
    const documentId = await dispatch(
      createTimeDraft({ ...selection, type, siteId, positions }),
    );
    onClose();
    navigation.push('Document', { documentId });
  };

  const restoreBillable = useAsyncAction(entries =>
    dispatch(setEntriesNonBillable(entries, false)),
  );

  const markNonBillable = useAsyncAction(async entries => {
    onClose();
    await dispatch(setEntriesNonBillable(entries, true));
    showToast('Marked as not billable', {
      onUndo: () => restoreBillable(entries),
    });
  });

  return (
    <>
      <UnbilledEntriesSheet
        subtitle={site?.name ?? 'No site'}
        entries={unbilledEntries.filter(entry => entry.siteId === siteId)}
        siteId={siteId}
        onContinue={entries => setSelection({ entries, contact: siteContact })}
        onMarkNonBillable={markNonBillable}
        onClose={onClose}
      />
      {selection && !selection.contact && (
        <ContactPickerSheet
          title="Who are these hours for?"
          onSelect={contact => setSelection({ ...selection, contact })}
          onClose={() => setSelection(null)}
        />
      )}
      {selection?.contact && (
        <LaborRateSheet
          entries={selection.entries}
          contactId={selection.contact.id}
          submitLabel={`Create ${getTypeNoun(type)}`}
          onSubmit={openDraft}
          onClose={() => setSelection(null)}
        >
          <SegmentedControl
            options={TYPE_OPTIONS}
            value={type}
            onChange={setType}
          />
        </LaborRateSheet>
      )}
    </>
  );
};
