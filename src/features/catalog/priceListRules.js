import { weakMapMemoize } from '@reduxjs/toolkit';
import { roundAmount, roundQuantity, toDecimal } from '../../utils/decimal';

const CENT_FRACTION_PATTERN = /\.\d{2,}[1-9]/;

const indexPrices = weakMapMemoize(
  entries => new Map(entries.map(entry => [entry.productId, entry.price])),
);

export const getEntryPrice = (priceList, productId) =>
  indexPrices(priceList.entries).get(productId);

/** Returns `{price, priceListName}` for the lowest price of the product in `priceLists`. */
export const findListPrice = (priceLists, productId) =>
  priceLists
    .map(priceList => ({
      price: getEntryPrice(priceList, productId),
      priceListName: priceList.name,
    }))
    .filter(({ price }) => price !== undefined)
    .sort((first, second) => toDecimal(first.price).cmp(second.price))[0];

/** Adds or changes the entry of a product. An empty `price` removes it. */
export const setEntryPrice = (entries, productId, price) => {
  const otherEntries = entries.filter(entry => entry.productId !== productId);
  return price ? [...otherEntries, { productId, price }] : otherEntries;
};

const toRaiseFactor = percent => toDecimal(percent).plus(100).div(100);

/** Rounds to cents, or to 4 decimals if `price` has fractions of a cent. */
const multiplyPrice = (price, factor) => {
  const roundPrice = CENT_FRACTION_PATTERN.test(price)
    ? roundQuantity
    : roundAmount;
  return roundPrice(factor.times(price)).toFixed();
};

/** `percent` may be negative. */
export const raisePrice = (price, percent) =>
  multiplyPrice(price, toRaiseFactor(percent));

export const raiseEntryPrices = (entries, percent) => {
  const factor = toRaiseFactor(percent);
  return entries.map(({ productId, price }) => ({
    productId,
    price: multiplyPrice(price, factor),
  }));
};
