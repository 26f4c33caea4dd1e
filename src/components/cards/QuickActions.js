import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../constants/spacing';
import { IconTile, Text, Touchable } from '../common';
import { Card } from './Card';

const MAX_COLUMN_COUNT = 4;

/** A card of round buttons in rows of equal length. Falsy `actions` are skipped. */
export const QuickActions = ({ actions, outlined }) => {
  const visibleActions = actions.filter(Boolean);
  const rowCount = Math.ceil(visibleActions.length / MAX_COLUMN_COUNT);
  const columnCount = Math.ceil(visibleActions.length / rowCount);

  return (
    <Card padded={false} outlined={outlined} style={styles.card}>
      {visibleActions.map(({ icon, label, tone, disabled, onPress }) => (
        <Touchable
          key={label}
          label={label}
          disabled={disabled}
          style={[
            styles.action,
            { width: `${Math.floor(100 / columnCount)}%` },
          ]}
          onPress={onPress}
        >
          <IconTile round icon={icon} tone={tone} size={sizes.control} />
          <Text variant="small" align="center" maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.xs,
    paddingVertical: 6,
  },
  action: { alignItems: 'center', gap: 6, paddingVertical: spacing.sm },
});
