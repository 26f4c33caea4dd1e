import { createSelector } from '@reduxjs/toolkit';
import { createSearchFilter } from '../../utils/search';
import { createIncrementalNameSort, sortByName } from '../../utils/sorting';
import { selectRecords } from '../records/recordsSelectors';

const selectProducts = state => selectRecords(state, 'product');

const selectSortedProducts = createSelector(
  [selectProducts],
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
  [selectProducts],
  products =>
    sortByName(
      products.filter(
        product => product.imageUrls.length > 0 && !product.archivedAt,
      ),
    ),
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
