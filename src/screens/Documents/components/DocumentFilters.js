import { ChipRow, FilterChip } from '../../../components/common';
import { ContactPickerSheet } from '../../../components/contacts/ContactPickerSheet';
import { PickerSheet } from '../../../components/modals';
import {
  STATUS_FILTER_OPTIONS,
  selectTypeFilterOptions,
} from '../../../features/documents/documentList';
import { useRecord } from '../../../features/records/recordsHooks';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector';

const OptionFilter = ({
  label,
  clearLabel,
  options,
  value = null,
  onChange,
}) => {
  const picker = useDisclosure();
  return (
    <>
      <FilterChip
        label={label}
        value={options.find(option => option.value === value)?.label}
        onPress={picker.open}
        onClear={() => onChange(null)}
      />
      <PickerSheet
        visible={picker.visible}
        title={label}
        searchable={false}
        options={options}
        value={value}
        clearLabel={clearLabel}
        onChange={onChange}
        onClose={picker.close}
      />
    </>
  );
};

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
        options={typeOptions}
        value={filter.type}
        onChange={type => onChange({ type })}
      />
      {!filter.isArchive && (
        <OptionFilter
          label="Status"
          clearLabel="Any status"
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
