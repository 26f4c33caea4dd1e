import { StyleSheet, View } from 'react-native';
import { MAX_ROW_LINE_COUNT } from '../../constants/fonts';
import { spacing } from '../../constants/spacing';
import { useFormat } from '../../context/FormatContext';
import { formatLevel } from '../../features/positions/outline';
import { GROUP_KIND_LABELS } from '../../features/positions/positionKinds';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { joinDetails } from '../../utils/text';
import { Badge, Icon, Text } from '../common';

// Without `net`, a row shows no prices.

export const GroupContent = ({ group, number, depth, net, isCollapsed }) => {
  const { formatMoney } = useFormat();
  return (
    <>
      <View style={styles.chevron}>
        <Icon
          name={isCollapsed ? 'chevron-right' : 'expand-more'}
          size={20}
          color="brand"
        />
      </View>
      <Text variant="bodyStrong" color="brand" style={styles.label}>
        {`${number} ${group.text ?? ''} `}
        <Text variant="caption" color="textSecondary">
          {joinDetails([GROUP_KIND_LABELS[group.kind], formatLevel(depth)])}
        </Text>
      </Text>
      {Boolean(net) && <Text variant="bodyStrong">{formatMoney(net)}</Text>}
    </>
  );
};

export const ItemContent = ({ item, number, depth, net }) => {
  const { formatMoney, formatPercent, formatQuantity, formatUnitPrice } =
    useFormat();
  const isTextLarge = useIsTextLarge();
  const { qty = '0', unit, unitPrice = '0', discountPct, isOptional } = item;
  const quantity = formatQuantity(qty, unit);
  const priceDetails = net
    ? [
        `${quantity} × ${formatUnitPrice(unitPrice)}`,
        Number(discountPct) > 0 && `−${formatPercent(discountPct)}`,
      ]
    : [item.productNumber];
  return (
    <View style={isTextLarge ? styles.itemColumn : styles.itemRow}>
      <View style={!isTextLarge && styles.label}>
        <Text variant="bodyMedium" numberOfLines={MAX_ROW_LINE_COUNT}>
          {item.text}
        </Text>
        <Text variant="caption" color="textSecondary">
          {joinDetails([number, formatLevel(depth), ...priceDetails])}
        </Text>
      </View>
      <View style={styles.amount}>
        <Text color={isOptional ? 'textSecondary' : 'text'}>
          {net ? formatMoney(net) : quantity}
        </Text>
        {isOptional && <Badge label="Optional" tone="neutral" />}
      </View>
    </View>
  );
};

export const TextContent = ({ text }) => (
  <Text
    color="textSecondary"
    numberOfLines={MAX_ROW_LINE_COUNT}
    style={styles.label}
  >
    {text}
  </Text>
);

const styles = StyleSheet.create({
  chevron: { marginHorizontal: -spacing.xs },
  itemRow: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  itemColumn: { flex: 1 },
  label: { flex: 1 },
  amount: { alignItems: 'flex-end' },
});
