import { useDisclosure } from '../../hooks/useDisclosure';
import { FilterChip } from '../common';
import { PickerSheet } from './PickerSheet';

/** A filter chip that picks one of `options`, or null. Other props go to its PickerSheet. */
export const OptionFilter = ({
  label,
  options,
  value = null,
  onChange,
  ...pickerProps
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
        options={options}
        value={value}
        onChange={onChange}
        onClose={picker.close}
        {...pickerProps}
      />
    </>
  );
};
