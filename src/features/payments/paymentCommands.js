import { sumDecimals } from '../../utils/decimal';
import { deriveChanges } from '../documents/balance';

export const paymentCommands = {
  recordPayment: {
    entityType: 'document',
    describe: () => 'Record payment',
    buildRequest: ({ payload }) => ({
      method: 'post',
      url: '/payments',
      data: payload,
    }),
    getEffects: ({ recordId, payload }) => [
      { entityType: 'payment', id: payload.id, create: payload },
      {
        entityType: 'document',
        id: recordId,
        update: invoice =>
          deriveChanges(invoice, {
            paidTotal: sumDecimals([invoice.paidTotal, payload.amount]).toFixed(
              2,
            ),
          }),
      },
    ],
  },
};
