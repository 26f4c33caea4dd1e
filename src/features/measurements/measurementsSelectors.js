import { createSelector } from '@reduxjs/toolkit';
import { selectRecords } from '../records/recordsSelectors';

/** In the order they were taken. A null `siteId` selects those of no site. */
export const selectSiteMeasurements = createSelector(
  [state => selectRecords(state, 'measurement'), (_state, siteId) => siteId],
  (measurements, siteId) =>
    measurements
      .filter(measurement => measurement.siteId === siteId)
      .sort(
        (first, second) =>
          Date.parse(first.createdAt) - Date.parse(second.createdAt),
      ),
);
