import { useForm, useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { ChoiceChips, Notice, Row } from '../../../components/common';
import {
  FormDateField,
  FormField,
  FormMoneyField,
  FormSheet,
} from '../../../components/forms';
import { useFormat } from '../../../context/FormatContext';
import { useToast } from '../../../context/ToastContext';
import { PAYMENT_METHOD_OPTIONS } from '../../../features/bills/billRules';
import { addBillPayment } from '../../../features/bills/billsThunks';
import { getToday } from '../../../utils/dates';
import {
  toDecimal,
  toDecimalOrZero,
  toDecimalString,
} from '../../../utils/decimal';

/** Records a payment to the supplier, or a refund if the bill's balance is a credit. */
export const BillPaymentSheet = ({ bill, onClose }) => {
  const dispatch = useDispatch();
  const { formatMoney } = useFormat();
  const { showToast } = useToast();
  const balance = toDecimal(bill.balance);
  const isRefund = balance.lt(0);
  const form = useForm({
    defaultValues: {
      amount: toDecimalString(balance.abs()),
      date: getToday(),
      method: 'bank',
    },
  });
  const amount = toDecimalOrZero(
    useWatch({ control: form.control, name: 'amount' }),
  );
  const remainder = balance.abs().minus(amount);

  const savePayment = async values => {
    await dispatch(
      addBillPayment(bill, {
        ...values,
        amount: isRefund ? amount.neg() : amount,
      }),
    );
    showToast(isRefund ? 'Refund recorded' : 'Payment recorded');
    onClose();
  };

  return (
    <FormSheet
      form={form}
      title={isRefund ? 'Record refund' : 'Record payment'}
      subtitle={bill.description}
      onSubmit={savePayment}
      onClose={onClose}
    >
      <Row fill align="flex-start">
        <FormMoneyField
          name="amount"
          label="Amount"
          required="Enter the amount."
          positive
        />
        <FormDateField name="date" label="Paid on" required="Enter a date." />
      </Row>
      {remainder.gt(0) && (
        <Notice message={`${formatMoney(remainder)} will still be open.`} />
      )}
      {remainder.lt(0) && (
        <Notice
          tone="warning"
          message={`That’s ${formatMoney(remainder.abs())} more than is open.`}
        />
      )}
      <FormField
        as={ChoiceChips}
        name="method"
        label="Method"
        options={PAYMENT_METHOD_OPTIONS}
      />
    </FormSheet>
  );
};
