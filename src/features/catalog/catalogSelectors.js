import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';
import { createSearchFilter } from '../../utils/search';
import { filterList, joinLists } from '../../utils/segmentedList';
import { isActive, isArchived } from '../records/archiveRules';
import { createSortedCollection } from '../records/sortedCollection';

export const searchProducts = createSearchFilter(product => [
  product.number,
  product.name,
  ...Object.keys(product.techData),
  ...Object.values(product.techData),
]);

export const sortedProducts = createSortedCollection('product', {
  searchFilter: searchProducts,
});

const getKindPredicate = weakMapMemoize(
  kind => product => product.kind === kind,
);
export const hasImages = product => product.imageUrls.length > 0;
const hasNoImages = product => product.imageUrls.length === 0;

export const filterByKind = (products, kind) =>
  filterList(products, getKindPredicate(kind));

/** Returns the `matches` of one kind. `matchingKind` is that kind, or else another one that has a match. */
export const searchCatalog = (products, { kind, query }) => {
  const matches = searchProducts(filterByKind(products, kind), query);
  const firstMatch = matches[0] ?? searchProducts(products, query)[0];
  return { matches, matchingKind: firstMatch?.kind };
};

export const selectActiveProducts = state =>
  filterList(sortedProducts.selectRecords(state), isActive);

export const selectArchivedProducts = state =>
  filterList(sortedProducts.selectRecords(state), isArchived);

export const selectProductsWithImages = createSelector(
  [selectActiveProducts],
  products => filterList(products, hasImages),
  { memoizeOptions: { resultEqualityCheck: isEqual } },
);

const SHOWROOM_KIND_ORDER = ['bundle', 'service', 'material', 'labor'];

/** Products with images come first, and among those, finished work precedes materials. */
export const selectShowroomProducts = createSelector(
  [selectProductsWithImages, selectActiveProducts],
  (productsWithImages, products) =>
    joinLists([
      ...SHOWROOM_KIND_ORDER.map(kind =>
        filterByKind(productsWithImages, kind),
      ),
      filterList(products, hasNoImages),
    ]),
);
