import { printColors } from '../../constants/printColors';
import { createId } from '../../utils/ids';
import { isReportType } from './templateTypes';

const TEXT_STYLE_KEYS = ['fontSize', 'weight', 'align', 'color'];
const SPACE_BEFORE_NEW_BLOCK = 10;

/**
 * - `styleKeys`: the style properties that the type's settings offer, besides spacing.
 * - `slotLabels`: the lists of nested blocks.
 * - `defaults`: the properties of a new block.
 */
export const BLOCK_TYPES = {
  text: {
    label: 'Text',
    icon: 'notes',
    description: 'Your own words, with fields if you like',
    styleKeys: TEXT_STYLE_KEYS,
  },
  field: {
    label: 'Field',
    icon: 'label',
    description: 'One value, such as the date',
    styleKeys: TEXT_STYLE_KEYS,
  },
  image: {
    label: 'Picture',
    icon: 'image',
    description: 'Your logo, a photo or a seal',
    styleKeys: ['height', 'align'],
  },
  condition: {
    label: 'Condition',
    icon: 'call-split',
    description: 'Print something only in certain cases',
    styleKeys: [],
    slotLabels: { blocks: 'Then print', elseBlocks: 'Otherwise print' },
  },
  formula: {
    label: 'Formula',
    icon: 'functions',
    description: 'A calculated amount, such as a deposit',
    styleKeys: TEXT_STYLE_KEYS,
  },
  table: {
    label: 'Table',
    icon: 'table-rows',
    description: 'The lines, in rows and columns',
    styleKeys: ['fontSize', 'accentColor'],
  },
  totals: {
    label: 'Totals',
    icon: 'calculate',
    description: 'The sums and the final amount',
    styleKeys: ['fontSize', 'accentColor'],
  },
  chart: {
    label: 'Chart',
    icon: 'bar-chart',
    description: 'The amounts as bars, a line or a pie',
    styleKeys: ['height', 'accentColor'],
    defaults: { chartType: 'bar' },
  },
  signature: {
    label: 'Signature',
    icon: 'draw',
    description: 'The customer’s signature, or a line for it',
    styleKeys: ['width', 'align'],
    isDocumentOnly: true,
  },
  paymentQr: {
    label: 'Payment code',
    icon: 'qr-code-2',
    description: 'A QR code for banking apps',
    styleKeys: ['width', 'align'],
    isDocumentOnly: true,
  },
  box: {
    label: 'Box',
    icon: 'crop-square',
    description: 'A frame or background around blocks',
    styleKeys: [
      'backgroundColor',
      'borderColor',
      'padding',
      'cornerRadius',
      'height',
      ...TEXT_STYLE_KEYS,
    ],
    slotLabels: { blocks: 'In the box' },
    defaults: {
      style: {
        backgroundColor: printColors.panel,
        padding: 12,
        cornerRadius: 6,
      },
    },
  },
  columns: {
    label: 'Columns',
    icon: 'view-column',
    description: 'Blocks side by side',
    styleKeys: ['verticalAlign', ...TEXT_STYLE_KEYS],
    slotLabels: { blocks: 'From left to right' },
  },
  line: {
    label: 'Line',
    icon: 'horizontal-rule',
    description: 'A rule across the page',
    styleKeys: ['height', 'color'],
  },
  spacer: {
    label: 'Space',
    icon: 'height',
    description: 'An empty gap',
    styleKeys: ['height'],
    defaults: { style: { height: 17, spaceBefore: 0 } },
  },
  pageBreak: {
    label: 'Page break',
    icon: 'insert-page-break',
    description: 'What follows starts a new page',
    styleKeys: [],
    defaults: { style: { spaceBefore: 0 } },
  },
};

export const TABLE_SOURCE_LABELS = {
  positions: 'Positions',
  timeEntries: 'Time entries',
  deductions: 'Earlier invoices',
  reminder: 'Unpaid amounts',
};

export const TABLE_COLUMN_LABELS = {
  number: 'Position number',
  productNumber: 'Item number',
  text: 'Description',
  qty: 'Quantity',
  unit: 'Unit',
  unitPrice: 'Unit price',
  discountPct: 'Discount',
  vatRate: 'VAT rate',
  lineNet: 'Net amount',
};

export const DEFAULT_TABLE_COLUMNS = [
  'number',
  'text',
  'qty',
  'unitPrice',
  'lineNet',
].map(key => ({ key }));

export const CHART_TYPE_LABELS = { bar: 'Bars', line: 'Line', pie: 'Pie' };

export const hasSettings = block => block.type !== 'pageBreak';

export const listAddableTypes = (docType, sectionKey) =>
  Object.keys(BLOCK_TYPES)
    .filter(
      type => !(BLOCK_TYPES[type].isDocumentOnly && isReportType(docType)),
    )
    .filter(type => type !== 'pageBreak' || sectionKey === 'blocks');

const getTableDefaults = docType =>
  isReportType(docType)
    ? { source: 'report' }
    : { source: 'positions', hasGroupTotals: true };

export const buildBlock = (type, docType) => {
  const defaults =
    type === 'table' ? getTableDefaults(docType) : BLOCK_TYPES[type].defaults;
  return {
    ...defaults,
    id: createId(),
    type,
    style: { spaceBefore: SPACE_BEFORE_NEW_BLOCK, ...defaults?.style },
  };
};
