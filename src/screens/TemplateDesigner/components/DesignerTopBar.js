import {
  Button,
  IconButton,
  ProgressBar,
  TopBar,
} from '../../../components/common';
import { ActionMenu, PickerSheet } from '../../../components/modals';
import {
  PAGE_SIZE_OPTIONS,
  getPageSizeLabel,
} from '../../../features/templates/templateTypes';
import { useDisclosure } from '../../../hooks/useDisclosure';

export const DesignerTopBar = ({ title, subtitle, target, editing }) => {
  const { editor, letterheadProgress } = editing;
  const { design } = editor;
  const isApplyingLetterhead = letterheadProgress !== null;
  const menu = useDisclosure();
  const pageSizePicker = useDisclosure();

  return (
    <>
      <TopBar
        title={title}
        subtitle={isApplyingLetterhead ? 'Applying letterhead…' : subtitle}
        actions={
          <>
            <IconButton
              icon="undo"
              label="Undo last change"
              disabled={!editor.canUndo}
              onPress={editor.undo}
            />
            <Button
              variant="accentText"
              size="small"
              title="Save"
              disabled={!editing.isDirty}
              onPress={editing.saveTemplate}
            />
            <IconButton
              icon="more-vert"
              label="More actions"
              onPress={menu.open}
            />
          </>
        }
      >
        {isApplyingLetterhead && (
          <ProgressBar
            onBrand
            label="Applying the letterhead"
            progress={letterheadProgress}
          />
        )}
      </TopBar>
      <ActionMenu
        visible={menu.visible}
        title={title}
        onClose={menu.close}
        actions={[
          editor.canRedo && {
            icon: 'redo',
            label: 'Redo',
            onPress: editor.redo,
          },
          {
            icon: 'aspect-ratio',
            label: 'Paper size',
            subtitle: getPageSizeLabel(design.pageSize),
            onPress: pageSizePicker.open,
          },
          {
            icon: 'library-add-check',
            label: 'Use this letterhead everywhere',
            subtitle: 'Copies header, footer and paper size to all layouts',
            onPress: editing.shareLetterhead,
          },
          !target.templateId && {
            icon: 'restart-alt',
            label: 'Reset layout',
            destructive: true,
            disabled: !editing.canReset,
            onPress: editing.resetTemplate,
          },
        ]}
      />
      <PickerSheet
        visible={pageSizePicker.visible}
        title="Paper size"
        options={PAGE_SIZE_OPTIONS}
        value={design.pageSize}
        onChange={pageSize => editor.setDesign({ ...design, pageSize })}
        onClose={pageSizePicker.close}
      />
    </>
  );
};
