import { shallowEqual, useSelector } from 'react-redux';
import { ListCard, ListRow } from '../../../components/cards';
import { SectionHeader } from '../../../components/common';
import { LinkedDocumentRow } from '../../../components/documents/LinkedDocumentRow';
import { useFormat } from '../../../context/FormatContext';
import { buildHistory } from '../../../features/documents/documentHistory';
import { selectFollowUpDocuments } from '../../../features/documents/documentsSelectors';
import { useDocumentPayments } from '../../../features/payments/paymentsHooks';
import { useRecord } from '../../../features/records/recordsHooks';
import { joinDetails } from '../../../utils/text';
import { PaymentRow } from '../../Payments/components/PaymentRow';

const DELIVERY_ROW_PROPS = {
  queued: { icon: 'schedule-send', tone: 'info', title: 'Sending by e-mail' },
  sent: { icon: 'mark-email-read', title: 'Sent by e-mail' },
  failed: { icon: 'error', tone: 'danger', title: 'E-mail not delivered' },
};

const HistoryRow = ({ event: { kind, record, date } }) => {
  const { formatShortDate } = useFormat();
  switch (kind) {
    case 'payment':
      return <PaymentRow payment={record} />;
    case 'delivery':
      return (
        <ListRow
          {...DELIVERY_ROW_PROPS[record.status]}
          subtitle={joinDetails([
            formatShortDate(date),
            record.recipients.join(', '),
          ])}
        />
      );
    case 'finalization':
      return (
        <ListRow
          icon="lock"
          title="Finalized"
          subtitle={formatShortDate(date)}
        />
      );
    default:
      return <LinkedDocumentRow document={record} relation={kind} />;
  }
};

export const HistorySection = ({ document }) => {
  const source = useRecord('document', document.sourceDocId);
  const followUps = useSelector(
    state => selectFollowUpDocuments(state, document.id),
    shallowEqual,
  );
  const payments = useDocumentPayments(document.id);
  const events = buildHistory({ document, source, followUps, payments });

  if (events.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="History" />
      <ListCard>
        {events.map(event => (
          <HistoryRow key={event.record.id} event={event} />
        ))}
      </ListCard>
    </>
  );
};
