import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useDialog } from '../../context/DialogContext';
import { useToast } from '../../context/ToastContext';
import { useCompany } from '../../features/company/companyHooks';
import { selectRecords } from '../../features/records/recordsSelectors';
import { extractDesign } from '../../features/templates/blockTree';
import {
  findDefaultTemplate,
  findTargetTemplate,
} from '../../features/templates/templateTargets';
import {
  applyLetterhead,
  deleteTargetTemplate,
  saveDesign,
} from '../../features/templates/templatesThunks';
import { useDesignEditor } from '../../features/templates/useDesignEditor';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';

const LETTERHEAD_DIALOG = {
  title: 'Use this letterhead everywhere?',
  message:
    'This layout is saved. Its header, footer and paper size then replace those of all other documents and reports.',
  confirmLabel: 'Use for all',
};

const buildResetDialog = ({ dunningLevel }) => ({
  title: 'Reset this layout?',
  message: `Your changes are removed, and the ${dunningLevel ? 'Reminder' : 'standard'} layout prints again. Final documents stay as they are.`,
  confirmLabel: 'Reset',
  destructive: true,
});

/** Connects a design editor to the stored template of `target`. */
export const useTemplateEditing = (target, typeDescriptions) => {
  const dispatch = useDispatch();
  const { confirm } = useDialog();
  const { showToast } = useToast();
  const { dunningLevels } = useCompany();

  const builtIn = typeDescriptions.find(
    ({ docType }) => docType === target.docType,
  );
  const template = useSelector(state =>
    findTargetTemplate(target, selectRecords(state, 'template'), dunningLevels),
  );
  const defaultTemplate = useSelector(state =>
    findDefaultTemplate(selectRecords(state, 'template'), target.docType),
  );
  const fallback = (target.dunningLevel && defaultTemplate) || builtIn;
  const [savedDesign, setSavedDesign] = useState(() =>
    extractDesign(template ?? fallback),
  );
  const [letterheadProgress, setLetterheadProgress] = useState(null);
  const editor = useDesignEditor(savedDesign);
  const isDirty = !isEqual(editor.design, savedDesign);
  useUnsavedChangesGuard(isDirty);

  const storeDesign = async () => {
    await dispatch(saveDesign(target, editor.design, savedDesign));
    setSavedDesign(editor.design);
  };

  const saveTemplate = useAsyncAction(async () => {
    await storeDesign();
    showToast('Saved as a new version');
  });

  const resetTemplate = useAsyncAction(async () => {
    if (await confirm(buildResetDialog(target))) {
      await dispatch(deleteTargetTemplate(target));
      const design = extractDesign(fallback);
      setSavedDesign(design);
      editor.setDesign(design);
      showToast('Layout reset');
    }
  });

  const shareLetterhead = useAsyncAction(async () => {
    if (await confirm(LETTERHEAD_DIALOG)) {
      if (isDirty) {
        await storeDesign();
      }
      await dispatch(
        applyLetterhead({
          target,
          design: editor.design,
          typeDescriptions,
          onProgress: setLetterheadProgress,
        }),
      ).finally(() => setLetterheadProgress(null));
      showToast('Letterhead applied to all layouts');
    }
  });

  return {
    editor,
    fields: builtIn.fields,
    isDirty,
    canReset: isDirty || Boolean(template),
    saveTemplate,
    resetTemplate,
    shareLetterhead,
    letterheadProgress,
  };
};
