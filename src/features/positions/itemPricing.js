import { toDecimal } from '../../utils/decimal';
import { calculateUnitPricing, choosePrice } from '../catalog/pricing';
import {
  calculatePurchaseQuantity,
  roundSalesQuantity,
} from '../catalog/quantities';
import { scaleLaborPrice } from './laborPrice';
import { buildItem } from './positionBuilders';

/**
 * @typedef {import('../catalog/pricing').PricingContext} PricingContext
 * @typedef {import('../../services/api/schema').Position} Position
 */

const convertToSupplierTerms = (product, context) => ({
  ...product,
  sellPrice:
    product.bundleItems.length > 0
      ? calculateUnitPricing(product, context).unitCost
      : product.buyPrice,
  sellUnit: product.buyUnit || product.sellUnit,
  sellMin: product.buyMin,
  sellMultiple: product.buyMultiple,
  unitFactor: '1',
  discountTiers: [],
  bundleItems: [],
});

/**
 * Presents each product as its supplier sells it, so that the sales rules price a purchase order too.
 *
 * @param {PricingContext} context
 */
export const buildPurchaseContext = context => ({
  ...context,
  priceLists: [],
  getProduct: id => {
    const product = context.getProduct(id);
    return product && convertToSupplierTerms(product, context);
  },
});

/**
 * Returns the product whose rules apply to `item`. None apply to a line in another
 * unit, to tracked time, or to a share of another document's line.
 */
export const findPricedProduct = (item, context) => {
  if (
    !item.productId ||
    item.sourcePositionId ||
    item.timeEntryIds?.length > 0
  ) {
    return undefined;
  }
  const product = context.getProduct(item.productId);
  return product?.sellUnit === (item.unit ?? '') ? product : undefined;
};

/**
 * Gives a catalog line today's price, discount, cost and components. Manual values are kept.
 *
 * @param {Position} item
 * @param {PricingContext} context
 */
export const applyCurrentPrice = (item, context) => {
  const product = findPricedProduct(item, context);
  if (!product) {
    return item;
  }
  const { unitPrice, unitLaborPrice, discountPct, unitCost, components } =
    choosePrice(product, item.qty, context);
  return {
    ...item,
    unitCost,
    components,
    ...(!item.isPriceManual && {
      unitPrice,
      unitLaborPrice:
        product.kind === 'service'
          ? scaleLaborPrice(item, unitPrice)
          : unitLaborPrice,
    }),
    ...(!item.isDiscountManual && { discountPct }),
  };
};

/**
 * Sets the quantity under the product's minimum, multiple, price list and discount tiers.
 * A bundle line keeps its own components and their price.
 */
export const applyQuantity = (item, qty, context) => {
  const product = findPricedProduct(item, context);
  if (!product) {
    return { ...item, qty };
  }
  const priced = applyCurrentPrice(
    { ...item, qty: roundSalesQuantity(product, qty) },
    context,
  );
  return item.components?.length > 0
    ? { ...item, qty: priced.qty, discountPct: priced.discountPct }
    : priced;
};

/** Builds a priced line with the smallest quantity from 1 up that the product allows. */
export const buildCatalogItem = (
  productId,
  context,
  { parentId, defaultVatRate },
) => {
  const product = context.getProduct(productId);
  const item = buildItem({
    parentId,
    productId,
    productNumber: product.number,
    productKind: product.kind,
    text: product.name,
    description: product.description,
    unit: product.sellUnit,
    vatRate: product.vatRate ?? defaultVatRate,
  });
  return applyQuantity(item, item.qty, context);
};

const resetPricing = (item, fields, context) =>
  applyCurrentPrice(
    { ...item, ...fields, isPriceManual: false, isDiscountManual: false },
    context,
  );

/** Converts a sales line for a purchase order, which must not show the sales price. */
export const convertToPurchaseItem = (item, context) => {
  const product = findPricedProduct(item, context);
  if (!product) {
    return {
      ...item,
      unitPrice: item.unitCost ?? '0',
      discountPct: '0',
      unitLaborPrice: '0',
    };
  }
  const purchaseContext = buildPurchaseContext(context);
  const qty = calculatePurchaseQuantity(product, item.qty);
  return resetPricing(
    item,
    { qty, unit: purchaseContext.getProduct(product.id).sellUnit },
    purchaseContext,
  );
};

/** Converts a line of a purchase order for a sales document, which must not show the purchase price. */
export const convertToSalesItem = (item, context) => {
  if (!findPricedProduct(item, buildPurchaseContext(context))) {
    return {
      ...item,
      unitCost: item.unitPrice,
      unitPrice: '0',
      discountPct: '0',
    };
  }
  const product = context.getProduct(item.productId);
  const qty = roundSalesQuantity(
    product,
    toDecimal(item.qty).times(product.unitFactor),
  );
  return resetPricing(item, { qty, unit: product.sellUnit }, context);
};

const isDifferent = (item, other, field) =>
  !toDecimal(item[field] ?? 0).eq(other[field] ?? 0);

/**
 * Compares `positions` with today's prices. In `kept`, an outdated value is
 * marked as manual, so that a later quantity edit keeps it too.
 *
 * @returns {{current: Position[], kept: Position[], changedCount: number}}
 */
export const compareWithCurrentPrices = (positions, context) => {
  const current = positions.map(item => applyCurrentPrice(item, context));
  const kept = positions.map((item, index) => {
    const isPriceOutdated = isDifferent(item, current[index], 'unitPrice');
    const isDiscountOutdated = isDifferent(item, current[index], 'discountPct');
    return isPriceOutdated || isDiscountOutdated
      ? {
          ...item,
          isPriceManual: item.isPriceManual || isPriceOutdated,
          isDiscountManual: item.isDiscountManual || isDiscountOutdated,
        }
      : item;
  });
  const changedCount = kept.filter(
    (item, index) => item !== positions[index],
  ).length;
  return { current, kept, changedCount };
};
