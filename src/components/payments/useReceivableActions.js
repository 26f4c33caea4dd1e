import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useFormat } from '../../context/FormatContext';
import { acceptsPayments } from '../../features/documents/balance';
import { getFirstReminderDate } from '../../features/dunning/dunningRules';
import { selectDunningItems } from '../../features/dunning/dunningSelectors';
import {
  canCancelOpeningReceivable,
  splitBalance,
} from '../../features/payments/paymentRules';
import {
  cancelOpeningReceivable,
  recordWriteOff,
} from '../../features/payments/paymentsThunks';
import { useToday } from '../../hooks/useToday';
import { RecordPaymentSheet } from './RecordPaymentSheet';
import { RefundSheet } from './RefundSheet';
import { useConfirmedCommand } from './useConfirmedCommand';
import { useReminderSheet } from './useReminderSheet';
import { WriteOffSheet } from './WriteOffSheet';

const SHEETS = {
  payment: RecordPaymentSheet,
  refund: RefundSheet,
  writeOff: WriteOffSheet,
};

const useReminderAction = document => {
  const today = useToday();
  const { formatShortDate } = useFormat();
  const { openReminderSheet, reminderSheet } = useReminderSheet();
  const item = useSelector(state =>
    Number(document.balance) > 0
      ? selectDunningItems(state, today).find(({ id }) => id === document.id)
      : undefined,
  );
  const remind = item && {
    icon: 'notifications-active',
    label: 'Create reminder',
    subtitle: item.isDue
      ? undefined
      : `Possible from ${formatShortDate(getFirstReminderDate(item))}`,
    disabled: !item.isDue,
    onPress: () => openReminderSheet(item),
  };
  return { remind, reminderSheet };
};

/** The actions that change what is owed on `document`. The caller renders `sheets`. */
export const useReceivableActions = document => {
  const today = useToday();
  const { formatMoney } = useFormat();
  const confirmCommand = useConfirmedCommand();
  const { remind, reminderSheet } = useReminderAction(document);
  const [sheetName, setSheetName] = useState(null);
  const ActiveSheet = SHEETS[sheetName];
  const balance = Number(document.balance);
  const { principal, fees } = splitBalance(document);

  const pay = acceptsPayments(document) &&
    document.type !== 'creditNote' &&
    (balance > 0 || !document.cancelledAt) && {
      icon: 'payments',
      label: 'Record payment',
      onPress: () => setSheetName('payment'),
    };
  const refund = balance < 0 && {
    icon: 'currency-exchange',
    label: 'Record refund',
    onPress: () => setSheetName('refund'),
  };
  const writeOff = principal.gt(0) && {
    icon: 'money-off',
    label: 'Write off the rest',
    subtitle: 'As cash discount or bad debt',
    onPress: () => setSheetName('writeOff'),
  };
  const waiveFees = fees.gt(0) && {
    icon: 'notifications-off',
    label: 'Waive fees',
    subtitle: `${formatMoney(fees)} from reminders`,
    onPress: () =>
      confirmCommand({
        title: `Waive ${formatMoney(fees)} in fees?`,
        message:
          'The customer no longer owes them. The invoice stays as it is.',
        confirmLabel: 'Waive fees',
        thunk: recordWriteOff({
          documentId: document.id,
          kind: 'feeWaiver',
          date: today,
          amount: fees.toFixed(2),
        }),
        successMessage: 'Fees waived',
      }),
  };
  const cancelOpening = canCancelOpeningReceivable(document) && {
    icon: 'block',
    label: 'Cancel this entry',
    subtitle: 'If it was carried over by mistake',
    destructive: true,
    onPress: () =>
      confirmCommand({
        title: `Take ${document.number} out of your books?`,
        message:
          'Its opening balance is reversed. You can enter it again afterwards.',
        confirmLabel: 'Take it out',
        destructive: true,
        thunk: cancelOpeningReceivable(document.id),
        successMessage: 'Entry cancelled',
      }),
  };

  return {
    primaryAction: (balance > 0 ? pay : refund) || undefined,
    dueReminderAction: remind && !remind.disabled && remind,
    menuActions: [
      refund,
      pay,
      remind,
      writeOff,
      waiveFees,
      cancelOpening,
    ].filter(Boolean),
    sheets: (
      <>
        {ActiveSheet && (
          <ActiveSheet document={document} onClose={() => setSheetName(null)} />
        )}
        {reminderSheet}
      </>
    ),
  };
};
