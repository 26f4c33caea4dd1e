import isEqual from 'fast-deep-equal';
import { commands } from '../../store/commands';
import { createId } from '../../utils/ids';

/**
 * An entry of the outbox.
 *
 * @typedef {object} Mutation
 * @property {string} id
 * @property {'save' | 'delete' | 'command' | 'upload' | 'notice'} kind
 *   A notice is never sent and blocks nothing; it only carries a `rejection`.
 * @property {string} entityType
 * @property {string} recordId
 * @property {string} queuedAt
 * @property {string[]} referencedIds Records with earlier mutations that its content names.
 * @property {boolean} [isNew] Save: it creates the record.
 * @property {boolean} [isRestoring] Save: it brings back a record that another device deleted.
 * @property {object} [changes] Save: the changed top-level fields.
 * @property {object} [base] Save and delete: the record as the user saw it before.
 * @property {number} [baseVersion] Delete and command: the version that the user
 *   saw, advanced by this device's own writes.
 * @property {Record<string, number>} [childVersions] Delete: the same for each child of the record.
 * @property {string} [name] Command: its key in store/commands.js.
 * @property {object} [payload] Command.
 * @property {{path: string, name: string, mimeType: string}} [file] Upload.
 * @property {object} [request] The axios request, fixed at the first send.
 * @property {Record<string, number>} [sentVersions] Confirmed versions of its
 *   target records at the first send.
 * @property {number} [failureCount] 5xx responses to `request` while other requests succeeded.
 * @property {boolean} [isAcknowledged] Command: it succeeded, and its result is not pulled yet.
 * @property {{code: string, message: string, fieldErrors: object}} [rejection]
 */

const METADATA_FIELDS = ['id', 'version', 'createdAt', 'updatedAt'];
const STALLED_FAILURE_COUNT = 3;

export const filterFields = (object, predicate) =>
  Object.fromEntries(
    Object.entries(object).filter(([field, value]) => predicate(field, value)),
  );

export const buildMutation = (kind, fields) => ({
  id: createId(),
  kind,
  queuedAt: new Date().toISOString(),
  referencedIds: [],
  ...fields,
});

export const buildSave = ({ entityType, recordId, record, changes }) =>
  buildMutation('save', {
    entityType,
    recordId,
    isNew: !record,
    base: record ?? {
      id: recordId,
      version: 0,
      createdAt: new Date().toISOString(),
    },
    changes: filterFields(
      changes,
      (field, value) =>
        value !== undefined &&
        !METADATA_FIELDS.includes(field) &&
        !isEqual(value, record?.[field]),
    ),
  });

export const buildDelete = ({ record, ...fields }) =>
  buildMutation('delete', {
    ...fields,
    base: record,
    baseVersion: record?.version ?? 0,
  });

export const buildCommand = ({ record, ...fields }) =>
  buildMutation('command', { ...fields, baseVersion: record?.version ?? 0 });

/** Returns the mutation as it was before its first send. Its next request gets a new key. */
export const resetMutation = ({
  request,
  sentVersions,
  failureCount,
  rejection,
  ...mutation
}) => mutation;

export const rejectMutation = (mutation, rejection) => ({
  ...resetMutation(mutation),
  rejection: { fieldErrors: {}, ...rejection },
});

export const buildNotice = ({ entityType, recordId }, rejection) =>
  rejectMutation(buildMutation('notice', { entityType, recordId }), rejection);

/** The values that the fields of `save.changes` had before the save. */
export const getOverwrittenValues = save =>
  Object.fromEntries(
    Object.keys(save.changes).map(field => [field, save.base[field]]),
  );

/** Combines two saves of a record. A field that is back at its original value drops out. */
export const mergeSaves = (earlier, later) => {
  const base = { ...later.base, ...getOverwrittenValues(earlier) };
  return {
    ...resetMutation(later),
    id: earlier.id,
    isNew: earlier.isNew,
    base,
    changes: filterFields(
      { ...earlier.changes, ...later.changes },
      (field, value) => !isEqual(value, base[field]),
    ),
  };
};

export const isSave = mutation => mutation.kind === 'save';

/** Reports whether the server may have applied the mutation, which makes it immutable. */
export const isSent = mutation => Boolean(mutation.request);

/** Reports whether the server keeps failing its request. It is still repeated, but independent mutations pass it. */
export const isStalled = mutation =>
  mutation.failureCount >= STALLED_FAILURE_COUNT;

export const isFailed = mutation =>
  Boolean(mutation.rejection) || isStalled(mutation);

export const canDiscard = mutation => !isSent(mutation) || isStalled(mutation);

export const isEditOfDeletedRecord = mutation =>
  isSave(mutation) && Boolean(mutation.rejection?.isRecordDeleted);

/** Reports whether it is a command, such as finalize, that confirms what the user saw. */
export const isContentConfirmation = mutation =>
  mutation.kind === 'command' && Boolean(commands[mutation.name].needsReview);

/** Reports whether it is a command, such as a payment, that must follow its document's finalize. */
export const needsFinalDocument = mutation =>
  mutation.kind === 'command' &&
  Boolean(commands[mutation.name].needsFinalDocument);
