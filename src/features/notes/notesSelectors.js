import { createSelector } from '@reduxjs/toolkit';
import { selectRecords } from '../records/recordsSelectors';

/** The notes of one contact, product or site, newest first. */
export const selectTargetNotes = createSelector(
  [state => selectRecords(state, 'note'), (_state, targetId) => targetId],
  (notes, targetId) =>
    notes
      .filter(note => note.targetId === targetId)
      .sort(
        (first, second) =>
          Date.parse(second.writtenAt) - Date.parse(first.writtenAt),
      ),
);
