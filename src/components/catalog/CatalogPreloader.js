import { useEffect, useState } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import {
  indexProducts,
  prefetchProductImages,
} from '../../features/catalog/catalogPreload';
import { selectProductsWithImages } from '../../features/catalog/catalogSelectors';
import { useRecords } from '../../features/records/recordsHooks';
import { useIsOnline } from '../../features/sync/syncHooks';

// Lets Home read its own collections first.
const START_DELAY_MS = 1500;

/** Calls `task` with a signal, and returns the function that aborts it. */
const startAbortableTask = task => {
  const controller = new AbortController();
  task(controller.signal);
  return () => controller.abort();
};

const ActiveCatalogPreloader = () => {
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

/** Keeps the catalog's search index and the showroom's images ready, whichever screen is open. */
export const CatalogPreloader = () => {
  const [isStarted, setIsStarted] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsStarted(true), START_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return isStarted ? <ActiveCatalogPreloader /> : null;
};
