import { NoMatchesState } from '../../../components/common';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { EntryList } from '../components/EntryList';
import { PendingManualEntries } from '../components/PendingManualEntries';
import { PeriodPicker } from '../components/PeriodPicker';

const SEARCH_DELAY_MS = 250;

export const JournalTab = ({ period, onPeriodChange, query, onClearQuery }) => {
  const search = useDebouncedValue(query.trim(), SEARCH_DELAY_MS);
  return (
    <EntryList
      filter={{ ...period, search }}
      header={
        <>
          <PeriodPicker period={period} onChange={onPeriodChange} />
          <PendingManualEntries />
        </>
      }
      empty={
        search ? (
          <NoMatchesState query={search} onClear={onClearQuery} />
        ) : undefined
      }
    />
  );
};
