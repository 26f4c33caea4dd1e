import { toDecimal } from '../../utils/decimal';
import { createId } from '../../utils/ids';
import { parseLineUnit } from '../measurements/units';
import { scaleLaborPrice } from './laborPrice';

export const joinLines = lines => lines.filter(Boolean).join('\n');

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

export const acceptsMeasurement = (item, { unit }) =>
  !item.unit || parseLineUnit(item.unit) === parseLineUnit(unit);

/** Adds the measurement's formula to a new item, and its result unless the item has another unit. */
export const applyMeasurement = (item, { qty, unit, description }) => ({
  ...item,
  description: joinLines([item.description, description]),
  ...(acceptsMeasurement(item, { unit }) && {
    qty,
    unit: item.unit || unit,
  }),
});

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
