import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { CardList } from '../../components/cards';
import { EmptyState, Screen, TopBar } from '../../components/common';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { BillHoursSheet } from '../../components/time/BillHoursSheet';
import { selectAttentionSections } from '../../features/home/attentionSelectors';
import { synchronize } from '../../features/sync/syncThunks';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useToday } from '../../hooks/useToday';
import { joinDetails } from '../../utils/text';
import { AttentionRow } from './components/AttentionRow';

const SECTION_TITLES = {
  overdueInvoice: 'Overdue invoices',
  unbilledHours: 'Hours to bill',
  openOffer: 'Offers to follow up',
};

export const AttentionScreen = () => {
  const dispatch = useDispatch();
  const today = useToday();
  const sections = useFocusedSelector(state =>
    selectAttentionSections(state, today),
  );
  const [billingGroup, setBillingGroup] = useState(null);

  return (
    <Screen
      scroll={false}
      topBar={<TopBar title="Needs attention" />}
      banner={<OfflineBanner />}
    >
      <CardList
        sections={sections.map(({ kind, items }) => ({
          key: kind,
          title: joinDetails([SECTION_TITLES[kind], items.length]),
          items,
        }))}
        renderItem={item => (
          <AttentionRow item={item} today={today} onBill={setBillingGroup} />
        )}
        empty={
          <EmptyState
            illustration="done"
            title="You’re up to date"
            message="Overdue invoices, unbilled hours and unanswered offers appear here."
          />
        }
        onRefresh={() => dispatch(synchronize())}
      />
      {billingGroup && (
        <BillHoursSheet
          siteId={billingGroup.siteId}
          onClose={() => setBillingGroup(null)}
        />
      )}
    </Screen>
  );
};
