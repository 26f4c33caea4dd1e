import {
  getPaymentMethodLabel,
  getSettlementKind,
  WRITE_OFF_LABELS,
} from '../../features/payments/paymentRules';
import { joinDetails } from '../../utils/text';

const KIND_PROPS = {
  payment: { icon: 'payments', tone: 'success', title: 'Payment received' },
  refund: { icon: 'currency-exchange', tone: 'warning', title: 'Refund' },
  cashDiscount: { icon: 'percent', title: WRITE_OFF_LABELS.cashDiscount },
  badDebt: {
    icon: 'money-off',
    tone: 'danger',
    title: WRITE_OFF_LABELS.badDebt,
  },
  feeWaiver: { icon: 'notifications-off', title: WRITE_OFF_LABELS.feeWaiver },
};

const REVERSED_PROPS = {
  tone: 'neutral',
  titleColor: 'textSecondary',
  amountColor: 'textSecondary',
  badge: { label: 'Reversed', tone: 'neutral' },
};

/** The ListRow props of a payment or a write-off. */
export const getSettlementRowProps = (
  settlement,
  { formatMoney, formatShortDate },
) => ({
  ...KIND_PROPS[getSettlementKind(settlement)],
  ...(settlement.reversedAt && REVERSED_PROPS),
  subtitle: joinDetails([
    formatShortDate(settlement.date),
    getPaymentMethodLabel(settlement.method)?.toLowerCase(),
    settlement.note,
  ]),
  amount: formatMoney(settlement.amount),
});
