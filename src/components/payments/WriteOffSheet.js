import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { useFormat } from '../../context/FormatContext';
import { useToast } from '../../context/ToastContext';
import { getDocumentTitle } from '../../features/documents/documentTypes';
import {
  findLatestPayment,
  splitBalance,
  WRITE_OFF_LABELS,
} from '../../features/payments/paymentRules';
import { useDocumentPayments } from '../../features/payments/paymentsHooks';
import { settleRemainder } from '../../features/payments/paymentsThunks';
import { getToday } from '../../utils/dates';
import { toDecimal, ZERO } from '../../utils/decimal';
import { SegmentedControl, Text } from '../common';
import {
  FieldRow,
  FormDateField,
  FormField,
  FormMoneyField,
  FormSheet,
  FormSwitchField,
} from '../forms';

const KIND_EXPLANATIONS = {
  cashDiscount: 'The customer paid a little less, and you accept that.',
  badDebt: 'You no longer expect this money.',
};

const KIND_OPTIONS = Object.keys(KIND_EXPLANATIONS).map(value => ({
  value,
  label: WRITE_OFF_LABELS[value],
}));

export const WriteOffSheet = ({ document, onClose }) => {
  const dispatch = useDispatch();
  const { showToast } = useToast();
  const { formatMoney } = useFormat();
  const payments = useDocumentPayments(document.id);
  const { principal, fees } = splitBalance(document);
  const form = useForm({
    defaultValues: {
      kind: principal.lt(document.paidTotal) ? 'cashDiscount' : 'badDebt',
      amount: principal.toFixed(),
      date: getToday(),
      waivesFees: true,
    },
  });
  const correctedFigures =
    Number(document.vatTotal) > 0
      ? 'your profit and the VAT you owe'
      : 'your profit';

  const saveWriteOff = async ({ kind, amount, date, waivesFees }) => {
    const payment =
      kind === 'cashDiscount' ? findLatestPayment(payments) : undefined;
    await dispatch(
      settleRemainder(
        { documentId: document.id, paymentId: payment?.id ?? null, kind, date },
        { principal: toDecimal(amount), fees: waivesFees ? fees : ZERO },
      ),
    );
    showToast(`${WRITE_OFF_LABELS[kind]} recorded`);
    onClose();
  };

  return (
    <FormSheet
      form={form}
      title="Write off the rest"
      subtitle={getDocumentTitle(document)}
      submitLabel="Write off"
      onSubmit={saveWriteOff}
      onClose={onClose}
    >
      <FormField as={SegmentedControl} name="kind" options={KIND_OPTIONS} />
      <Text color="textSecondary">
        {`${KIND_EXPLANATIONS[form.watch('kind')]} It lowers ${correctedFigures}.`}
      </Text>
      <FieldRow>
        <FormMoneyField
          name="amount"
          label="Amount"
          required="Enter the amount."
          positive
          max={principal.toFixed()}
        />
        <FormDateField
          name="date"
          label="Date"
          required="Enter a date."
          minDate={document.date}
        />
      </FieldRow>
      {fees.gt(0) && (
        <FormSwitchField
          name="waivesFees"
          label={`Also waive ${formatMoney(fees)} in reminder fees`}
        />
      )}
    </FormSheet>
  );
};
