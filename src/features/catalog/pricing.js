import {
  roundQuantity,
  sumDecimals,
  toDecimal,
  toDecimalString,
} from '../../utils/decimal';
import { joinDetails } from '../../utils/text';
import { findListPrice } from './priceListRules';

/**
 * @typedef {import('../../services/api/schema').Product} Product
 *
 * @typedef {object} PricingContext
 * @property {(id: string) => Product | undefined} getProduct
 * @property {object[]} [priceLists] The price lists of the document's contact.
 *
 * @typedef {object} UnitPricing Decimal strings for one `sellUnit`.
 * @property {string} unitPrice
 * @property {string} unitCost
 * @property {string} unitLaborPrice The part of `unitPrice` that is labor.
 * @property {import('../../services/api/schema').PositionComponent[]} components
 *   One for each product in a bundle, with nested bundles expanded.
 * @property {string} [priceListName] Set if a price list determines `unitPrice`.
 */

const toUnitValue = value => toDecimalString(roundQuantity(value));

const priceSingleProduct = product => ({
  unitPrice: product.sellPrice,
  unitCost: toUnitValue(toDecimal(product.buyPrice).div(product.unitFactor)),
  unitLaborPrice: product.kind === 'labor' ? product.sellPrice : '0',
  components: [],
});

const listComponents = ({ product, pricing, qtyPerUnit }) =>
  product.bundleItems.length > 0
    ? pricing.components.map(component => ({
        ...component,
        qtyPerUnit: toDecimal(component.qtyPerUnit).times(qtyPerUnit),
      }))
    : [
        {
          productId: product.id,
          productNumber: product.number,
          productKind: product.kind,
          name: product.name,
          unit: product.sellUnit,
          qtyPerUnit: toDecimal(qtyPerUnit),
          unitPrice: pricing.unitPrice,
          unitCost: pricing.unitCost,
        },
      ];

const mergeComponents = components => {
  const componentById = new Map();
  components.forEach(component => {
    const previousQty = componentById.get(component.productId)?.qtyPerUnit;
    componentById.set(component.productId, {
      ...component,
      qtyPerUnit: toUnitValue(component.qtyPerUnit.plus(previousQty ?? 0)),
    });
  });
  return [...componentById.values()];
};

const sumBundleItems = items => {
  const sumField = field =>
    toUnitValue(
      sumDecimals(
        items.map(item =>
          toDecimal(item.pricing[field]).times(item.qtyPerUnit),
        ),
      ),
    );
  return {
    unitPrice: sumField('unitPrice'),
    unitCost: sumField('unitCost'),
    unitLaborPrice: sumField('unitLaborPrice'),
    components: mergeComponents(items.flatMap(listComponents)),
    priceListName: items.map(item => item.pricing.priceListName).find(Boolean),
  };
};

/** Replaces the price and keeps the labor share. */
const applyListPrice = (product, pricing, { price, priceListName }) => {
  const laborRatio = toDecimal(pricing.unitPrice).eq(0)
    ? toDecimal(product.kind === 'labor' ? 1 : 0)
    : toDecimal(pricing.unitLaborPrice).div(pricing.unitPrice);
  return {
    ...pricing,
    unitPrice: price,
    unitLaborPrice: toUnitValue(laborRatio.times(price)),
    priceListName,
  };
};

/**
 * Prices one unit of `product`. A list price replaces the catalog price, and a
 * bundle without one is the sum of its components, each priced by the same rule.
 *
 * @param {Product} product
 * @param {PricingContext} context
 * @returns {UnitPricing}
 */
export const calculateUnitPricing = (
  product,
  { getProduct, priceLists = [] },
) => {
  // A product maps to null while it is being priced. Pending edits from two
  // devices can form a cycle, which is cut there until the server rejects one.
  const pricingById = new Map();

  const priceBundle = bundle =>
    sumBundleItems(
      bundle.bundleItems.flatMap(({ productId, qtyPerUnit }) => {
        const component = getProduct(productId);
        const pricing = component && getPricing(component);
        return pricing ? [{ product: component, pricing, qtyPerUnit }] : [];
      }),
    );

  const getPricing = current => {
    if (!pricingById.has(current.id)) {
      pricingById.set(current.id, null);
      const pricing =
        current.bundleItems.length > 0
          ? priceBundle(current)
          : priceSingleProduct(current);
      const listPrice = findListPrice(priceLists, current.id);
      pricingById.set(
        current.id,
        listPrice ? applyListPrice(current, pricing, listPrice) : pricing,
      );
    }
    return pricingById.get(current.id);
  };

  return getPricing(product);
};

/** Returns the tier with the highest `minQty` that `qty` reaches. */
const findDiscountTier = (discountTiers, qty) =>
  discountTiers
    .filter(tier => toDecimal(tier.minQty).lte(qty))
    .sort((first, second) => toDecimal(second.minQty).cmp(first.minQty))[0];

/**
 * Chooses the price, then the discount, for `qty` units. Round `qty` first.
 *
 * @param {Product} product
 * @param {PricingContext} context
 * @returns {UnitPricing & {discountPct: string, discountTier?: object}}
 */
export const choosePrice = (product, qty, context) => {
  const discountTier = findDiscountTier(product.discountTiers, qty);
  return {
    ...calculateUnitPricing(product, context),
    discountPct: discountTier?.percent ?? '0',
    discountTier,
  };
};

export const describeDiscountTier = ({ minQty, percent }, unit, format) =>
  `${format.formatPercent(percent)} off from ${format.formatQuantity(minQty, unit)}`;

/** Tells the user where the result of `choosePrice` comes from. */
export const explainPrice = (
  product,
  { priceListName, discountTier },
  format,
) =>
  joinDetails([
    priceListName ? `Price list “${priceListName}”` : 'Catalog price',
    discountTier &&
      describeDiscountTier(discountTier, product.sellUnit, format),
  ]);

/** Returns `part` as a percentage of `total` with one decimal, or undefined unless `total` is positive. */
export const calculatePercentage = (part, total) =>
  toDecimal(total).gt(0)
    ? toDecimalString(toDecimal(part).times(100).div(total).round(1))
    : undefined;

/** @param {UnitPricing} pricing */
export const calculateMargin = ({ unitPrice, unitCost }) => {
  const amount = toDecimalString(toDecimal(unitPrice).minus(unitCost));
  return { amount, percent: calculatePercentage(amount, unitPrice) };
};
