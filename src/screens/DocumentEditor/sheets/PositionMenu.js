import { QuickActions } from '../../../components/cards';
import { Button, Row, SectionHeader } from '../../../components/common';
import { Sheet } from '../../../components/modals';
import { isFreeTextItem } from '../../../features/positions/freeTextItems';
import { findStepDestination } from '../../../features/positions/placement';
import { buildGroup } from '../../../features/positions/positionBuilders';
import { isGroup } from '../../../features/positions/positionKinds';
import { SourceChips } from '../components/SourceChips';
import { useGroupOptions } from '../useGroupOptions';

const GroupSources = ({ editor, group: { id: parentId, kind }, onClose }) => (
  <>
    <SectionHeader subtle title="Add to this group" />
    <Row gap="sm" fill>
      <Button
        variant="outline"
        icon="add"
        title="Line"
        label="Add line here"
        onPress={() => editor.openSheet('lineSource', { parentId })}
      />
      <Button
        variant="outline"
        icon="create-new-folder"
        title="Group"
        label="Add group here"
        onPress={() =>
          editor.editPosition(
            buildGroup({ parentId, kind: kind === 'trade' ? 'lot' : 'title' }),
          )
        }
      />
    </Row>
    <SourceChips editor={editor} parentId={parentId} onSelect={onClose} />
  </>
);

const buildStepAction = (editor, position, placement) => {
  const destination = findStepDestination(
    editor.positions,
    position,
    placement,
  );
  return {
    disabled: !destination,
    onPress: () => editor.movePosition(position.id, destination),
  };
};

export const PositionMenu = ({ editor, position, onClose }) => {
  const groupOptions = useGroupOptions(editor.rows, position.id);
  const actions = [
    {
      icon: 'edit',
      label: 'Edit',
      onPress: () => editor.editPosition(position),
    },
    {
      icon: 'arrow-upward',
      label: 'Move up',
      ...buildStepAction(editor, position, 'before'),
    },
    {
      icon: 'arrow-downward',
      label: 'Move down',
      ...buildStepAction(editor, position, 'after'),
    },
    {
      icon: 'drive-file-move',
      label: 'Move to…',
      disabled: groupOptions.length === 0,
      onPress: () => editor.openSheet('move', { position }),
    },
    {
      icon: 'library-add',
      label: 'Duplicate',
      onPress: () => editor.duplicatePosition(position),
    },
    {
      icon: 'content-copy',
      label: 'Copy',
      onPress: () => editor.copyPosition(position),
    },
    {
      icon: 'content-paste',
      label: 'Paste below',
      disabled: !editor.clipboard,
      onPress: () =>
        editor.pastePositions({ anchorId: position.id, placement: 'after' }),
    },
    {
      icon: 'delete',
      label: isGroup(position) ? 'Delete group' : 'Delete line',
      tone: 'danger',
      onPress: () => editor.deletePosition(position),
    },
  ];

  return (
    <Sheet
      title={position.kind === 'text' ? 'Text' : position.text}
      onClose={onClose}
    >
      <QuickActions
        outlined
        actions={actions.map(action => ({
          ...action,
          onPress: () => {
            onClose();
            action.onPress();
          },
        }))}
      />
      {isFreeTextItem(position) && editor.behavior.priceSide === 'sell' && (
        <Button
          variant="outline"
          icon="inventory-2"
          title="Save to catalog"
          onPress={() => editor.openSheet('saveToCatalog', { position })}
        />
      )}
      {isGroup(position) && (
        <GroupSources editor={editor} group={position} onClose={onClose} />
      )}
    </Sheet>
  );
};
