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
        selectedId={value}
        onSelect={selected => onChange(selected.id, selected)}
        onClose={picker.close}
      />
    </>
  );
};
