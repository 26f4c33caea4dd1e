import {
  findDropTarget,
  findSubtreeRange,
  isInRange,
} from '../../features/positions/dropTarget';
import { formatGroupLabel } from '../../features/positions/outline';
import { useRowDrag } from '../reorder/useRowDrag';

const describeTarget = target => {
  if (!target) {
    return 'Drag up or down';
  }
  return target.parent
    ? `In ${formatGroupLabel(target.parent)}`
    : 'At the top level';
};

/** Drags one of the visible `rows` with its descendants, and calls `onMove(positionId, destination)`. */
export const usePositionDrag = ({ listRef, rows, onMove }) => {
  const { handlers, draggedId, target, previewY } = useRowDrag({
    listRef,
    findRowIndex: positionId => findSubtreeRange(rows, positionId).start,
    findTarget: (positionId, pointer) => {
      const draggedRange = findSubtreeRange(rows, positionId);
      return draggedRange ? findDropTarget(rows, draggedRange, pointer) : null;
    },
    onDrop: (positionId, { destination }) => onMove(positionId, destination),
  });
  const range = draggedId && findSubtreeRange(rows, draggedId);

  return {
    handlers,
    target,
    isRowDragged: index => Boolean(range) && isInRange(range, index),
    preview: range && {
      title: rows[range.start].position.text,
      caption: describeTarget(target),
      translateY: previewY,
    },
  };
};
