import { useEffect, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { prefetchProductImages } from '../../features/catalog/catalogPreload';
import { selectProductsWithImages } from '../../features/catalog/catalogSelectors';
import { preloadSearch } from '../../features/home/searchPreload';
import { useIsOnline } from '../../features/sync/syncHooks';
import { selectFeed } from '../../features/sync/syncSelectors';
import { storageFailed } from '../../features/sync/syncSlice';

// Lets Home read its own collections first, and joins the pages of a sync into one preload.
const IDLE_DELAY_MS = 1500;

/**
 * Keeps the search indexes and the showroom's images ready, whichever screen is open.
 * It follows the feed's cursor instead of the collections, so it adds no work to an edit.
 */
export const CatalogPreloader = () => {
  const dispatch = useDispatch();
  const store = useStore();
  const isOnline = useIsOnline();
  const cursor = useSelector(state => selectFeed(state).cursor);
  const [productsWithImages, setProductsWithImages] = useState([]);

  useEffect(() => {
    const controller = new AbortController();
    const preload = () =>
      dispatch(preloadSearch(controller.signal)).then(
        () => {
          // After an abort, the selector would index the rest of the catalog in one task.
          if (!controller.signal.aborted) {
            setProductsWithImages(selectProductsWithImages(store.getState()));
          }
        },
        error => dispatch(storageFailed(error)),
      );
    const timer = setTimeout(preload, IDLE_DELAY_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [cursor, dispatch, store]);

  useEffect(() => {
    const controller = new AbortController();
    if (isOnline) {
      dispatch(prefetchProductImages(productsWithImages, controller.signal));
    }
    return () => controller.abort();
  }, [dispatch, isOnline, productsWithImages]);

  return null;
};
