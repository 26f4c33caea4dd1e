import { createSelector } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';
import { createNameIndex } from '../../utils/nameIndex';
import { createSearchFilter } from '../../utils/search';
import { sortByName } from '../../utils/sorting';
import { selectRecords } from '../records/recordsSelectors';

export const searchProducts = createSearchFilter(product => [
  product.number,
  product.name,
  ...Object.keys(product.techData),
  ...Object.values(product.techData),
]);

export const productIndex = createNameIndex(searchProducts);

const selectProducts = state => selectRecords(state, 'product');

const selectSortedProducts = createSelector(
  [selectProducts],
  productIndex.sortRecords,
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
  { memoizeOptions: { resultEqualityCheck: isEqual } },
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
