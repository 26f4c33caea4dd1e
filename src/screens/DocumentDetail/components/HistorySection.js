import { useNavigation } from '@react-navigation/native';
import { ListCard, ListRow } from '../../../components/cards';
import { SectionHeader } from '../../../components/common';
import { LinkedDocumentRow } from '../../../components/documents/LinkedDocumentRow';
import { useFormat } from '../../../context/FormatContext';
import { buildHistory } from '../../../features/documents/documentHistory';
import { useSignatures } from '../../../features/documents/documentsHooks';
import { useDocumentPayments } from '../../../features/payments/paymentsHooks';
import { useSyncState } from '../../../features/records/recordsHooks';
import { joinDetails } from '../../../utils/text';
import { PaymentRow } from '../../Payments/components/PaymentRow';

const DELIVERY_ROW_PROPS = {
  queued: { icon: 'schedule-send', tone: 'info', title: 'Sending by e-mail' },
  sent: { icon: 'mark-email-read', title: 'Sent by e-mail' },
  failed: { icon: 'error', tone: 'danger', title: 'E-mail not delivered' },
};

const SignatureRow = ({ signature }) => {
  const navigation = useNavigation();
  const { formatDateTime } = useFormat();
  const { id: signatureId, documentId, signerName, signedAt } = signature;
  const syncState = useSyncState(signatureId);
  const isSynced = syncState === 'synced';
  const openSignedCopy = () =>
    navigation.push('DocumentPreview', { documentId, signatureId });
  return (
    <ListRow
      icon="draw"
      tone="success"
      title={`Signed by ${signerName}`}
      subtitle={joinDetails([
        formatDateTime(signedAt),
        isSynced && 'signed copy',
      ])}
      syncState={syncState}
      chevron={isSynced}
      onPress={isSynced ? openSignedCopy : undefined}
    />
  );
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
    case 'signature':
      return <SignatureRow signature={record} />;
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

export const HistorySection = ({ document, documents }) => {
  const signatures = useSignatures(document.id);
  const payments = useDocumentPayments(document.id);
  const events = buildHistory({ document, documents, signatures, payments });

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
