import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ListCard, ListRow } from '../../../components/cards';
import { ListSkeleton, SectionHeader } from '../../../components/common';
import { BillHoursSheet } from '../../../components/time/BillHoursSheet';
import {
  pickLeadingItems,
  selectAttentionSections,
} from '../../../features/home/attentionSelectors';
import { useIsCollectionLoading } from '../../../features/records/recordsHooks';
import { selectRecords } from '../../../features/records/recordsSelectors';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector';
import { useToday } from '../../../hooks/useToday';
import { AttentionRow } from './AttentionRow';
import { FirstSteps } from './FirstSteps';

const MAX_ROW_COUNT = 3;

/** The most urgent items, followed by the first steps while the company has no documents. */
export const NeedsAttention = ({ onNewDocument }) => {
  const navigation = useNavigation();
  const today = useToday();
  const isLoading = [
    useIsCollectionLoading('document'),
    useIsCollectionLoading('timeEntry'),
  ].some(Boolean);
  const hasDocuments = useFocusedSelector(
    state => selectRecords(state, 'document').length > 0,
  );
  const sections = useFocusedSelector(state =>
    selectAttentionSections(state, today),
  );
  const [billingGroup, setBillingGroup] = useState(null);
  const hasItems = sections.length > 0;

  if (isLoading && !hasItems) {
    return <ListSkeleton rowCount={MAX_ROW_COUNT} />;
  }
  return (
    <>
      {(hasItems || hasDocuments) && (
        <>
          <SectionHeader
            title="Needs attention"
            actionLabel={hasItems ? 'See all' : undefined}
            onAction={() => navigation.navigate('Attention')}
          />
          <ListCard>
            {pickLeadingItems(sections, MAX_ROW_COUNT).map(item => (
              <AttentionRow
                key={item.id}
                item={item}
                today={today}
                onBill={setBillingGroup}
              />
            ))}
            {!hasItems && (
              <ListRow
                icon="check"
                tone="success"
                title="You’re up to date"
                subtitle="Nothing to chase, bill or follow up"
              />
            )}
          </ListCard>
        </>
      )}
      {!hasDocuments && !isLoading && (
        <FirstSteps onNewDocument={onNewDocument} />
      )}
      {billingGroup && (
        <BillHoursSheet
          siteId={billingGroup.siteId}
          onClose={() => setBillingGroup(null)}
        />
      )}
    </>
  );
};
