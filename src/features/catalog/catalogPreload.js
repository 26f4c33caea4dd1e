import { loadMediaUri } from '../media/mediaThunks';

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
