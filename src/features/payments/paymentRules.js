import {
  sumDecimals,
  toDecimal,
  toDecimalOrZero,
  ZERO,
} from '../../utils/decimal';

/** @typedef {import('../../services/api/schema').Document} Document */
/** @typedef {import('../../services/api/schema').Payment} Payment */
/** @typedef {import('../../services/api/schema').WriteOff} WriteOff */
/** @typedef {Payment | WriteOff} Settlement */

export const PAYMENT_METHOD_LABELS = {
  bank: 'Bank transfer',
  cash: 'Cash',
  card: 'Card',
  other: 'Other',
};

/** Another system may send a method that the app doesn't offer. */
export const getPaymentMethodLabel = method =>
  Object.hasOwn(PAYMENT_METHOD_LABELS, method)
    ? PAYMENT_METHOD_LABELS[method]
    : method;

export const WRITE_OFF_LABELS = {
  cashDiscount: 'Cash discount',
  badDebt: 'Bad debt',
  feeWaiver: 'Fees waived',
};

/** Limits `value` to the range from zero to `max`, which must not be negative. */
const clampAmount = (value, max) => {
  if (value.lt(0)) {
    return ZERO;
  }
  return value.gt(max) ? toDecimal(max) : value;
};

/** @param {Settlement} settlement */
export const isActive = ({ reversedAt }) => !reversedAt;

/** @param {Settlement[]} settlements */
export const sumActiveAmounts = settlements =>
  sumDecimals(settlements.filter(isActive).map(({ amount }) => amount));

/** @returns {'payment' | 'refund' | WriteOff['kind']} */
export const getSettlementKind = ({ kind, amount }) =>
  kind ?? (Number(amount) < 0 ? 'refund' : 'payment');

/**
 * Splits what is owed into the invoice's own amount and its reminder fees.
 * Payments cover the invoice first.
 *
 * @param {Document} invoice
 */
export const splitBalance = ({ balance, feeTotal, grossTotal }) => ({
  principal: clampAmount(toDecimal(balance).minus(feeTotal), grossTotal),
  fees: clampAmount(toDecimal(balance), feeTotal),
});

/**
 * Predicts the result of paying `amount`. What exceeds the balance first
 * recovers the invoice's bad debts.
 *
 * @param {Document} invoice
 * @param {WriteOff[]} writeOffs Those of `invoice`.
 * @returns The recovered amount, the new balance, and its `principal` and `fees`.
 */
export const calculatePaymentOutcome = (invoice, amount, writeOffs) => {
  const paid = toDecimalOrZero(amount);
  const excess = paid.gt(0)
    ? clampAmount(paid.minus(invoice.balance), paid)
    : ZERO;
  const recovered = clampAmount(
    excess,
    sumActiveAmounts(writeOffs.filter(({ kind }) => kind === 'badDebt')),
  );
  const balance = toDecimal(invoice.balance).minus(paid).plus(recovered);
  return { recovered, balance, ...splitBalance({ ...invoice, balance }) };
};

/** @returns {Payment | undefined} The last recorded payment that is neither a refund nor reversed. */
export const findLatestPayment = payments =>
  payments
    .filter(payment => isActive(payment) && Number(payment.amount) > 0)
    .sort(
      (left, right) => Date.parse(left.createdAt) - Date.parse(right.createdAt),
    )
    .at(-1);

/** @param {Document} document */
export const canCancelOpeningReceivable = document =>
  Boolean(document.isOpening) &&
  !document.cancelledAt &&
  [document.paidTotal, document.writtenOffTotal, document.feeTotal].every(
    total => Number(total) === 0,
  );
