import { createId } from '../../utils/ids';
import { clonePositions } from '../positions/positionTree';
import { ENTITIES } from '../records/entities';
import {
  buildNotice,
  buildSave,
  isSave,
  mergeSaves,
  resetMutation,
} from './mutations';
import { addMutation, replaceMutation } from './outboxEditing';

/** Replaces all saves of a record with one that creates the edited record as `copyId`. */
const moveEditsToCopy = (outbox, { entityType, recordId }, copyId) => {
  const saves = outbox.filter(
    mutation => mutation.recordId === recordId && isSave(mutation),
  );
  const { base, changes } = saves.reduce(mergeSaves);
  const copy = { ...base, ...changes, ...ENTITIES[entityType].draftFields };
  return addMutation(
    outbox.filter(mutation => !saves.includes(mutation)),
    buildSave({
      entityType,
      recordId: copyId,
      changes: {
        ...copy,
        positions: copy.positions && clonePositions(copy.positions),
      },
    }),
  );
};

/**
 * Moves all local edits of a draft to a new draft, and leaves a notice on the original.
 *
 * @param {'changed' | 'finalized' | 'deleted'} cause What another device did to the original.
 */
export const keepDraftAsCopy = (outbox, save, cause) => {
  const copyId = createId();
  const notice = buildNotice(save, {
    code: 'kept_as_copy',
    message: `This draft was ${cause} on another device while you were editing it. Your version was kept as a copy.`,
    copyId,
  });
  return [...moveEditsToCopy(outbox, save, copyId), notice];
};

/**
 * Brings back an edited record that another device deleted. Only a soft-deleted
 * one keeps its ID: any other would repeat versions that other devices have seen.
 */
export const restoreEditedRecord = (outbox, save) =>
  ENTITIES[save.entityType].isSoftDeleted
    ? replaceMutation(outbox, { ...resetMutation(save), isRestoring: true })
    : moveEditsToCopy(outbox, save, createId());
