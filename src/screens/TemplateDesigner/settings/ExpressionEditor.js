import { useFormContext, useWatch } from 'react-hook-form';
import { SwitchField } from '../../../components/forms';
import { TokenTextField } from './TokenTextField';

const MAX_EXPRESSION_LENGTH = 1000;

/**
 * Shows the builder in `children` or a field for the expression, and carries the
 * input across when the user switches. `parse` returns null if the builder cannot express it.
 */
export const ExpressionEditor = ({
  fields,
  example,
  parse,
  serialize,
  children,
}) => {
  const { getValues, setValue, clearErrors } = useFormContext();
  const [isTyped, expression] = useWatch({ name: ['isTyped', 'expression'] });
  const isTooComplex = isTyped && !parse(expression, fields);

  const changeMode = shouldType => {
    if (shouldType) {
      setValue('expression', serialize(getValues('builder'), fields));
    } else {
      setValue('builder', parse(expression, fields));
    }
    setValue('isTyped', shouldType);
    clearErrors();
  };

  return (
    <>
      {isTyped ? (
        <TokenTextField
          name="expression"
          label="Formula"
          hint={`For example: ${example}`}
          required="Enter a formula."
          maxLength={MAX_EXPRESSION_LENGTH}
          autoCapitalize="none"
          autoCorrect={false}
          // Unlike the default keyboard of iOS, this one keeps quotes straight.
          keyboardType="ascii-capable"
          fields={fields}
          formatToken={field => field.path}
        />
      ) : (
        children
      )}
      <SwitchField
        label="Write the formula myself"
        hint={
          isTooComplex && parse('', fields)
            ? 'Clear the formula to go back to the simple choices.'
            : undefined
        }
        value={isTyped}
        disabled={isTooComplex}
        onChange={changeMode}
      />
    </>
  );
};
