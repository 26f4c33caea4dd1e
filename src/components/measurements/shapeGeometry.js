import { clampValue } from '../pages/pageGeometry';

/**
 * @typedef {object} Figure
 * @property {Array<{d: string, style: 'surface' | 'outline' | 'edge' | 'guide'}>} paths
 *   `surface` and `edge` mark what is measured.
 * @property {Record<string, {x: number, y: number, anchor: string}>} labels By dimension.
 * @property {{left: number, bottom: number, width: number, height: number}} wall
 *   The part of the figure that can hold openings.
 * @property {number} scale View box units per metre.
 */

export const VIEW_BOX = { width: 326, height: 168 };
const FRAME = { centerX: 154, centerY: 74, width: 204, height: 138 };
const MIN_EXTENT = 28;
const DEPTH_PROJECTION = { x: 0.42, y: 0.3 };
const ELLIPSE_RATIO = 0.16;

/** Centers a box of `width` by `height` metres in the frame. A very thin one stays visible. */
const fitBox = (width, height) => {
  const scale = Math.min(FRAME.width / width, FRAME.height / height);
  const halfWidth = Math.max(width * scale, MIN_EXTENT) / 2;
  const halfHeight = Math.max(height * scale, MIN_EXTENT) / 2;
  return {
    scale,
    width: 2 * halfWidth,
    height: 2 * halfHeight,
    left: FRAME.centerX - halfWidth,
    right: FRAME.centerX + halfWidth,
    top: FRAME.centerY - halfHeight,
    bottom: FRAME.centerY + halfHeight,
  };
};

const traceLine = (...points) => `M${points.join('L')}`;
const tracePolygon = (...points) => `${traceLine(...points)}Z`;
const traceEllipse = (left, right, y, radiusY) => {
  const arc = `A${(right - left) / 2} ${radiusY} 0 0 0`;
  return `M${left} ${y}${arc} ${right} ${y}${arc} ${left} ${y}Z`;
};

const placeBelow = (x, y) => ({ x, y: y + 19, anchor: 'middle' });
const placeRight = (x, y) => ({ x: x + 8, y: y + 4, anchor: 'start' });
const placeLeft = (x, y) => ({ x: x - 8, y: y + 4, anchor: 'end' });

const buildCenteredWall = (width, height, bottom) => ({
  left: FRAME.centerX - width / 2,
  bottom,
  width,
  height,
});

const getPlaneStyle = resultType =>
  resultType === 'perimeter' ? 'edge' : 'surface';

const buildRectangle = ({ width = 5, height = 3 }, resultType) => {
  const box = fitBox(width, height);
  const { left, right, top, bottom } = box;
  const d = tracePolygon(
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
  );
  return {
    paths: [{ d, style: getPlaneStyle(resultType) }],
    labels: {
      width: placeBelow(FRAME.centerX, bottom),
      height: placeRight(right, FRAME.centerY),
    },
    wall: box,
    scale: box.scale,
  };
};

/** Locates the top left corner of a trapezoid from its sides. Null unless they determine one. */
const solveTopCorner = ({ base, top, left, right }) => {
  const overhang = base - top;
  const offset = (overhang ** 2 + left ** 2 - right ** 2) / (2 * overhang);
  const height = Math.sqrt(left ** 2 - offset ** 2);
  return height > 0 ? { offset, height } : null;
};

const buildTrapezoid = (
  { base = 5, top = base * 0.6, ...dims },
  resultType,
) => {
  const isPerimeter = resultType === 'perimeter';
  const { offset, height } = solveTopCorner({ base, top, ...dims }) ?? {
    offset: (base - top) / 2,
    height: dims.height ?? base * 0.6,
  };
  const minX = Math.min(offset, 0);
  const extent = Math.max(base, offset + top) - minX;
  const box = fitBox(extent, height);
  const toX = metres => box.left + ((metres - minX) / extent) * box.width;
  const topCenterX = toX(offset + top / 2);
  const d = tracePolygon(
    [toX(0), box.bottom],
    [toX(offset), box.top],
    [toX(offset + top), box.top],
    [toX(base), box.bottom],
  );
  const heightGuide = traceLine(
    [toX(offset + top), box.top],
    [box.right, box.top],
    [box.right, box.bottom],
  );
  return {
    paths: [
      ...(isPerimeter ? [] : [{ d: heightGuide, style: 'guide' }]),
      { d, style: getPlaneStyle(resultType) },
    ],
    labels: {
      base: placeBelow(toX(base / 2), box.bottom),
      top: placeBelow(topCenterX, box.top),
      height: placeRight(box.right, FRAME.centerY),
      left: placeLeft(toX(offset / 2) - 4, FRAME.centerY - 8),
      right: placeRight(toX((offset + top + base) / 2) + 4, FRAME.centerY - 8),
    },
    wall: buildCenteredWall(
      Math.min(base, 0.4 * base + 0.6 * top) * box.scale,
      box.height * 0.55,
      box.bottom,
    ),
    scale: box.scale,
  };
};

