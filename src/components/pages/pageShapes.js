const isPlainRect = element =>
  element.kind === 'rect' && !element.stroke && !element.cornerRadius;

const buildRectPathData = ({ x, y, width, height }) =>
  `M${x} ${y}h${width}v${height}h${-width}z`;

/**
 * Replaces each sequence of plain rectangles of one color with one `shape`,
 * so that a QR code is one native view instead of several hundred.
 *
 * @param {import('../../services/api/schema').PageElement[]} elements
 */
export const mergeRectangles = elements => {
  const merged = [];
  for (const element of elements) {
    const previous = merged[merged.length - 1];
    if (!isPlainRect(element)) {
      merged.push(element);
    } else if (previous?.kind === 'shape' && previous.fill === element.fill) {
      previous.pathData += buildRectPathData(element);
    } else {
      const pathData = buildRectPathData(element);
      merged.push({ kind: 'shape', fill: element.fill, pathData });
    }
  }
  return merged;
};

export const buildPathData = ({ x, y, points, fill }) => {
  const coordinates = points.map(([dx, dy]) => `${x + dx} ${y + dy}`);
  return `M${coordinates.join('L')}${fill ? 'z' : ''}`;
};

/** Replaces leading and repeated spaces, which SVG collapses, with no-break spaces. */
export const preserveSpaces = text => text.replace(/^ | (?= )/g, '\u00a0');
