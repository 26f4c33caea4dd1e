import { toDecimal } from '../../utils/decimal';
import { DEDUCTION_DIMENSIONS, calculateDeduction } from './deductions';
import { SHAPES, chooseResultType } from './shapes';

const EMPTY_DIMS = Object.fromEntries(
  Object.values(SHAPES)
    .flatMap(shape => Object.values(shape.resultTypes))
    .flatMap(resultType => Object.keys(resultType.fields))
    .map(name => [name, '']),
);

/** An empty input of `calculateMeasurement` whose result is in `unit`. */
export const buildCalculatorInput = ({ siteId = null, unit = 'm2' } = {}) => {
  const shape = unit === 'm3' ? 'cuboid' : 'rectangle';
  return {
    siteId,
    label: '',
    shape,
    resultType: chooseResultType({ shape, unit }),
    dims: EMPTY_DIMS,
    count: 1,
    deductionRows: [],
  };
};

/** Another API client may have stored only a row's amount, or only the sum of the deductions. */
const listDeductionInputs = ({ deductionRows, deductions, unit }) => {
  const rows =
    deductionRows.length === 0 && toDecimal(deductions).gt(0)
      ? [{ amount: deductions }]
      : deductionRows;
  return rows.map(({ label = '', dims = {}, count = 1, amount }) =>
    calculateDeduction({ label, dims, count }, unit)
      ? { label, dims, count }
      : {
          label,
          dims: { [DEDUCTION_DIMENSIONS[unit].sizeName]: amount },
          count: 1,
        },
  );
};

export const toCalculatorInput = measurement => ({
  siteId: measurement.siteId,
  label: measurement.label,
  shape: measurement.shape,
  resultType: chooseResultType(measurement),
  dims: { ...EMPTY_DIMS, ...measurement.dims },
  count: measurement.count,
  deductionRows: listDeductionInputs(measurement),
});

/** The input for the next wall or room: it keeps the site, the shape, the height and the pitch. */
export const buildNextInput = ({ siteId, shape, resultType, dims }) => ({
  ...buildCalculatorInput({ siteId }),
  shape,
  resultType,
  dims: { ...EMPTY_DIMS, height: dims.height, pitch: dims.pitch },
});
