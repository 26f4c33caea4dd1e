import { createByKey } from '../demoBuilders.js';
import { createDemoProduct } from '../demoProducts.js';

const BUNDLES = {
  panelledWall: {
    number: 'B-100',
    name: 'Two-tone wall with panelling',
    description:
      'Filled, sanded, primed and finished with two coats of washable matt paint.',
    imageFiles: [
      'panelling-sage.jpg',
      'panelling-clay.jpg',
      'panelling-blue.jpg',
    ],
    techData: { Colours: 'Sage, clay or slate blue' },
    sellUnit: 'm²',
    quantities: {
      wallPaint: '0.4',
      primer: '0.15',
      maskingTape: '0.9',
      painter: '0.6',
    },
  },
  paintedArch: {
    number: 'B-110',
    name: 'Painted feature arch',
    description: 'Set out by hand, with crisp edges, up to 2.4 m high.',
    imageFiles: ['arch.jpg'],
    sellUnit: 'pcs',
    quantities: { wallPaint: '2', maskingTape: '12', painter: '3.5' },
  },
  wallpaperedWall: {
    number: 'B-120',
    name: 'Wallpapered feature wall',
    description:
      'Old paper stripped, the wall primed and your pattern hung to match.',
    imageFiles: ['wallpaper.jpg'],
    sellUnit: 'm²',
    sellMin: '8',
    quantities: { wallpaperRemoval: '1', primer: '0.15', painter: '0.4' },
  },
};

export default async function seedBundles(api, { products }) {
  const bundles = await createByKey(BUNDLES, ({ quantities, ...fields }) =>
    createDemoProduct(api, {
      kind: 'bundle',
      bundleItems: Object.entries(quantities).map(([key, qtyPerUnit]) => ({
        productId: products[key].id,
        qtyPerUnit,
      })),
      ...fields,
    }),
  );
  return { bundles };
}
