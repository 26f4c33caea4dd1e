import { createId } from '../../utils/ids';
import { enqueueCommand } from '../records/recordsThunks';

/** @param {Omit<import('../../services/api/schema').PaymentInput, 'id'>} payment */
export const recordPayment = payment =>
  enqueueCommand({
    name: 'recordPayment',
    recordId: payment.documentId,
    payload: { id: createId(), note: '', ...payment },
  });
