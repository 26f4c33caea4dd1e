import { useForm, useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { Notice } from '../../../components/common';
import { FormSheet, FormSwitchField } from '../../../components/forms';
import {
  buildTransferValues,
  TransferFields,
} from '../../../components/payments/TransferFields';
import { useFormat } from '../../../context/FormatContext';
import { useToast } from '../../../context/ToastContext';
import { addBillPayments } from '../../../features/bills/billsThunks';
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
      ...buildTransferValues(toDecimalString(balance.abs())),
      isCashDiscount: false,
    },
  });
  const [amountText, isDiscountChosen] = useWatch({
    control: form.control,
    name: ['amount', 'isCashDiscount'],
  });
  const amount = toDecimalOrZero(amountText);
  const remainder = balance.abs().minus(amount);
  const isShortPayment = !isRefund && remainder.gt(0);
  const hasCashDiscount = isShortPayment && isDiscountChosen;

  const savePayment = async ({ date, method, note }) => {
    const payment = {
      date,
      method,
      note,
      amount: isRefund ? amount.neg() : amount,
    };
    const discount = { date, method, amount: remainder, isCashDiscount: true };
    await dispatch(
      addBillPayments(bill, hasCashDiscount ? [payment, discount] : [payment]),
    );
    showToast(isRefund ? 'Refund recorded' : 'Payment recorded');
    onClose();
  };

  return (
    <FormSheet
      form={form}
      title={isRefund ? 'Record refund' : 'Record payment'}
      subtitle={bill.description}
      submitLabel={isRefund ? 'Save refund' : 'Save payment'}
      onSubmit={savePayment}
      onClose={onClose}
    >
      <TransferFields dateLabel="Paid on">
        {isShortPayment && (
          <FormSwitchField
            name="isCashDiscount"
            label={`The other ${formatMoney(remainder)} is cash discount`}
          />
        )}
        {remainder.gt(0) && !hasCashDiscount && (
          <Notice message={`${formatMoney(remainder)} will still be open.`} />
        )}
        {remainder.lt(0) && (
          <Notice
            tone="warning"
            message={`That’s ${formatMoney(remainder.abs())} more than is open.`}
          />
        )}
      </TransferFields>
    </FormSheet>
  );
};
