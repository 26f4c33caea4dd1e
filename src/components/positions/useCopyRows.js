import { useDispatch } from 'react-redux';
import { useToast } from '../../context/ToastContext';
import { isGroup } from '../../features/positions/positionKinds';
import { copySubtree } from '../../features/positions/positionsThunks';
import { useLatestCallback } from '../../hooks/useLatestCallback';

/** Returns a stable function that copies one of `positions` with its descendants. */
export const useCopyRows = (positions, priceSide) => {
  const dispatch = useDispatch();
  const { showToast } = useToast();

  return useLatestCallback(position => {
    dispatch(
      copySubtree({
        positions,
        rootId: position.id,
        isPurchase: priceSide === 'buy',
      }),
    );
    showToast(
      `${isGroup(position) ? 'Group' : 'Line'} copied. Paste it into any draft.`,
    );
  });
};
