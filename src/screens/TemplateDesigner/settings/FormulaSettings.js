import { useWatch } from 'react-hook-form';
import {
  FormDecimalField,
  FormSelectField,
  FormTextField,
} from '../../../components/forms';
import { readCalculation } from '../../../features/templates/blockFormValues';
import {
  OPERATIONS,
  serializeCalculation,
} from '../../../features/templates/calculations';
import { isNumericField } from '../../../features/templates/templateFields';
import { ExpressionEditor } from './ExpressionEditor';
import { FormFieldSelect } from './FieldPicker';
import { toOptions } from './SegmentedField';

const OPERATION_OPTIONS = Object.entries(OPERATIONS).map(
  ([value, { label }]) => ({ value, label }),
);
const FORMAT_OPTIONS = toOptions({
  money: 'Money',
  number: 'A number',
  percent: 'A percentage',
});

const CalculationFields = ({ fields }) => {
  const { isPercent } = OPERATIONS[useWatch({ name: 'builder.operation' })];
  return (
    <>
      <FormFieldSelect
        name="builder.path"
        label="Start with"
        fields={fields.filter(isNumericField)}
      />
      <FormSelectField
        name="builder.operation"
        label="Then"
        options={OPERATION_OPTIONS}
      />
      <FormDecimalField
        positive
        name="builder.operand"
        label={isPercent ? 'Percentage' : 'Number'}
        suffix={isPercent ? '%' : undefined}
        required="Enter a number."
      />
    </>
  );
};

export const FormulaSettings = ({ fields }) => (
  <>
    <FormTextField
      name="label"
      label="Label"
      hint="Printed in front of the result."
    />
    <ExpressionEditor
      fields={fields}
      example="if(netTotal > 500, netTotal * 0.3, 0)"
      parse={readCalculation}
      serialize={serializeCalculation}
    >
      <CalculationFields fields={fields} />
    </ExpressionEditor>
    <FormSelectField
      name="format"
      label="Show the result as"
      clearLabel="Automatic"
      options={FORMAT_OPTIONS}
    />
  </>
);
