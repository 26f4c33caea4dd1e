import { Chip, ChipRow } from '../../../components/common';
import { buildEndDestination } from '../../../features/positions/placement';
import { buildTextLine } from '../../../features/positions/positionBuilders';

const listSources = (editor, parentId) => {
  const { behavior, canPaste, openSheet, editPosition, pastePositions } =
    editor;
  return [
    canPaste && {
      icon: 'content-paste',
      label: 'Paste',
      onPress: () => pastePositions(buildEndDestination(parentId)),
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
    behavior.priceSide !== 'buy' && {
      icon: 'bookmark-border',
      label: 'Sample',
      onPress: () => openSheet('sample', { parentId }),
    },
  ].filter(Boolean);
};

/** The sources of rows besides the catalog. They add to the end of the group `parentId`. */
export const SourceChips = ({ editor, parentId, onSelect }) => (
  <ChipRow wrap>
    {listSources(editor, parentId).map(({ onPress, ...source }) => (
      <Chip
        key={source.label}
        {...source}
        onPress={() => {
          onSelect?.();
          onPress();
        }}
      />
    ))}
  </ChipRow>
);
