import { countDaysBetween } from '../../utils/dates';
import { formatCount } from '../../utils/text';
import { DOCUMENT_TYPES } from './documentTypes';

export const STATUS_BADGES = {
  draft: { label: 'Draft', tone: 'neutral' },
  pendingNumber: { label: 'Pending number', tone: 'warning' },
  final: { label: 'Final', tone: 'info' },
  sent: { label: 'Sent', tone: 'info' },
  partlyPaid: { label: 'Partly paid', tone: 'warning' },
  paid: { label: 'Paid', tone: 'success' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
  archived: { label: 'Archived', tone: 'neutral' },
};

/** `isNumberPending` is the optimistic effect of the finalize command; the server never sends it. */
export const getDisplayStatus = document =>
  document.isNumberPending ? 'pendingNumber' : document.status;

export const getStatusBadge = document =>
  STATUS_BADGES[getDisplayStatus(document)];

export const isEditable = document =>
  !document.finalizedAt && !document.isNumberPending;

/** @returns {string | null} Such as "20 days late", for a balance past its dueDate. */
export const formatDaysLate = ({ balance, dueDate }, today) =>
  Number(balance) > 0 && dueDate && dueDate < today
    ? `${formatCount(countDaysBetween(dueDate, today), 'day')} late`
    : null;

/** @returns The most recent delivery if it failed, otherwise undefined. */
export const findFailedDelivery = ({ deliveries }) => {
  const [latest] = [...deliveries].sort(
    (left, right) => Date.parse(right.queuedAt) - Date.parse(left.queuedAt),
  );
  return latest?.status === 'failed' ? latest : undefined;
};

/** @returns {'recordPayment' | 'send' | 'convert' | null} The action that the document is waiting for. */
export const findNextStep = (document, { hasFollowUp }) => {
  if (Number(document.balance) > 0) {
    return 'recordPayment';
  }
  if (hasFollowUp || !['final', 'sent'].includes(document.status)) {
    return null;
  }
  if (document.deliveries.length === 0) {
    return 'send';
  }
  return DOCUMENT_TYPES[document.type].conversionTargets.length > 0
    ? 'convert'
    : null;
};
