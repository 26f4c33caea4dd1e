import { roundQuantity, toDecimal, toDecimalString } from '../../utils/decimal';
import { createId } from '../../utils/ids';

/** @returns {import('../../services/api/schema').Position} */
const buildPosition = fields => ({
  id: createId(),
  parentId: null,
  sort: 0,
  text: '',
  ...fields,
});

export const buildGroup = fields => buildPosition({ kind: 'title', ...fields });

export const buildTextLine = fields =>
  buildPosition({ kind: 'text', ...fields });

export const buildItem = fields =>
  buildPosition({
    kind: 'item',
    description: '',
    qty: '1',
    unit: '',
    unitPrice: '0',
    discountPct: '0',
    vatRate: null,
    isOptional: false,
    ...fields,
  });

/** @param {import('../../services/api/schema').Product} product */
export const buildProductItem = (product, fields) =>
  buildItem({
    productId: product.id,
    productNumber: product.number,
    productKind: product.kind,
    text: product.name,
    description: product.description,
    unit: product.sellUnit,
    unitPrice: product.sellPrice,
    vatRate: product.vatRate,
    unitCost: toDecimalString(
      roundQuantity(toDecimal(product.buyPrice).div(product.unitFactor)),
    ),
    unitLaborPrice: product.kind === 'labor' ? product.sellPrice : '0',
    ...fields,
  });

const scaleLaborPrice = (item, unitPrice) => {
  if (item.productKind === 'labor') {
    return unitPrice;
  }
  const previousPrice = toDecimal(item.unitPrice ?? 0);
  return previousPrice.eq(0)
    ? '0'
    : toDecimalString(
        roundQuantity(
          toDecimal(item.unitLaborPrice ?? 0)
            .times(unitPrice)
            .div(previousPrice),
        ),
      );
};

/** Applies user input to an item. A changed price or discount is marked as manual. */
export const applyItemInput = (item, input) => {
  const isChanged = field => !toDecimal(item[field] ?? 0).eq(input[field]);
  return {
    ...item,
    ...input,
    ...(isChanged('unitPrice') && {
      isPriceManual: true,
      unitLaborPrice: scaleLaborPrice(item, input.unitPrice),
    }),
    ...(isChanged('discountPct') && { isDiscountManual: true }),
  };
};
