import { roundQuantity, toDecimal, toDecimalString } from '../../utils/decimal';
import { isEditable } from '../documents/documentStatus';
import { DOCUMENT_TYPES } from '../documents/documentTypes';
import { buildItem } from '../positions/positionBuilders';
import { formatHours, MINUTES_PER_HOUR, sumMinutes } from './timeEntryRules';

/** @typedef {import('../../services/api/schema').Position} Position */
/** @typedef {import('../../services/api/schema').TimeEntry} TimeEntry */

// Also matches an empty unit. testdata/hourUnits.json keeps it equal to the server's.
const HOUR_UNIT_PATTERN = /^(h|hrs?|hours?|std|stunden?)?\.?$/i;

export const BILLING_BADGES = {
  notBilled: { label: 'Not billed', tone: 'warning' },
  inDraft: { label: 'In draft', tone: 'info' },
  awaitingInvoice: { label: 'To invoice', tone: 'info' },
  billed: { label: 'Billed', tone: 'success' },
  nonBillable: { label: 'Not billable', tone: 'neutral' },
};

/**
 * @param {TimeEntry} entry
 * @param document The newest active document with a line for `entry`, if there is one.
 * @returns {keyof BILLING_BADGES}
 */
export const getBillingStatus = (entry, document) => {
  const isClaimPending =
    document?.isNumberPending && DOCUMENT_TYPES[document.type].isInvoice;
  if (entry.documentId || isClaimPending) {
    return 'billed';
  }
  if (entry.isNonBillable) {
    return 'nonBillable';
  }
  if (!document) {
    return 'notBilled';
  }
  return isEditable(document) ? 'inDraft' : 'awaitingInvoice';
};

export const isUnbilled = status =>
  status !== 'billed' && status !== 'nonBillable';

/** Reports whether `product` is labor that is priced by the hour. */
export const isHourlyRate = ({ kind, sellUnit, archivedAt }) =>
  kind === 'labor' && !archivedAt && HOUR_UNIT_PATTERN.test(sellUnit);

/** Returns the first and the last date of `entries`. */
export const getDateRange = entries => {
  const dates = entries.map(({ date }) => date).sort();
  return [dates[0], dates.at(-1)];
};

/** Returns the service period that covers both that of `document` and `entries`. */
export const extendServicePeriod = (document, entries) => {
  const dates = [
    document.serviceStartDate,
    document.serviceEndDate,
    ...getDateRange(entries),
  ]
    .filter(Boolean)
    .sort();
  return { serviceStartDate: dates[0], serviceEndDate: dates.at(-1) };
};

const describeEntries = (entries, formatDate) => {
  const dates = [...new Set(getDateRange(entries))].map(formatDate);
  return `${dates.join(' – ')}, ${formatHours(sumMinutes(entries))}`;
};

/**
 * Returns one labor item for each activity of `entries`.
 *
 * @param {TimeEntry[]} entries
 * @param {{unitPrice: string, unitCost?: string, product?: object}} rate The price and cost of one
 *   hour, and the catalog's labor item if they come from one.
 * @param {(date: string) => string} formatDate
 * @returns {Position[]}
 */
export const buildTimePositions = (
  entries,
  { unitPrice, unitCost = '0', product },
  formatDate,
) => {
  const activities = [...new Set(entries.map(({ activity }) => activity))];
  return activities.map((activity, index) => {
    const activityEntries = entries.filter(
      entry => entry.activity === activity,
    );
    const hours = toDecimal(sumMinutes(activityEntries)).div(MINUTES_PER_HOUR);
    return buildItem({
      ...(product && {
        productId: product.id,
        productNumber: product.number,
        vatRate: product.vatRate,
      }),
      productKind: 'labor',
      sort: index,
      text: activity || product?.name || 'Labor',
      description: describeEntries(activityEntries, formatDate),
      qty: toDecimalString(roundQuantity(hours)),
      unit: product?.sellUnit || 'h',
      unitPrice,
      unitCost,
      unitLaborPrice: unitPrice,
      isPriceManual: true,
      timeEntryIds: activityEntries.map(({ id }) => id),
    });
  });
};
