import { DOCUMENT_TYPES } from '../documents/documentTypes';

export const REPORT_TYPES = {
  measurementSheet: { label: 'Measurement sheet', icon: 'straighten' },
  billOfQuantities: {
    label: 'Bill of quantities',
    icon: 'format-list-numbered',
  },
  billOfMaterials: { label: 'Bill of materials', icon: 'inventory-2' },
  projectAccounting: { label: 'Project accounting', icon: 'query-stats' },
  profitAndLoss: { label: 'Profit and loss', icon: 'bar-chart' },
  balanceSheet: { label: 'Balance sheet', icon: 'balance' },
  taxSummary: { label: 'Tax summary', icon: 'percent' },
  journal: { label: 'Journal', icon: 'menu-book' },
  accountLedger: { label: 'Account ledger', icon: 'account-balance' },
};

export const TEMPLATE_TYPES = { ...DOCUMENT_TYPES, ...REPORT_TYPES };

export const isReportType = docType => docType in REPORT_TYPES;

export const PAGE_SIZE_OPTIONS = [
  { value: 'a4', label: 'A4', subtitle: '210 × 297 mm' },
  { value: 'letter', label: 'Letter', subtitle: '8.5 × 11 in' },
];

export const getPageSizeLabel = pageSize =>
  PAGE_SIZE_OPTIONS.find(option => option.value === pageSize).label;
