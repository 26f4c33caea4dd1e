import { sumDecimals, toDecimal, toDecimalString } from '../../utils/decimal';

/** @typedef {import('../../services/api/schema').VatAmount} VatAmount */

const sumField = (amounts, field) =>
  sumDecimals(amounts.map(amount => amount[field]));

/** @param {VatAmount[]} breakdown */
export const sumBreakdown = breakdown => {
  const netTotal = sumField(breakdown, 'net');
  const vatTotal = sumField(breakdown, 'vat');
  return {
    netTotal: netTotal.toFixed(2),
    vatTotal: vatTotal.toFixed(2),
    grossTotal: netTotal.plus(vatTotal).toFixed(2),
  };
};

/**
 * Subtracts the net amount and the VAT of each of `amounts` from its rate in
 * `breakdown`. VAT is not calculated again, so the parts add up to the whole exactly.
 *
 * @param {VatAmount[]} breakdown
 * @param {VatAmount[]} amounts
 */
export const subtractBreakdown = (breakdown, amounts) => {
  const rates = new Set(
    [...breakdown, ...amounts].map(({ vatRate }) => toDecimalString(vatRate)),
  );
  return [...rates].map(vatRate => {
    const hasRate = amount => toDecimal(amount.vatRate).eq(vatRate);
    const subtractField = field =>
      sumField(breakdown.filter(hasRate), field)
        .minus(sumField(amounts.filter(hasRate), field))
        .toFixed(2);
    return { vatRate, net: subtractField('net'), vat: subtractField('vat') };
  });
};

/** The net amount and the VAT of each rate after the deductions. */
export const getBilledBreakdown = ({ vatBreakdown, deductions }) =>
  subtractBreakdown(
    vatBreakdown,
    deductions.flatMap(deduction => deduction.vatBreakdown),
  );

export const areBreakdownsEqual = (left, right) =>
  left.length === right.length &&
  left.every((amount, index) =>
    ['vatRate', 'net', 'vat'].every(field =>
      toDecimal(amount[field]).eq(right[index][field]),
    ),
  );
