import { useForm, useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { Notice } from '../../../components/common';
import { FormSheet } from '../../../components/forms';
import {
  buildTransferValues,
  TransferFields,
} from '../../../components/payments/TransferFields';
import { useFormat } from '../../../context/FormatContext';
import { useToast } from '../../../context/ToastContext';
import { addBillPayment } from '../../../features/bills/billsThunks';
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
    defaultValues: buildTransferValues(toDecimalString(balance.abs())),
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
      <TransferFields dateLabel="Paid on">
        {remainder.gt(0) && (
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
