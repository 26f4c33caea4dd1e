import { createSelector } from '@reduxjs/toolkit';
import moment from 'moment';
import { addDays } from '../../utils/dates';
import {
  selectOpenOffers,
  selectOverdueInvoices,
} from '../documents/documentsSelectors';
import { isReadyForReminder } from '../dunning/dunningRules';
import { selectDunningItems } from '../dunning/dunningSelectors';
import { sortByDueDate } from '../payments/aging';
import { selectUnbilledGroups } from '../time/timeSelectors';

const FOLLOW_UP_DAYS = 7;
export const EXPIRY_NOTICE_DAYS = 3;

/** `(state, today)`: open offers that have had no answer for a week or are about to expire; first to expire first. */
const selectOffersToFollowUp = createSelector(
  [selectOpenOffers, (_state, today) => today],
  (offers, today) => {
    const firstRecentDate = addDays(today, 1 - FOLLOW_UP_DAYS);
    const firstRecentTimestamp = moment(firstRecentDate).valueOf();
    const lastExpiringDate = addDays(today, EXPIRY_NOTICE_DAYS);
    const isUnanswered = ({ acceptedAt, signedAt }) => !acceptedAt && !signedAt;
    const isOld = ({ sentAt, date }) =>
      sentAt
        ? Date.parse(sentAt) < firstRecentTimestamp
        : date < firstRecentDate;
    const isExpiring = ({ dueDate }) => dueDate && dueDate <= lastExpiringDate;
    return sortByDueDate(
      offers.filter(
        offer => isUnanswered(offer) && (isOld(offer) || isExpiring(offer)),
      ),
    );
  },
);

/** `(state, today)`: overdue invoices, except those whose last reminder is still running. */
const selectInvoicesToRemind = createSelector(
  [selectOverdueInvoices, selectDunningItems],
  (invoices, dunningItems) => {
    const remindedIds = new Set(
      dunningItems
        .filter(item => !isReadyForReminder(item))
        .map(({ id }) => id),
    );
    return sortByDueDate(invoices.filter(({ id }) => !remindedIds.has(id)));
  },
);

/** `(state, today)`: for each kind that has any, its items as `{id, kind, subject}`, most urgent first. */
export const selectAttentionSections = createSelector(
  [
    selectInvoicesToRemind,
    state => selectUnbilledGroups(state),
    selectOffersToFollowUp,
  ],
  (overdueInvoice, unbilledHours, openOffer) =>
    Object.entries({ overdueInvoice, unbilledHours, openOffer })
      .filter(([, subjects]) => subjects.length > 0)
      .map(([kind, subjects]) => ({
        kind,
        items: subjects.map(subject => ({
          id: `${kind}/${subject.id}`,
          kind,
          subject,
        })),
      })),
);

/** Returns up to `itemCount` items, taken from `sections` in turn, so that no kind hides the others. */
export const pickLeadingItems = (sections, itemCount) => {
  const pickedItems = Array.from({ length: itemCount }, (_value, index) =>
    sections.map(({ items }) => items[index]),
  )
    .flat()
    .filter(Boolean)
    .slice(0, itemCount);
  return sections.flatMap(({ kind }) =>
    pickedItems.filter(item => item.kind === kind),
  );
};
