import {
  roundQuantity,
  sumDecimals,
  toDecimal,
  toDecimalString,
  ZERO,
} from '../../utils/decimal';
import { groupBy } from '../../utils/grouping';
import { calculatePurchaseQuantity } from '../catalog/quantities';
import { buildOutline } from '../positions/outline';
import { buildItem } from '../positions/positionBuilders';
import { isBillable } from '../positions/positionKinds';
import { clonePositions } from '../positions/positionTree';
import { buildLinkedDraft } from './conversion';

/**
 * @typedef {object} MaterialRow
 * @property {string} id The product's ID, or the position's for a free-text line.
 * @property {string} neededQty In `neededUnit`, the sales unit.
 * @property {string} neededUnit
 * @property {string | null} supplierId
 * @property {boolean} isMaterial False for services and free text, which are ordered only on request.
 * @property {import('../../services/api/schema').Position} purchaseItem
 */

const expandItem = item =>
  item.components?.length > 0
    ? item.components.map(component => ({
        ...component,
        text: component.name,
        qty: toDecimal(component.qtyPerUnit).times(item.qty),
      }))
    : [item];

const sumByProduct = demands =>
  Array.from(
    groupBy(demands, demand => demand.productId ?? demand.id),
    ([id, group]) => ({
      ...group.at(-1),
      id,
      qty: sumDecimals(group.map(demand => demand.qty)),
    }),
  );

const buildPurchaseItem = (demand, product) =>
  product
    ? buildItem({
        productId: product.id,
        productNumber: product.number,
        productKind: product.kind,
        text: product.name,
        qty: calculatePurchaseQuantity(product, demand.qty),
        unit: product.buyUnit || product.sellUnit,
        unitPrice: product.buyPrice,
        vatRate: product.vatRate,
      })
    : buildItem({
        text: demand.text,
        description: demand.description ?? '',
        qty: toDecimalString(roundQuantity(demand.qty)),
        unit: demand.unit ?? '',
        unitPrice: demand.unitCost ?? '0',
      });

/**
 * Expands bundles, sums each product's quantities, and converts them to purchase units.
 *
 * @returns {MaterialRow[]} In the order of first use, without labor.
 */
export const buildBillOfMaterials = (positions, getProduct) =>
  sumByProduct(
    buildOutline(positions)
      .map(row => row.position)
      .filter(isBillable)
      .flatMap(expandItem),
  )
    .filter(demand => demand.productKind !== 'labor' && demand.qty.gt(ZERO))
    .map(demand => {
      const product = getProduct(demand.productId);
      return {
        id: demand.id,
        neededQty: toDecimalString(roundQuantity(demand.qty)),
        neededUnit: demand.unit ?? '',
        supplierId: product?.supplierId ?? null,
        isMaterial: (product?.kind ?? demand.productKind) === 'material',
        purchaseItem: buildPurchaseItem(demand, product),
      };
    });

/** @returns {{supplierId: string | null, rows: MaterialRow[]}[]} Rows without a supplier come last. */
export const groupBySupplier = rows =>
  Array.from(
    groupBy(rows, row => row.supplierId),
    ([supplierId, supplierRows]) => ({ supplierId, rows: supplierRows }),
  ).sort((left, right) => Boolean(right.supplierId) - Boolean(left.supplierId));

/** Builds one draft for each supplier of `rows`. The customer's terms do not carry over. */
export const buildPurchaseOrders = (source, { rows, date }) =>
  groupBySupplier(rows).map(group =>
    buildLinkedDraft(source, {
      type: 'purchaseOrder',
      date,
      contactId: group.supplierId,
      buyerReference: '',
      taxTreatment: 'standard',
      fixedPrice: null,
      serviceStartDate: null,
      serviceEndDate: null,
      positions: clonePositions(
        group.rows.map((row, sort) => ({ ...row.purchaseItem, sort })),
      ),
    }),
  );
