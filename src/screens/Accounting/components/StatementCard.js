import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/cards';
import { Icon, Text, Touchable } from '../../../components/common';
import { colors } from '../../../constants/colors';
import { sizes, spacing } from '../../../constants/spacing';
import { useFormat } from '../../../context/FormatContext';

/** A figure of a report, which opens the entries behind it. */
export const StatementRow = ({
  label,
  caption,
  amount,
  strong = false,
  onPress,
}) => {
  const text = useFormat().formatMoney(amount);
  const variant = strong ? 'bodyStrong' : 'body';
  return (
    <Touchable
      label={`${label}: ${text}`}
      accessibilityHint={caption}
      style={styles.row}
      pressedStyle={styles.pressed}
      onPress={onPress}
    >
      <View style={styles.labels}>
        <Text variant={variant}>{label}</Text>
        {Boolean(caption) && (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        )}
      </View>
      <Text variant={variant}>{text}</Text>
      <Icon name="chevron-right" size={20} color="textSecondary" />
    </Touchable>
  );
};

/** `rows` are account amounts of a report. Each opens its ledger for `period`. */
export const AccountRows = ({ rows, period }) => {
  const navigation = useNavigation();
  return rows.map(({ accountId, name, amount }) => (
    <StatementRow
      key={accountId}
      label={name}
      amount={amount}
      onPress={() => navigation.push('AccountLedger', { accountId, period })}
    />
  ));
};

/** A section of a report, headed by its `total`. */
export const StatementCard = ({ title, total, onPress, children }) => (
  <Card padded={false} style={styles.card}>
    <StatementRow strong label={title} amount={total} onPress={onPress} />
    {children}
  </Card>
);

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  labels: { flex: 1, marginRight: spacing.md },
  pressed: { backgroundColor: colors.brandTint },
});
