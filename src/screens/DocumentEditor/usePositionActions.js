import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useCopyRows } from '../../components/positions/useCopyRows';
import { useToast } from '../../context/ToastContext';
import { useHasPurchaseLines } from '../../features/documents/documentsHooks';
import { selectClipboard } from '../../features/positions/clipboardSlice';
import {
  insertCopies,
  isChildPlacement,
  moveSubtree,
} from '../../features/positions/placement';
import { isGroup } from '../../features/positions/positionKinds';
import { readClipboard } from '../../features/positions/positionsThunks';
import {
  extractSubtree,
  listAncestorIds,
  omitDocumentLinks,
  removeSubtree,
  upsertPosition,
} from '../../features/positions/positionTree';
import { useAsyncAction } from '../../hooks/useAsyncAction';

/** Each action is one undo step. `savePositions` and `insertTree` reject on failure; the others show a toast. */
export const usePositionActions = (
  document,
  { positions, applyChanges, revertEdit },
  { collapsedIds, expandGroups },
) => {
  const dispatch = useDispatch();
  const { showToast } = useToast();
  const isPurchase = useHasPurchaseLines(document);
  const clipboard = useSelector(selectClipboard);
  const copyPosition = useCopyRows(document, positions);
  const undoEdit = useAsyncAction(revertEdit);
  const [scrollRequest, setScrollRequest] = useState(null);

  const saveAndReveal = async (nextPositions, positionId, headerChanges) => {
    await applyChanges({ ...headerChanges, positions: nextPositions });
    expandGroups(listAncestorIds(nextPositions, positionId));
    setScrollRequest({ positionId });
  };

  /** Adds or replaces `changedPositions`. */
  const savePositions = (changedPositions, headerChanges) =>
    saveAndReveal(
      changedPositions.reduce(upsertPosition, positions),
      changedPositions[0].id,
      headerChanges,
    );

  const insertTree = async (source, destination) => {
    const nextPositions = insertCopies(positions, source, destination);
    await saveAndReveal(nextPositions, nextPositions[positions.length]?.id);
  };

  const movePosition = useAsyncAction(async (positionId, destination) => {
    const nextPositions = moveSubtree(positions, positionId, destination);
    if (nextPositions === positions) {
      return;
    }
    const { anchorId, placement } = destination;
    if (isChildPlacement(placement) && collapsedIds.has(anchorId)) {
      const edit = await applyChanges({ positions: nextPositions });
      const group = positions.find(({ id }) => id === anchorId);
      showToast(`Moved to ${group.text}`, { onUndo: () => undoEdit(edit) });
    } else {
      await saveAndReveal(nextPositions, positionId);
    }
  });

  const duplicatePosition = useAsyncAction(({ id }) =>
    insertTree(extractSubtree(positions, id).map(omitDocumentLinks), {
      anchorId: id,
      placement: 'after',
    }),
  );

  const pastePositions = useAsyncAction(async destination => {
    const source = await dispatch(
      readClipboard({ contactId: document.contactId, isPurchase }),
    );
    await insertTree(source, destination);
  });

  const deletePosition = useAsyncAction(async position => {
    const edit = await applyChanges({
      positions: removeSubtree(positions, position.id),
    });
    showToast(isGroup(position) ? 'Group deleted' : 'Line deleted', {
      onUndo: () => undoEdit(edit),
    });
  });

  return {
    scrollRequest,
    clipboard,
    savePositions,
    insertTree,
    movePosition,
    copyPosition,
    duplicatePosition,
    pastePositions,
    deletePosition,
    undoEdit,
  };
};
