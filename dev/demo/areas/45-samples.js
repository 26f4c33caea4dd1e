import {
  buildGroup,
  createRecord,
  flattenPositions,
} from '../../api/builders.js';
import { buildProductItem, createByKey } from '../demoBuilders.js';

const buildSamples = products => ({
  flat: {
    name: 'Two-room flat, between tenants',
    positions: [
      buildGroup({ text: 'Preparation' }, [
        buildProductItem(products.floorFleece, '50'),
        buildProductItem(products.wallpaperRemoval, '40', { isOptional: true }),
      ]),
      buildGroup({ text: 'Painting' }, [
        // Below the catalog price, so that starting from this sample offers current prices.
        buildProductItem(products.walls, '140', { unitPrice: '14.2' }),
        buildProductItem(products.ceilings, '50'),
        buildProductItem(products.doors, '4'),
      ]),
    ],
  },
  loft: {
    name: 'Loft, plaster and paint',
    positions: [
      buildGroup({ kind: 'trade', text: 'Plastering' }, [
        buildProductItem(products.skimCoat, '60'),
        buildProductItem(products.cornerBead, '25'),
      ]),
      buildGroup({ kind: 'trade', text: 'Painting' }, [
        buildProductItem(products.walls, '60'),
      ]),
    ],
  },
});

export default async function seedSamples(api, { products }) {
  const samples = await createByKey(
    buildSamples(products),
    ({ name, positions }) =>
      createRecord(api, 'sample-projects', {
        name,
        positions: flattenPositions(positions),
      }),
  );
  return { samples };
}
