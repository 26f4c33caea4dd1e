import { createSelector } from '@reduxjs/toolkit';
import { createSearchFilter } from '../../utils/search';
import { sortByName } from '../../utils/sorting';
import { selectRecords } from '../records/recordsSelectors';

export const selectSamples = createSelector(
  [state => selectRecords(state, 'sampleProject')],
  sortByName,
);

/** Searches the names of samples and the texts of their rows. */
export const searchSamples = createSearchFilter(({ name, positions }) => [
  name,
  ...positions.map(({ text }) => text),
]);
