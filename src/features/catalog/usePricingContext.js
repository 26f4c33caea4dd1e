import { useMemo } from 'react';
import { useSelector, useStore } from 'react-redux';
import { useIsCollectionLoading, useRecords } from '../records/recordsHooks';
import { selectRecord } from '../records/recordsSelectors';
import { selectContactPriceLists } from './pricingSelectors';

/**
 * Loads products and price lists. The result changes whenever one of them does.
 * Without `contactId`, catalog prices apply.
 *
 * @returns {import('./pricing').PricingContext & {products: object[], isLoading: boolean}}
 */
export const usePricingContext = contactId => {
  const store = useStore();
  const products = useRecords('product');
  const areProductsLoading = useIsCollectionLoading('product');
  const arePriceListsLoading = useIsCollectionLoading('priceList');
  const isLoading = areProductsLoading || arePriceListsLoading;
  const priceLists = useSelector(state =>
    selectContactPriceLists(state, contactId),
  );

  return useMemo(
    () => ({
      getProduct: id => selectRecord(store.getState(), 'product', id),
      products,
      priceLists,
      isLoading,
    }),
    [store, products, priceLists, isLoading],
  );
};
