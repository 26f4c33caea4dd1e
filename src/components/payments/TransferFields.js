import { PAYMENT_METHOD_LABELS } from '../../features/payments/paymentRules';
import { getToday } from '../../utils/dates';
import { ChoiceChips } from '../common';
import {
  FieldRow,
  FormDateField,
  FormField,
  FormMoneyField,
  FormTextField,
} from '../forms';

const METHOD_OPTIONS = Object.entries(PAYMENT_METHOD_LABELS).map(
  ([value, label]) => ({ value, label }),
);

export const buildTransferValues = amount => ({
  amount,
  date: getToday(),
  method: 'bank',
  note: '',
});

/** The fields of a payment in either direction. `children` follow the amount. */
export const TransferFields = ({ dateLabel, maxAmount, children }) => (
  <>
    <FieldRow>
      <FormMoneyField
        name="amount"
        label="Amount"
        required="Enter the amount."
        positive
        max={maxAmount}
      />
      <FormDateField
        name="date"
        label={dateLabel}
        maxDate={getToday()}
        required="Enter a date."
      />
    </FieldRow>
    {children}
    <FormField
      as={ChoiceChips}
      name="method"
      label="Method"
      options={METHOD_OPTIONS}
      wrap
    />
    <FormTextField name="note" label="Note" />
  </>
);
