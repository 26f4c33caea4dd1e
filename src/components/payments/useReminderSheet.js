import { useState } from 'react';
import { useDialog } from '../../context/DialogContext';
import { countDaysBetween, getToday } from '../../utils/dates';
import { formatCount } from '../../utils/text';
import { ReminderSheet } from './ReminderSheet';

const formatDaysAgo = date => {
  const dayCount = countDaysBetween(date, getToday());
  return dayCount > 0 ? `${formatCount(dayCount, 'day')} ago` : 'today';
};

/** `openReminderSheet(item)` asks first if the DunningItem was reminded recently. */
export const useReminderSheet = () => {
  const dialog = useDialog();
  const [selectedItem, setSelectedItem] = useState(null);

  const confirmRepeat = ({ invoice, lastReminderDate }) =>
    dialog.confirm({
      title: 'Remind again so soon?',
      message: `The last reminder for ${invoice.number} was created ${formatDaysAgo(lastReminderDate)}. The money may be on its way.`,
      confirmLabel: 'Remind again',
    });

  const openReminderSheet = async item => {
    if (!item.isRecentlyReminded || (await confirmRepeat(item))) {
      setSelectedItem(item);
    }
  };

  return {
    openReminderSheet,
    reminderSheet: selectedItem && (
      <ReminderSheet
        item={selectedItem}
        onClose={() => setSelectedItem(null)}
      />
    ),
  };
};
