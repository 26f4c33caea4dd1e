export { toKeyValueMap, toKeyValueRows } from '../../utils/keyValueRows';
export { CodeInput } from './CodeInput';
export { FieldFrame } from './FieldFrame';
export { FieldRow } from './FieldRow';
export { Form } from './Form';
export {
  FormDateField,
  FormDecimalField,
  FormField,
  FormIntegerField,
  FormKeyValueField,
  FormMoneyField,
  FormPercentField,
  FormSelectField,
  FormSwitchField,
  FormTextField,
  FormTimeField,
} from './FormField';
export { FormScreen } from './FormScreen';
export { FormSheet } from './FormSheet';
export { PickerField } from './PickerField';
export { SelectField } from './SelectField';
export { SwitchField } from './SwitchField';
export { TextField } from './TextField';
export { useFormSubmit } from './useFormSubmit';
