import { useMemo } from 'react';
import {
  findSubtreeRange,
  isInRange,
} from '../../features/positions/dropTarget';
import {
  formatGroupLabel,
  formatLevel,
} from '../../features/positions/outline';
import {
  GROUP_KIND_LABELS,
  isGroup,
} from '../../features/positions/positionKinds';
import { joinDetails } from '../../utils/text';

/** Returns picker options for the groups that can contain `positionId`: all outside its own subtree. */
export const useGroupOptions = (rows, positionId) =>
  useMemo(() => {
    const subtree = findSubtreeRange(rows, positionId);
    return rows
      .filter(
        (row, index) =>
          isGroup(row.position) && !(subtree && isInRange(subtree, index)),
      )
      .map(row => ({
        value: row.position.id,
        label: formatGroupLabel(row),
        subtitle: joinDetails([
          GROUP_KIND_LABELS[row.position.kind],
          formatLevel(row.depth),
        ]),
      }));
  }, [rows, positionId]);
