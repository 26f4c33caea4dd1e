import { toLocalDate } from '../../utils/dates';
import { listAncestors, listDescendants } from './documentChain';

const buildEvent = (kind, record, date, timestamp) => ({
  kind,
  record,
  date,
  timestamp,
});

const compareNewestFirst = (left, right) =>
  Date.parse(right.date) - Date.parse(left.date) ||
  Date.parse(right.timestamp) - Date.parse(left.timestamp);

/**
 * Lists what happened to a document, newest first. Finalization and the sources
 * always come last, even if a payment is dated before them.
 *
 * @returns {{kind: 'settlement' | 'bill' | 'delivery' | 'signature' | 'followUp' | 'finalization' | 'source', record: object, date: string}[]}
 */
export const buildHistory = ({
  document,
  documents,
  signatures,
  settlementEvents,
  bills,
}) =>
  [
    ...[
      ...settlementEvents,
      ...bills.map(bill => buildEvent('bill', bill, bill.date, bill.createdAt)),
      ...signatures.map(signature =>
        buildEvent(
          'signature',
          signature,
          toLocalDate(signature.signedAt),
          signature.signedAt,
        ),
      ),
      ...listDescendants(document, documents).map(followUp =>
        buildEvent('followUp', followUp, followUp.date, followUp.createdAt),
      ),
      ...document.deliveries.map(delivery =>
        buildEvent(
          'delivery',
          delivery,
          toLocalDate(delivery.queuedAt),
          delivery.queuedAt,
        ),
      ),
    ].sort(compareNewestFirst),
    document.finalizedAt &&
      buildEvent('finalization', document, toLocalDate(document.finalizedAt)),
    ...listAncestors(document, documents).map(source =>
      buildEvent('source', source, source.date),
    ),
  ].filter(Boolean);
