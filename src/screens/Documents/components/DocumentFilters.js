import { ChipRow, FilterChip } from '../../../components/common';
import { ContactPickerSheet } from '../../../components/contacts/ContactPickerSheet';
import { OptionFilter } from '../../../components/modals/OptionFilter';
import {
  STATUS_FILTER_OPTIONS,
  selectTypeFilterOptions,
} from '../../../features/documents/documentList';
import { useRecord } from '../../../features/records/recordsHooks';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector';

const ContactFilter = ({ contactId, onChange }) => {
  const picker = useDisclosure();
  const contact = useRecord('contact', contactId);
  return (
    <>
      <FilterChip
        label="Contact"
        value={contact?.name}
        onPress={picker.open}
        onClear={() => onChange(null)}
      />
      <ContactPickerSheet
        visible={picker.visible}
        selectedId={contactId}
        onSelect={({ id }) => onChange(id)}
        onClose={picker.close}
      />
    </>
  );
};

export const DocumentFilters = ({ filter, onChange }) => {
  const typeOptions = useFocusedSelector(selectTypeFilterOptions);
  return (
    <ChipRow>
      <OptionFilter
        label="Type"
        clearLabel="All types"
        searchable={false}
        options={typeOptions}
        value={filter.type}
        onChange={type => onChange({ type })}
      />
      {!filter.isArchive && (
        <OptionFilter
          label="Status"
          clearLabel="Any status"
          searchable={false}
          options={STATUS_FILTER_OPTIONS}
          value={filter.status}
          onChange={status => onChange({ status })}
        />
      )}
      <ContactFilter
        contactId={filter.contactId}
        onChange={contactId => onChange({ contactId })}
      />
    </ChipRow>
  );
};
