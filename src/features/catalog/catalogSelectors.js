import { createSelector } from '@reduxjs/toolkit';
import { createSearchFilter } from '../../utils/search';
import { sortByName } from '../../utils/sorting';
import { selectRecords } from '../records/recordsSelectors';

export const selectActiveProducts = createSelector(
  [state => selectRecords(state, 'product')],
  products => sortByName(products.filter(product => !product.archivedAt)),
);

export const searchProducts = createSearchFilter(product => [
  product.number,
  product.name,
  ...Object.values(product.techData),
]);
