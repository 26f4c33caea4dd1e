import { toDecimal } from '../../utils/decimal';
import { buildDocument } from '../documents/documentBuilders';
import { buildTotalEffect } from '../payments/paymentCommands';

export const dunningCommands = {
  createReminder: {
    entityType: 'document',
    describe: () => 'Create reminder',
    buildRequest: ({ record, payload: { reminder, recipients } }) => ({
      method: 'post',
      url: `/documents/${record.id}/reminders`,
      data: { id: reminder.id, version: record.version, recipients },
    }),
    getEffects: ({ recordId, payload: { reminder } }) => [
      {
        entityType: 'document',
        id: reminder.id,
        create: buildDocument({ ...reminder, isNumberPending: true }),
      },
      {
        entityType: 'document',
        id: recordId,
        update: () => ({ dunningLevel: reminder.dunningLevel }),
      },
      buildTotalEffect(recordId, 'feeTotal', reminder.grossTotal),
    ],
    // A settled invoice is left to the server, whose rejection names the cause.
    needsReview: ({ record, payload: { reviewedBalance, reviewedLevel } }) =>
      Number(record.balance) > 0 &&
      (record.dunningLevel !== reviewedLevel ||
        !toDecimal(record.balance).eq(reviewedBalance)),
  },
};
