import { loadMediaUri } from '../media/mediaThunks';
import { searchProducts } from './catalogSelectors';

// Takes a few milliseconds on Hermes.
const INDEX_BATCH_SIZE = 2000;

const yieldToEventLoop = () => new Promise(resolve => setTimeout(resolve));

/** Builds the search text of `products` in batches, so that the first keystroke does not have to. */
export const indexProducts = async (products, signal) => {
  for (
    let startIndex = 0;
    startIndex < products.length && !signal.aborted;
    startIndex += INDEX_BATCH_SIZE
  ) {
    searchProducts.indexItems(
      products.slice(startIndex, startIndex + INDEX_BATCH_SIZE),
    );
    await yieldToEventLoop();
  }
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
