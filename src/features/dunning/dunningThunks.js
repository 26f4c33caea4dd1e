import { getToday } from '../../utils/dates';
import { createId } from '../../utils/ids';
import { enqueueCommand } from '../records/recordsThunks';

/**
 * @param {import('./dunningRules').DunningItem} item
 * @param {string[]} recipients The server mails the reminder to these; may be empty.
 */
export const createReminder = ({ invoice, nextLevel }, recipients) =>
  enqueueCommand({
    name: 'createReminder',
    recordId: invoice.id,
    payload: {
      recipients,
      reviewedBalance: invoice.balance,
      reviewedLevel: invoice.dunningLevel,
      reminder: {
        id: createId(),
        type: 'reminder',
        sourceDocId: invoice.id,
        contactId: invoice.contactId,
        siteId: invoice.siteId,
        date: getToday(),
        dunningLevel: nextLevel.level,
        netTotal: nextLevel.fee,
        grossTotal: nextLevel.fee,
      },
    },
  });
