import { addDays } from '../../utils/dates';
import { listEmailAddresses } from '../contacts/contactRules';

/** @typedef {import('../../services/api/schema').Document} Document */
/** @typedef {import('../../services/api/schema').DunningLevel} DunningLevel */

/**
 * An overdue invoice and its next reminder.
 *
 * @typedef {object} DunningItem
 * @property {string} id The invoice's ID.
 * @property {Document} invoice
 * @property {DunningLevel} nextLevel
 * @property {boolean} isDue Whether the days of `nextLevel` have passed.
 * @property {string} [lastReminderDate]
 * @property {boolean} isRecentlyReminded
 */

export const MAX_LEVEL_COUNT = 9;
export const MAX_LEVEL_DAYS = 999;
const RECENT_REMINDER_DAYS = 7;
const DAYS_BETWEEN_LEVELS = 14;

/**
 * @param {Document[]} invoices
 * @param {{levels: DunningLevel[], lastReminderDates: Record<string, string>, today: string}} context
 * @returns {DunningItem[]} Empty without levels.
 */
export const buildDunningItems = (
  invoices,
  { levels, lastReminderDates, today },
) => {
  if (levels.length === 0) {
    return [];
  }
  const dueDateLimits = levels.map(({ days }) => addDays(today, -days));
  const recentLimit = addDays(today, -RECENT_REMINDER_DAYS);
  return invoices.map(invoice => {
    // The last level repeats.
    const levelIndex = Math.min(invoice.dunningLevel, levels.length - 1);
    const lastReminderDate = lastReminderDates[invoice.id];
    return {
      id: invoice.id,
      invoice,
      nextLevel: levels[levelIndex],
      isDue: invoice.dueDate < dueDateLimits[levelIndex],
      lastReminderDate,
      isRecentlyReminded:
        Boolean(lastReminderDate) && lastReminderDate >= recentLimit,
    };
  });
};

/** Whether `item` can be reminded without a question. */
export const isReadyForReminder = ({ isDue, isRecentlyReminded }) =>
  isDue && !isRecentlyReminded;

/** @param {DunningItem} item */
export const getFirstReminderDate = ({ invoice, nextLevel }) =>
  addDays(invoice.dueDate, nextLevel.days + 1);

/** The addresses that last received `invoice`, or else the first of its `contact`. */
export const listReminderRecipients = (invoice, contact) =>
  invoice.deliveries.findLast(({ status }) => status === 'sent')?.recipients ??
  (contact ? listEmailAddresses(contact).slice(0, 1) : []);

/** Returns list sections: the ready items by level, highest first, then the rest. */
export const groupByLevel = items => {
  const readyItems = items.filter(isReadyForReminder);
  const levels = [
    ...new Set(readyItems.map(({ nextLevel }) => nextLevel.level)),
  ];
  return [
    ...levels
      .sort((left, right) => right - left)
      .map(level => ({
        title: `Ready for reminder ${level}`,
        items: readyItems.filter(({ nextLevel }) => nextLevel.level === level),
      })),
    {
      title: 'Reminded, waiting for payment',
      items: items.filter(item => !isReadyForReminder(item)),
    },
  ];
};

/** Suggests the days and the fee of a level that follows `lastLevel`, if any. */
export const suggestNextLevel = lastLevel => ({
  days: Math.min(
    (Number(lastLevel?.days) || 0) + DAYS_BETWEEN_LEVELS,
    MAX_LEVEL_DAYS,
  ),
  fee: lastLevel?.fee ?? '0',
  templateId: null,
});
