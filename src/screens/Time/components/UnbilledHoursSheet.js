import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, EmptyState } from '../../../components/common';
import { Sheet } from '../../../components/modals';
import { BillHoursSheet } from '../../../components/time/BillHoursSheet';
import { UnbilledGroupRow } from '../../../components/time/UnbilledGroupRow';
import { selectUnbilledGroups } from '../../../features/time/timeSelectors';
import { useExpandableList } from '../../../hooks/useExpandableList';

const COLLAPSED_ROW_COUNT = 20;

/** Asks which site's hours to bill. */
export const UnbilledHoursSheet = ({ onClose }) => {
  const groups = useSelector(selectUnbilledGroups);
  const [selectedGroup, setSelectedGroup] = useState(null);
  const { visibleItems, moreButtonProps } = useExpandableList(
    groups,
    COLLAPSED_ROW_COUNT,
  );

  if (selectedGroup) {
    return <BillHoursSheet siteId={selectedGroup.siteId} onClose={onClose} />;
  }
  return (
    <Sheet title="Bill hours" contentStyle={styles.list} onClose={onClose}>
      {visibleItems.map(group => (
        <UnbilledGroupRow
          key={group.id}
          group={group}
          onBill={setSelectedGroup}
        />
      ))}
      {moreButtonProps && <Button {...moreButtonProps} />}
      {groups.length === 0 && (
        <EmptyState
          compact
          illustration="done"
          title="No hours to bill"
          message="Every billable hour is on an invoice."
        />
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  list: { gap: 0, paddingHorizontal: 0 },
});
