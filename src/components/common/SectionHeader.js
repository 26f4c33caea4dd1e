import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/spacing';
import { Button } from './Button';
import { Text } from './Text';

/** A heading with an optional link or `children` at its end. `subtle` suits the groups of a list. */
export const SectionHeader = ({
  title,
  subtle = false,
  actionLabel,
  onAction,
  style,
  children,
}) => (
  <View style={[styles.header, !subtle && styles.prominent, style]}>
    <Text
      role="heading"
      variant={subtle ? 'captionStrong' : 'section'}
      color={subtle ? 'textSecondary' : 'text'}
      style={styles.title}
    >
      {title}
    </Text>
    {children}
    {Boolean(actionLabel) && (
      <Button
        title={actionLabel}
        variant="text"
        size="small"
        style={styles.action}
        onPress={onAction}
      />
    )}
  </View>
);

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  prominent: { minHeight: 28 },
  title: { flex: 1 },
  action: { margin: -spacing.sm, marginLeft: 0 },
});
