import isEqual from 'fast-deep-equal';
import {
  filterFields,
  getOverwrittenValues,
  isContentConfirmation,
  isSave,
} from './mutations';
import { removeMutation, replaceMutation } from './outboxEditing';

// Pure functions that end a mutation and adjust the later ones.

/** Maps the later mutations of the same record. `transform` returns null to drop one. */
const mapSuccessors = (outbox, mutation, transform) => {
  const mutationIndex = outbox.findIndex(({ id }) => id === mutation.id);
  return outbox
    .map((other, index) =>
      index > mutationIndex && other.recordId === mutation.recordId
        ? transform(other)
        : other,
    )
    .filter(Boolean);
};

const rebaseSave = (save, values) => ({
  ...save,
  base: { ...save.base, ...values },
});

/** Removes an unsent or failed mutation, and what makes no sense without it. */
export const withdrawMutation = (outbox, mutation) => {
  const adjustSuccessor = successor => {
    if (mutation.isNew || isContentConfirmation(successor)) {
      return null;
    }
    return isSave(successor)
      ? rebaseSave(successor, getOverwrittenValues(mutation))
      : successor;
  };
  return removeMutation(
    isSave(mutation)
      ? mapSuccessors(outbox, mutation, adjustSuccessor)
      : outbox,
    mutation,
  );
};

const advanceChildVersion = (outbox, childId, sentVersion) =>
  outbox.map(other =>
    other.childVersions?.[childId] === sentVersion
      ? {
          ...other,
          childVersions: { ...other.childVersions, [childId]: sentVersion + 1 },
        }
      : other,
  );

/**
 * Records a success. Later mutations of the record take over the new version
 * and the server's spelling of the sent values, so that this device's own write
 * is not mistaken for another's. A command stays until its result is pulled.
 */
export const completeMutation = (outbox, mutation, savedRecord) => {
  const sentVersion = mutation.sentVersions[mutation.recordId];
  // A repeated request can return a record that another device has changed since.
  const isOwnVersion = savedRecord?.version === sentVersion + 1;

  const rebaseSuccessor = successor => {
    if (isSave(successor) && isOwnVersion) {
      const wasSent = field =>
        isEqual(successor.base[field], mutation.request.data[field]);
      return rebaseSave(successor, filterFields(savedRecord, wasSent));
    }
    return !isSave(successor) && successor.baseVersion === sentVersion
      ? { ...successor, baseVersion: sentVersion + 1 }
      : successor;
  };
  const rebased = advanceChildVersion(
    mapSuccessors(outbox, mutation, rebaseSuccessor),
    mutation.recordId,
    sentVersion,
  );

  return mutation.kind === 'command'
    ? replaceMutation(rebased, {
        ...mutation,
        isAcknowledged: true,
        failureCount: 0,
      })
    : removeMutation(rebased, mutation);
};
