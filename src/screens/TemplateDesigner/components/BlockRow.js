import { StyleSheet, View } from 'react-native';
import {
  Badge,
  IconButton,
  IconTile,
  Text,
  Touchable,
} from '../../../components/common';
import { DragHandle } from '../../../components/reorder/DragHandle';
import { colors } from '../../../constants/colors';
import { spacing } from '../../../constants/spacing';
import { useFormat } from '../../../context/FormatContext';
import {
  getBlockBadge,
  getBlockTitle,
  summarizeBlock,
} from '../../../features/templates/blockDescriptions';
import { isContainer } from '../../../features/templates/blockOutline';
import {
  BLOCK_TYPES,
  hasSettings,
} from '../../../features/templates/blockTypes';

const MAX_INDENTED_DEPTH = 5;

export const getIndent = depth =>
  spacing.md + Math.min(depth, MAX_INDENTED_DEPTH) * spacing.md;

/** One vertical rule for each level of nesting. */
export const DepthGuides = ({ depth }) =>
  Array.from({ length: Math.min(depth, MAX_INDENTED_DEPTH) }, (_, level) => (
    <View key={level} style={[styles.guide, { left: getIndent(level) }]} />
  ));

export const SlotRow = ({ row, onAdd }) => (
  <View
    style={[styles.row, styles.slot, { paddingLeft: getIndent(row.depth) }]}
  >
    <Text
      role="heading"
      variant="captionStrong"
      color={row.depth === 0 ? 'text' : 'textSecondary'}
      style={styles.texts}
    >
      {row.endLocation.index === 0 ? `${row.label}: nothing yet` : row.label}
    </Text>
    <IconButton
      icon="add"
      label={`${row.label}: add a block`}
      color="brand"
      size={22}
      onPress={onAdd}
    />
  </View>
);

/** The first tap selects the block, and the second opens its settings. */
export const BlockRow = ({
  row,
  editor,
  fields,
  preview,
  isDragged,
  dragHandlers,
  onOpenSheet,
}) => {
  const { block, depth, isExpanded } = row;
  const format = useFormat();
  const isSelected = editor.selection?.block.id === block.id;
  const title = getBlockTitle(block);
  const summary = summarizeBlock(block, fields, format);
  const badge = preview && getBlockBadge(block, preview);

  const openSheet = name => {
    editor.selectBlock(block.id);
    onOpenSheet({ name });
  };

  return (
    <View
      style={[
        styles.row,
        isSelected && styles.selected,
        isDragged && styles.dragged,
      ]}
    >
      <Touchable
        label={[title, summary, badge?.label].filter(Boolean).join(', ')}
        aria-selected={isSelected}
        style={[styles.content, { paddingLeft: getIndent(depth) }]}
        onPress={() =>
          isSelected
            ? openSheet(hasSettings(block) ? 'settings' : 'menu')
            : editor.selectBlock(block.id)
        }
      >
        <IconTile icon={BLOCK_TYPES[block.type].icon} size={34} />
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <Text variant="bodyStrong" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            {badge && <Badge {...badge} />}
          </View>
          <Text variant="caption" color="textSecondary" numberOfLines={3}>
            {summary}
          </Text>
        </View>
      </Touchable>
      {isContainer(block) && (
        <IconButton
          icon={isExpanded ? 'expand-less' : 'expand-more'}
          label={`${isExpanded ? 'Collapse' : 'Expand'} ${title}`}
          color="textSecondary"
          onPress={() => editor.toggleBlock(block.id)}
        />
      )}
      <DragHandle
        rowId={block.id}
        dragHandlers={dragHandlers}
        label={`Actions for ${title}`}
        onPress={() => openSheet('menu')}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  guide: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 2,
    backgroundColor: colors.onBrandMuted,
    pointerEvents: 'none',
  },
  slot: { backgroundColor: colors.background },
  selected: { backgroundColor: colors.brandTint },
  dragged: { opacity: 0.4 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flexShrink: 1 },
});
