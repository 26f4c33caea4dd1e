import { useCallback, useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';
import { AmountRow, CardList } from '../../components/cards';
import {
  EmptyState,
  IconButton,
  NoMatchesState,
  Screen,
  TopBar,
} from '../../components/common';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { TimeEntryRow } from '../../components/time/TimeEntryRow';
import { TimeEntrySheet } from '../../components/time/TimeEntrySheet';
import { useFormat } from '../../context/FormatContext';
import {
  useIsCollectionLoading,
  useRecords,
} from '../../features/records/recordsHooks';
import { synchronize } from '../../features/sync/syncThunks';
import { formatHours, sumMinutes } from '../../features/time/timeEntryRules';
import {
  DAYS_PER_WEEK,
  formatDayTitle,
  groupEntriesByDay,
  listWeekDates,
  matchesFilter,
} from '../../features/time/timeList';
import { selectFilteredEntries } from '../../features/time/timeSelectors';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useToday } from '../../hooks/useToday';
import { addDays } from '../../utils/dates';
import { formatCount, joinDetails } from '../../utils/text';
import { PayrollExportSheet } from './components/PayrollExportSheet';
import { TimeFilters } from './components/TimeFilters';
import { TimerHero } from './components/TimerHero';
import { UnbilledHoursSheet } from './components/UnbilledHoursSheet';
import { WeekCard } from './components/WeekCard';

const EMPTY_FILTER = { siteId: null, worker: null, billing: null };

// A component, so that only the dates on screen are formatted.
const DayTitle = ({ date, entries }) => {
  const format = useFormat();
  const today = useToday();
  return joinDetails([
    formatDayTitle(date, today, format),
    formatHours(sumMinutes(entries)),
  ]);
};

/** Lists entries from the selected week backwards. The optional `siteId` parameter presets the filter. */
export const TimeScreen = ({ route }) => {
  const dispatch = useDispatch();
  const format = useFormat();
  const today = useToday();
  const [filter, setFilter] = useState({ ...EMPTY_FILTER, ...route.params });
  const [weekOffset, setWeekOffset] = useState(0);
  const [editedEntryId, setEditedEntryId] = useState(null);
  const addSheet = useDisclosure();
  const billSheet = useDisclosure();
  const exportSheet = useDisclosure();

  const isLoading = useIsCollectionLoading('timeEntry');
  const hasEntries = useRecords('timeEntry').length > 0;
  const entries = useFocusedSelector(state =>
    selectFilteredEntries(state, filter),
  );
  const weekDates = listWeekDates(
    addDays(today, weekOffset * DAYS_PER_WEEK),
    format.firstWeekday,
  );
  const lastDate = weekOffset < 0 ? weekDates.at(-1) : null;
  const sections = useMemo(
    () =>
      groupEntriesByDay(
        entries.filter(({ date }) => !lastDate || date <= lastDate),
      ).map(section => ({
        ...section,
        title: <DayTitle date={section.key} entries={section.items} />,
      })),
    [entries, lastDate],
  );

  const openEntry = useCallback(({ id }) => setEditedEntryId(id), []);

  const revealEntry = entry => {
    if (!matchesFilter(entry, filter)) {
      setFilter(EMPTY_FILTER);
    }
    if (lastDate && entry.date > lastDate) {
      setWeekOffset(0);
    }
  };

  const showAllEntries = () => {
    setFilter(EMPTY_FILTER);
    setWeekOffset(0);
  };

  const actions = (
    <>
      {hasEntries && (
        <>
          <IconButton
            icon="receipt-long"
            label="Bill hours"
            onPress={billSheet.open}
          />
          <IconButton
            icon="ios-share"
            label="Export for payroll"
            onPress={exportSheet.open}
          />
        </>
      )}
      <IconButton icon="add" label="Add time" onPress={addSheet.open} />
    </>
  );

  const header = hasEntries && (
    <>
      <WeekCard
        weekDates={weekDates}
        entries={entries}
        filter={filter}
        onMove={step => setWeekOffset(weekOffset + step)}
      />
      <TimeFilters filter={filter} onChange={setFilter} />
      {Object.values(filter).some(Boolean) && (
        <AmountRow
          strong
          label={`${formatCount(entries.length, 'entry', 'entries')} in total`}
          amount={formatHours(sumMinutes(entries))}
        />
      )}
    </>
  );

  return (
    <Screen
      scroll={false}
      topBar={
        <TopBar title="Time" actions={actions}>
          <TimerHero />
        </TopBar>
      }
      banner={<OfflineBanner />}
    >
      <CardList
        sections={sections}
        renderItem={entry => <TimeEntryRow entry={entry} onPress={openEntry} />}
        header={header}
        isLoading={isLoading}
        empty={
          hasEntries ? (
            <NoMatchesState compact onClear={showAllEntries} />
          ) : (
            <EmptyState
              compact
              illustration="time"
              title="No hours yet"
              message="Start the timer when you get to the site, or type the times in afterwards."
              actionLabel="Enter hours"
              onAction={addSheet.open}
            />
          )
        }
        onRefresh={() => dispatch(synchronize())}
      />
      {addSheet.visible && (
        <TimeEntrySheet
          defaults={{ siteId: filter.siteId, worker: filter.worker ?? '' }}
          onSaved={revealEntry}
          onClose={addSheet.close}
        />
      )}
      {editedEntryId && (
        <TimeEntrySheet
          entryId={editedEntryId}
          onSaved={revealEntry}
          onClose={() => setEditedEntryId(null)}
        />
      )}
      {billSheet.visible && <UnbilledHoursSheet onClose={billSheet.close} />}
      {exportSheet.visible && (
        <PayrollExportSheet
          worker={filter.worker}
          onClose={exportSheet.close}
        />
      )}
    </Screen>
  );
};
