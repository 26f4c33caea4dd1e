export { toKeyValueMap, toKeyValueRows } from '../../utils/keyValueRows';
export { CodeInput } from './CodeInput';
export { DateField } from './DateField';
export {
  DecimalField,
  IntegerField,
  MoneyField,
  PercentField,
} from './DecimalField';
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
export { KeyValueField } from './KeyValueField';
export { PickerField } from './PickerField';
export { SelectField } from './SelectField';
export { SwitchField } from './SwitchField';
export { TextField } from './TextField';
export { TimeField } from './TimeField';
export { useFormSubmit } from './useFormSubmit';
