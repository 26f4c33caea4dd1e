import { ActionMenu, PickerSheet } from '../../../components/modals';
import { useToast } from '../../../context/ToastContext';
import {
  describeLocation,
  getBlockTitle,
  joinSlotNames,
  listSlotNames,
} from '../../../features/templates/blockDescriptions';
import { listDestinations } from '../../../features/templates/blockOutline';
import {
  getSectionKey,
  getSlotBlocks,
  offsetLocation,
} from '../../../features/templates/blockTree';
import {
  BLOCK_TYPES,
  buildBlock,
  hasSettings,
  listAddableTypes,
} from '../../../features/templates/blockTypes';
import { filterSectionFields } from '../../../features/templates/templateFields';
import { BlockSheet } from '../settings/BlockSheet';

const BlockTypeMenu = ({
  sheet: { location },
  editor,
  docType,
  onOpenSheet,
  onClose,
}) => {
  const previous = getSlotBlocks(editor.design, location)[location.index - 1];

  const chooseType = type => {
    const block = buildBlock(type, docType);
    if (hasSettings(block)) {
      onOpenSheet({ name: 'newBlock', block, location });
    } else {
      editor.addBlock(block, location);
    }
  };

  return (
    <ActionMenu
      title="Add block"
      subtitle={
        describeLocation(editor.design, location) +
        (previous ? `, after “${getBlockTitle(previous)}”` : '')
      }
      actions={listAddableTypes(
        docType,
        getSectionKey(editor.design, location),
      ).map(type => {
        const { icon, label, description } = BLOCK_TYPES[type];
        return {
          icon,
          label,
          subtitle: description,
          onPress: () => chooseType(type),
        };
      })}
      onClose={onClose}
    />
  );
};

const NewBlockSheet = ({
  sheet: { block, location },
  editor,
  fields,
  preview,
  onClose,
}) => (
  <BlockSheet
    block={block}
    fields={filterSectionFields(fields, getSectionKey(editor.design, location))}
    preview={preview}
    submitLabel="Add"
    onSubmit={newBlock => editor.addBlock(newBlock, location)}
    onClose={onClose}
  />
);

const SettingsSheet = ({
  editor: { design, selection, updateBlock },
  fields,
  preview,
  onClose,
}) => (
  <BlockSheet
    block={selection.block}
    fields={filterSectionFields(
      fields,
      getSectionKey(design, selection.location),
    )}
    preview={preview}
    submitLabel="Done"
    onSubmit={updateBlock}
    onClose={onClose}
  />
);

const BlockMenu = ({ editor, onOpenSheet, onClose }) => {
  const { showToast } = useToast();
  const { block, location } = editor.selection;
  const lastIndex = getSlotBlocks(editor.design, location).length - 1;
  const moveBy = offset =>
    editor.relocateBlock(block.id, offsetLocation(location, offset));

  const deleteBlock = () => {
    editor.deleteBlock(block.id);
    showToast('Block deleted. Undo is at the top.');
  };

  return (
    <ActionMenu
      title={getBlockTitle(block)}
      subtitle={describeLocation(editor.design, location)}
      actions={[
        {
          icon: 'arrow-upward',
          label: 'Move up',
          disabled: location.index === 0,
          onPress: () => moveBy(-1),
        },
        {
          icon: 'arrow-downward',
          label: 'Move down',
          disabled: location.index === lastIndex,
          onPress: () => moveBy(1),
        },
        {
          icon: 'drive-file-move',
          label: 'Move to…',
          subtitle: 'The header, the footer, a box or a condition',
          onPress: () => onOpenSheet({ name: 'destinations' }),
        },
        {
          icon: 'content-copy',
          label: 'Duplicate',
          onPress: () => editor.duplicateBlock(editor.selection),
        },
        {
          icon: 'delete',
          label: 'Delete',
          destructive: true,
          onPress: deleteBlock,
        },
      ]}
      onClose={onClose}
    />
  );
};

const DestinationSheet = ({ editor, onClose }) => {
  const blockId = editor.selection.block.id;
  const options = listDestinations(editor.design, blockId).map(row => {
    const names = listSlotNames(editor.design, row.location);
    return {
      value: row.key,
      label: names[row.depth],
      subtitle: joinSlotNames(names.slice(0, row.depth)),
      icon: row.depth === 0 ? 'article' : 'subdirectory-arrow-right',
      location: row.endLocation,
    };
  });

  return (
    <PickerSheet
      title="Move to"
      options={options}
      onChange={(_key, { location }) => editor.relocateBlock(blockId, location)}
      onClose={onClose}
    />
  );
};

const INSERTION_SHEETS = { blockTypes: BlockTypeMenu, newBlock: NewBlockSheet };
const SELECTION_SHEETS = {
  settings: SettingsSheet,
  menu: BlockMenu,
  destinations: DestinationSheet,
};

/** Shows the sheet `sheet.name`, either for `sheet.location` or for the editor's selection. */
export const DesignerSheet = props => {
  const { sheet, editor } = props;
  const Component =
    INSERTION_SHEETS[sheet.name] ??
    (editor.selection && SELECTION_SHEETS[sheet.name]);
  return Component ? <Component {...props} /> : null;
};
