import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useDialog } from '../context/DialogContext';

export const DISCARD_CHANGES_DIALOG = {
  title: 'Discard changes?',
  message: 'What you entered here hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  destructive: true,
};

/** Asks for confirmation before the screen is removed while `isDirty`. */
export const useUnsavedChangesGuard = isDirty => {
  const navigation = useNavigation();
  const dialog = useDialog();

  usePreventRemove(isDirty, async ({ data }) => {
    if (await dialog.confirm(DISCARD_CHANGES_DIALOG)) {
      navigation.dispatch(data.action);
    }
  });
};
