import { ENTITIES } from '../records/entities';
import { isConflicting, mergeLists, setListItem } from './listMerge';
import { filterFields, resetMutation } from './mutations';

/**
 * A value that this device and another changed differently.
 *
 * @typedef {object} Conflict
 * @property {string} field A field, or the name of one of the entity's `fieldGroups`.
 * @property {string} [itemKey] Set if the values are one item of a list.
 * @property {*} localValue
 * @property {*} serverValue
 */

export const getConflictKey = ({ field, itemKey }) =>
  itemKey ? `${field}/${itemKey}` : field;

const pickFields = (record, fields) =>
  filterFields(record, field => fields.includes(field));

const mergeListField = ({ entityType, base, changes }, record, field) =>
  mergeLists(
    { base: base[field], local: changes[field], server: record[field] },
    ENTITIES[entityType].listKeys[field],
  );

const findGroupConflicts = ({ entityType, base, changes }, record) =>
  Object.entries(ENTITIES[entityType].fieldGroups ?? {}).flatMap(
    ([field, fields]) => {
      const conflict = {
        field,
        localValue: pickFields({ ...base, ...changes }, fields),
        serverValue: pickFields(record, fields),
      };
      const baseValue = pickFields(base, fields);
      return isConflicting({ ...conflict, baseValue }) ? [conflict] : [];
    },
  );

const findFieldConflicts = (save, record, field) => {
  if (ENTITIES[save.entityType].listKeys?.[field]) {
    const { conflicts } = mergeListField(save, record, field);
    return conflicts.map(conflict => ({ field, ...conflict }));
  }
  const conflict = {
    field,
    localValue: save.changes[field],
    serverValue: record[field],
  };
  const baseValue = save.base[field];
  return isConflicting({ ...conflict, baseValue }) ? [conflict] : [];
};

/** @returns {Conflict[]} */
export const findConflicts = (save, confirmedRecord) => {
  const { computedFields = [], fieldGroups = {} } = ENTITIES[save.entityType];
  const ignoredFields = computedFields.concat(...Object.values(fieldGroups));
  return [
    ...findGroupConflicts(save, confirmedRecord),
    ...Object.keys(save.changes)
      .filter(field => !ignoredFields.includes(field))
      .flatMap(field => findFieldConflicts(save, confirmedRecord, field)),
  ];
};

/** Returns the `changes` to `base`, with the list items that `record` has changed since. */
export const mergeChanges = (save, record) =>
  Object.fromEntries(
    Object.entries(save.changes).map(([field, value]) => [
      field,
      ENTITIES[save.entityType].listKeys?.[field]
        ? mergeListField(save, record, field).items
        : value,
    ]),
  );

/** Puts the server's value into `base`, so that it conflicts no more, and the chosen one into `changes`. */
const applyChoice = ({ entityType, base, changes }, conflict, choice) => {
  const { field, itemKey, localValue, serverValue } = conflict;
  const { fieldGroups, listKeys } = ENTITIES[entityType];
  if (itemKey) {
    const takeServerItem = values => ({
      ...values,
      [field]: setListItem(
        values[field],
        { itemKey, item: serverValue },
        listKeys[field],
      ),
    });
    return {
      base: takeServerItem(base),
      changes: choice === 'server' ? takeServerItem(changes) : changes,
    };
  }
  const toFields = value => (fieldGroups?.[field] ? value : { [field]: value });
  const localFields = toFields(localValue);
  return {
    base: { ...base, ...toFields(serverValue) },
    changes:
      choice === 'server'
        ? filterFields(changes, name => !(name in localFields))
        : { ...changes, ...localFields },
  };
};

/**
 * Returns the save to send after the user's decision. A value without a choice conflicts again.
 *
 * @param {Record<string, 'local' | 'server'>} choices By `getConflictKey`.
 */
export const applyConflictChoices = (save, choices) =>
  save.rejection.conflicts.reduce((resolved, conflict) => {
    const choice = choices[getConflictKey(conflict)];
    return choice
      ? { ...resolved, ...applyChoice(resolved, conflict, choice) }
      : resolved;
  }, resetMutation(save));
