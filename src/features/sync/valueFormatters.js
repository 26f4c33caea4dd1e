import { formatCount, joinDetails } from '../../utils/text';
import { formatAccount } from '../accounting/accountRules';
import { formatAddress } from '../contacts/contactRules';
import { getDocumentTitle } from '../documents/documentTypes';
import { getFullCalculation } from '../measurements/calculation';
import { UNITS } from '../measurements/units';
import { PAYMENT_METHOD_LABELS } from '../payments/paymentRules';
import { getBlockTitle } from '../templates/blockDescriptions';

// A formatter maps a non-empty value and `{format, getRecord}` to text for users.

const RECORD_NAME_FORMATTERS = {
  account: formatAccount,
  document: getDocumentTitle,
};

export const createOptionFormatter = options => value =>
  options.find(option => option.value === value)?.label ?? value;

export const createTypeFormatter = types => value =>
  types[value]?.label ?? value;

export const createListFormatter = formatItem => (items, context) =>
  items.map(item => formatItem(item, context)).join('\n');

export const createReferenceFormatter =
  entityType =>
  (id, { getRecord }) => {
    const record = getRecord(entityType, id);
    if (!record) {
      return 'Deleted';
    }
    return RECORD_NAME_FORMATTERS[entityType]?.(record) ?? record.name;
  };

export const formatAccountId = createReferenceFormatter('account');
export const formatProductId = createReferenceFormatter('product');

export const formatBoolean = value => (value ? 'Yes' : 'No');
export const formatDate = (value, { format }) => format.formatDate(value);
export const formatDays = value => formatCount(value, 'day');
export const formatPercent = (value, { format }) => format.formatPercent(value);
export const formatPrice = (value, { format }) => format.formatUnitPrice(value);
export const formatQuantity = (value, { format }) =>
  format.formatQuantity(value);

export const formatFullAddress = address => formatAddress(address, '');

export const formatTextMap = values =>
  Object.entries(values)
    .map(([key, value]) => `${key}: ${value}`)
    .join('\n');

export const formatPerson = ({ name, phone, email }) =>
  joinDetails([name, phone, email]);

export const formatPosition = (
  { kind, text, qty, unit, unitPrice },
  { format },
) =>
  kind === 'item'
    ? joinDetails([
        text,
        `${format.formatQuantity(qty, unit)} × ${format.formatUnitPrice(unitPrice)}`,
      ])
    : text;

export const formatMeasurement = (measurement, { format }) =>
  [
    format.formatQuantity(measurement.result, UNITS[measurement.unit].symbol),
    getFullCalculation(measurement).replaceAll('.', format.decimalSeparator),
  ].join('\n');

export const formatBundleItem = ({ productId, qtyPerUnit }, context) =>
  `${formatQuantity(qtyPerUnit, context)} × ${formatProductId(productId, context)}`;

export const formatDiscountTier = ({ minQty, percent }, context) =>
  `${formatPercent(percent, context)} from ${formatQuantity(minQty, context)}`;

export const formatDunningLevel = (
  { level, days, fee, templateId },
  { format, getRecord },
) =>
  joinDetails([
    `Level ${level} after ${formatDays(days)}`,
    format.formatMoney(fee),
    getRecord('template', templateId)?.name,
  ]);

export const formatBillLine = ({ accountId, net, vat = '0' }, context) =>
  joinDetails([
    `${context.format.formatMoney(net)} + ${context.format.formatMoney(vat)} VAT`,
    accountId && formatAccountId(accountId, context),
  ]);

export const formatBillPayment = ({ amount, date, method }, { format }) =>
  joinDetails([
    format.formatMoney(amount),
    format.formatDate(date),
    PAYMENT_METHOD_LABELS[method],
  ]);

export const formatJournalLine = ({ accountId, debit, credit }, context) =>
  joinDetails([
    formatAccountId(accountId, context),
    Number(debit) > 0
      ? `debit ${context.format.formatMoney(debit)}`
      : `credit ${context.format.formatMoney(credit)}`,
  ]);

export const formatBlock = block =>
  [
    joinDetails([getBlockTitle(block), block.text]),
    ...[...(block.blocks ?? []), ...(block.elseBlocks ?? [])].map(formatBlock),
  ].join('\n');
