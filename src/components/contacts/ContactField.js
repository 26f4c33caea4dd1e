import { useRecord } from '../../features/records/recordsHooks';
import { useDisclosure } from '../../hooks/useDisclosure';
import { PickerField } from '../forms';
import { ContactPickerSheet } from './ContactPickerSheet';

/** `value` is a contact ID or null. `onChange` also receives the contact. A new contact gets `role`. */
export const ContactField = ({
  label = 'Contact',
  value,
  onChange,
  role,
  clearLabel,
  ...props
}) => {
  const contact = useRecord('contact', value);
  const picker = useDisclosure();
  return (
    <>
      <PickerField
        label={label}
        text={contact?.name}
        placeholder="Choose a contact"
        onPress={picker.open}
        {...props}
      />
      <ContactPickerSheet
        visible={picker.visible}
        role={role}
        clearLabel={clearLabel}
        selectedId={value}
        onSelect={selected => onChange(selected?.id ?? null, selected)}
        onClose={picker.close}
      />
    </>
  );
};
