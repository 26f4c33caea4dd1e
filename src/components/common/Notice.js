import { StyleSheet, View } from 'react-native';
import { tones } from '../../constants/colors';
import { radius, sizes, spacing } from '../../constants/spacing';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONE_ICONS = {
  success: 'check-circle',
  warning: 'warning',
  danger: 'error',
};

/** A tinted message inside the content. */
export const Notice = ({
  tone = 'info',
  icon = TONE_ICONS[tone] ?? 'info',
  title,
  message,
  actionLabel,
  onAction,
  style,
  children,
}) => {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: background }, style]}>
      <View style={styles.content}>
        <Icon name={icon} size={20} color={foreground} />
        <View style={styles.body}>
          <View
            accessible
            role={tone === 'danger' ? 'alert' : 'status'}
            aria-live="polite"
          >
            {Boolean(title) && (
              <Text variant="captionStrong" color={foreground}>
                {title}
              </Text>
            )}
            {Boolean(message) && (
              <Text variant={title ? 'caption' : 'label'} color={foreground}>
                {message}
              </Text>
            )}
          </View>
          {children}
        </View>
      </View>
      {Boolean(actionLabel) && (
        <Touchable label={actionLabel} style={styles.action} onPress={onAction}>
          <Text
            variant="captionStrong"
            color={foreground}
            align="right"
            style={styles.actionText}
          >
            {actionLabel}
          </Text>
        </Touchable>
      )}
    </View>
  );
};

/** A Notice that spans the screen, under the top bar. */
export const Banner = ({ tone = 'warning', ...props }) => (
  <Notice tone={tone} style={styles.banner} {...props} />
);

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.field,
  },
  banner: { paddingHorizontal: spacing.lg, borderRadius: 0 },
  content: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingVertical: 10,
  },
  body: { flex: 1, gap: spacing.xs, paddingTop: 1 },
  action: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    maxWidth: '35%',
    minHeight: sizes.touchTarget,
  },
  actionText: { textDecorationLine: 'underline' },
});
