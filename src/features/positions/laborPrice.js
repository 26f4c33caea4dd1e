import { roundQuantity, toDecimal, toDecimalString } from '../../utils/decimal';

const calculateShare = (unitPrice, part, whole) =>
  toDecimal(whole).eq(0)
    ? '0'
    : toDecimalString(
        roundQuantity(toDecimal(part).times(unitPrice).div(whole)),
      );

/** The catalog knows the labor in materials, labor items and bundles. For other lines the user enters it. */
export const acceptsLaborShare = ({ productKind }) =>
  !productKind || productKind === 'service';

/** Returns the labor price that keeps the share of `item` at another `unitPrice`. */
export const scaleLaborPrice = (item, unitPrice) =>
  item.productKind === 'labor'
    ? unitPrice
    : calculateShare(unitPrice, item.unitLaborPrice ?? 0, item.unitPrice ?? 0);

export const applyLaborShare = (item, percent) => ({
  ...item,
  unitLaborPrice: calculateShare(item.unitPrice, percent, 100),
});
