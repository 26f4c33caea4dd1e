export const PRODUCT_KINDS = {
  material: {
    label: 'Product',
    pluralLabel: 'Products',
    icon: 'inventory-2',
    numberPrefix: 'P-',
  },
  service: {
    label: 'Service',
    pluralLabel: 'Services',
    icon: 'format-paint',
    numberPrefix: 'S-',
  },
  bundle: {
    label: 'Bundle',
    pluralLabel: 'Bundles',
    icon: 'layers',
    numberPrefix: 'B-',
  },
  labor: {
    label: 'Labor',
    pluralLabel: 'Labor',
    icon: 'engineering',
    numberPrefix: 'L-',
  },
};

/** Limits of the API schema. */
export const MAX_IMAGE_COUNT = 20;
export const MAX_DISCOUNT_TIER_COUNT = 50;
export const MAX_BUNDLE_ITEM_COUNT = 200;

const NUMBER_WIDTH = 4;

/** @returns {Omit<import('../../services/api/schema').ProductInput, 'version'>} */
export const buildProduct = fields => ({
  number: '',
  kind: 'material',
  name: '',
  description: '',
  techData: {},
  buyPrice: '0',
  buyUnit: '',
  sellPrice: '0',
  sellUnit: '',
  unitFactor: '1',
  buyMin: '0',
  buyMultiple: '0',
  sellMin: '0',
  sellMultiple: '0',
  vatRate: null,
  supplierId: null,
  revenueAccountId: null,
  imageUrls: [],
  discountTiers: [],
  bundleItems: [],
  ...fields,
});

export const getBuyUnit = product => product.buyUnit || product.sellUnit;

export const getDefaultUnit = (kind, company) =>
  kind === 'labor' ? 'h' : (company.units[0] ?? '');

/** Returns the successor of the highest number that has the prefix of `kind`. */
export const suggestProductNumber = (products, kind) => {
  const { numberPrefix } = PRODUCT_KINDS[kind];
  const pattern = new RegExp(`^${numberPrefix}(\\d{1,9})$`, 'i');
  const highestValue = products.reduce(
    (highest, product) =>
      Math.max(highest, Number(pattern.exec(product.number)?.[1] ?? 0)),
    0,
  );
  return numberPrefix + String(highestValue + 1).padStart(NUMBER_WIDTH, '0');
};

/** Compares numbers ignoring letter case, as the server's unique index does. */
export const findProductByNumber = (products, number) => {
  const normalizedNumber = number.trim().toLowerCase();
  return products.find(
    product => product.number.toLowerCase() === normalizedNumber,
  );
};
