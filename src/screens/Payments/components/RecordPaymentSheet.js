import { useController, useForm, useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { ChoiceChips, Notice, Row } from '../../../components/common';
import {
  FormDateField,
  FormMoneyField,
  FormSheet,
  FormTextField,
} from '../../../components/forms';
import { useFormat } from '../../../context/FormatContext';
import { useToast } from '../../../context/ToastContext';
import { getDocumentTitle } from '../../../features/documents/documentTypes';
import {
  calculateRemainingBalance,
  PAYMENT_METHOD_LABELS,
} from '../../../features/payments/paymentRules';
import { recordPayment } from '../../../features/payments/paymentsThunks';
import { getToday } from '../../../utils/dates';
import { toDecimalOrZero, toDecimalString } from '../../../utils/decimal';

const METHOD_OPTIONS = Object.entries(PAYMENT_METHOD_LABELS).map(
  ([value, label]) => ({ value, label }),
);

const OutcomeNotice = ({ invoice }) => {
  const { formatMoney } = useFormat();
  const amount = useWatch({ name: 'amount' });
  const remaining = calculateRemainingBalance(invoice, amount);

  if (toDecimalOrZero(amount).lte(0)) {
    return null;
  }
  if (remaining.lt(0)) {
    return (
      <Notice
        tone="warning"
        message={`That’s ${formatMoney(remaining.abs())} more than is owed. It will show as the customer’s credit.`}
      />
    );
  }
  return remaining.eq(0) ? (
    <Notice tone="success" message="This settles the invoice." />
  ) : (
    <Notice
      tone="info"
      message={`${formatMoney(remaining)} will still be open.`}
    />
  );
};

export const RecordPaymentSheet = ({ document, onClose }) => {
  const dispatch = useDispatch();
  const { showToast } = useToast();
  const form = useForm({
    defaultValues: {
      amount:
        Number(document.balance) > 0 ? toDecimalString(document.balance) : '',
      date: getToday(),
      method: 'bank',
      note: '',
    },
  });
  const { field: method } = useController({
    control: form.control,
    name: 'method',
  });

  const savePayment = async values => {
    await dispatch(recordPayment({ ...values, documentId: document.id }));
    showToast('Payment recorded');
    onClose();
  };

  return (
    <FormSheet
      form={form}
      title="Record payment"
      subtitle={getDocumentTitle(document)}
      submitLabel="Save payment"
      onSubmit={savePayment}
      onClose={onClose}
    >
      <Row gap="md" align="flex-start" fill>
        <FormMoneyField
          name="amount"
          label="Amount"
          required="Enter the amount."
          positive
        />
        <FormDateField
          name="date"
          label="Received on"
          required="Enter a date."
        />
      </Row>
      <OutcomeNotice invoice={document} />
      <ChoiceChips
        options={METHOD_OPTIONS}
        value={method.value}
        onChange={method.onChange}
      />
      <FormTextField name="note" label="Note" />
    </FormSheet>
  );
};
