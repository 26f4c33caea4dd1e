import { toDecimal, toDecimalString } from '../../utils/decimal';
import { memoizeByObject } from '../../utils/memoize';
import {
  calculateLineCents,
  convertCentsToAmount,
  sumLineNets,
} from './lineNet';
import { isBillable, isOptionalItem } from './positionKinds';

const calculateCostCents = memoizeByObject(({ qty, unitCost }) =>
  calculateLineCents({ qty, unitPrice: unitCost }),
);

/**
 * Calculates what the lines cost the company. Optional lines count in no sum.
 *
 * @param {import('./outline').OutlineRow[]} rows
 * @param {string} adjustmentNet The document's fixed price adjustment, which is revenue without cost.
 */
export const calculateCosts = (rows, adjustmentNet) => {
  const centsById = new Map();
  const getCents = id => centsById.get(id) ?? 0n;
  // Descendants follow their group, so a reverse pass completes each group before its parent.
  for (const { position } of [...rows].reverse()) {
    if (position.kind === 'item') {
      centsById.set(position.id, calculateCostCents(position));
    }
    if (!isOptionalItem(position)) {
      const parentId = position.parentId ?? null;
      centsById.set(parentId, getCents(parentId) + getCents(position.id));
    }
  }
  const positions = rows.map(row => row.position);
  return {
    getRowCost: id => convertCentsToAmount(getCents(id)),
    cost: convertCentsToAmount(getCents(null)),
    net: toDecimalString(toDecimal(sumLineNets(positions)).plus(adjustmentNet)),
    missingCostCount: rows.filter(
      ({ position, netCents }) =>
        isBillable(position) && netCents > 0n && getCents(position.id) === 0n,
    ).length,
  };
};
