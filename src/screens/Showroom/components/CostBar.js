import { StyleSheet, View } from 'react-native';
import { Row, Text } from '../../../components/common';
import { colors } from '../../../constants/colors';
import { spacing } from '../../../constants/spacing';
import { useFormat } from '../../../context/FormatContext';
import { getBuyUnit } from '../../../features/catalog/productRules';
import {
  appendUnit,
  describeMargin,
  formatDerivedAmount,
} from '../../../features/catalog/productTexts';

const Figure = ({ label, value }) => (
  <View accessible>
    <Text variant="small" color="brandDark">
      {label}
    </Text>
    <Text variant="bodyStrong" color="brandDark">
      {value}
    </Text>
  </View>
);

const listFigures = (product, pricing, format) => {
  if (pricing.unitCost === '0') {
    return [{ label: 'Purchase price', value: 'Not entered' }];
  }
  return [
    product.bundleItems.length > 0
      ? {
          label: appendUnit('Cost', product.sellUnit),
          value: formatDerivedAmount(pricing.unitCost, format),
        }
      : {
          label: appendUnit('Purchase', getBuyUnit(product)),
          value: format.formatUnitPrice(product.buyPrice),
        },
    {
      label: appendUnit('Margin', product.sellUnit),
      value: describeMargin(pricing, format),
    },
  ];
};

export const CostBar = ({ product, pricing }) => {
  const format = useFormat();
  return (
    <Row fill style={styles.bar}>
      {listFigures(product, pricing, format).map(figure => (
        <Figure key={figure.label} {...figure} />
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingVertical: spacing.sm,
    backgroundColor: colors.accent,
  },
});
