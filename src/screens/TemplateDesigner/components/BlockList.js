import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { VirtualList } from '../../../components/common';
import { DragPreview } from '../../../components/reorder/DragPreview';
import { DropIndicator } from '../../../components/reorder/DropIndicator';
import { isRowInViewport } from '../../../components/reorder/listGeometry';
import { useRowDrag } from '../../../components/reorder/useRowDrag';
import { colors } from '../../../constants/colors';
import {
  describeLocation,
  getBlockTitle,
} from '../../../features/templates/blockDescriptions';
import { findDropTarget } from '../../../features/templates/blockOutline';
import { BlockRow, DepthGuides, SlotRow, getIndent } from './BlockRow';

/** `preview` is undefined while it does not match the design. */
export const BlockList = ({ editor, fields, preview, onOpenSheet }) => {
  const { design, rows, selection } = editor;
  const listRef = useRef(null);
  const findRowIndex = key => rows.findIndex(row => row.key === key);
  const drag = useRowDrag({
    listRef,
    findRowIndex,
    findTarget: (blockId, pointer) =>
      findDropTarget(design, rows, blockId, pointer),
    onDrop: (blockId, { location }) => editor.relocateBlock(blockId, location),
  });
  const draggedRow = rows[findRowIndex(drag.draggedId)];
  const selectedIndex = findRowIndex(selection?.block.id);

  useEffect(() => {
    // FlashList measures new rows after this render.
    const frameId = requestAnimationFrame(() => {
      const list = listRef.current;
      if (
        selectedIndex >= 0 &&
        list.getLayout(selectedIndex) &&
        !isRowInViewport(list, selectedIndex)
      ) {
        list.scrollToIndex({
          index: selectedIndex,
          viewPosition: 0.3,
          animated: true,
        });
      }
    });
    return () => cancelAnimationFrame(frameId);
  }, [selectedIndex]);

  const renderRow = ({ item: row }) => (
    <View>
      {row.block ? (
        <BlockRow
          row={row}
          editor={editor}
          fields={fields}
          preview={preview}
          isDragged={row === draggedRow}
          dragHandlers={drag.handlers}
          onOpenSheet={onOpenSheet}
        />
      ) : (
        <SlotRow
          row={row}
          onAdd={() =>
            onOpenSheet({ name: 'blockTypes', location: row.endLocation })
          }
        />
      )}
      <DepthGuides depth={row.depth} />
      {drag.target?.previousKey === row.key && (
        <DropIndicator edge="bottom" indent={getIndent(drag.target.depth)} />
      )}
    </View>
  );

  return (
    <View testID="block-list" style={styles.list}>
      <VirtualList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={row => row.key}
        getItemType={row => (row.block ? 'block' : 'slot')}
      />
      {draggedRow && (
        <DragPreview
          title={getBlockTitle(draggedRow.block)}
          caption={describeLocation(
            design,
            (drag.target ?? draggedRow).location,
          )}
          translateY={drag.previewY}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { flex: 1, overflow: 'hidden', backgroundColor: colors.card },
});
