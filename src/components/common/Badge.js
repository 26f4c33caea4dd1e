import { StyleSheet, View } from 'react-native';
import { tones } from '../../constants/colors';
import { radius, spacing } from '../../constants/spacing';
import { Text } from './Text';

export const Badge = ({ label, tone = 'neutral', style }) => (
  <View
    style={[styles.badge, { backgroundColor: tones[tone].background }, style]}
  >
    <Text variant="badge" color={tones[tone].foreground} align="center">
      {label}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.field,
  },
});
