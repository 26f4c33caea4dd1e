import { weakMapMemoize } from '@reduxjs/toolkit';
import {
  AMOUNT_DECIMALS,
  countDecimals,
  roundAmount,
  roundQuantity,
  toDecimal,
  toDecimalString,
} from '../../utils/decimal';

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

/** Rounds to cents, or to 4 decimals if `price` has fractions of a cent. `percent` may be negative. */
export const raisePrice = (price, percent) => {
  const roundPrice =
    countDecimals(price) > AMOUNT_DECIMALS ? roundQuantity : roundAmount;
  return toDecimalString(
    roundPrice(toDecimal(percent).plus(100).times(price).div(100)),
  );
};

export const raiseEntryPrices = (entries, percent) =>
  entries.map(entry => ({ ...entry, price: raisePrice(entry.price, percent) }));
