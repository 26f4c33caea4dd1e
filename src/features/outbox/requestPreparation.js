import { commands } from '../../store/commands';
import { createId } from '../../utils/ids';
import { buildRecordUrl, ENTITIES, isRecordLocked } from '../records/entities';
import { findConflicts, mergeChanges } from './conflicts';
import { needsFinalDocument, rejectMutation } from './mutations';
import { removeMutation, replaceMutation } from './outboxEditing';
import { keepDraftAsCopy } from './recordCopies';

const REVIEW_REQUIRED = {
  code: 'review_required',
  message:
    'It was changed on another device in the meantime. Check it, then try again.',
};
const CHILDREN_CHANGED = {
  code: 'children_changed',
  message:
    'It has new work from another device, such as a note. Open it and check before you delete it.',
};
const NOT_FINALIZED = {
  code: 'not_finalized',
  message:
    'This is kept on your phone, and is sent once you finalize the draft.',
};
const RECORD_DELETED = {
  code: 'not_found',
  message: 'It was deleted on another device.',
  isRecordDeleted: true,
};
const CONFLICT = {
  code: 'conflict',
  message:
    'The same details were changed on another device. Choose which version to keep.',
};

const setRequest = (outbox, mutation, request) =>
  replaceMutation(outbox, {
    ...mutation,
    request: {
      ...request,
      headers: { ...request.headers, 'Idempotency-Key': createId() },
    },
  });

const setRejection = (outbox, mutation, rejection) =>
  replaceMutation(outbox, rejectMutation(mutation, rejection));

const findCopyCause = ({ entityType, isNew }, record, conflicts) => {
  if (isNew || !ENTITIES[entityType].hasDetachedPositions) {
    return null;
  }
  if (record === null) {
    return 'deleted';
  }
  if (isRecordLocked(entityType, record)) {
    return 'finalized';
  }
  return conflicts.some(({ field }) => field === 'positions')
    ? 'changed'
    : null;
};

const buildSaveBody = (save, record) => {
  if (record) {
    return { ...record, ...mergeChanges(save, record) };
  }
  const version = save.isRestoring ? 0 : save.base.version;
  return { ...save.base, ...save.changes, version };
};

const prepareSave = (outbox, save, record) => {
  const conflicts = record ? findConflicts(save, record) : [];
  const copyCause = findCopyCause(save, record, conflicts);
  if (copyCause) {
    return keepDraftAsCopy(outbox, save, copyCause);
  }
  if (record === null && !save.isNew && !save.isRestoring) {
    return setRejection(outbox, save, RECORD_DELETED);
  }
  if (conflicts.length > 0) {
    return setRejection(outbox, save, { ...CONFLICT, conflicts });
  }
  return setRequest(outbox, save, {
    method: 'put',
    url: buildRecordUrl(save.entityType, save.recordId),
    data: buildSaveBody(save, record),
  });
};

const hasUnseenChild = (deletion, childVersions) =>
  Object.entries(childVersions).some(
    ([id, version]) => version > (deletion.childVersions[id] ?? 0),
  );

const prepareDelete = (outbox, deletion, { record, childVersions, cursor }) => {
  if (!record) {
    return removeMutation(outbox, deletion);
  }
  if (record.version > deletion.baseVersion) {
    return setRejection(outbox, deletion, REVIEW_REQUIRED);
  }
  if (hasUnseenChild(deletion, childVersions)) {
    return setRejection(outbox, deletion, CHILDREN_CHANGED);
  }
  return setRequest(outbox, deletion, {
    method: 'delete',
    url: buildRecordUrl(deletion.entityType, deletion.recordId),
    params: {
      version: record.version,
      // The server checks the children that changed after the last pull.
      ...(ENTITIES[deletion.entityType].childFields && {
        seenCursor: cursor ?? '0',
      }),
    },
  });
};

const prepareCommand = (outbox, command, record) => {
  const { buildRequest, findRejection, needsReview, restoresRecord } =
    commands[command.name];
  const input = {
    record: record ?? { id: command.recordId },
    payload: command.payload,
  };
  if (!record) {
    return restoresRecord
      ? setRequest(outbox, command, buildRequest(input))
      : setRejection(outbox, command, RECORD_DELETED);
  }
  if (needsFinalDocument(command) && !record.finalizedAt) {
    return setRejection(outbox, command, NOT_FINALIZED);
  }
  if (record.version > command.baseVersion && needsReview?.(input)) {
    return setRejection(outbox, command, REVIEW_REQUIRED);
  }
  const rejection = findRejection?.(input);
  return rejection
    ? setRejection(outbox, command, rejection)
    : setRequest(outbox, command, buildRequest(input));
};

/**
 * Returns the outbox in which `mutation` has its request, or is rejected or
 * replaced because of what another device did to the confirmed `record`.
 *
 * @param {{record: ?object, childVersions?: Record<string, number>, cursor: ?string}} target
 */
export const prepareRequest = (outbox, mutation, target) => {
  switch (mutation.kind) {
    case 'save':
      return prepareSave(outbox, mutation, target.record);
    case 'delete':
      return prepareDelete(outbox, mutation, target);
    case 'command':
      return prepareCommand(outbox, mutation, target.record);
    case 'upload':
      return setRequest(outbox, mutation, {
        method: 'post',
        url: '/media',
        headers: { 'Content-Type': 'multipart/form-data' },
      });
    default:
      throw new Error(
        `prepare mutation ${mutation.id}: kind "${mutation.kind}" has no request`,
      );
  }
};
