import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../../components/cards';
import { UnbilledGroupRow } from '../../../components/time/UnbilledGroupRow';
import { useFormat } from '../../../context/FormatContext';
import { formatDaysLate } from '../../../features/documents/documentStatus';
import { EXPIRY_NOTICE_DAYS } from '../../../features/home/attentionSelectors';
import { useRecord } from '../../../features/records/recordsHooks';
import { countDaysBetween, toLocalDate } from '../../../utils/dates';
import { formatCount, joinDetails } from '../../../utils/text';

const DocumentTaskRow = ({ document, detail, amount, action, tone, icon }) => {
  const navigation = useNavigation();
  const { formatMoney } = useFormat();
  const contact = useRecord('contact', document.contactId);
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={contact?.name}
      subtitle={joinDetails([document.number, detail])}
      amount={formatMoney(amount)}
      badge={{ label: action, tone }}
      onPress={() =>
        navigation.navigate('Document', { documentId: document.id })
      }
    />
  );
};

const OverdueInvoiceRow = ({ invoice, today }) => (
  <DocumentTaskRow
    document={invoice}
    icon="notifications-active"
    tone="danger"
    detail={formatDaysLate(invoice, today)}
    amount={invoice.balance}
    action="Send reminder"
  />
);

const describeOffer = (
  { date, dueDate, sentAt },
  today,
  { formatRelativeDate },
) => {
  if (dueDate && countDaysBetween(today, dueDate) <= EXPIRY_NOTICE_DAYS) {
    return `expires ${formatRelativeDate(dueDate, today)}`;
  }
  const age = formatCount(
    countDaysBetween(sentAt ? toLocalDate(sentAt) : date, today),
    'day',
  );
  return sentAt ? `sent ${age} ago` : `${age} old`;
};

const OpenOfferRow = ({ offer, today }) => {
  const format = useFormat();
  return (
    <DocumentTaskRow
      document={offer}
      icon="request-quote"
      tone="info"
      detail={describeOffer(offer, today, format)}
      amount={offer.grossTotal}
      action="Follow up"
    />
  );
};

export const AttentionRow = ({ item: { kind, subject }, today, onBill }) => {
  if (kind === 'unbilledHours') {
    return <UnbilledGroupRow group={subject} onBill={onBill} />;
  }
  return kind === 'overdueInvoice' ? (
    <OverdueInvoiceRow invoice={subject} today={today} />
  ) : (
    <OpenOfferRow offer={subject} today={today} />
  );
};
