import { roundAmount, toDecimal } from '../../utils/decimal';
import { calculateTotals } from './totals';

const getUnitLaborPrice = item =>
  item.productKind === 'labor' ? item.unitPrice : item.unitLaborPrice;

const sumNetByRate = (positions, taxTreatment) =>
  new Map(
    calculateTotals({ positions, taxTreatment }).vatBreakdown.map(
      ({ vatRate, net }) => [vatRate, toDecimal(net)],
    ),
  );

/** Gives each of `lines` the proportion of labor that `source` has at the line's VAT rate. */
export const addLaborShares = (lines, { positions, taxTreatment }) => {
  const netByRate = sumNetByRate(positions, taxTreatment);
  const laborNetByRate = sumNetByRate(
    positions.map(item => ({ ...item, unitPrice: getUnitLaborPrice(item) })),
    taxTreatment,
  );
  return lines.map(line => {
    const net = netByRate.get(line.vatRate);
    if (!net?.gt(0)) {
      return line;
    }
    const laborPrice = laborNetByRate
      .get(line.vatRate)
      .times(line.unitPrice)
      .div(net);
    return { ...line, unitLaborPrice: roundAmount(laborPrice).toFixed(2) };
  });
};
