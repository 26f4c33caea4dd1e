import { filterInTimeSlices } from '../../utils/segmentedList';
import { loadMediaUri } from '../media/mediaThunks';
import { isActive } from '../records/archiveRules';
import { hasImages, sortedProducts } from './catalogSelectors';

/** Does the work of `selectActiveProducts` and `selectProductsWithImages` in time slices. */
export const prepareProductLists = () => async (_dispatch, getState) => {
  const products = sortedProducts.selectRecords(getState());
  const activeProducts = await filterInTimeSlices(products, isActive);
  await filterInTimeSlices(activeProducts, hasImages);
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
