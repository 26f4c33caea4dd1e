import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/spacing';
import { IconTile, Text } from '../common';
import { Card } from './Card';

export const CountCard = ({
  icon,
  tone,
  value,
  label,
  loading = false,
  onPress,
}) => (
  <Card
    label={`${label}: ${loading ? 'loading' : value}`}
    style={styles.card}
    onPress={onPress}
  >
    <IconTile icon={icon} tone={tone} size={32} />
    <Text
      variant="title"
      numberOfLines={1}
      adjustsFontSizeToFit
      style={styles.value}
    >
      {loading ? '–' : value}
    </Text>
    <Text variant="caption" color="textSecondary">
      {label}
    </Text>
  </Card>
);

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: spacing.md },
  value: { marginTop: spacing.sm },
});
