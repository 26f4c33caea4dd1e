import { useMemo } from 'react';
import { ChipRow } from '../../../components/common';
import { OptionFilter } from '../../../components/modals/OptionFilter';
import { useRecords } from '../../../features/records/recordsHooks';
import { BILLING_BADGES } from '../../../features/time/timeBilling';
import { selectUsedValues } from '../../../features/time/timeSelectors';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector';
import { sortByName } from '../../../utils/sorting';

const BILLING_OPTIONS = ['notBilled', 'billed', 'nonBillable'].map(value => ({
  value,
  label: BILLING_BADGES[value].label,
}));

export const TimeFilters = ({ filter, onChange }) => {
  const sites = useRecords('site');
  const workers = useFocusedSelector(state =>
    selectUsedValues(state, 'worker'),
  );
  const siteOptions = useMemo(
    () => sortByName(sites).map(({ id, name }) => ({ value: id, label: name })),
    [sites],
  );

  return (
    <ChipRow>
      {sites.length > 0 && (
        <OptionFilter
          label="Site"
          clearLabel="All sites"
          options={siteOptions}
          value={filter.siteId}
          onChange={siteId => onChange({ ...filter, siteId })}
        />
      )}
      {workers.length > 0 && (
        <OptionFilter
          label="Worker"
          clearLabel="Everyone"
          options={workers.map(worker => ({ value: worker, label: worker }))}
          value={filter.worker}
          onChange={worker => onChange({ ...filter, worker })}
        />
      )}
      <OptionFilter
        label="Status"
        clearLabel="Any status"
        options={BILLING_OPTIONS}
        value={filter.billing}
        onChange={billing => onChange({ ...filter, billing })}
      />
    </ChipRow>
  );
};
