import { Chip, ChipRow } from '../../../components/common';
import { buildEndDestination } from '../../../features/positions/placement';
import { buildTextLine } from '../../../features/positions/positionBuilders';
import { isGroup } from '../../../features/positions/positionKinds';

const listSources = (editor, { parentId, treeParentId }) => {
  const { behavior, clipboard, openSheet, editPosition, pastePositions } =
    editor;
  return [
    clipboard && {
      icon: 'content-paste',
      label: 'Paste',
      onPress: () =>
        pastePositions(
          buildEndDestination(
            clipboard.positions.some(isGroup) ? treeParentId : parentId,
          ),
        ),
    },
    {
      icon: 'notes',
      label: 'Text',
      onPress: () => editPosition(buildTextLine({ parentId })),
    },
    {
      icon: 'square-foot',
      label: 'Measurement',
      onPress: () => openSheet('measurement', { parentId }),
    },
    behavior.hasTimeEntries && {
      icon: 'schedule',
      label: 'Time',
      onPress: () => openSheet('time', { parentId }),
    },
    !editor.hasPurchaseLines && {
      icon: 'bookmark-border',
      label: 'Sample',
      onPress: () => openSheet('sample', { parentId: treeParentId }),
    },
  ].filter(Boolean);
};

/** The sources of rows besides the catalog. Lines go to the group `parentId`, whole groups to `treeParentId`. */
export const SourceChips = ({
  editor,
  parentId,
  treeParentId = parentId,
  onSelect,
}) => (
  <ChipRow wrap>
    {listSources(editor, { parentId, treeParentId }).map(
      ({ onPress, ...source }) => (
        <Chip
          key={source.label}
          {...source}
          onPress={() => {
            onSelect?.();
            onPress();
          }}
        />
      ),
    )}
  </ChipRow>
);
