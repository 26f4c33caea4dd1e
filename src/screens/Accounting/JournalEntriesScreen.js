import { Screen, TopBar } from '../../components/common';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { useFormat } from '../../context/FormatContext';
import { formatPeriod } from '../../features/accounting/periods';
import { EntryList } from './components/EntryList';

const describeDates = (filter, format) => {
  if (filter.startDate) {
    return formatPeriod(filter, format);
  }
  return filter.endDate && `Up to ${format.formatDate(filter.endDate)}`;
};

/** Every route parameter but `title` is a filter of GET /journal-entries. */
export const JournalEntriesScreen = ({ route }) => {
  const { title = 'Journal entries', ...filter } = route.params;
  const format = useFormat();
  return (
    <Screen
      scroll={false}
      topBar={<TopBar title={title} subtitle={describeDates(filter, format)} />}
      banner={<OfflineBanner />}
    >
      <EntryList filter={filter} />
    </Screen>
  );
};
