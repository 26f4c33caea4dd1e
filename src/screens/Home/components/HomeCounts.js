import { createSelector } from '@reduxjs/toolkit';
import { CountCard } from '../../../components/cards';
import { Row } from '../../../components/common';
import {
  selectOpenOffers,
  selectOverdueInvoices,
} from '../../../features/documents/documentsSelectors';
import { selectRecords } from '../../../features/records/recordsSelectors';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector';
import { useOpenDocumentList } from '../../../hooks/useOpenDocumentList';
import { useToday } from '../../../hooks/useToday';

const selectDraftCount = createSelector(
  [state => selectRecords(state, 'document')],
  documents => documents.filter(document => document.status === 'draft').length,
);

export const HomeCounts = () => {
  const today = useToday();
  const openDocumentList = useOpenDocumentList();
  const openOfferCount = useFocusedSelector(
    state => selectOpenOffers(state, today).length,
  );
  const overdueCount = useFocusedSelector(
    state => selectOverdueInvoices(state, today).length,
  );
  const draftCount = useFocusedSelector(selectDraftCount);

  return (
    <Row gap="sm" align="stretch" fill>
      <CountCard
        icon="request-quote"
        tone="info"
        value={openOfferCount}
        label="Open offers"
        onPress={() => openDocumentList({ status: 'openOffer' })}
      />
      <CountCard
        icon="schedule"
        tone="danger"
        value={overdueCount}
        label="Overdue"
        onPress={() => openDocumentList({ status: 'overdue' })}
      />
      <CountCard
        icon="edit-note"
        tone="warning"
        value={draftCount}
        label="Drafts"
        onPress={() => openDocumentList({ status: 'draft' })}
      />
    </Row>
  );
};
