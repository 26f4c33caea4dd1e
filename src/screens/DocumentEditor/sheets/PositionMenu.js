import { ActionMenu } from '../../../components/modals';
import {
  buildGroup,
  buildTextLine,
} from '../../../features/positions/positionBuilders';
import { isGroup } from '../../../features/positions/positionKinds';

const listGroupActions = (editor, { id: parentId, kind }) => [
  {
    icon: 'add',
    label: 'Add line here',
    onPress: () => editor.openSheet('lineSource', { parentId }),
  },
  {
    icon: 'create-new-folder',
    label: 'Add group here',
    onPress: () =>
      editor.editPosition(
        buildGroup({ parentId, kind: kind === 'trade' ? 'lot' : 'title' }),
      ),
  },
  {
    icon: 'notes',
    label: 'Add text here',
    onPress: () => editor.editPosition(buildTextLine({ parentId })),
  },
];

export const PositionMenu = ({ editor, position, onClose }) => (
  <ActionMenu
    visible
    title={position.kind === 'text' ? 'Text' : position.text}
    onClose={onClose}
    actions={[
      ...(isGroup(position) ? listGroupActions(editor, position) : []),
      {
        icon: 'edit',
        label: 'Edit',
        onPress: () => editor.editPosition(position),
      },
      {
        icon: 'delete',
        label: isGroup(position) ? 'Delete group and its lines' : 'Delete line',
        destructive: true,
        onPress: () => editor.deletePosition(position),
      },
    ]}
  />
);
