import { useEffect } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import {
  indexProducts,
  prefetchProductImages,
} from '../../features/catalog/catalogPreload';
import { selectProductsWithImages } from '../../features/catalog/catalogSelectors';
import { useRecords } from '../../features/records/recordsHooks';
import { useIsOnline } from '../../features/sync/syncHooks';

/** Calls `task` with a signal, and returns the function that aborts it. */
const startAbortableTask = task => {
  const controller = new AbortController();
  task(controller.signal);
  return () => controller.abort();
};

/** Keeps the catalog's search index and the showroom's images ready, whichever screen is open. */
export const CatalogPreloader = () => {
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const products = useRecords('product');
  const productsWithImages = useSelector(
    selectProductsWithImages,
    shallowEqual,
  );

  useEffect(
    () =>
      startAbortableTask(signal => dispatch(indexProducts(products, signal))),
    [dispatch, products],
  );

  useEffect(
    () =>
      isOnline
        ? startAbortableTask(signal =>
            dispatch(prefetchProductImages(productsWithImages, signal)),
          )
        : undefined,
    [dispatch, isOnline, productsWithImages],
  );

  return null;
};
