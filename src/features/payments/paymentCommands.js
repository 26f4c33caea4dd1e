import { toDecimal } from '../../utils/decimal';
import { deriveChanges } from '../documents/balance';
import { WRITE_OFF_LABELS } from './paymentRules';

const negateAmount = amount => toDecimal(amount).neg();

/** Adds `amount` to the settlement total `field` of a document. */
export const buildTotalEffect = (documentId, field, amount) => ({
  entityType: 'document',
  id: documentId,
  update: document =>
    deriveChanges(document, {
      [field]: toDecimal(document[field]).plus(amount).toFixed(2),
    }),
});

const buildWriteOffEffect = (documentId, kind, amount) =>
  kind === 'feeWaiver'
    ? buildTotalEffect(documentId, 'feeTotal', negateAmount(amount))
    : buildTotalEffect(documentId, 'writtenOffTotal', amount);

const buildWriteOffReversalEffects = (documentId, writeOff, reversedAt) => [
  { entityType: 'writeOff', id: writeOff.id, update: () => ({ reversedAt }) },
  buildWriteOffEffect(documentId, writeOff.kind, negateAmount(writeOff.amount)),
];

export const paymentCommands = {
  recordPayment: {
    entityType: 'document',
    needsFinalDocument: true,
    describe: ({ payload }) =>
      Number(payload.amount) < 0 ? 'Record refund' : 'Record payment',
    buildRequest: ({ payload: { recoveredAmount, ...payment } }) => ({
      method: 'post',
      url: '/payments',
      data: payment,
    }),
    getEffects: ({ recordId, payload: payment }) => [
      { entityType: 'payment', id: payment.id, create: payment },
      buildTotalEffect(recordId, 'paidTotal', payment.amount),
      buildWriteOffEffect(
        recordId,
        'badDebt',
        negateAmount(payment.recoveredAmount ?? '0'),
      ),
    ],
  },
  reversePayment: {
    entityType: 'document',
    needsFinalDocument: true,
    describe: () => 'Reverse payment',
    buildRequest: ({ payload }) => ({
      method: 'post',
      url: `/payments/${payload.id}/reverse`,
    }),
    getEffects: ({
      recordId,
      payload: { id, amount, recoveredAmount, writeOffs, reversedAt },
    }) => [
      { entityType: 'payment', id, update: () => ({ reversedAt }) },
      buildTotalEffect(recordId, 'paidTotal', negateAmount(amount)),
      buildWriteOffEffect(recordId, 'badDebt', recoveredAmount),
      ...writeOffs.flatMap(writeOff =>
        buildWriteOffReversalEffects(recordId, writeOff, reversedAt),
      ),
    ],
  },
  recordWriteOff: {
    entityType: 'document',
    needsFinalDocument: true,
    describe: ({ payload }) => WRITE_OFF_LABELS[payload.kind],
    buildRequest: ({ payload }) => ({
      method: 'post',
      url: '/write-offs',
      data: payload,
    }),
    getEffects: ({ recordId, payload }) => [
      { entityType: 'writeOff', id: payload.id, create: payload },
      buildWriteOffEffect(recordId, payload.kind, payload.amount),
    ],
  },
  reverseWriteOff: {
    entityType: 'document',
    needsFinalDocument: true,
    describe: () => 'Reverse write-off',
    buildRequest: ({ payload }) => ({
      method: 'post',
      url: `/write-offs/${payload.id}/reverse`,
    }),
    getEffects: ({ recordId, payload }) =>
      buildWriteOffReversalEffects(recordId, payload, payload.reversedAt),
  },
  cancelOpeningReceivable: {
    entityType: 'document',
    describe: () => 'Cancel carried-over invoice',
    buildRequest: ({ record }) => ({
      method: 'post',
      url: `/opening-receivables/${record.id}/cancel`,
    }),
    getEffects: ({ recordId, payload: { cancelledAt } }) => [
      {
        entityType: 'document',
        id: recordId,
        update: invoice =>
          deriveChanges(invoice, {
            cancelledAt,
            creditedTotal: invoice.grossTotal,
          }),
      },
    ],
  },
};
