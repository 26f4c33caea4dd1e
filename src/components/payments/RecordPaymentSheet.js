import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { useFormat } from '../../context/FormatContext';
import { useToast } from '../../context/ToastContext';
import { getDocumentTitle } from '../../features/documents/documentTypes';
import {
  calculatePaymentOutcome,
  WRITE_OFF_LABELS,
} from '../../features/payments/paymentRules';
import { useDocumentWriteOffs } from '../../features/payments/paymentsHooks';
import { recordPayment } from '../../features/payments/paymentsThunks';
import { toDecimalOrZero, toDecimalString } from '../../utils/decimal';
import { Notice, SegmentedControl } from '../common';
import { FieldFrame, FormField, FormSheet } from '../forms';
import { buildTransferValues, TransferFields } from './TransferFields';

const REMAINDER_OPTIONS = [
  { value: null, label: 'Keep open' },
  { value: 'cashDiscount', label: WRITE_OFF_LABELS.cashDiscount },
  { value: 'badDebt', label: WRITE_OFF_LABELS.badDebt },
];

const REMAINDER_WORDING = {
  cashDiscount: 'is booked as cash discount',
  badDebt: 'is written off as bad debt',
};

const describeOutcome = (
  { balance, principal, fees, recovered },
  remainderKind,
  formatMoney,
) => {
  if (balance.lt(0)) {
    return {
      tone: 'warning',
      message: `That’s ${formatMoney(balance.abs())} more than is owed. It will show as the customer’s credit.`,
    };
  }
  if (recovered.gt(0)) {
    return {
      tone: 'success',
      message: `This recovers ${formatMoney(recovered)} of the bad debt.`,
    };
  }
  if (balance.eq(0)) {
    return { tone: 'success', message: 'This settles the invoice.' };
  }
  if (principal.eq(0)) {
    return {
      tone: 'info',
      message: `${formatMoney(fees)} in reminder fees will still be open.`,
    };
  }
  if (!remainderKind) {
    return {
      tone: 'info',
      message: `${formatMoney(balance)} will still be open.`,
    };
  }
  const feeText = fees.gt(0)
    ? `, and ${formatMoney(fees)} in fees is waived`
    : '';
  return {
    tone: 'success',
    message: `${formatMoney(principal)} ${REMAINDER_WORDING[remainderKind]}${feeText}. This settles the invoice.`,
  };
};

export const RecordPaymentSheet = ({ document, onClose }) => {
  const dispatch = useDispatch();
  const { showToast } = useToast();
  const { formatMoney } = useFormat();
  const writeOffs = useDocumentWriteOffs(document.id);
  const openAmount =
    Number(document.balance) > 0 ? toDecimalString(document.balance) : '';
  const form = useForm({
    defaultValues: { ...buildTransferValues(openAmount), remainderKind: null },
  });
  const values = form.watch();
  const hasAmount = toDecimalOrZero(values.amount).gt(0);
  const outcome = calculatePaymentOutcome(document, values.amount, writeOffs);
  const isShortPayment = hasAmount && outcome.principal.gt(0);

  const savePayment = async ({ remainderKind, ...payment }) => {
    await dispatch(
      recordPayment(
        { ...payment, documentId: document.id },
        isShortPayment ? remainderKind : null,
      ),
    );
    showToast('Payment recorded');
    onClose();
  };

  return (
    <FormSheet
      form={form}
      title="Record payment"
      subtitle={getDocumentTitle(document)}
      submitLabel="Save payment"
      onSubmit={savePayment}
      onClose={onClose}
    >
      <TransferFields dateLabel="Received on">
        {isShortPayment && (
          <FieldFrame label="The rest">
            <FormField
              as={SegmentedControl}
              name="remainderKind"
              options={REMAINDER_OPTIONS}
            />
          </FieldFrame>
        )}
        {hasAmount && (
          <Notice
            {...describeOutcome(outcome, values.remainderKind, formatMoney)}
          />
        )}
      </TransferFields>
    </FormSheet>
  );
};
