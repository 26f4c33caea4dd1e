import { useContext, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/spacing';
import { convertCentsToAmount } from '../../features/positions/lineNet';
import {
  filterVisibleRows,
  formatRowNumber,
} from '../../features/positions/outline';
import { useLatestCallback } from '../../hooks/useLatestCallback';
import { BottomPaddingContext } from '../common/Screen';
import { VirtualList } from '../common/VirtualList';
import { DragPreview } from '../reorder/DragPreview';
import { isRowInViewport } from '../reorder/listGeometry';
import { PositionRow } from './PositionRow';
import { usePositionDrag } from './usePositionDrag';

const getRowKey = row => row.position.id;
const getRowType = row => row.position.kind;

const useScrollRequest = (listRef, rows, scrollRequest) => {
  const scrollToPosition = useLatestCallback(positionId => {
    const index = rows.findIndex(row => row.position.id === positionId);
    if (index !== -1 && !isRowInViewport(listRef.current, index)) {
      listRef.current.scrollToIndex({
        index,
        viewPosition: 0.5,
        animated: true,
      });
    }
  });
  useEffect(() => {
    if (scrollRequest) {
      scrollToPosition(scrollRequest.positionId);
    }
  }, [scrollRequest, scrollToPosition]);
};

/**
 * A virtualized outline. `onEdit`, `onOpenMenu` and `onMove` make it editable, and `onCopy` gives
 * read-only rows a copy button. All but `onMove` must be stable for rows to skip rendering.
 *
 * @param {object} props
 * @param {import('../../features/positions/outline').OutlineRow[]} props.rows
 * @param {ReturnType<import('./useCollapsedGroups').useCollapsedGroups>} props.collapsedGroups
 * @param {(positionId: string) => string} [props.getRowCost] Adds cost and margin to the rows.
 * @param {{positionId: string}} [props.scrollRequest] Each new object scrolls its row into view.
 */
export const PositionList = ({
  rows,
  collapsedGroups,
  showsPrices = true,
  getRowCost,
  scrollRequest,
  header,
  footer,
  empty,
  onEdit,
  onOpenMenu,
  onMove,
  onCopy,
}) => {
  const paddingBottom = useContext(BottomPaddingContext);
  const listRef = useRef(null);
  const { collapsedIds, toggleGroup } = collapsedGroups;
  const visibleRows = useMemo(
    () => filterVisibleRows(rows, collapsedIds),
    [rows, collapsedIds],
  );
  const drag = usePositionDrag({ listRef, rows: visibleRows, onMove });
  const indicator = drag.target?.indicator;
  useScrollRequest(listRef, visibleRows, scrollRequest);

  const renderRow = ({ item: row, index }) => (
    <PositionRow
      position={row.position}
      number={formatRowNumber(row)}
      depth={row.depth}
      net={showsPrices ? convertCentsToAmount(row.netCents) : undefined}
      cost={getRowCost?.(row.position.id)}
      isCollapsed={collapsedIds.has(row.position.id)}
      isFirst={index === 0}
      isLast={index === visibleRows.length - 1}
      isDragged={drag.isRowDragged(index)}
      dropIndicator={indicator?.rowIndex === index ? indicator : undefined}
      dragHandlers={drag.handlers}
      onToggle={toggleGroup}
      onEdit={onEdit}
      onOpenMenu={onOpenMenu}
      onCopy={onCopy}
    />
  );

  return (
    <View style={styles.viewport}>
      <VirtualList
        ref={listRef}
        data={visibleRows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListFooterComponent={footer}
        ListFooterComponentStyle={styles.footer}
        ListEmptyComponent={empty}
        contentContainerStyle={{ padding: spacing.lg, paddingBottom }}
      />
      {drag.preview && <DragPreview {...drag.preview} />}
    </View>
  );
};

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  header: { paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
});
