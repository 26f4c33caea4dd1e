import isEqual from 'fast-deep-equal';
import {
  filterFields,
  getOverwrittenValues,
  isContentConfirmation,
  isSave,
  isSent,
  mergeSaves,
} from './mutations';
import {
  collectWithDependents,
  findBlockedMutations,
  findReferencedIds,
} from './outboxOrdering';

// Pure functions from one outbox to the next.

const isEmptySave = mutation =>
  isSave(mutation) &&
  !mutation.isNew &&
  Object.keys(mutation.changes).length === 0;

const appendMutation = (outbox, mutation) =>
  isEmptySave(mutation)
    ? outbox
    : [
        ...outbox,
        { ...mutation, referencedIds: findReferencedIds(outbox, mutation) },
      ];

/** Appends `mutation` instead of `superseded`, whose dependents move behind it. */
const supersedeMutations = (outbox, superseded, mutation) => {
  if (superseded.length === 0) {
    return appendMutation(outbox, mutation);
  }
  const moved = collectWithDependents(outbox, other =>
    superseded.includes(other),
  );
  return [
    ...appendMutation(
      outbox.filter(other => !moved.has(other)),
      mutation,
    ),
    ...[...moved].filter(other => !superseded.includes(other)),
  ];
};

const listBlockedForRecord = (outbox, recordId) =>
  [...findBlockedMutations(outbox)].filter(
    mutation => mutation.recordId === recordId,
  );

/**
 * A save absorbs the record's blocked saves, which repairs a rejected one, and
 * withdraws a blocked delete or confirmation. Otherwise it only merges with the
 * last entry of the outbox, so it never overtakes another mutation.
 */
const addSave = (outbox, save) => {
  const superseded = listBlockedForRecord(outbox, save.recordId).filter(
    other =>
      isSave(other) || other.kind === 'delete' || isContentConfirmation(other),
  );
  if (superseded.length > 0) {
    return supersedeMutations(
      outbox,
      superseded,
      [...superseded.filter(isSave), save].reduce(mergeSaves),
    );
  }
  const last = outbox.at(-1);
  return last?.recordId === save.recordId && isSave(last) && !isSent(last)
    ? appendMutation(outbox.slice(0, -1), mergeSaves(last, save))
    : appendMutation(outbox, save);
};

/** A command withdraws a blocked delete, and a confirmation replaces its blocked predecessor. */
const addCommand = (outbox, command) => {
  const superseded = listBlockedForRecord(outbox, command.recordId).filter(
    other =>
      other.kind === 'delete' ||
      (isContentConfirmation(other) && other.name === command.name),
  );
  return supersedeMutations(outbox, superseded, command);
};

/** A pending save hides what another device has written to its fields since, so a delete confirms only the save's version. */
const limitToSeenVersion = (outbox, deletion) => {
  const versions = outbox
    .filter(other => other.recordId === deletion.recordId && isSave(other))
    .map(save => save.base.version);
  return {
    ...deletion,
    baseVersion: Math.min(deletion.baseVersion, ...versions),
  };
};

/** A delete cancels the record's unsent mutations, unless another record relies on them. */
const addDelete = (outbox, deletion) => {
  if (
    outbox.some(({ referencedIds }) =>
      referencedIds.includes(deletion.recordId),
    )
  ) {
    return appendMutation(outbox, deletion);
  }
  const cancelled = outbox.filter(
    other => other.recordId === deletion.recordId && !isSent(other),
  );
  const remaining = outbox.filter(other => !cancelled.includes(other));
  return cancelled.some(({ isNew }) => isNew)
    ? remaining
    : appendMutation(remaining, deletion);
};

export const addMutation = (outbox, mutation) => {
  switch (mutation.kind) {
    case 'save':
      return addSave(outbox, mutation);
    case 'command':
      return addCommand(outbox, mutation);
    case 'delete':
      return addDelete(outbox, limitToSeenVersion(outbox, mutation));
    default:
      return appendMutation(outbox, mutation);
  }
};

export const replaceMutation = (outbox, mutation) =>
  outbox
    .map(other => (other.id === mutation.id ? mutation : other))
    .filter(other => !isEmptySave(other));

export const removeMutation = (outbox, { id }) =>
  outbox.filter(other => other.id !== id);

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

/**
 * Records a success. Later mutations of the record take over the new version
 * and the server's spelling of the sent values, so that this device's own write
 * is not mistaken for another's. A command stays until its result is pulled.
 */
export const completeMutation = (outbox, mutation, savedRecord) => {
  const sentVersion = mutation.sentVersions[mutation.recordId];
  // A repeated request can return a record that another device has changed since.
  const isOwnVersion = savedRecord?.version === sentVersion + 1;

  const rebased = mapSuccessors(outbox, mutation, successor => {
    if (isSave(successor) && isOwnVersion) {
      const wasSent = field =>
        isEqual(successor.base[field], mutation.request.data[field]);
      return rebaseSave(successor, filterFields(savedRecord, wasSent));
    }
    return !isSave(successor) && successor.baseVersion === sentVersion
      ? { ...successor, baseVersion: sentVersion + 1 }
      : successor;
  });

  return mutation.kind === 'command'
    ? replaceMutation(rebased, {
        ...mutation,
        isAcknowledged: true,
        failureCount: 0,
      })
    : removeMutation(rebased, mutation);
};
