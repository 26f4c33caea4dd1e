import { isDecimal, toDecimal } from '../../utils/decimal';
import { joinDetails } from '../../utils/text';
import {
  calculateMargin,
  calculatePercentage,
  describeDiscountTier,
} from './pricing';

const SPELLED_UNITS = new Map([
  ['pcs', 'piece'],
  ['h', 'hour'],
]);

export const formatPerUnit = unit =>
  unit && `per ${SPELLED_UNITS.get(unit) ?? unit}`;

export const appendUnit = (text, unit) =>
  unit ? `${text} ${formatPerUnit(unit)}` : text;

/** Formats a computed cost or margin. Fractions of a cent are shown only below one currency unit. */
export const formatDerivedAmount = (amount, format) =>
  toDecimal(amount).abs().lt(1)
    ? format.formatUnitPrice(amount)
    : format.formatMoney(amount);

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
  const conversion = `You buy one ${buyUnit} and sell it as ${format.formatQuantity(product.unitFactor, sellUnit)}`;
  return unitCost === '0'
    ? `${conversion}.`
    : `${conversion}. That costs you ${formatDerivedAmount(unitCost, format)} ${formatPerUnit(sellUnit)}.`;
};

const formatShare = (amount, percent, format) =>
  joinDetails([
    formatDerivedAmount(amount, format),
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
