import { useFormat } from '../../context/FormatContext';
import {
  getFullCalculation,
  sumMeasurements,
} from '../../features/measurements/calculation';
import { SHAPES } from '../../features/measurements/shapes';
import { UNITS } from '../../features/measurements/units';

export const getMeasurementTitle = ({ label, shape }) =>
  label || SHAPES[shape].label;

export const useMeasurementFormat = () => {
  const { decimalSeparator, formatDecimalInput } = useFormat();

  const formatFormula = formula => formula.replaceAll('.', decimalSeparator);
  const formatCalculation = measurement =>
    formatFormula(getFullCalculation(measurement));
  const formatResult = ({ result, unit }) =>
    `${formatDecimalInput(result, 2)} ${UNITS[unit].symbol}`;

  /** One line for a document, such as "North wall: 5.00 × 3.00 − 2.00 = 13.00 m²". */
  const describeMeasurement = measurement =>
    [
      measurement.label && `${measurement.label}:`,
      measurement.calculation && `${formatCalculation(measurement)} =`,
      formatResult(measurement),
    ]
      .filter(Boolean)
      .join(' ');

  /** Sums `measurements`, which share a unit, into `{qty, unit, description}` for a document's line. */
  const buildQuantity = measurements => {
    const [{ result, unit }] = sumMeasurements(measurements);
    return {
      qty: result,
      unit: UNITS[unit].symbol,
      description: measurements.map(describeMeasurement).join('\n'),
    };
  };

  return { formatFormula, formatCalculation, formatResult, buildQuantity };
};
