import {
  roundAmount,
  toDecimal,
  toDecimalOrZero,
  toDecimalString,
} from '../../utils/decimal';

/**
 * A bill line as it is typed.
 *
 * @typedef {object} BillLineInput
 * @property {string | null} accountId
 * @property {string} amount What the supplier charges: with VAT, except under reverse charge.
 * @property {string} vatRate
 * @property {string} statedVat The VAT on the receipt, or '' to calculate it.
 */

// The server allows the same, for a supplier that rounds the VAT of each item.
const MAX_VAT_DEVIATION = 1;

const calculateLineVat = ({ amount, vatRate }, isReverseCharge) =>
  roundAmount(
    toDecimalOrZero(amount)
      .times(vatRate)
      .div(isReverseCharge ? 100 : toDecimal(vatRate).plus(100)),
  );

export const fromBillLineInput = (input, isReverseCharge) => {
  const amount = toDecimalOrZero(input.amount);
  const vat =
    input.statedVat === '' || Number(input.vatRate) === 0
      ? calculateLineVat(input, isReverseCharge)
      : toDecimalOrZero(input.statedVat);
  return {
    accountId: input.accountId,
    vatRate: input.vatRate,
    net: toDecimalString(isReverseCharge ? amount : amount.minus(vat)),
    vat: toDecimalString(vat),
  };
};

export const toBillLineInput = (line, isReverseCharge) => {
  const { accountId, vatRate, net, vat } = line;
  const amount = toDecimalString(
    toDecimal(net).plus(isReverseCharge ? 0 : vat),
  );
  const isCalculated = calculateLineVat(
    { amount, vatRate },
    isReverseCharge,
  ).eq(vat);
  return {
    accountId,
    amount,
    vatRate,
    statedVat: isCalculated ? '' : toDecimalString(toDecimal(vat).abs()),
  };
};

export const isVatPlausible = (input, isReverseCharge) => {
  const { net, vat, vatRate } = fromBillLineInput(input, isReverseCharge);
  const expectedVat = toDecimal(net).times(vatRate).div(100);
  return (
    expectedVat.gt(0) && expectedVat.minus(vat).abs().lte(MAX_VAT_DEVIATION)
  );
};

export const negateBillLine = line => ({
  ...line,
  net: toDecimalString(toDecimal(line.net).neg()),
  vat: toDecimalString(toDecimal(line.vat).neg()),
});
