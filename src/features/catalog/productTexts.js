import { isDecimal } from '../../utils/decimal';
import { joinDetails } from '../../utils/text';
import {
  calculateMargin,
  calculatePercentage,
  describeDiscountTier,
} from './pricing';

export const appendUnit = (text, unit) => (unit ? `${text} per ${unit}` : text);

export const describeSalesQuantity = (
  { sellMin, sellMultiple, sellUnit },
  format,
) =>
  joinDetails([
    sellMin !== '0' && `At least ${format.formatQuantity(sellMin, sellUnit)}`,
    sellMultiple !== '0' &&
      `In multiples of ${format.formatQuantity(sellMultiple, sellUnit)}`,
  ]);

/** Omits the tiers that are still being typed. */
export const describeDiscountTiers = ({ discountTiers, sellUnit }, format) =>
  joinDetails(
    discountTiers
      .filter(tier => isDecimal(tier.minQty) && isDecimal(tier.percent))
      .map(tier => describeDiscountTier(tier, sellUnit, format)),
  );

export const describeConversion = (product, { unitCost }, format) => {
  const buyUnit = product.buyUnit || 'unit';
  const sellUnit = product.sellUnit || 'unit';
  const conversion = `You buy 1 ${buyUnit} and sell it as ${format.formatQuantity(product.unitFactor, sellUnit)}`;
  return unitCost === '0'
    ? `${conversion}.`
    : `${conversion}, so 1 ${sellUnit} costs you ${format.formatUnitPrice(unitCost)}.`;
};

const formatShare = (amount, percent, format) =>
  joinDetails([
    format.formatUnitPrice(amount),
    percent && format.formatPercent(percent),
  ]);

export const describeMargin = (pricing, format) => {
  const { amount, percent } = calculateMargin(pricing);
  return formatShare(amount, percent, format);
};

export const describeLaborShare = ({ unitLaborPrice, unitPrice }, format) =>
  formatShare(
    unitLaborPrice,
    calculatePercentage(unitLaborPrice, unitPrice),
    format,
  );
