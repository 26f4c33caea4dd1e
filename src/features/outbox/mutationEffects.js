import { weakMapMemoize } from '@reduxjs/toolkit';
import { commands } from '../../store/commands';
import { detachPositions, isRecordLocked } from '../records/entities';
import { isContentConfirmation, isSave } from './mutations';

// An effect is `{entityType, id, apply}`. `apply` maps a record to what screens
// show while the mutation is in the outbox.

const buildSaveEffect = ({
  entityType,
  recordId,
  base,
  changes,
  queuedAt,
}) => ({
  entityType,
  id: recordId,
  apply: record =>
    isRecordLocked(entityType, record)
      ? record
      : detachPositions(entityType, {
          ...(record ?? base),
          ...changes,
          updatedAt: queuedAt,
        }).record,
});

const buildCommandEffect = (
  { queuedAt, sentVersions },
  { entityType, id, create, update },
) => ({
  entityType,
  id,
  apply: record => {
    if (create) {
      return record === undefined
        ? {
            id,
            version: 0,
            createdAt: queuedAt,
            updatedAt: queuedAt,
            ...create,
          }
        : record;
    }
    // A version pulled after the first send may already contain the command's result.
    const mayContainResult = sentVersions && record?.version > sentVersions[id];
    return record && !mayContainResult
      ? { ...record, ...update(record) }
      : record;
  },
});

export const getEffects = weakMapMemoize(mutation => {
  const { kind, entityType, recordId, name, payload } = mutation;
  switch (kind) {
    case 'save':
      return [buildSaveEffect(mutation)];
    case 'delete':
      return [{ entityType, id: recordId, apply: () => null }];
    case 'command':
      return commands[name]
        .getEffects({ recordId, payload })
        .map(effect => buildCommandEffect(mutation, effect));
    default:
      return [];
  }
});

/** The IDs of the records that a mutation writes. */
export const getTargetIds = weakMapMemoize(mutation => [
  ...new Set([mutation.recordId, ...getEffects(mutation).map(({ id }) => id)]),
]);

/**
 * A rejected save stays visible, and a finalize behind it does not lock the
 * draft, so that the user can correct it. Other rejected mutations have no effect.
 */
const listEffectiveMutations = outbox => {
  const rejectedSaveIds = new Set(
    outbox
      .filter(mutation => isSave(mutation) && mutation.rejection)
      .map(({ recordId }) => recordId),
  );
  return outbox.filter(mutation =>
    mutation.rejection
      ? isSave(mutation)
      : !(
          isContentConfirmation(mutation) &&
          rejectedSaveIds.has(mutation.recordId)
        ),
  );
};

/** Returns the effects in outbox order, by entity type and record ID. */
export const indexEffects = weakMapMemoize(outbox => {
  const index = {};
  for (const effect of listEffectiveMutations(outbox).flatMap(mutation =>
    getEffects(mutation),
  )) {
    index[effect.entityType] ??= {};
    index[effect.entityType][effect.id] ??= [];
    index[effect.entityType][effect.id].push(effect);
  }
  return index;
});

/** Memoized on each argument, so the result keeps its identity while other records change. */
export const applyEffects = weakMapMemoize((confirmedRecord, ...effects) =>
  effects.reduce((record, effect) => effect.apply(record), confirmedRecord),
);
