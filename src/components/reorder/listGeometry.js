const EDGE_ZONE_HEIGHT = 64;
const BASE_SPEED_PER_MS = 0.6;
const ACCELERATION_INTERVAL_MS = 800;
const MAX_SPEED_FACTOR = 6;

/**
 * Returns the auto-scroll velocity in points per millisecond; negative is upward. It grows
 * towards the edge and with `scrollDurationMs`. A row picked up near an edge doesn't scroll
 * while it moves away from that edge.
 */
export const calculateScrollVelocity = ({
  pointerY,
  startY,
  viewportHeight,
  scrollDurationMs,
}) => {
  const direction = Math.sign(pointerY - startY);
  const edgeDistance = direction < 0 ? pointerY : viewportHeight - pointerY;
  if (edgeDistance >= EDGE_ZONE_HEIGHT) {
    return 0;
  }
  const proximity = Math.min(1 - edgeDistance / EDGE_ZONE_HEIGHT, 1);
  const speedFactor = Math.min(
    1 + scrollDurationMs / ACCELERATION_INTERVAL_MS,
    MAX_SPEED_FACTOR,
  );
  return direction * proximity * speedFactor * BASE_SPEED_PER_MS;
};

/** Returns the top of a row relative to the viewport of the FlashList `list`. */
export const getRowTop = (list, rowIndex) =>
  list.getFirstItemOffset() +
  list.getLayout(rowIndex).y -
  list.getAbsoluteLastScrollOffset();

/** Returns the visible row nearest to `pointerY`, and the offset in it as a fraction of its height. */
export const locatePointer = (list, pointerY) => {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  let rowIndex = Math.max(startIndex, 0);
  while (rowIndex < endIndex && getRowTop(list, rowIndex + 1) <= pointerY) {
    rowIndex++;
  }
  return {
    rowIndex,
    fraction:
      (pointerY - getRowTop(list, rowIndex)) / list.getLayout(rowIndex).height,
  };
};

/** Scrolls by `distance`, but no further down than it takes to show the space below the last row. */
export const scrollListBy = (list, distance) => {
  const offset = list.getAbsoluteLastScrollOffset();
  const rowsBottom =
    list.getFirstItemOffset() + list.getChildContainerDimensions().height;
  const maxOffset = Math.max(
    offset,
    rowsBottom + 2 * EDGE_ZONE_HEIGHT - list.getWindowSize().height,
  );
  list.scrollToOffset({
    offset: Math.max(0, Math.min(offset + distance, maxOffset)),
    animated: false,
  });
};

export const isRowInViewport = (list, rowIndex) => {
  const top = getRowTop(list, rowIndex);
  return (
    top >= 0 &&
    top + list.getLayout(rowIndex).height <= list.getWindowSize().height
  );
};
