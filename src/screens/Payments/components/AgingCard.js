import { StyleSheet, View } from 'react-native';
import { Card, HeroFigure } from '../../../components/cards';
import { Row, Text } from '../../../components/common';
import { colors } from '../../../constants/colors';
import { radius, spacing } from '../../../constants/spacing';
import { useFormat } from '../../../context/FormatContext';
import { sumDecimals } from '../../../utils/decimal';

const GROUP_COLORS = {
  over60: colors.danger,
  upTo60: colors.warning,
  upTo30: colors.accent,
  current: colors.brandMid,
};

/** The total of the open invoices, split over the `groups` of groupByAge. */
export const AgingCard = ({ groups }) => {
  const { formatMoney } = useFormat();
  const openTotal = sumDecimals(groups.map(({ total }) => total));

  return (
    <Card>
      <HeroFigure
        onBrand={false}
        label="Waiting to be paid"
        value={formatMoney(openTotal)}
      >
        <View style={styles.bar}>
          {groups.map(({ key, total }) => (
            <View
              key={key}
              style={[
                styles.segment,
                {
                  flexGrow: total.div(openTotal).toNumber(),
                  backgroundColor: GROUP_COLORS[key],
                },
              ]}
            />
          ))}
        </View>
        {groups.map(({ key, title, total }) => (
          <Row key={key} gap="sm" accessible>
            <View
              style={[styles.segment, { backgroundColor: GROUP_COLORS[key] }]}
            />
            <Text variant="caption" color="textSecondary" style={styles.title}>
              {title}
            </Text>
            <Text variant="captionStrong">{formatMoney(total)}</Text>
          </Row>
        ))}
      </HeroFigure>
    </Card>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, marginBottom: spacing.xs },
  segment: {
    minWidth: spacing.sm,
    height: spacing.sm,
    borderRadius: radius.pill,
  },
  title: { flex: 1 },
});
