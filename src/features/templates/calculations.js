import { findField, isNumericField } from './templateFields';

/**
 * A formula as the builder shows it: a numeric field, a key of OPERATIONS and a decimal.
 *
 * @typedef {{path: string, operation: string, operand: string}} Calculation
 */

const OPERAND_PATTERN = /\d+(?:\.\d{1,4})?/g;

/** In `source` and `summary`, # stands for the operand. */
export const OPERATIONS = {
  percentOf: {
    label: 'Take a percentage of it',
    source: '* # / 100',
    summary: '× #%',
    isPercent: true,
  },
  subtractPercent: {
    label: 'Take off a percentage',
    source: '* (100 - #) / 100',
    summary: 'less #%',
    isPercent: true,
  },
  addPercent: {
    label: 'Add a percentage',
    source: '* (100 + #) / 100',
    summary: 'plus #%',
    isPercent: true,
  },
  add: { label: 'Add', source: '+ #', summary: '+ #' },
  subtract: { label: 'Subtract', source: '- #', summary: '− #' },
  multiply: { label: 'Multiply by', source: '* #', summary: '× #' },
  divide: { label: 'Divide by', source: '/ #', summary: '÷ #' },
};

export const serializeCalculation = ({ path, operation, operand }) =>
  `${path} ${OPERATIONS[operation].source.replace('#', operand)}`;

/** @returns {Calculation | null} Null if the builder cannot express `expression`. */
export const parseCalculation = (expression, fields) => {
  const source = expression.trim();
  const [path] = source.split(' ');
  const field = findField(fields, path);
  if (!field || !isNumericField(field)) {
    return null;
  }
  const candidates = (source.match(OPERAND_PATTERN) ?? []).flatMap(operand =>
    Object.keys(OPERATIONS).map(operation => ({ path, operation, operand })),
  );
  return (
    candidates.find(candidate => serializeCalculation(candidate) === source) ??
    null
  );
};

/** Such as "Gross total × 0.98". Falls back to `expression`. */
export const describeCalculation = (expression, fields, format) => {
  const calculation = parseCalculation(expression, fields);
  if (!calculation) {
    return expression;
  }
  const { path, operation, operand } = calculation;
  const summary = OPERATIONS[operation].summary.replace(
    '#',
    format.formatQuantity(operand),
  );
  return `${findField(fields, path).label} ${summary}`;
};
