import { useRecord } from '../../features/records/recordsHooks';
import { useDisclosure } from '../../hooks/useDisclosure';
import { PickerField } from '../forms';
import { SitePickerSheet } from './SitePickerSheet';

/** `value` is a site ID or null. `onChange` also receives the site. */
export const SiteField = ({
  label = 'Site',
  value,
  onChange,
  contactId,
  ...props
}) => {
  const site = useRecord('site', value);
  const picker = useDisclosure();
  return (
    <>
      <PickerField
        label={label}
        text={site?.name}
        placeholder="No site"
        onPress={picker.open}
        {...props}
      />
      <SitePickerSheet
        visible={picker.visible}
        contactId={contactId}
        selectedId={value}
        onSelect={selected => onChange(selected?.id ?? null, selected)}
        onClose={picker.close}
      />
    </>
  );
};
