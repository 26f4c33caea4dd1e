import { useNavigation } from '@react-navigation/native';
import { BillRow } from '../../../components/bills/BillRow';
import { ListCard, ListRow } from '../../../components/cards';
import { SectionHeader } from '../../../components/common';
import { LinkedDocumentRow } from '../../../components/documents/LinkedDocumentRow';
import { SettlementRow } from '../../../components/payments/SettlementRow';
import { useSettlementEvents } from '../../../components/payments/useSettlementEvents';
import { useFormat } from '../../../context/FormatContext';
import { buildHistory } from '../../../features/documents/documentHistory';
import { useSignatures } from '../../../features/documents/documentsHooks';
import {
  useRecords,
  useSyncState,
} from '../../../features/records/recordsHooks';
import { joinDetails } from '../../../utils/text';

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
    case 'settlement':
      return <SettlementRow settlement={record} />;
    case 'bill':
      return <BillRow bill={record} />;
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
          title={record.isOpening ? 'Carried over' : 'Finalized'}
          subtitle={formatShortDate(date)}
        />
      );
    default:
      return <LinkedDocumentRow document={record} relation={kind} />;
  }
};

export const HistorySection = ({ document, documents }) => {
  const signatures = useSignatures(document.id);
  const settlementEvents = useSettlementEvents(document.id);
  const bills = useRecords('bill').filter(
    ({ purchaseOrderId }) => purchaseOrderId === document.id,
  );
  const events = buildHistory({
    document,
    documents,
    signatures,
    settlementEvents,
    bills,
  });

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
