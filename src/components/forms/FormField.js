import { useController } from 'react-hook-form';
import { useFormat } from '../../context/FormatContext';
import { AMOUNT_DECIMALS } from '../../utils/decimal';
import { validateKeyValueRows } from '../../utils/keyValueRows';
import {
  getMaxTextLength,
  isBlank,
  validateDate,
  validateDecimal,
  validateEmail,
  validateLength,
  validateTime,
} from '../../utils/validation';
import { DateField } from './DateField';
import {
  DecimalField,
  IntegerField,
  MoneyField,
  PercentField,
} from './DecimalField';
import { KeyValueField } from './KeyValueField';
import { SelectField } from './SelectField';
import { SwitchField } from './SwitchField';
import { TextField } from './TextField';
import { TimeField } from './TimeField';

const REQUIRED_MESSAGE = 'Fill this in.';

/** Orders the validators so that those of `rules` only see a well-formed value. */
const buildRules = ({ validate, ...rules }, required, validateFormat) => {
  const requiredMessage = required === true ? REQUIRED_MESSAGE : required;
  return {
    ...rules,
    validate: {
      presence: value =>
        required && isBlank(value) ? requiredMessage : undefined,
      syntax: value => validateFormat?.(value),
      ...(typeof validate === 'function' ? { validate } : validate),
    },
  };
};

/** Binds the field component `as` to the form value `name`. `onChange` and `onBlur` run after the form's own. */
export const FormField = ({
  as: Field,
  name,
  control,
  rules = {},
  required = false,
  validateFormat,
  onChange,
  onBlur,
  error,
  ...props
}) => {
  const { field, fieldState } = useController({
    name,
    control,
    rules: buildRules(rules, required, validateFormat),
  });

  const handleChange = (value, ...details) => {
    field.onChange(value);
    onChange?.(value, ...details);
  };

  const handleBlur = event => {
    field.onBlur();
    onBlur?.(event);
  };

  return (
    <Field
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message ?? error}
      onChange={handleChange}
      onBlur={handleBlur}
      {...props}
    />
  );
};

/** Validates `maxLength` instead of limiting the input, which would silently truncate pasted text. */
export const FormTextField = ({ maxLength, ...props }) => {
  const validateText = value =>
    validateLength(value, maxLength ?? getMaxTextLength(props.multiline)) ??
    (props.kind === 'email' ? validateEmail(value) : undefined);

  return (
    <FormField
      as={TextField}
      maxLength={null}
      validateFormat={validateText}
      {...props}
    />
  );
};

export const FormDecimalField = ({
  min,
  max,
  positive,
  maxDecimals,
  ...props
}) => {
  const format = useFormat();
  const limits = {
    min,
    max,
    positive,
    maxDecimals,
    allowNegative: props.allowNegative,
  };
  return (
    <FormField
      as={DecimalField}
      validateFormat={value => validateDecimal(value, limits, format)}
      {...props}
    />
  );
};

export const FormMoneyField = props => (
  <FormDecimalField as={MoneyField} maxDecimals={AMOUNT_DECIMALS} {...props} />
);

export const FormPercentField = props => (
  <FormDecimalField as={PercentField} max={100} {...props} />
);

export const FormIntegerField = props => (
  <FormDecimalField as={IntegerField} maxDecimals={0} {...props} />
);

export const FormDateField = props => {
  const format = useFormat();
  return (
    <FormField
      as={DateField}
      clearable={!props.required}
      validateFormat={value => validateDate(value, props, format)}
      {...props}
    />
  );
};

export const FormTimeField = props => (
  <FormField as={TimeField} validateFormat={validateTime} {...props} />
);

export const FormSelectField = ({ required, ...props }) => (
  <FormField
    as={SelectField}
    required={required === true ? 'Choose one.' : required}
    {...props}
  />
);

export const FormSwitchField = props => (
  <FormField as={SwitchField} {...props} />
);

export const FormKeyValueField = props => (
  <FormField
    as={KeyValueField}
    validateFormat={validateKeyValueRows}
    {...props}
  />
);
