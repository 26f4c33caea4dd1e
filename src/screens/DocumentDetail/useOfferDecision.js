import { useDispatch } from 'react-redux';
import { useToast } from '../../context/ToastContext';
import { decideOffer } from '../../features/documents/documentsThunks';
import { useAsyncAction } from '../../hooks/useAsyncAction';

export const useOfferDecision = offer => {
  const dispatch = useDispatch();
  const { showToast } = useToast();

  const recordDecision = useAsyncAction(async (action, message) => {
    await dispatch(decideOffer(offer.id, action));
    showToast(message);
  });

  return {
    accept: {
      icon: 'check',
      label: 'Mark as accepted',
      onPress: () => recordDecision('accept', 'Marked as accepted'),
    },
    decline: {
      icon: 'close',
      label: 'Mark as declined',
      onPress: () => recordDecision('decline', 'Marked as declined'),
    },
    reopen: {
      icon: 'replay',
      label: 'Mark as unanswered',
      onPress: () => recordDecision('reopen', 'Marked as unanswered'),
    },
  };
};
