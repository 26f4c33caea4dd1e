import { ListRow } from '../../../components/cards';
import { useFormat } from '../../../context/FormatContext';
import {
  formatDaysLate,
  STATUS_BADGES,
} from '../../../features/documents/documentStatus';
import { DOCUMENT_TYPES } from '../../../features/documents/documentTypes';
import { splitBalance } from '../../../features/payments/paymentRules';
import {
  useRecord,
  useSyncState,
} from '../../../features/records/recordsHooks';
import { getToday } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';

const findBadge = document => {
  if (document.isNumberPending) {
    return STATUS_BADGES.pendingNumber;
  }
  if (Number(document.balance) < 0) {
    return { label: 'Credit', tone: 'info' };
  }
  if (splitBalance(document).principal.eq(0)) {
    return { label: 'Only fees', tone: 'neutral' };
  }
  if (document.dunningLevel > 0) {
    return { label: `Reminder ${document.dunningLevel}`, tone: 'danger' };
  }
  if (Number(document.paidTotal) > 0) {
    return STATUS_BADGES.partlyPaid;
  }
  return document.isOpening ? { label: 'Carried over', tone: 'neutral' } : null;
};

export const OpenItemRow = ({ document, onPress }) => {
  const { formatMoney, formatShortDate } = useFormat();
  const contact = useRecord('contact', document.contactId);
  const syncState = useSyncState(document.id);
  const timing =
    Number(document.balance) < 0
      ? formatShortDate(document.date)
      : (formatDaysLate(document, getToday()) ??
        (document.dueDate && `due ${formatShortDate(document.dueDate)}`));

  return (
    <ListRow
      icon={DOCUMENT_TYPES[document.type].icon}
      title={contact?.name}
      subtitle={joinDetails([document.number, timing])}
      amount={formatMoney(document.balance)}
      badge={findBadge(document)}
      syncState={syncState}
      onPress={onPress}
    />
  );
};
