import { useFormContext } from 'react-hook-form';
import {
  ChoiceChips,
  Notice,
  SegmentedControl,
} from '../../../components/common';
import {
  FormMoneyField,
  FormPercentField,
  FormTextField,
} from '../../../components/forms';

const PRICE_MODE_OPTIONS = [
  { value: 'gross', label: 'incl. VAT' },
  { value: 'net', label: 'excl. VAT' },
];

export const PortionFields = ({ values, wording }) => {
  const { setValue } = useFormContext();

  if (values.mode === 'all') {
    return (
      <Notice
        tone="info"
        title="This cancels the invoice"
        message="The credit note takes back all that is left, and waives unpaid reminder fees. What the customer has paid becomes their credit."
      />
    );
  }
  return (
    <>
      {values.mode === 'percentage' ? (
        <>
          <FormPercentField
            name="percent"
            label={wording.percentLabel}
            required="Enter a percentage."
            positive
          />
          <ChoiceChips
            options={wording.percentPresets.map(value => ({
              value,
              label: `${value}%`,
            }))}
            value={values.percent}
            onChange={percent =>
              setValue('percent', percent, { shouldValidate: true })
            }
          />
        </>
      ) : (
        <>
          <FormMoneyField
            name="amount"
            label="Amount"
            required="Enter an amount."
            positive
          />
          <SegmentedControl
            options={PRICE_MODE_OPTIONS}
            value={values.priceMode}
            onChange={priceMode => setValue('priceMode', priceMode)}
          />
        </>
      )}
      <FormTextField
        name="text"
        label="Text on the line"
        required="Enter a text."
      />
    </>
  );
};
