import { countDaysBetween, getToday } from '../../utils/dates';
import { formatCount } from '../../utils/text';

export const STATUS_BADGES = {
  draft: { label: 'Draft', tone: 'neutral' },
  pendingNumber: { label: 'Pending number', tone: 'warning' },
  final: { label: 'Final', tone: 'info' },
  sent: { label: 'Sent', tone: 'info' },
  accepted: { label: 'Accepted', tone: 'success' },
  declined: { label: 'Declined', tone: 'danger' },
  expired: { label: 'Expired', tone: 'warning' },
  signed: { label: 'Signed', tone: 'success' },
  partlyPaid: { label: 'Partly paid', tone: 'warning' },
  paid: { label: 'Paid', tone: 'success' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
  archived: { label: 'Archived', tone: 'neutral' },
};

/**
 * Refines `status` by the customer's response. `isNumberPending` is the
 * optimistic effect of the finalize command; the server never sends it.
 */
export const getDisplayStatus = (document, today) => {
  const { type, status, dueDate } = document;
  if (document.isNumberPending) {
    return 'pendingNumber';
  }
  if (status !== 'final' && status !== 'sent') {
    return status;
  }
  if (document.declinedAt) {
    return 'declined';
  }
  if (document.acceptedAt) {
    return 'accepted';
  }
  if (document.signedAt) {
    return 'signed';
  }
  return type === 'offer' && dueDate && dueDate < today ? 'expired' : status;
};

export const getStatusBadge = document =>
  STATUS_BADGES[getDisplayStatus(document, getToday())];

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
