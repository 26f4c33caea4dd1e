import { useState } from 'react';
import { ListCard, ListRow } from '../../../components/cards';
import { ListSkeleton, Notice } from '../../../components/common';
import { RejectionNotice } from '../../../components/sync/RejectionNotice';
import { DOCUMENT_TYPES } from '../../../features/documents/documentTypes';
import { formatNextNumber } from '../../../features/numberRanges/numberRangeRules';
import {
  useRecords,
  useSyncState,
} from '../../../features/records/recordsHooks';
import { useIsOnline } from '../../../features/sync/syncHooks';
import { useToday } from '../../../hooks/useToday';
import { NumberRangeSheet } from './NumberRangeSheet';

const NumberRangeRow = ({ range, onPress }) => {
  const today = useToday();
  const syncState = useSyncState(range.id);
  const { icon, label } = DOCUMENT_TYPES[range.documentType];
  return (
    <ListRow
      icon={icon}
      title={label}
      subtitle={`Next: ${formatNextNumber(range, today)}`}
      syncState={syncState}
      chevron
      onPress={onPress}
    />
  );
};

export const NumberRangeList = ({ documentTypes }) => {
  const allRanges = useRecords('numberRange');
  const isOnline = useIsOnline();
  const [editedRange, setEditedRange] = useState(null);
  const ranges = documentTypes.flatMap(type =>
    allRanges.filter(range => range.documentType === type),
  );

  // The server creates every range with the company, so an empty list is still loading.
  if (ranges.length === 0) {
    return isOnline ? (
      <ListSkeleton />
    ) : (
      <Notice
        tone="warning"
        icon="cloud-off"
        message="Your document numbers appear here once you’re online."
      />
    );
  }
  return (
    <>
      {ranges.map(range => (
        <RejectionNotice key={range.id} recordId={range.id} />
      ))}
      <ListCard>
        {ranges.map(range => (
          <NumberRangeRow
            key={range.id}
            range={range}
            onPress={() => setEditedRange(range)}
          />
        ))}
      </ListCard>
      {editedRange && (
        <NumberRangeSheet
          range={editedRange}
          onClose={() => setEditedRange(null)}
        />
      )}
    </>
  );
};
