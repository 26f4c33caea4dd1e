import {
  toDecimal,
  toDecimalOrZero,
  toDecimalString,
} from '../../utils/decimal';
import { toKeyValueMap, toKeyValueRows } from '../../utils/keyValueRows';
import { trimFields } from '../../utils/recordFields';
import { getEntryPrice } from './priceListRules';
import { buildProduct } from './productRules';

const EDITABLE_FIELDS = Object.keys(buildProduct());

/** These show an empty input for zero. */
const OPTIONAL_DECIMAL_FIELDS = [
  'buyPrice',
  'sellPrice',
  'buyMin',
  'buyMultiple',
  'sellMin',
  'sellMultiple',
];

const mapFields = (fields, getValue) =>
  Object.fromEntries(fields.map(field => [field, getValue(field)]));

const normalizeDecimal = value => toDecimalString(toDecimalOrZero(value));

/** `buyUnit` is null while it follows `sellUnit`. `listPrices` maps each price list's ID to a price or ''. */
export const toProductFormValues = (product, priceLists) => ({
  ...mapFields(EDITABLE_FIELDS, field => product[field]),
  ...mapFields(OPTIONAL_DECIMAL_FIELDS, field =>
    toDecimal(product[field]).eq(0) ? '' : product[field],
  ),
  buyUnit: (product.buyUnit !== product.sellUnit && product.buyUnit) || null,
  techData: toKeyValueRows(product.techData),
  listPrices: Object.fromEntries(
    priceLists.map(list => [list.id, getEntryPrice(list, product.id) ?? '']),
  ),
});

/** Accepts values that are still being typed: an invalid number counts as empty. */
export const toProductFields = values => ({
  ...trimFields(mapFields(EDITABLE_FIELDS, field => values[field])),
  ...mapFields(OPTIONAL_DECIMAL_FIELDS, field =>
    normalizeDecimal(values[field]),
  ),
  buyUnit: values.buyUnit ?? values.sellUnit,
  unitFactor: toDecimalOrZero(values.unitFactor).gt(0)
    ? values.unitFactor
    : '1',
  techData: toKeyValueMap(values.techData),
  discountTiers: [...values.discountTiers].sort((first, second) =>
    toDecimalOrZero(first.minQty).cmp(toDecimalOrZero(second.minQty)),
  ),
  bundleItems:
    values.kind === 'bundle'
      ? values.bundleItems.map(({ productId, qtyPerUnit }) => ({
          productId,
          qtyPerUnit: normalizeDecimal(qtyPerUnit),
        }))
      : [],
});