const buildCircle = ({ diameter = 4 }, resultType) => {
  const { left, right, bottom, width, scale } = fitBox(diameter, diameter);
  const { centerX, centerY } = FRAME;
  const guide = traceLine(
    [left, centerY],
    [left, bottom + 3],
    [right, bottom + 3],
    [right, centerY],
  );
  return {
    paths: [
      { d: guide, style: 'guide' },
      {
        d: traceEllipse(left, right, centerY, width / 2),
        style: getPlaneStyle(resultType),
      },
    ],
    labels: { diameter: placeBelow(centerX, bottom) },
    wall: buildCenteredWall(width * 0.7, width * 0.7, centerY + width * 0.35),
    scale,
  };
};

const buildCuboid = ({ length = 5, width = 4, height = 2.5 }, resultType) => {
  const totalWidth = length + width * DEPTH_PROJECTION.x;
  const totalHeight = height + width * DEPTH_PROJECTION.y;
  const box = fitBox(totalWidth, totalHeight);
  const { left, right, top, bottom } = box;
  const frontRight = left + (box.width * length) / totalWidth;
  const frontTop = bottom - (box.height * height) / totalHeight;
  const backLeft = left + right - frontRight;
  const backBottom = top + bottom - frontTop;

  const front = tracePolygon(
    [left, frontTop],
    [frontRight, frontTop],
    [frontRight, bottom],
    [left, bottom],
  );
  const side = tracePolygon(
    [frontRight, frontTop],
    [right, top],
    [right, backBottom],
    [frontRight, bottom],
  );
  const ceiling = tracePolygon(
    [left, frontTop],
    [backLeft, top],
    [right, top],
    [frontRight, frontTop],
  );
  const floor = tracePolygon(
    [left, bottom],
    [backLeft, backBottom],
    [right, backBottom],
    [frontRight, bottom],
  );
  const hasWalls = !['ceiling', 'perimeter'].includes(resultType);
  const hasCeiling = !['walls', 'perimeter'].includes(resultType);
  return {
    paths: [
      { d: front + side, style: hasWalls ? 'surface' : 'outline' },
      { d: ceiling, style: hasCeiling ? 'surface' : 'outline' },
      ...(resultType === 'perimeter' ? [{ d: floor, style: 'edge' }] : []),
    ],
    labels: {
      length: placeBelow((left + frontRight) / 2, bottom),
      width: placeRight(
        (frontRight + right) / 2 + 4,
        (bottom + backBottom) / 2 + 6,
      ),
      height: placeRight(right, (top + backBottom) / 2),
    },
    wall: { left, bottom, width: frontRight - left, height: bottom - frontTop },
    scale: box.scale,
  };
};

const buildCylinder = ({ diameter = 2.4, height = 3 }, resultType) => {
  const box = fitBox(diameter, height + 2 * ELLIPSE_RATIO * diameter);
  const { left, right, width } = box;
  const radiusY = width * ELLIPSE_RATIO;
  const top = box.top + radiusY;
  const bottom = box.bottom - radiusY;
  const arc = `A${width / 2} ${radiusY} 0 0`;
  const side = `M${left} ${top}V${bottom}${arc} 0 ${right} ${bottom}V${top}${arc} 1 ${left} ${top}Z`;
  return {
    paths: [
      { d: side, style: 'surface' },
      {
        d: traceEllipse(left, right, top, radiusY),
        style: resultType === 'side' ? 'outline' : 'surface',
      },
    ],
    labels: {
      diameter: placeBelow(FRAME.centerX, box.bottom),
      height: placeRight(right, FRAME.centerY),
    },
    wall: buildCenteredWall(
      width * 0.8,
      (bottom - top) * 0.85,
      bottom + radiusY * 0.6,
    ),
    scale: box.scale,
  };
};

const FIGURE_BUILDERS = {
  rectangle: buildRectangle,
  triangle: (dims, resultType) =>
    buildTrapezoid({ ...dims, top: 0 }, resultType),
  circle: buildCircle,
  trapezoid: buildTrapezoid,
  cuboid: buildCuboid,
  cylinder: buildCylinder,
};

/**
 * @param {Record<string, number>} dims In metres. A missing one gets a typical value.
 * @returns {Figure}
 */
export const buildFigure = (shape, resultType, dims) =>
  FIGURE_BUILDERS[shape](dims, resultType);

/** Spreads `openings` (`{width, height, isOnFloor}`, in metres) over the figure's wall, shrinking those that don't fit. */
export const placeOpenings = ({ wall, scale }, openings) => {
  const slotWidth = wall.width / openings.length;
  return openings.map((opening, index) => {
    const width = clampValue(opening.width * scale, 4, slotWidth * 0.9);
    const height = clampValue(opening.height * scale, 4, wall.height * 0.9);
    const sillHeight = opening.isOnFloor ? 0 : (wall.height - height) * 0.55;
    return {
      x: wall.left + (index + 0.5) * slotWidth - width / 2,
      y: wall.bottom - sillHeight - height,
      width,
      height,
    };
  });
};
