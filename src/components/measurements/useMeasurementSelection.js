import { useState } from 'react';
import { useSelector } from 'react-redux';
import { sumMeasurements } from '../../features/measurements/calculation';
import { selectSiteMeasurements } from '../../features/measurements/measurementsSelectors';
import { useIsCollectionLoading } from '../../features/records/recordsHooks';
import { useMeasurementFormat } from './useMeasurementFormat';

/** The state of a `MeasurementChecklist`. `total` is undefined while nothing is selected. */
export const useMeasurementSelection = siteId => {
  const { formatResult } = useMeasurementFormat();
  const isLoading = useIsCollectionLoading('measurement');
  const measurements = useSelector(state =>
    selectSiteMeasurements(state, siteId),
  );
  const [selectedIds, setSelectedIds] = useState([]);
  const selected = measurements.filter(({ id }) => selectedIds.includes(id));
  const [total] = sumMeasurements(selected);

  return {
    isLoading,
    measurements,
    selected,
    total,
    toggleMeasurement: ({ id }) =>
      setSelectedIds(ids =>
        ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id],
      ),
    summary: {
      caption: total
        ? `Sum of ${selected.length} selected`
        : 'Tick what to add up',
      figure: total ? formatResult(total) : '–',
    },
  };
};
