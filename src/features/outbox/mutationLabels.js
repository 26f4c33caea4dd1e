import { commands } from '../../store/commands';
import { joinDetails } from '../../utils/text';
import { DOCUMENT_TYPES } from '../documents/documentTypes';
import { ENTITIES } from '../records/entities';
import { selectRecord } from '../records/recordsSelectors';
import { TEMPLATE_TYPES } from '../templates/templateTypes';

const MAX_NAME_LENGTH = 60;
const NAME_FIELDS = [
  'name',
  'number',
  'subject',
  'label',
  'description',
  'activity',
  'text',
];

const selectRecordName = (state, record) => {
  const name =
    NAME_FIELDS.map(field => record?.[field]).find(Boolean) ??
    selectRecord(state, 'contact', record?.contactId)?.name ??
    TEMPLATE_TYPES[record?.docType]?.label ??
    '';
  const [firstLine] = name.split('\n');
  return firstLine.length > MAX_NAME_LENGTH
    ? `${firstLine.slice(0, MAX_NAME_LENGTH)}…`
    : firstLine;
};

/** Names a mutation in the user's words, such as "Record payment · INV-0146". */
export const selectMutationLabel = (
  state,
  { kind, entityType, recordId, base, name, payload, rejection },
) => {
  if (kind === 'upload') {
    return 'Photo';
  }
  const record =
    selectRecord(state, entityType, recordId) ??
    selectRecord(state, entityType, rejection?.copyId) ??
    base;
  const recordName = selectRecordName(state, record);
  const { label } =
    (entityType === 'document' && DOCUMENT_TYPES[record?.type]) ||
    ENTITIES[entityType];
  switch (kind) {
    case 'command':
      return joinDetails([
        commands[name].describe({ record, payload }),
        recordName,
      ]);
    case 'delete':
      return joinDetails([`Delete ${label.toLowerCase()}`, recordName]);
    default:
      return joinDetails([label, recordName]);
  }
};
