import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/spacing';
import { Button } from './Button';
import { Illustration } from './Illustration';
import { Text } from './Text';

/** Fills its parent. `compact` suits a card or a sheet; `children` follow the action. */
export const EmptyState = ({
  illustration = 'documents',
  title,
  message,
  actionLabel,
  actionIcon,
  actionVariant = 'primary',
  onAction,
  compact = false,
  children,
}) => (
  <View style={[styles.container, compact && styles.compact]}>
    <Illustration name={illustration} width={compact ? 110 : 180} />
    {Boolean(title) && (
      <Text
        role="heading"
        variant={compact ? 'section' : 'barTitle'}
        align="center"
        style={styles.title}
      >
        {title}
      </Text>
    )}
    {Boolean(message) && (
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
    )}
    {Boolean(actionLabel && onAction) && (
      <Button
        title={actionLabel}
        icon={actionIcon}
        variant={actionVariant}
        style={styles.action}
        onPress={() => onAction()}
      />
    )}
    {children}
  </View>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  compact: { flexGrow: 0, paddingVertical: spacing.lg },
  title: { marginTop: spacing.sm },
  message: { maxWidth: 290 },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
});
