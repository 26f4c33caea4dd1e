import { createSelector } from '@reduxjs/toolkit';
import { sortByName } from '../../utils/sorting';
import { selectRecord, selectRecords } from '../records/recordsSelectors';

export const selectPriceLists = createSelector(
  [state => selectRecords(state, 'priceList')],
  sortByName,
);

export const selectContactPriceLists = createSelector(
  [state => selectPriceLists(state), (_state, contactId) => contactId],
  (priceLists, contactId) =>
    priceLists.filter(priceList => priceList.contactIds.includes(contactId)),
);

/**
 * Needs the `product` and `priceList` collections loaded. Without `contactId`, catalog prices apply.
 *
 * @returns {import('./pricing').PricingContext}
 */
export const buildPricingContext = (state, contactId) => ({
  getProduct: id => selectRecord(state, 'product', id),
  priceLists: selectContactPriceLists(state, contactId),
});
