import { FlashList } from '@shopify/flash-list';
import { useContext, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/spacing';
import { convertCentsToAmount } from '../../features/positions/lineNet';
import { filterVisibleRows } from '../../features/positions/outline';
import { BottomPaddingContext } from '../common/Screen';
import { PositionRow } from './PositionRow';

const getRowKey = row => row.position.id;
const getRowType = row => row.position.kind;

/**
 * A virtualized outline. It is read-only without `onEdit` and `onOpenMenu`,
 * which must be stable for rows to skip rendering.
 *
 * @param {object} props
 * @param {import('../../features/positions/outline').OutlineRow[]} props.rows
 * @param {ReturnType<import('./useCollapsedGroups').useCollapsedGroups>} props.collapsedGroups
 */
export const PositionList = ({
  rows,
  collapsedGroups,
  header,
  footer,
  empty,
  onEdit,
  onOpenMenu,
}) => {
  const paddingBottom = useContext(BottomPaddingContext);
  const { collapsedIds, toggleGroup } = collapsedGroups;
  const visibleRows = useMemo(
    () => filterVisibleRows(rows, collapsedIds),
    [rows, collapsedIds],
  );

  const renderRow = ({ item: row, index }) => (
    <PositionRow
      position={row.position}
      number={row.number}
      depth={row.depth}
      net={convertCentsToAmount(row.netCents)}
      isCollapsed={collapsedIds.has(row.position.id)}
      isFirst={index === 0}
      isLast={index === visibleRows.length - 1}
      onToggle={toggleGroup}
      onEdit={onEdit}
      onOpenMenu={onOpenMenu}
    />
  );

  return (
    <FlashList
      data={visibleRows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      ListEmptyComponent={empty}
      contentContainerStyle={{ padding: spacing.lg, paddingBottom }}
    />
  );
};

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
});
