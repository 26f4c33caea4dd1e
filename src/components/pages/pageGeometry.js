import { spacing } from '../../constants/spacing';

/** The margin around and between pages at zoom 1. It scales with the pages. */
export const PAGE_MARGIN = spacing.md;
const HIT_SLOP_POINTS = 10;
const REVEAL_MARGIN = spacing.lg;

/**
 * Positions equally sized pages in a column that fills `viewportWidth` at zoom 1.
 * `scale` converts page points to screen points.
 */
export const calculatePageLayout = (pages, viewportWidth, zoom) => {
  const margin = PAGE_MARGIN * zoom;
  const contentWidth = viewportWidth * zoom;
  const scale = (contentWidth - 2 * margin) / pages[0].width;
  const stride = pages[0].height * scale + margin;
  return {
    margin,
    scale,
    stride,
    contentWidth,
    contentHeight: margin + stride * pages.length,
    pageCount: pages.length,
  };
};

export const clampValue = (value, minimum, maximum) =>
  Math.max(minimum, Math.min(value, maximum));

export const getPageIndexAt = (layout, contentY) =>
  clampValue(Math.floor(contentY / layout.stride), 0, layout.pageCount - 1);

/** Returns the scroll offset that keeps the content under `focus` in place. */
export const calculateZoomedOffset = (offset, focus, zoomRatio) => ({
  x: Math.max(0, (offset.x + focus.x) * zoomRatio - focus.x),
  y: Math.max(0, (offset.y + focus.y) * zoomRatio - focus.y),
});

/** Returns the box around the elements of `blockIds` on `page`, or null if it has none. */
export const calculateBlockBounds = (page, blockIds) => {
  const elements = page.elements.filter(element =>
    blockIds.includes(element.blockId),
  );
  if (elements.length === 0) {
    return null;
  }
  const x = Math.min(...elements.map(element => element.x));
  const y = Math.min(...elements.map(element => element.y));
  return {
    x,
    y,
    width: Math.max(...elements.map(element => element.x + element.width)) - x,
    height:
      Math.max(...elements.map(element => element.y + element.height)) - y,
  };
};

const measureDistance = (bounds, point) =>
  Math.hypot(
    point.x - clampValue(point.x, bounds.x, bounds.x + bounds.width),
    point.y - clampValue(point.y, bounds.y, bounds.y + bounds.height),
  );

/** Returns the ID of the topmost block at or near `contentPoint`, or null. */
export const findBlockIdAt = (pages, layout, contentPoint) => {
  const pageIndex = getPageIndexAt(layout, contentPoint.y);
  const page = pages[pageIndex];
  const point = {
    x: (contentPoint.x - layout.margin) / layout.scale,
    y:
      (contentPoint.y - layout.margin - pageIndex * layout.stride) /
      layout.scale,
  };
  let nearest = { blockId: null, distance: HIT_SLOP_POINTS };
  for (const blockId of new Set(
    page.elements.map(element => element.blockId),
  )) {
    const distance = measureDistance(
      calculateBlockBounds(page, [blockId]),
      point,
    );
    if (distance <= nearest.distance) {
      nearest = { blockId, distance };
    }
  }
  return nearest.blockId;
};

/** Returns the vertical offset that brings `blockIds` into view, or null if they are visible or not printed. */
export const calculateRevealOffset = (pages, layout, blockIds, visibleArea) => {
  const extents = pages.flatMap((page, index) => {
    const bounds = calculateBlockBounds(page, blockIds);
    if (!bounds) {
      return [];
    }
    const top = layout.margin + index * layout.stride + bounds.y * layout.scale;
    return { top, bottom: top + bounds.height * layout.scale };
  });
  const isVisible = ({ top, bottom }) =>
    bottom > visibleArea.y &&
    top < visibleArea.y + visibleArea.height - REVEAL_MARGIN;
  return extents.length === 0 || extents.some(isVisible)
    ? null
    : Math.max(0, extents[0].top - visibleArea.height / 3);
};
