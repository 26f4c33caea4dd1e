import { memo } from 'react';
import { useFormat } from '../../context/FormatContext';
import { useRecord, useSyncState } from '../../features/records/recordsHooks';
import { BILLING_BADGES } from '../../features/time/timeBilling';
import {
  formatHours,
  formatTimeSpan,
} from '../../features/time/timeEntryRules';
import { selectBillingStatus } from '../../features/time/timeSelectors';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { joinDetails } from '../../utils/text';
import { ListRow } from '../cards';

const formatBreak = ({ breakMin }) =>
  breakMin > 0 ? `${breakMin} min break` : 'no break';

/** The subtitle and amount of an entry's row, whose title is its site or its date. */
export const getTimeEntryRowProps = entry => ({
  subtitle: [
    joinDetails([formatTimeSpan(entry), formatBreak(entry)]),
    joinDetails([entry.activity, entry.worker]),
  ]
    .filter(Boolean)
    .join('\n'),
  amount: formatHours(entry.minutes),
});

/** `onPress` receives the entry. With `showDate` the date replaces the site as the title. */
export const TimeEntryRow = memo(({ entry, showDate = false, onPress }) => {
  const { formatDate } = useFormat();
  const site = useRecord('site', entry.siteId);
  const syncState = useSyncState(entry.id);
  const status = useFocusedSelector(state => selectBillingStatus(state, entry));
  return (
    <ListRow
      icon="schedule"
      title={showDate ? formatDate(entry.date) : (site?.name ?? 'No site')}
      {...getTimeEntryRowProps(entry)}
      badge={BILLING_BADGES[status]}
      syncState={syncState}
      onPress={() => onPress(entry)}
    />
  );
});
