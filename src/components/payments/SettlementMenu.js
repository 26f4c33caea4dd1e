import { useFormat } from '../../context/FormatContext';
import {
  getSettlementKind,
  isActive,
  sumActiveAmounts,
} from '../../features/payments/paymentRules';
import { useDocumentWriteOffs } from '../../features/payments/paymentsHooks';
import {
  reversePayment,
  reverseWriteOff,
} from '../../features/payments/paymentsThunks';
import { joinDetails } from '../../utils/text';
import { ActionMenu } from '../modals';
import { getSettlementRowProps } from './settlementRowProps';
import { useConfirmedCommand } from './useConfirmedCommand';

const REVERSALS = {
  payment: { noun: 'payment', reverse: reversePayment },
  refund: { noun: 'refund', reverse: reversePayment },
  cashDiscount: { noun: 'cash discount', reverse: reverseWriteOff },
  badDebt: { noun: 'bad debt', reverse: reverseWriteOff },
  feeWaiver: { noun: 'waiver', reverse: reverseWriteOff },
};

/** Offers `actions`, and the reversal of a payment or a write-off. */
export const SettlementMenu = ({ settlement, actions = [], onClose }) => {
  const format = useFormat();
  const confirmCommand = useConfirmedCommand();
  const writeOffs = useDocumentWriteOffs(settlement.documentId);
  const { title, subtitle, amount } = getSettlementRowProps(settlement, format);
  const { noun, reverse } = REVERSALS[getSettlementKind(settlement)];
  const writtenOff = sumActiveAmounts(
    writeOffs.filter(({ paymentId }) => paymentId === settlement.id),
  );
  const writeOffText = writtenOff.gt(0)
    ? ` The ${format.formatMoney(writtenOff)} written off with it is reversed too.`
    : '';
  const recoveryText =
    Number(settlement.recoveredAmount) > 0
      ? ` The ${format.formatMoney(settlement.recoveredAmount)} that it recovered is a bad debt again.`
      : '';

  const reverseAction = {
    icon: 'undo',
    label: `Reverse ${noun}`,
    subtitle: 'If it was entered by mistake',
    destructive: true,
    onPress: () =>
      confirmCommand({
        title: `Reverse this ${noun}?`,
        message: `The ${amount} no longer counts, and stays in the history as reversed.${writeOffText}${recoveryText}`,
        confirmLabel: 'Reverse',
        destructive: true,
        thunk: reverse(settlement),
        successMessage: `The ${noun} was reversed`,
      }),
  };

  return (
    <ActionMenu
      title={title}
      subtitle={joinDetails([amount, subtitle])}
      actions={[...actions, isActive(settlement) && reverseAction]}
      onClose={onClose}
    />
  );
};
