import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useIsCollectionLoading } from '../../features/records/recordsHooks';
import { formatHours, sumMinutes } from '../../features/time/timeEntryRules';
import {
  selectFilteredEntries,
  selectUnbilledGroups,
} from '../../features/time/timeSelectors';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { joinDetails } from '../../utils/text';
import { ListCard, ListRow } from '../cards';
import { ListSkeleton, SectionHeader } from '../common';
import { BillHoursSheet } from './BillHoursSheet';
import { TimeEntryRow } from './TimeEntryRow';
import { TimeEntrySheet } from './TimeEntrySheet';

const MAX_ROW_COUNT = 3;

/** A site's total and latest entries, with actions to add time and to bill it. */
export const SiteTimeSection = ({ siteId }) => {
  const navigation = useNavigation();
  const isLoading = useIsCollectionLoading('timeEntry');
  const filter = useMemo(() => ({ siteId }), [siteId]);
  const entries = useFocusedSelector(state =>
    selectFilteredEntries(state, filter),
  );
  const unbilledGroup = useFocusedSelector(selectUnbilledGroups).find(
    ({ id }) => id === siteId,
  );
  const billSheet = useDisclosure();
  const [entrySheetProps, setEntrySheetProps] = useState(null);
  const hasEntries = entries.length > 0;

  return (
    <>
      <SectionHeader
        title={joinDetails([
          'Time',
          hasEntries && formatHours(sumMinutes(entries)),
        ])}
        actionLabel={hasEntries ? 'See all' : undefined}
        onAction={() => navigation.push('Time', { siteId })}
      />
      {isLoading ? (
        <ListSkeleton rowCount={1} />
      ) : (
        <ListCard>
          {entries.slice(0, MAX_ROW_COUNT).map(entry => (
            <TimeEntryRow
              key={entry.id}
              showDate
              entry={entry}
              onPress={({ id }) => setEntrySheetProps({ entryId: id })}
            />
          ))}
          {unbilledGroup && (
            <ListRow
              dense
              icon="receipt-long"
              title="Bill hours"
              titleColor="brand"
              amount={formatHours(unbilledGroup.minutes)}
              onPress={billSheet.open}
            />
          )}
          <ListRow
            dense
            icon="add"
            title="Add time"
            titleColor="brand"
            onPress={() => setEntrySheetProps({ defaults: { siteId } })}
          />
        </ListCard>
      )}
      {entrySheetProps && (
        <TimeEntrySheet
          {...entrySheetProps}
          onClose={() => setEntrySheetProps(null)}
        />
      )}
      {billSheet.visible && (
        <BillHoursSheet siteId={siteId} onClose={billSheet.close} />
      )}
    </>
  );
};
