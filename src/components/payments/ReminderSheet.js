import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { useFormat } from '../../context/FormatContext';
import { useToast } from '../../context/ToastContext';
import {
  parseRecipients,
  validateRecipients,
} from '../../features/documents/recipients';
import { listReminderRecipients } from '../../features/dunning/dunningRules';
import { createReminder } from '../../features/dunning/dunningThunks';
import { useRecord } from '../../features/records/recordsHooks';
import { sumDecimals } from '../../utils/decimal';
import { AmountRow } from '../cards';
import { Stack } from '../common';
import { FormSheet, FormSwitchField, FormTextField } from '../forms';
import { OfflineReminderNotice } from './OfflineReminderNotice';

/** Creates the next reminder of a DunningItem, and optionally sends it. */
export const ReminderSheet = ({ item, onClose }) => {
  const { invoice, nextLevel } = item;
  const dispatch = useDispatch();
  const { showToast } = useToast();
  const { formatMoney } = useFormat();
  const contact = useRecord('contact', invoice.contactId);
  const addresses = listReminderRecipients(invoice, contact).join(', ');
  const form = useForm({
    defaultValues: { sendsMail: Boolean(addresses), recipients: addresses },
  });
  const sendsMail = form.watch('sendsMail');

  const submitReminder = async ({ recipients }) => {
    await dispatch(
      createReminder(item, sendsMail ? parseRecipients(recipients) : []),
    );
    showToast('Reminder created');
    onClose();
  };

  return (
    <FormSheet
      form={form}
      title={`Reminder ${nextLevel.level}`}
      subtitle={contact?.name}
      submitLabel={sendsMail ? 'Create and send' : 'Create without sending'}
      onSubmit={submitReminder}
      onClose={onClose}
    >
      <Stack gap="xs">
        <AmountRow
          label={`Open on ${invoice.number}`}
          amount={formatMoney(invoice.balance)}
        />
        <AmountRow label="Reminder fee" amount={formatMoney(nextLevel.fee)} />
        <AmountRow
          strong
          label="To pay"
          amount={formatMoney(sumDecimals([invoice.balance, nextLevel.fee]))}
        />
      </Stack>
      <FormSwitchField name="sendsMail" label="Send by e-mail" />
      {sendsMail && (
        <FormTextField
          name="recipients"
          label="To"
          keyboardType="email-address"
          autoCapitalize="none"
          autoCorrect={false}
          rules={{ validate: validateRecipients }}
        />
      )}
      <OfflineReminderNotice />
    </FormSheet>
  );
};
