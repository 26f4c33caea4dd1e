import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { MAX_ROW_LINE_COUNT } from '../../constants/fonts';
import { sizes, spacing } from '../../constants/spacing';
import { Badge, Icon, IconTile, Text, Touchable } from '../common';

// A longer text takes the whole width, and the amount and badge wrap below it.
const MAX_INLINE_TITLE_LENGTH = 40;
const MAX_INLINE_SUBTITLE_LENGTH = 60;

const SYNC_MARKS = {
  pending: { icon: 'cloud-upload', color: 'warning', label: 'Not sent yet' },
  rejected: { icon: 'error', color: 'danger', label: 'Couldn’t be sent' },
};

const SyncMark = ({ icon, color, label }) => (
  <View accessible role="img" aria-label={label}>
    <Icon name={icon} size={16} color={color} />
  </View>
);

/** `trailing` lies outside the pressable area, so it may hold controls; `accessory` lies inside it. */
export const ListRow = ({
  icon,
  tone,
  thumbnail,
  title,
  titleColor,
  subtitle,
  amount,
  amountColor,
  badge,
  chevron = false,
  dense = false,
  syncState,
  accessory,
  trailing,
  label,
  onPress,
  style,
  ...touchableProps
}) => {
  const syncMark = SYNC_MARKS[syncState];
  const hasLongText =
    title?.length > MAX_INLINE_TITLE_LENGTH ||
    subtitle?.length > MAX_INLINE_SUBTITLE_LENGTH;
  const contentStyle = [
    styles.content,
    dense && styles.dense,
    Boolean(trailing) && styles.contentBeforeTrailing,
  ];

  const content = (
    <>
      {thumbnail || (Boolean(icon) && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.body}>
        <View style={[styles.texts, hasLongText && styles.wideTexts]}>
          <View style={styles.titleRow}>
            <Text
              variant="bodyStrong"
              color={titleColor}
              numberOfLines={MAX_ROW_LINE_COUNT}
              style={styles.title}
            >
              {title}
            </Text>
            {syncMark && <SyncMark {...syncMark} />}
          </View>
          {Boolean(subtitle) && (
            <Text
              variant="caption"
              color="textSecondary"
              numberOfLines={MAX_ROW_LINE_COUNT}
            >
              {subtitle}
            </Text>
          )}
        </View>
        {Boolean(amount || badge) && (
          <View style={[styles.values, hasLongText && styles.wideValues]}>
            {Boolean(amount) && (
              <Text variant="bodyStrong" color={amountColor} align="right">
                {amount}
              </Text>
            )}
            {Boolean(badge) && <Badge label={badge.label} tone={badge.tone} />}
          </View>
        )}
      </View>
      {accessory}
      {chevron && (
        <Icon
          name="chevron-right"
          color="textSecondary"
          style={styles.chevron}
        />
      )}
    </>
  );

  return (
    <View style={[styles.row, style]}>
      {onPress ? (
        <Touchable
          label={
            label ??
            [title, subtitle, amount, badge?.label, syncMark?.label]
              .filter(Boolean)
              .join(', ')
          }
          style={contentStyle}
          pressedStyle={styles.pressed}
          onPress={onPress}
          {...touchableProps}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {Boolean(trailing) && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  dense: { paddingVertical: spacing.sm },
  contentBeforeTrailing: { paddingRight: spacing.xs },
  pressed: { backgroundColor: colors.brandTint },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  wideTexts: { flexBasis: '100%' },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
  values: { alignItems: 'flex-end', maxWidth: '100%', gap: 1 },
  wideValues: {
    flexDirection: 'row-reverse',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    width: '100%',
    marginTop: spacing.xs,
  },
  chevron: { marginHorizontal: -spacing.xs },
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.sm,
  },
});
