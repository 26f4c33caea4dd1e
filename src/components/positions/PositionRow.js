import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radius, sizes, spacing } from '../../constants/spacing';
import { isGroup } from '../../features/positions/positionKinds';
import { IconButton, Touchable } from '../common';
import { GroupContent, ItemContent, TextContent } from './PositionContent';

// Deeper rows share one indent and are told apart by their outline number.
const MAX_INDENT_DEPTH = 4;

const getBackgroundColor = (position, depth) => {
  if (!isGroup(position)) {
    return colors.card;
  }
  return depth === 0 ? colors.brandTint : colors.brandTintLight;
};

const RowBody = ({
  position,
  number,
  depth,
  net,
  isCollapsed,
  onToggle,
  onEdit,
}) => {
  const style = [
    styles.body,
    {
      paddingLeft: spacing.md + spacing.sm * Math.min(depth, MAX_INDENT_DEPTH),
    },
  ];

  if (isGroup(position)) {
    return (
      <Touchable
        style={style}
        aria-expanded={!isCollapsed}
        onPress={() => onToggle(position.id)}
      >
        <GroupContent
          group={position}
          number={number}
          net={net}
          isCollapsed={isCollapsed}
        />
      </Touchable>
    );
  }
  const content =
    position.kind === 'text' ? (
      <TextContent text={position.text} />
    ) : (
      <ItemContent item={position} number={number} net={net} />
    );
  return onEdit ? (
    <Touchable style={style} onPress={() => onEdit(position)}>
      {content}
    </Touchable>
  ) : (
    <View style={style} accessible>
      {content}
    </View>
  );
};

// Props are compared by value, because a sync replaces positions with equal copies.
export const PositionRow = memo(
  ({ isFirst, isLast, onOpenMenu, ...bodyProps }) => {
    const { position, depth } = bodyProps;
    return (
      <View
        style={[
          styles.row,
          { backgroundColor: getBackgroundColor(position, depth) },
          isFirst && styles.first,
          isLast ? styles.last : styles.divided,
          !onOpenMenu && styles.readOnly,
        ]}
      >
        <RowBody {...bodyProps} />
        {onOpenMenu && (
          <IconButton
            icon="more-vert"
            color="textSecondary"
            label={`Options for ${position.text}`}
            onPress={() => onOpenMenu(position)}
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
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  divided: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  readOnly: { paddingRight: spacing.lg },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
});
