import { useNavigation } from '@react-navigation/native';
import { CountCard } from '../../../components/cards';
import { Row } from '../../../components/common';
import {
  selectOpenOffers,
  selectOverdueInvoices,
} from '../../../features/documents/documentsSelectors';
import { useIsCollectionLoading } from '../../../features/records/recordsHooks';
import { sumMinutes } from '../../../features/time/timeEntryRules';
import { useTimerEntries } from '../../../features/time/timeHooks';
import { selectEntriesByDate } from '../../../features/time/timeSelectors';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector';
import { useOpenDocumentList } from '../../../hooks/useOpenDocumentList';
import { useToday } from '../../../hooks/useToday';
import { formatDuration } from '../../../utils/dates';

const HoursTodayCard = ({ today }) => {
  const navigation = useNavigation();
  const isLoading = useIsCollectionLoading('timeEntry');
  const savedEntries = useFocusedSelector(selectEntriesByDate).get(today) ?? [];
  const timerEntries = useTimerEntries().filter(({ date }) => date === today);
  return (
    <CountCard
      icon="timer"
      tone="success"
      value={formatDuration(sumMinutes([...savedEntries, ...timerEntries]))}
      label="Hours today"
      loading={isLoading}
      onPress={() => navigation.navigate('Time')}
    />
  );
};

export const HomeCounts = () => {
  const navigation = useNavigation();
  const today = useToday();
  const openDocumentList = useOpenDocumentList();
  const isLoading = useIsCollectionLoading('document');
  const openOfferCount = useFocusedSelector(
    state => selectOpenOffers(state, today).length,
  );
  const overdueCount = useFocusedSelector(
    state => selectOverdueInvoices(state, today).length,
  );

  return (
    <Row gap="sm" align="stretch" fill>
      <CountCard
        icon="request-quote"
        tone="info"
        value={openOfferCount}
        label="Open offers"
        loading={isLoading}
        onPress={() => openDocumentList({ status: 'openOffer' })}
      />
      <CountCard
        icon="schedule"
        tone="danger"
        value={overdueCount}
        label="Overdue"
        loading={isLoading}
        onPress={() => navigation.navigate('Payments', { tab: 'dunning' })}
      />
      <HoursTodayCard today={today} />
    </Row>
  );
};
