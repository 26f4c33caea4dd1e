import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radius, sizes, spacing } from '../../constants/spacing';
import { MAX_DISPLAY_DEPTH } from '../../features/positions/outline';
import { isGroup } from '../../features/positions/positionKinds';
import { IconButton, Row, Touchable } from '../common';
import { DragHandle } from '../reorder/DragHandle';
import { DropIndicator } from '../reorder/DropIndicator';
import { MarginText } from './MarginText';
import { GroupContent, ItemContent, TextContent } from './PositionContent';

const getIndent = depth =>
  spacing.md + spacing.sm * Math.min(depth, MAX_DISPLAY_DEPTH);

const getBackgroundColor = (position, depth) => {
  if (!isGroup(position)) {
    return colors.card;
  }
  return depth === 0 ? colors.brandTint : colors.brandTintLight;
};

const RowContent = ({ position, ...props }) => {
  if (isGroup(position)) {
    return <GroupContent group={position} {...props} />;
  }
  return position.kind === 'text' ? (
    <TextContent text={position.text} />
  ) : (
    <ItemContent item={position} {...props} />
  );
};

const RowBody = ({ cost, onToggle, onEdit, onOpenMenu, ...contentProps }) => {
  const { position, depth, net, isCollapsed } = contentProps;
  const style = [styles.body, { paddingLeft: getIndent(depth) }];
  const content = (
    <>
      <Row gap="sm">
        <RowContent {...contentProps} />
      </Row>
      {Boolean(cost) && position.kind !== 'text' && (
        <MarginText net={net} cost={cost} />
      )}
    </>
  );

  if (!isGroup(position) && !onEdit) {
    return (
      <View style={style} accessible>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      style={style}
      aria-expanded={isGroup(position) ? !isCollapsed : undefined}
      onPress={() =>
        isGroup(position) ? onToggle(position.id) : onEdit(position)
      }
      onLongPress={onOpenMenu && (() => onOpenMenu(position))}
    >
      {content}
    </Touchable>
  );
};

// Props are compared by value, because a sync replaces positions with equal copies.
export const PositionRow = memo(
  ({
    isFirst,
    isLast,
    isDragged,
    dropIndicator,
    dragHandlers,
    onCopy,
    ...bodyProps
  }) => {
    const { position, depth, onOpenMenu } = bodyProps;
    return (
      <View
        style={[
          styles.row,
          { backgroundColor: getBackgroundColor(position, depth) },
          isFirst && styles.first,
          isLast ? styles.last : styles.divided,
          isGroup(position) && styles.group,
          isDragged && styles.dragged,
          !onOpenMenu && !onCopy && styles.withoutButton,
        ]}
      >
        <RowBody {...bodyProps} />
        {onOpenMenu && (
          <DragHandle
            rowId={position.id}
            label={`Options for ${position.text}`}
            accessibilityHint="Move, copy or delete this row"
            dragHandlers={dragHandlers}
            onPress={() => onOpenMenu(position)}
          />
        )}
        {onCopy && (
          <IconButton
            icon="content-copy"
            size={18}
            color="textSecondary"
            label={`Copy ${position.text}`}
            onPress={() => onCopy(position)}
          />
        )}
        {dropIndicator && (
          <DropIndicator
            edge={dropIndicator.edge}
            indent={getIndent(dropIndicator.depth)}
          />
        )}
      </View>
    );
  },
  isEqual,
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', overflow: 'hidden' },
  first: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    // Android draws a rounded, clipping view empty once its border width is unset.
    borderBottomWidth: 0,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  divided: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  group: { borderBottomColor: colors.card },
  dragged: { opacity: 0.4 },
  withoutButton: { paddingRight: spacing.lg },
  body: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
});
