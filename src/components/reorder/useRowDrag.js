import isEqual from 'fast-deep-equal';
import { useEffect, useMemo, useRef, useState } from 'react';
import { Animated } from 'react-native';
import { useLatestCallback } from '../../hooks/useLatestCallback';
import {
  calculateScrollVelocity,
  getRowTop,
  locatePointer,
  scrollListBy,
} from './listGeometry';

// Limits the jump after a slow frame.
const MAX_FRAME_DURATION_MS = 50;

/** Calls `onFrame(elapsedMs)` on every animation frame while `isActive`. */
const useFrameLoop = (isActive, onFrame) => {
  const handleFrame = useLatestCallback(onFrame);
  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    let previousTime;
    let frameId;
    const runFrame = time => {
      handleFrame(
        Math.min(time - (previousTime ?? time), MAX_FRAME_DURATION_MS),
      );
      previousTime = time;
      frameId = requestAnimationFrame(runFrame);
    };
    frameId = requestAnimationFrame(runFrame);
    return () => cancelAnimationFrame(frameId);
  }, [isActive, handleFrame]);
};

/**
 * Tracks a row that is dragged over the FlashList in `listRef`. The list's data stays unchanged
 * during a drag, so the cell that owns the gesture may be recycled but is not unmounted.
 * Because that cell then moves, the pointer is followed in window coordinates.
 *
 * @param {object} options
 * @param {(rowId: string) => number} options.findRowIndex
 * @param {(rowId: string, pointer: {rowIndex: number, fraction: number}) => object | null} options.findTarget
 *   `fraction` is the pointer's offset in the nearest row; it exceeds 1 below the last row.
 * @param {(rowId: string, target: object) => void} options.onDrop
 */
export const useRowDrag = ({ listRef, findRowIndex, findTarget, onDrop }) => {
  const [draggedId, setDraggedId] = useState(null);
  const [target, setTarget] = useState(null);
  const [previewY] = useState(() => new Animated.Value(0));
  const dragRef = useRef(null);

  const findCurrentTarget = ({ rowId, pointerY }) =>
    findTarget(rowId, locatePointer(listRef.current, pointerY));

  /** Returns whether the drag started. Only one row is dragged at a time. */
  const startDrag = useLatestCallback((rowId, { y, absoluteY }) => {
    if (dragRef.current) {
      return false;
    }
    const startY = getRowTop(listRef.current, findRowIndex(rowId)) + y;
    dragRef.current = {
      rowId,
      startY,
      pointerY: startY,
      viewportTop: absoluteY - startY,
      scrollDurationMs: 0,
    };
    previewY.setValue(startY);
    setDraggedId(rowId);
    return true;
  });

  const updateDrag = useLatestCallback(({ absoluteY }) => {
    const drag = dragRef.current;
    drag.pointerY = absoluteY - drag.viewportTop;
    previewY.setValue(drag.pointerY);
  });

  const endDrag = useLatestCallback(({ canceled }) => {
    const drag = dragRef.current;
    const dropTarget = canceled ? null : findCurrentTarget(drag);
    dragRef.current = null;
    setDraggedId(null);
    setTarget(null);
    if (dropTarget) {
      onDrop(drag.rowId, dropTarget);
    }
  });

  useFrameLoop(draggedId !== null, elapsedMs => {
    const drag = dragRef.current;
    if (!drag) {
      return;
    }
    const list = listRef.current;
    const velocity = calculateScrollVelocity({
      ...drag,
      viewportHeight: list.getWindowSize().height,
    });
    drag.scrollDurationMs =
      velocity === 0 ? 0 : drag.scrollDurationMs + elapsedMs;
    if (velocity !== 0) {
      scrollListBy(list, velocity * elapsedMs);
    }
    const nextTarget = findCurrentTarget(drag);
    if (!isEqual(nextTarget, target)) {
      setTarget(nextTarget);
    }
  });

  const handlers = useMemo(
    () => ({ startDrag, updateDrag, endDrag }),
    [startDrag, updateDrag, endDrag],
  );
  return { handlers, draggedId, target, previewY };
};
