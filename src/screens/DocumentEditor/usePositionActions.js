import { useToast } from '../../context/ToastContext';
import { isGroup } from '../../features/positions/positionKinds';
import {
  removeSubtree,
  upsertPosition,
} from '../../features/positions/positionTree';
import { useAsyncAction } from '../../hooks/useAsyncAction';

export const usePositionActions = (
  { positions, applyChanges, revertEdit },
  { expandGroups },
) => {
  const { showToast } = useToast();
  const undoEdit = useAsyncAction(revertEdit);

  /** Adds or replaces `changedPositions` as one undo step. Rejects if storage fails. */
  const savePositions = async changedPositions => {
    await applyChanges({
      positions: changedPositions.reduce(upsertPosition, positions),
    });
    expandGroups(changedPositions.map(({ parentId }) => parentId));
  };

  const deletePosition = useAsyncAction(async position => {
    const edit = await applyChanges({
      positions: removeSubtree(positions, position.id),
    });
    showToast(isGroup(position) ? 'Group deleted' : 'Line deleted', {
      onUndo: () => undoEdit(edit),
    });
  });

  return { savePositions, deletePosition, undoEdit };
};
