import { useDisclosure } from '../../hooks/useDisclosure';
import {
  PickerSheet,
  getOptionLabel,
  getOptionValue,
} from '../modals/PickerSheet';
import { PickerField } from './PickerField';

/** A field that picks from `options`. Other props go to its PickerSheet. */
export const SelectField = ({
  ref,
  label,
  value,
  options,
  getValue = getOptionValue,
  getLabel = getOptionLabel,
  placeholder,
  error,
  hint,
  disabled,
  style,
  onCreate,
  ...pickerProps
}) => {
  const picker = useDisclosure();
  const selectedValues = pickerProps.multiple ? (value ?? []) : [value];
  const text = options
    .filter(option => selectedValues.includes(getValue(option)))
    .map(option => getLabel(option))
    .join(', ');

  const handleCreate = query => {
    picker.close();
    onCreate(query);
  };

  return (
    <>
      <PickerField
        ref={ref}
        label={label}
        text={text}
        placeholder={placeholder ?? pickerProps.clearLabel}
        error={error}
        hint={hint}
        disabled={disabled}
        style={style}
        onPress={picker.open}
      />
      <PickerSheet
        visible={picker.visible}
        title={label}
        value={value}
        options={options}
        getValue={getValue}
        getLabel={getLabel}
        onCreate={onCreate && handleCreate}
        onClose={picker.close}
        {...pickerProps}
      />
    </>
  );
};
