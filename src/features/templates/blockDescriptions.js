import { formatCount, joinDetails } from '../../utils/text';
import { SECTION_LABELS } from './blockOutline';
import { toMillimeters } from './blockStyle';
import { findEntry, listSubtreeIds } from './blockTree';
import {
  BLOCK_TYPES,
  CHART_TYPE_LABELS,
  DEFAULT_TABLE_COLUMNS,
  TABLE_SOURCE_LABELS,
} from './blockTypes';
import { describeCalculation } from './calculations';
import { describeCondition } from './conditionRules';
import { findField, toEditableText } from './templateFields';

const MAX_SUMMARY_LENGTH = 120;

export const ALIGNMENT_LABELS = {
  left: 'Left',
  center: 'Center',
  right: 'Right',
};

const formatHeight = (style, format) =>
  style?.height && format.formatQuantity(toMillimeters(style.height), 'mm');

const SUMMARIZERS = {
  text: ({ text = '' }, fields) =>
    joinDetails(toEditableText(text, fields).split('\n')),
  field: ({ field }, fields) => findField(fields, field)?.label ?? field,
  formula: ({ expression = '' }, fields, format) =>
    describeCalculation(expression, fields, format),
  condition: ({ expression = '' }, fields, format) =>
    describeCondition(expression, fields, format),
  image: ({ imageUrl, style }, _fields, format) =>
    joinDetails([
      imageUrl ? 'Own picture' : 'Your logo',
      ALIGNMENT_LABELS[style?.align],
      formatHeight(style, format),
    ]),
  table: ({ source = 'positions', columns, hasGroupTotals }) =>
    source === 'positions'
      ? joinDetails([
          formatCount(
            columns?.length || DEFAULT_TABLE_COLUMNS.length,
            'column',
          ),
          hasGroupTotals && 'group totals',
        ])
      : TABLE_SOURCE_LABELS[source],
  chart: ({ chartType = 'bar', style }, _fields, format) =>
    joinDetails([CHART_TYPE_LABELS[chartType], formatHeight(style, format)]),
  signature: ({ label }) => label,
  spacer: ({ style }, _fields, format) => formatHeight(style, format),
  box: ({ blocks = [] }) => `Box with ${formatCount(blocks.length, 'block')}`,
  columns: ({ blocks = [] }) => formatCount(blocks.length, 'column'),
};

export const getBlockTitle = ({ type, name, label }) =>
  name || (type !== 'signature' && label) || BLOCK_TYPES[type].label;

/** Describes what `block` prints, in the user's words. */
export const summarizeBlock = (block, fields, format) =>
  (
    SUMMARIZERS[block.type]?.(block, fields, format) ||
    BLOCK_TYPES[block.type].description
  ).slice(0, MAX_SUMMARY_LENGTH);

/** Returns the names of the slots from the section down to the given one. */
export const listSlotNames = (design, { parentId, slotKey }) => {
  if (!parentId) {
    return [SECTION_LABELS[slotKey]];
  }
  const { block, location } = findEntry(design, parentId);
  const suffix = slotKey === 'elseBlocks' ? ' (otherwise)' : '';
  return [...listSlotNames(design, location), getBlockTitle(block) + suffix];
};

export const joinSlotNames = names => names.join(' › ');

/** Such as "Page › Warranty (otherwise)". */
export const describeLocation = (design, location) =>
  joinSlotNames(listSlotNames(design, location));

/** Returns the badge for a warning in or at `block`, or else for the outcome of a condition. */
export const getBlockBadge = (block, { warnings, conditions }) => {
  const blockIds = listSubtreeIds(block);
  if (warnings.some(({ blockId }) => blockIds.includes(blockId))) {
    return { label: 'Check', tone: 'warning' };
  }
  const condition = conditions.find(({ blockId }) => blockId === block.id);
  if (!condition) {
    return undefined;
  }
  return condition.isShown
    ? { label: 'Shown', tone: 'success' }
    : { label: 'Not shown', tone: 'neutral' };
};
