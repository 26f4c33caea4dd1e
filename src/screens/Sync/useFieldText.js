import { useSelector } from 'react-redux';
import { useFormat } from '../../context/FormatContext';
import { useRecords } from '../../features/records/recordsHooks';
import { selectRecord } from '../../features/records/recordsSelectors';
import { formatFieldValue } from '../../features/sync/fieldDescriptions';

/** Returns `{entityType, field, value}` in the user's words, and loads the collections that a value can refer to. */
export const useFieldText = fieldValue => {
  const format = useFormat();
  useRecords('account');
  useRecords('contact');
  useRecords('document');
  useRecords('product');
  useRecords('site');
  useRecords('template');
  return useSelector(state =>
    formatFieldValue(fieldValue, {
      format,
      getRecord: (entityType, id) => selectRecord(state, entityType, id),
    }),
  );
};
