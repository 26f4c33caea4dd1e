import { useDispatch } from 'react-redux';
import { useDialog } from '../../context/DialogContext';
import { useToast } from '../../context/ToastContext';
import { useHasPurchaseLines } from '../../features/documents/documentsHooks';
import {
  findSampleByName,
  saveSample,
} from '../../features/samples/samplesThunks';
import { useAsyncAction } from '../../hooks/useAsyncAction';

/** Returns the "Save as sample" menu entry, or null for a document without sales lines. */
export const useSaveAsSample = document => {
  const dispatch = useDispatch();
  const { confirm, prompt } = useDialog();
  const { showToast } = useToast();
  const hasPurchaseLines = useHasPurchaseLines(document);

  const confirmReplacement = ({ name }) =>
    confirm({
      title: 'Replace this sample?',
      message: `“${name}” already exists. Its lines would be replaced by these.`,
      confirmLabel: 'Replace',
      destructive: true,
    });

  const saveAsSample = useAsyncAction(async () => {
    const name = await prompt({
      title: 'Save as sample',
      message: 'Reuse these groups and lines on the next job.',
      label: 'Name',
      initialValue: document.subject,
    });
    if (name === null) {
      return;
    }
    const existing = await dispatch(findSampleByName(name));
    if (!existing || (await confirmReplacement(existing))) {
      await dispatch(
        saveSample({ documentId: document.id, name, id: existing?.id }),
      );
      showToast('Saved to your sample projects');
    }
  });

  if (document.itemCount === 0 || hasPurchaseLines) {
    return null;
  }
  return {
    icon: 'bookmark-add',
    label: 'Save as sample',
    onPress: saveAsSample,
  };
};
