import {
  findDropTarget,
  findSubtreeRange,
} from '../../../features/positions/dropTarget';
import {
  buildOutline,
  filterVisibleRows,
} from '../../../features/positions/outline';
import { TREE } from '../../utils/positionFixtures';

const findDestination = ({
  draggedId = 'a1',
  hoveredId,
  fraction = 0.5,
  collapsedIds = [],
}) => {
  const rows = filterVisibleRows(buildOutline(TREE), new Set(collapsedIds));
  const rowIndex = rows.findIndex(row => row.position.id === hoveredId);
  return findDropTarget(rows, findSubtreeRange(rows, draggedId), {
    rowIndex,
    fraction,
  })?.destination;
};

describe('findDropTarget', () => {
  it.each([
    ['the upper half of a line', 'b1', 0.4, 'before'],
    ['the lower half of a line', 'b1', 0.6, 'after'],
    ['the top of a group', 'B', 0.1, 'before'],
    ['the bottom of an expanded group', 'B', 0.9, 'firstChild'],
    ['the middle of an empty group', 'C', 0.5, 'lastChild'],
    ['the bottom of an empty group', 'C', 0.9, 'after'],
  ])('resolves %s', (_name, hoveredId, fraction, placement) => {
    expect(findDestination({ hoveredId, fraction })).toEqual({
      anchorId: hoveredId,
      placement,
    });
  });

  it('appends to a collapsed group', () => {
    expect(findDestination({ hoveredId: 'B', collapsedIds: ['B'] })).toEqual({
      anchorId: 'B',
      placement: 'lastChild',
    });
  });

  it('appends to the top level below the last row', () => {
    expect(findDestination({ hoveredId: 'C', fraction: 1.2 })).toEqual({
      anchorId: null,
      placement: 'lastChild',
    });
  });

  it('finds no target inside the dragged group', () => {
    expect(
      findDestination({ draggedId: 'A', hoveredId: 'a2' }),
    ).toBeUndefined();
  });
});
