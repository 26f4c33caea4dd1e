import {
  isContentConfirmation,
  isSave,
  isSent,
  mergeSaves,
  needsFinalDocument,
  resetMutation,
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

/**
 * A pending save hides what another device has written to its fields since, so
 * the user has seen no later version than that save's.
 */
const getSeenVersion = (outbox, { recordId, base }) =>
  Math.min(
    base?.version ?? 0,
    ...outbox
      .filter(other => other.recordId === recordId && isSave(other))
      .map(save => save.base.version),
  );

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

const addByKind = (outbox, mutation) => {
  switch (mutation.kind) {
    case 'save':
      return addSave(outbox, {
        ...mutation,
        base: { ...mutation.base, version: getSeenVersion(outbox, mutation) },
      });
    case 'command':
      return addCommand(outbox, mutation);
    case 'delete':
      return addDelete(outbox, {
        ...mutation,
        baseVersion: getSeenVersion(outbox, mutation),
      });
    default:
      return appendMutation(outbox, mutation);
  }
};

/**
 * Edits of a draft and its next finalize overtake the payments that a failed
 * finalize left behind. The finalize also lifts their rejection.
 */
export const addMutation = (outbox, mutation) => {
  const canOvertake = isSave(mutation) || mutation.name === 'finalizeDocument';
  const overtaken = outbox.filter(
    other =>
      other.recordId === mutation.recordId &&
      needsFinalDocument(other) &&
      !isSent(other),
  );
  if (!canOvertake || overtaken.length === 0) {
    return addByKind(outbox, mutation);
  }
  return [
    ...addByKind(
      outbox.filter(other => !overtaken.includes(other)),
      mutation,
    ),
    ...(isSave(mutation) ? overtaken : overtaken.map(resetMutation)),
  ];
};

export const replaceMutation = (outbox, mutation) =>
  outbox
    .map(other => (other.id === mutation.id ? mutation : other))
    .filter(other => !isEmptySave(other));

export const removeMutation = (outbox, { id }) =>
  outbox.filter(other => other.id !== id);
