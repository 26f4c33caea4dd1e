import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { ListRow } from '../../../components/cards';
import { Button, Stack } from '../../../components/common';
import { SwitchField } from '../../../components/forms';
import { Sheet } from '../../../components/modals';
import { OfflineReminderNotice } from '../../../components/payments/OfflineReminderNotice';
import { spacing } from '../../../constants/spacing';
import { useFormat } from '../../../context/FormatContext';
import { useToast } from '../../../context/ToastContext';
import { listReminderRecipients } from '../../../features/dunning/dunningRules';
import { createReminder } from '../../../features/dunning/dunningThunks';
import { selectRecord } from '../../../features/records/recordsSelectors';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { sumDecimals } from '../../../utils/decimal';
import { formatCount } from '../../../utils/text';

const MAX_LISTED_COUNT = 20;

const usePlannedReminders = items => {
  const contacts = useSelector(
    state =>
      items.map(({ invoice }) =>
        selectRecord(state, 'contact', invoice.contactId),
      ),
    shallowEqual,
  );
  return items.map((item, index) => ({
    item,
    contact: contacts[index],
    recipients: listReminderRecipients(item.invoice, contacts[index]),
  }));
};

export const RemindAllSheet = ({ items, onClose }) => {
  const dispatch = useDispatch();
  const { showToast } = useToast();
  const { formatMoney } = useFormat();
  const reminders = usePlannedReminders(items);
  const unaddressedCount = reminders.filter(
    ({ recipients }) => recipients.length === 0,
  ).length;
  const [sendsMail, setSendsMail] = useState(unaddressedCount < items.length);
  const title = formatCount(items.length, 'reminder');

  const createReminders = useAsyncAction(async () => {
    onClose();
    for (const { item, recipients } of reminders) {
      await dispatch(createReminder(item, sendsMail ? recipients : []));
    }
    showToast(`${title} created`);
  });

  const footer = (
    <>
      <SwitchField
        label="Send by e-mail"
        hint={
          unaddressedCount > 0
            ? `Share or print the ${formatCount(unaddressedCount, 'reminder')} without an address yourself.`
            : undefined
        }
        value={sendsMail}
        onChange={setSendsMail}
      />
      <Button
        title={sendsMail ? 'Create and send' : 'Create without sending'}
        onPress={createReminders}
      />
    </>
  );

  return (
    <Sheet
      title={title}
      subtitle="Amounts include the new fees"
      footer={footer}
      onClose={onClose}
    >
      <OfflineReminderNotice />
      <Stack gap={0} style={styles.rows}>
        {reminders
          .slice(0, MAX_LISTED_COUNT)
          .map(({ item, contact, recipients }) => (
            <ListRow
              key={item.id}
              dense
              title={contact?.name}
              subtitle={recipients.join(', ') || 'No e-mail address'}
              amount={formatMoney(
                sumDecimals([item.invoice.balance, item.nextLevel.fee]),
              )}
              badge={{
                label: `Reminder ${item.nextLevel.level}`,
                tone: 'danger',
              }}
            />
          ))}
        {items.length > MAX_LISTED_COUNT && (
          <ListRow
            dense
            titleColor="textSecondary"
            title={`And ${items.length - MAX_LISTED_COUNT} more`}
          />
        )}
      </Stack>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  rows: { marginHorizontal: -spacing.lg },
});
