import { createSelector } from '@reduxjs/toolkit';
import { createSearchFilter } from '../../utils/search';
import { createIncrementalNameSort } from '../../utils/sorting';
import { selectRecords } from '../records/recordsSelectors';

const selectSortedProducts = createSelector(
  [state => selectRecords(state, 'product')],
  createIncrementalNameSort(),
);

export const selectActiveProducts = createSelector(
  [selectSortedProducts],
  products => products.filter(product => !product.archivedAt),
);

export const selectArchivedProducts = createSelector(
  [selectSortedProducts],
  products => products.filter(product => product.archivedAt),
);

export const selectProductsWithImages = createSelector(
  [selectActiveProducts],
  products => products.filter(product => product.imageUrls.length > 0),
);

const SHOWROOM_KIND_ORDER = ['bundle', 'service', 'material', 'labor'];

/** Products with images come first, and among those, finished work precedes materials. */
export const selectShowroomProducts = createSelector(
  [selectProductsWithImages, selectActiveProducts],
  (productsWithImages, products) =>
    SHOWROOM_KIND_ORDER.flatMap(kind =>
      productsWithImages.filter(product => product.kind === kind),
    ).concat(products.filter(product => product.imageUrls.length === 0)),
);

export const searchProducts = createSearchFilter(product => [
  product.number,
  product.name,
  ...Object.keys(product.techData),
  ...Object.values(product.techData),
]);
