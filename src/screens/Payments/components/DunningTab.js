import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { CardList } from '../../../components/cards';
import { EmptyState } from '../../../components/common';
import { useReminderSheet } from '../../../components/payments/useReminderSheet';
import { useCompany } from '../../../features/company/companyHooks';
import { selectDocumentSearch } from '../../../features/documents/documentList';
import { groupByLevel } from '../../../features/dunning/dunningRules';
import { selectDunningItems } from '../../../features/dunning/dunningSelectors';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector';
import { useToday } from '../../../hooks/useToday';
import { formatCount } from '../../../utils/text';
import { DunningCard } from './DunningCard';
import { OverdueSummary } from './OverdueSummary';
import { RejectedCommands } from './RejectedCommands';

const useDunningItems = query => {
  const today = useToday();
  const items = useFocusedSelector(state => selectDunningItems(state, today));
  const searchDocuments = useFocusedSelector(selectDocumentSearch);
  return useMemo(() => {
    const invoices = items.map(({ invoice }) => invoice);
    const matches = new Set(searchDocuments(invoices, query));
    return items.filter(({ invoice }) => matches.has(invoice));
  }, [items, searchDocuments, query]);
};

const DunningEmptyState = ({ firstLevel }) => {
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration={firstLevel ? 'done' : 'payments'}
      title={firstLevel ? 'Nobody needs a reminder' : 'Reminders are off'}
      message={
        firstLevel
          ? `An invoice appears here once it’s more than ${formatCount(firstLevel.days, 'day')} late.`
          : 'Add a level to choose when late payers are reminded.'
      }
      actionLabel="Set days and fees"
      onAction={() =>
        navigation.navigate('CompanySettings', { section: 'dunning' })
      }
    />
  );
};

export const DunningTab = ({ query, listProps }) => {
  const { dunningLevels } = useCompany();
  const items = useDunningItems(query);
  const sections = useMemo(() => groupByLevel(items), [items]);
  const { openReminderSheet, reminderSheet } = useReminderSheet();

  return (
    <>
      <CardList
        separate
        sections={sections}
        renderItem={item => (
          <DunningCard
            item={item}
            levels={dunningLevels}
            onRemind={() => openReminderSheet(item)}
          />
        )}
        header={
          <>
            <RejectedCommands />
            {items.length > 0 && <OverdueSummary items={items} />}
          </>
        }
        empty={<DunningEmptyState firstLevel={dunningLevels[0]} />}
        {...listProps}
      />
      {reminderSheet}
    </>
  );
};
