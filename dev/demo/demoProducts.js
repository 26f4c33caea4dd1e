import { createProduct } from '../api/builders.js';
import { uploadDemoImage } from './demoBuilders.js';

/**
 * Each of imageFiles is rendered from its drawing in images/sources/:
 * rsvg-convert -w 1100 door.svg | convert - -strip -quality 80 ../door.jpg
 */
export const createDemoProduct = async (api, { imageFiles = [], ...fields }) =>
  createProduct(api, {
    buyUnit: fields.sellUnit,
    imageUrls: await Promise.all(
      imageFiles.map(fileName => uploadDemoImage(api, fileName)),
    ),
    ...fields,
  });
