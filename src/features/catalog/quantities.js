import Big from 'big.js';
import {
  QUANTITY_DECIMALS,
  toDecimal,
  toDecimalString,
  ZERO,
} from '../../utils/decimal';

/** @typedef {import('../../services/api/schema').Product} Product */

const roundUpToMultiple = (qty, multiple) =>
  ZERO.lt(multiple)
    ? qty.div(multiple).round(0, Big.roundUp).times(multiple)
    : qty.round(QUANTITY_DECIMALS, Big.roundUp);

/** A negative `qty` is a return or a rebate, to which neither limit applies. */
const applyQuantityLimits = (qty, minimum, multiple) =>
  toDecimalString(
    qty.lt(ZERO)
      ? roundUpToMultiple(qty, ZERO)
      : roundUpToMultiple(qty.lt(minimum) ? toDecimal(minimum) : qty, multiple),
  );

/**
 * Raises `qty` to `sellMin`, then rounds it up to `sellMultiple`.
 *
 * @param {Product} product
 */
export const roundSalesQuantity = (product, qty) =>
  applyQuantityLimits(toDecimal(qty), product.sellMin, product.sellMultiple);

// Division is by far the slowest operation of big.js, and most products have one unit.
const convertToBuyUnit = (sellQty, { unitFactor }) =>
  unitFactor === '1' ? sellQty : sellQty.div(unitFactor);

/**
 * Converts `sellQty`, the sum of the product's lines, to the quantity to order in `buyUnit`.
 *
 * @param {Product} product
 */
export const calculatePurchaseQuantity = (product, sellQty) =>
  applyQuantityLimits(
    convertToBuyUnit(toDecimal(sellQty), product),
    product.buyMin,
    product.buyMultiple,
  );

/** Returns the notice for the user, or undefined if `roundSalesQuantity` keeps `enteredQty`. */
export const explainQuantityRounding = (product, enteredQty, format) => {
  const qty = roundSalesQuantity(product, enteredQty);
  if (toDecimal(qty).eq(enteredQty)) {
    return undefined;
  }
  const formatQty = value => format.formatQuantity(value, product.sellUnit);
  return toDecimal(qty).eq(product.sellMin)
    ? `Raised to ${formatQty(qty)}, the minimum quantity.`
    : `Rounded up to ${formatQty(qty)}. Sold in multiples of ${formatQty(product.sellMultiple)}.`;
};
