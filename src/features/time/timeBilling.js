import { roundQuantity, toDecimal, toDecimalString } from '../../utils/decimal';
import { DOCUMENT_TYPES } from '../documents/documentTypes';
import { buildItem } from '../positions/positionBuilders';
import { formatHours, MINUTES_PER_HOUR, sumMinutes } from './timeEntryRules';

/** @typedef {import('../../services/api/schema').Position} Position */
/** @typedef {import('../../services/api/schema').TimeEntry} TimeEntry */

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
  return document.finalizedAt ? 'awaitingInvoice' : 'inDraft';
};

export const isUnbilled = status =>
  status !== 'billed' && status !== 'nonBillable';

/** Reports whether `product` is labor that is priced by the hour. */
export const isHourlyRate = ({ kind, sellUnit, archivedAt }) =>
  kind === 'labor' && !archivedAt && HOUR_UNIT_PATTERN.test(sellUnit);

const describeEntries = (entries, formatDate) => {
  const dates = entries.map(({ date }) => date).sort();
  const period = [...new Set([dates[0], dates.at(-1)])].map(formatDate);
  return `${period.join(' – ')}, ${formatHours(sumMinutes(entries))}`;
};

/**
 * Returns one labor item for each activity of `entries`.
 *
 * @param {TimeEntry[]} entries
 * @param {{rateItem: Partial<Position>, formatDate: (date: string) => string}} options
 *   `rateItem` is one hour of work: its `unitPrice` and, from the catalog, its product and cost.
 * @returns {Position[]}
 */
export const buildTimePositions = (entries, { rateItem, formatDate }) => {
  const { text, unit, unitPrice, productId, productNumber, unitCost, vatRate } =
    rateItem;
  const activities = [...new Set(entries.map(({ activity }) => activity))];
  return activities.map(activity => {
    const activityEntries = entries.filter(
      entry => entry.activity === activity,
    );
    const hours = toDecimal(sumMinutes(activityEntries)).div(MINUTES_PER_HOUR);
    return buildItem({
      ...(productId && { productId, productNumber, unitCost, vatRate }),
      productKind: 'labor',
      text: activity || text || 'Labor',
      description: describeEntries(activityEntries, formatDate),
      qty: toDecimalString(roundQuantity(hours)),
      unit: unit || 'h',
      unitPrice,
      unitLaborPrice: unitPrice,
      isPriceManual: true,
      timeEntryIds: activityEntries.map(({ id }) => id),
    });
  });
};
