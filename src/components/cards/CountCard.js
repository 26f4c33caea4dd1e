import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/spacing';
import { IconTile, Skeleton, Text } from '../common';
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
    {loading ? (
      <Skeleton width="45%" height={20} style={styles.skeleton} />
    ) : (
      <Text
        variant="title"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.value}
      >
        {value}
      </Text>
    )}
    <Text variant="caption" color="textSecondary">
      {label}
    </Text>
  </Card>
);

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: spacing.md },
  skeleton: { marginTop: spacing.md, marginBottom: spacing.xs },
  value: { marginTop: spacing.sm },
});
