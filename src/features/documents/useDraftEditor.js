import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { MAX_UNDO_STEPS } from '../../constants/limits';
import { AppError } from '../../services/api/errors';
import { useDocumentPositions } from '../records/recordsHooks';
import { revertDraftEdit, updateDraft } from './documentsThunks';

const MAX_POSITION_COUNT = 20000;

/**
 * Edits a draft in the store, so that every edit is persisted at once, and keeps an undo stack.
 * `applyChanges` resolves to the edit, which `revertEdit` accepts; both reject if storage fails.
 */
export const useDraftEditor = documentId => {
  const dispatch = useDispatch();
  const positions = useDocumentPositions(documentId);
  const [edits, setEdits] = useState([]);

  const applyChanges = async changes => {
    if (Object.keys(changes).length === 0) {
      return undefined;
    }
    if (changes.positions?.length > MAX_POSITION_COUNT) {
      throw new AppError({
        code: 'validation_failed',
        message: 'A document can have at most 20,000 rows.',
      });
    }
    const edit = await dispatch(updateDraft({ documentId, changes }));
    setEdits(stack => [...stack, edit].slice(-MAX_UNDO_STEPS));
    return edit;
  };

  const revertEdit = async edit => {
    await dispatch(revertDraftEdit({ documentId, edit }));
    setEdits(stack => stack.filter(other => other !== edit));
  };

  return {
    positions,
    lastEdit: edits[edits.length - 1],
    applyChanges,
    revertEdit,
  };
};
