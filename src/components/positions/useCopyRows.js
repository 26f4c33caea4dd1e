import { useDispatch } from 'react-redux';
import { useToast } from '../../context/ToastContext';
import { useHasPurchaseLines } from '../../features/documents/documentsHooks';
import { isGroup } from '../../features/positions/positionKinds';
import { copySubtree } from '../../features/positions/positionsThunks';
import { useLatestCallback } from '../../hooks/useLatestCallback';

/** Returns a stable function that copies one of `positions` with its descendants. */
export const useCopyRows = (document, positions) => {
  const dispatch = useDispatch();
  const { showToast } = useToast();
  const isPurchase = useHasPurchaseLines(document);

  return useLatestCallback(position => {
    dispatch(copySubtree({ positions, rootId: position.id, isPurchase }));
    showToast(
      `${isGroup(position) ? 'Group' : 'Line'} copied. Paste it into any draft.`,
    );
  });
};
