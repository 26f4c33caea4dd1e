import { useDispatch } from 'react-redux';
import { ListCard, ListRow } from '../../../components/cards';
import { IconButton, SectionHeader } from '../../../components/common';
import { useDialog } from '../../../context/DialogContext';
import { useFormat } from '../../../context/FormatContext';
import { useToast } from '../../../context/ToastContext';
import { reverseBillPayment } from '../../../features/bills/billsThunks';
import {
  getPaymentMethodLabel,
  WRITE_OFF_LABELS,
} from '../../../features/payments/paymentRules';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { joinDetails } from '../../../utils/text';

export const BillPayments = ({ bill }) => {
  const dispatch = useDispatch();
  const { confirm } = useDialog();
  const { formatDate, formatMoney } = useFormat();
  const { showToast } = useToast();

  const reversePayment = useAsyncAction(async payment => {
    const isConfirmed = await confirm({
      title: 'Reverse this payment?',
      message: `${formatMoney(payment.amount)} will be open again.`,
      confirmLabel: 'Reverse',
      destructive: true,
    });
    if (isConfirmed) {
      await dispatch(reverseBillPayment(bill, payment.id));
      showToast('Payment reversed');
    }
  });

  if (bill.payments.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Payments" />
      <ListCard>
        {bill.payments.map(payment => (
          <ListRow
            key={payment.id}
            icon="payments"
            tone="success"
            title={
              payment.isCashDiscount
                ? WRITE_OFF_LABELS.cashDiscount
                : getPaymentMethodLabel(payment.method)
            }
            subtitle={joinDetails([formatDate(payment.date), payment.note])}
            amount={formatMoney(payment.amount)}
            trailing={
              <IconButton
                icon="undo"
                label="Reverse payment"
                onPress={() => reversePayment(payment)}
              />
            }
          />
        ))}
      </ListCard>
    </>
  );
};
