import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { useToast } from '../../context/ToastContext';
import { getDocumentTitle } from '../../features/documents/documentTypes';
import { recordPayment } from '../../features/payments/paymentsThunks';
import { toDecimal } from '../../utils/decimal';
import { FormSheet } from '../forms';
import { buildTransferValues, TransferFields } from './TransferFields';

/** Records money paid back for a `document` with a negative balance. */
export const RefundSheet = ({ document, onClose }) => {
  const dispatch = useDispatch();
  const { showToast } = useToast();
  const credit = toDecimal(document.balance).abs().toFixed();
  const form = useForm({ defaultValues: buildTransferValues(credit) });

  const saveRefund = async values => {
    const amount = toDecimal(values.amount).neg().toFixed();
    await dispatch(
      recordPayment({ ...values, amount, documentId: document.id }),
    );
    showToast('Refund recorded');
    onClose();
  };

  return (
    <FormSheet
      form={form}
      title="Record refund"
      subtitle={getDocumentTitle(document)}
      submitLabel="Save refund"
      onSubmit={saveRefund}
      onClose={onClose}
    >
      <TransferFields dateLabel="Paid back on" maxAmount={credit} />
    </FormSheet>
  );
};
