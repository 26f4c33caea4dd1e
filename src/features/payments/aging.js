import { addDays } from '../../utils/dates';
import { groupBy, listSortedGroups } from '../../utils/grouping';
import { sumBalances } from '../documents/documentsSelectors';

const AGE_GROUPS = [
  { key: 'over60', title: 'Over 60 days late', minDaysLate: 61 },
  { key: 'upTo60', title: '31–60 days late', minDaysLate: 31 },
  { key: 'upTo30', title: '1–30 days late', minDaysLate: 1 },
];

/** Earliest first. */
export const sortByDueDate = invoices =>
  listSortedGroups(groupBy(invoices, invoice => invoice.dueDate)).flat();

/**
 * Groups unpaid `invoices` by the days since their dueDate, oldest first.
 *
 * @returns {{key: string, title: string, items: object[], total: import('big.js').Big}[]} Without empty groups.
 */
export const groupByAge = (invoices, today) => {
  const lateGroups = AGE_GROUPS.map(({ key, title, minDaysLate }) => ({
    key,
    title,
    latestDueDate: addDays(today, -minDaysLate),
    items: [],
  }));
  const currentGroup = { key: 'current', title: 'Not due yet', items: [] };
  for (const invoice of sortByDueDate(invoices)) {
    const lateGroup = lateGroups.find(
      ({ latestDueDate }) => invoice.dueDate <= latestDueDate,
    );
    (lateGroup ?? currentGroup).items.push(invoice);
  }
  return [...lateGroups, currentGroup]
    .filter(({ items }) => items.length > 0)
    .map(({ key, title, items }) => ({
      key,
      title,
      items,
      total: sumBalances(items),
    }));
};
