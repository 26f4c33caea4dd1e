import { PickerSheet } from '../../../components/modals';
import { buildEndDestination } from '../../../features/positions/placement';
import { useGroupOptions } from '../useGroupOptions';

export const MoveSheet = ({ editor, position, onClose }) => (
  <PickerSheet
    title="Move to…"
    subtitle={position.text}
    options={useGroupOptions(editor.rows, position.id)}
    value={position.parentId}
    clearLabel="Top level"
    empty={null}
    onChange={parentId =>
      editor.movePosition(position.id, buildEndDestination(parentId))
    }
    onClose={onClose}
  />
);
