import { useController } from 'react-hook-form';
import { UNIT_MAX_LENGTH } from '../../constants/limits';
import { useDialog } from '../../context/DialogContext';
import { useCompany } from '../../features/company/companyHooks';
import { SelectField } from '../forms';

const UNIT_RULES = {
  maxLength: {
    value: UNIT_MAX_LENGTH,
    message: `Use ${UNIT_MAX_LENGTH} characters or fewer.`,
  },
};

/** Picks one of the company's units, or takes any other as text. */
export const UnitField = ({ control, name, label = 'Unit', ...props }) => {
  const { units } = useCompany();
  const { prompt } = useDialog();
  const { field, fieldState } = useController({
    control,
    name,
    rules: UNIT_RULES,
  });
  const options = [...new Set([...units, field.value])]
    .filter(Boolean)
    .map(unit => ({ value: unit, label: unit }));

  const enterUnit = async () => {
    const unit = await prompt({
      title: 'Other unit',
      label: 'Unit',
      confirmLabel: 'Use unit',
    });
    if (unit) {
      field.onChange(unit.trim());
    }
  };

  return (
    <SelectField
      label={label}
      placeholder="None"
      options={options}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      searchable={false}
      createLabel="Other unit"
      onCreate={enterUnit}
      {...props}
    />
  );
};
