import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { CountCard } from '../../../components/cards';
import { Row } from '../../../components/common';
import { selectOpenOffers, selectOverdueInvoices } from '../../../features/documents/documentsSelectors';
import { useRecords } from '../../../features/records/recordsHooks';
import { useOpenDocumentList } from '../../../hooks/useOpenDocumentList';
import { useToday } from '../../../hooks/useToday';

export const HomeCounts = () => {
  const today = useToday();
  const openDocumentList = useOpenDocumentList();
  const documents = useRecords('document');
  const openOfferCount = useSelector(state => selectOpenOffers(state, today).length);
  const overdueCount = useSelector(state => selectOverdueInvoices(state, today).length);
  const draftCount = useMemo(() => documents.filter(document => document.status === 'draft').length, [documents]);

  return (
    <Row gap="sm" align="stretch" fill>
      <CountCard icon="request-quote" tone="info" value={openOfferCount} label="Open offers" onPress={() => openDocumentList({ status: 'openOffer' })} />
      <CountCard icon="schedule" tone="danger" value={overdueCount} label="Overdue" onPress={() => openDocumentList({ status: 'overdue' })} />
      <CountCard icon="edit-note" tone="warning" value={draftCount} label="Drafts" onPress={() => openDocumentList({ status: 'draft' })} />
    </Row>
  );
};
