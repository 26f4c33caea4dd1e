import { isValidDate } from '../../utils/dates';
import { findField, isNumericField } from './templateFields';

/**
 * A condition as the builder shows it. `operator` is a comparison of the
 * expression language, or `truthy` or `falsy`, which take no `value`.
 *
 * @typedef {{path: string, operator: string, value: string}} ConditionRule
 * @typedef {{connective: 'and' | 'or', rules: ConditionRule[]}} Condition
 */

const PRESENCE_LABELS = { truthy: 'is filled in', falsy: 'is empty' };
const OPERATOR_LABELS = {
  number: {
    '>': 'is more than',
    '>=': 'is at least',
    '<': 'is less than',
    '<=': 'is at most',
    '==': 'is exactly',
    '!=': 'is not',
  },
  text: { ...PRESENCE_LABELS, '==': 'is', '!=': 'is not' },
  date: {
    '<': 'is before',
    '>': 'is after',
    '==': 'is on',
    ...PRESENCE_LABELS,
  },
  boolean: { truthy: 'yes', falsy: 'no' },
};

const STRING = /"(?:[^"\\\n\r\t]|\\["\\])*"/.source;
const NUMBER = /-?\d+(?:\.\d{1,4})?/.source;
const PATH = `[\\w.]+(?:\\[${STRING}\\])?`;
const COMPARISON = `\\s*(==|!=|>=|<=|>|<)\\s*(${NUMBER}|${STRING})`;
/** Groups: negation, path, operator, literal, and the connective to the next rule. */
const RULE_PATTERN = new RegExp(
  `(not\\s+)?(${PATH})(?:${COMPARISON})?(?:\\s+(and|or)\\s+|$)`,
  'g',
);

export const getOperatorLabels = field =>
  OPERATOR_LABELS[isNumericField(field) ? 'number' : field.kind];

export const requiresValue = operator => !(operator in PRESENCE_LABELS);

/** @returns {ConditionRule} */
export const buildRule = field => ({
  path: field.path,
  operator: Object.keys(getOperatorLabels(field))[0],
  value: '',
});

export const buildInitialRule = fields =>
  buildRule(fields.find(isNumericField) ?? fields[0]);

const serializeRule = ({ path, operator, value }, fields) => {
  if (!requiresValue(operator)) {
    return operator === 'falsy' ? `not ${path}` : path;
  }
  const isNumeric = isNumericField(findField(fields, path));
  return `${path} ${operator} ${isNumeric ? value : JSON.stringify(value ?? '')}`;
};

export const serializeCondition = ({ connective, rules }, fields) =>
  rules.map(rule => serializeRule(rule, fields)).join(` ${connective} `);

const parseLiteral = (literal, field) => {
  const isString = literal.startsWith('"');
  if (isString === isNumericField(field)) {
    return null;
  }
  const value = isString
    ? literal.slice(1, -1).replace(/\\(.)/g, '$1')
    : literal;
  return field.kind === 'date' && !isValidDate(value) ? null : value;
};

const parseRule = ([, negation, path, operator, literal], fields) => {
  const field = findField(fields, path);
  if (!field || (negation && operator)) {
    return null;
  }
  const rule = operator
    ? { path, operator, value: parseLiteral(literal, field) }
    : { path, operator: negation ? 'falsy' : 'truthy', value: '' };
  const isComplete = !operator || Boolean(rule.value);
  return isComplete && rule.operator in getOperatorLabels(field) ? rule : null;
};

/** @returns {Condition | null} Null if the builder cannot express `expression`. */
export const parseCondition = (expression, fields) => {
  const source = expression.trim();
  const matches = [...source.matchAll(RULE_PATTERN)];
  const rules = matches.map(match => parseRule(match, fields));
  const connectives = new Set(matches.slice(0, -1).map(match => match[5]));
  const isFullyMatched =
    source !== '' && matches.map(([text]) => text).join('') === source;
  return isFullyMatched && connectives.size <= 1 && rules.every(Boolean)
    ? { connective: connectives.has('or') ? 'or' : 'and', rules }
    : null;
};

const formatRuleValue = (value, field, format) => {
  if (isNumericField(field)) {
    return format.formatQuantity(value);
  }
  return field.kind === 'date' ? format.formatDate(value) : `“${value}”`;
};

const describeRule = ({ path, operator, value }, fields, format) => {
  const field = findField(fields, path);
  const separator = field.kind === 'boolean' ? ': ' : ' ';
  const phrase = field.label + separator + getOperatorLabels(field)[operator];
  return requiresValue(operator)
    ? `${phrase} ${formatRuleValue(value, field, format)}`
    : phrase;
};

/** Such as "Gross total is more than 1,000". Falls back to `expression`. */
export const describeCondition = (expression, fields, format) => {
  const condition = parseCondition(expression, fields);
  return condition
    ? condition.rules
        .map(rule => describeRule(rule, fields, format))
        .join(` ${condition.connective} `)
    : expression;
};
