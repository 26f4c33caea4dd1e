import { ListRow } from '../../../components/cards';
import { useFormat } from '../../../context/FormatContext';
import { PAYMENT_METHOD_LABELS } from '../../../features/payments/paymentRules';
import { useSyncState } from '../../../features/records/recordsHooks';
import { joinDetails } from '../../../utils/text';

export const PaymentRow = ({ payment }) => {
  const { formatMoney, formatShortDate } = useFormat();
  const syncState = useSyncState(payment.id);
  const isRefund = Number(payment.amount) < 0;

  return (
    <ListRow
      icon="payments"
      tone={isRefund ? 'warning' : 'success'}
      title={isRefund ? 'Refund' : 'Payment received'}
      subtitle={joinDetails([
        formatShortDate(payment.date),
        PAYMENT_METHOD_LABELS[payment.method].toLowerCase(),
        payment.note,
      ])}
      amount={formatMoney(payment.amount)}
      syncState={syncState}
    />
  );
};
