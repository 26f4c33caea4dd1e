import { createId } from '../../utils/ids';
import { buildStyle, toStyleFormValues } from './blockStyle';
import { DEFAULT_TABLE_COLUMNS } from './blockTypes';
import { parseCalculation, serializeCalculation } from './calculations';
import {
  buildInitialRule,
  parseCondition,
  serializeCondition,
} from './conditionRules';
import {
  isNumericField,
  toEditableText,
  toTemplateText,
} from './templateFields';

const omitEmptyValues = object =>
  Object.fromEntries(
    Object.entries(object).filter(
      ([, value]) => value !== undefined && value !== '',
    ),
  );

const buildTextBlocks = (text, fields) =>
  text.trim()
    ? [{ id: createId(), type: 'text', text: toTemplateText(text, fields) }]
    : [];

/** Returns the builder's values for `expression`, or null if it is too complex for the builder. */
export const readCondition = (expression, fields) =>
  expression.trim()
    ? parseCondition(expression, fields)
    : { connective: 'and', rules: [buildInitialRule(fields)] };

/** Like readCondition, for a formula. The builder needs a numeric field. */
export const readCalculation = (expression, fields) => {
  if (expression.trim()) {
    return parseCalculation(expression, fields);
  }
  const field = fields.find(isNumericField);
  return field
    ? { path: field.path, operation: 'percentOf', operand: '' }
    : null;
};

/** For each type with content, `read` maps a block to form values and `write` maps them back. */
const CONVERTERS = {
  text: {
    read: ({ text = '' }, fields) => ({ text: toEditableText(text, fields) }),
    write: ({ text }, fields) => ({ text: toTemplateText(text, fields) }),
  },
  field: {
    read: ({ field = '', label = '' }) => ({ field, label }),
    write: ({ field, label }) => ({ field, label }),
  },
  formula: {
    read: ({ expression = '', label = '', format = null }, fields) => {
      const builder = readCalculation(expression, fields);
      return { expression, builder, isTyped: !builder, label, format };
    },
    write: ({ expression, builder, isTyped, label, format }) => ({
      expression: isTyped ? expression : serializeCalculation(builder),
      label,
      format: format ?? undefined,
    }),
  },
  condition: {
    read: ({ expression = '' }, fields) => {
      const builder = readCondition(expression, fields);
      return { expression, builder, isTyped: !builder, text: '' };
    },
    write: (
      { expression, builder, isTyped, text },
      fields,
      { blocks = [] },
    ) => ({
      expression: isTyped ? expression : serializeCondition(builder, fields),
      blocks: [...blocks, ...buildTextBlocks(text, fields)],
    }),
  },
  image: {
    read: ({ imageUrl = null }) => ({ imageUrl, isLogo: !imageUrl }),
    write: ({ imageUrl, isLogo }) => ({
      imageUrl: isLogo ? undefined : imageUrl,
    }),
  },
  table: {
    read: ({ source = 'positions', columns, hasGroupTotals = false }) => ({
      source,
      hasGroupTotals,
      columns: (columns?.length ? columns : DEFAULT_TABLE_COLUMNS).map(
        column => ({ label: '', ...column }),
      ),
    }),
    write: ({ source, columns, hasGroupTotals }) =>
      source === 'positions'
        ? { source, hasGroupTotals, columns: columns.map(omitEmptyValues) }
        : { source },
  },
  chart: {
    read: ({ chartType = 'bar' }) => ({ chartType }),
    write: ({ chartType }) => ({ chartType }),
  },
  signature: {
    read: ({ label = '' }) => ({ label }),
    write: ({ label }) => ({ label }),
  },
};

export const toBlockFormValues = (block, fields) => ({
  ...CONVERTERS[block.type]?.read(block, fields),
  name: block.name ?? '',
  style: toStyleFormValues(block.style),
});

export const applyBlockFormValues = (block, values, fields) =>
  omitEmptyValues({
    ...block,
    ...CONVERTERS[block.type]?.write(values, fields, block),
    name: values.name.trim(),
    style: buildStyle(values.style, block.style),
  });
