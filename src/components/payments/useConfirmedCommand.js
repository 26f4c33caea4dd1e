import { useDispatch } from 'react-redux';
import { useDialog } from '../../context/DialogContext';
import { useToast } from '../../context/ToastContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';

/** Returns `({thunk, successMessage, ...dialogProps})`, which asks, dispatches `thunk` and reports the result. */
export const useConfirmedCommand = () => {
  const dispatch = useDispatch();
  const dialog = useDialog();
  const { showToast } = useToast();

  return useAsyncAction(async ({ thunk, successMessage, ...dialogProps }) => {
    if (await dialog.confirm(dialogProps)) {
      await dispatch(thunk);
      showToast(successMessage);
    }
  });
};
