import { commands } from '../../store/commands';
import { joinDetails } from '../../utils/text';
import { ENTITIES } from '../records/entities';
import { selectRecord } from '../records/recordsSelectors';

/** Names a mutation in the user's words, such as "Record payment · INV-0146". */
export const selectMutationLabel = (
  state,
  { kind, entityType, recordId, base, name, payload },
) => {
  if (kind === 'upload') {
    return 'Photo';
  }
  const record = selectRecord(state, entityType, recordId) ?? base;
  const recordName = record?.name || record?.number || record?.subject;
  const { label } = ENTITIES[entityType];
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
