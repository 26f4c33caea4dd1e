import { toDecimalOrZero } from '../../utils/decimal';

export const PAYMENT_METHOD_LABELS = {
  bank: 'Bank transfer',
  cash: 'Cash',
  card: 'Card',
  other: 'Other',
};

/** @returns {import('big.js').Big} Negative when `amount` overpays the invoice. */
export const calculateRemainingBalance = (invoice, amount) =>
  toDecimalOrZero(invoice.balance).minus(toDecimalOrZero(amount));
