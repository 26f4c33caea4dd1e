import { splitIntoBatches } from '../../services/storage/jsonDatabase';
import { indexSortKeys } from '../../utils/sorting';
import { loadMediaUri } from '../media/mediaThunks';
import { searchProducts, selectActiveProducts } from './catalogSelectors';

const INDEX_BATCH_SIZE = 2000;

const yieldToEventLoop = () => new Promise(resolve => setTimeout(resolve));

/** Builds sort keys and search texts in batches, then sorts, so that no tap or keystroke has to. */
export const indexProducts =
  (products, signal) => async (_dispatch, getState) => {
    for (const batch of splitIntoBatches(products, INDEX_BATCH_SIZE)) {
      indexSortKeys(batch);
      searchProducts.indexItems(batch);
      await yieldToEventLoop();
      if (signal.aborted) {
        return;
      }
    }
    searchProducts.indexItems(selectActiveProducts(getState()));
  };

/**
 * Downloads the missing images of `products`: the thumbnails, then the full sizes.
 * A failed download is left to the next call or to the screen that shows the image.
 */
export const prefetchProductImages = (products, signal) => async dispatch => {
  const images = [
    ...products.map(({ imageUrls }) => ({
      url: imageUrls[0],
      size: 'thumbnail',
    })),
    ...products.flatMap(({ imageUrls }) =>
      imageUrls.map(url => ({ url, size: 'full' })),
    ),
  ];
  for (const { url, size } of images) {
    if (signal.aborted) {
      return;
    }
    await dispatch(loadMediaUri(url, size)).catch(() => null);
  }
};
