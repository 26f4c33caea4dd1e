import isEqual from 'fast-deep-equal';
import { createId } from '../../utils/ids';
import { ENTITIES } from '../records/entities';
import {
  buildMutation,
  buildSave,
  filterFields,
  isSave,
  mergeSaves,
  rejectMutation,
  resetMutation,
} from './mutations';
import { addMutation } from './outboxEditing';

/** Lists the fields that `save` and another device changed to different values. */
export const findConflicts = ({ entityType, base, changes }, confirmedRecord) =>
  Object.keys(changes)
    .filter(
      field =>
        !ENTITIES[entityType].computedFields?.includes(field) &&
        !isEqual(confirmedRecord[field], base[field]) &&
        !isEqual(confirmedRecord[field], changes[field]),
    )
    .map(field => ({
      field,
      localValue: changes[field],
      serverValue: confirmedRecord[field],
    }));

/**
 * Returns the save to send after the user's decision. A field without a choice conflicts again.
 *
 * @param {Record<string, 'local' | 'server'>} choices
 */
export const applyConflictChoices = (save, choices) => {
  const reviewedValues = save.rejection.conflicts
    .filter(({ field }) => field in choices)
    .map(({ field, serverValue }) => [field, serverValue]);
  return {
    ...resetMutation(save),
    base: { ...save.base, ...Object.fromEntries(reviewedValues) },
    changes: filterFields(save.changes, field => choices[field] !== 'server'),
  };
};

const assignNewIds = positions => {
  const newIds = new Map(positions.map(({ id }) => [id, createId()]));
  return positions.map(position => ({
    ...position,
    id: newIds.get(position.id),
    parentId: newIds.get(position.parentId) ?? null,
  }));
};

/**
 * Moves all local edits of a draft to a new draft, and leaves a notice on the original.
 *
 * @param {'changed' | 'finalized' | 'deleted'} cause What another device did to the original.
 */
export const keepDraftAsCopy = (outbox, { entityType, recordId }, cause) => {
  const saves = outbox.filter(
    mutation => mutation.recordId === recordId && isSave(mutation),
  );
  const { base, changes } = saves.reduce(mergeSaves);
  const draft = { ...base, ...changes, ...ENTITIES[entityType].draftFields };
  const copy = buildSave({
    entityType,
    recordId: createId(),
    changes: { ...draft, positions: assignNewIds(draft.positions) },
  });
  const notice = rejectMutation(
    buildMutation('notice', { entityType, recordId }),
    {
      code: 'kept_as_copy',
      message: `This draft was ${cause} on another device while you were editing it. Your version was kept as a copy.`,
      copyId: copy.recordId,
    },
  );
  const remaining = outbox.filter(mutation => !saves.includes(mutation));
  return [...addMutation(remaining, copy), notice];
};
