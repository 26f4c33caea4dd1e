import { StyleSheet, View } from 'react-native';
import { Row, Stack, Text } from '../../../components/common';
import { colors } from '../../../constants/colors';
import { radius, spacing } from '../../../constants/spacing';
import { useFormat } from '../../../context/FormatContext';
import { calculateUnitPricing } from '../../../features/catalog/pricing';
import {
  appendUnit,
  describeDiscountTiers,
  describeMargin,
  describeSalesQuantity,
} from '../../../features/catalog/productTexts';
import { usePricingContext } from '../../../features/catalog/usePricingContext';
import { useCompany } from '../../../features/company/companyHooks';
import { joinDetails } from '../../../utils/text';

const PropertyRow = ({ label, value }) =>
  Boolean(value) && (
    <Row accessible align="flex-start" style={styles.property}>
      <Text variant="caption" color="onBrandMuted" style={styles.label}>
        {label}
      </Text>
      <Text variant="label" color="onBrand" align="right" style={styles.value}>
        {value}
      </Text>
    </Row>
  );

const CostRows = ({ product, pricing }) => {
  const format = useFormat();
  if (pricing.unitCost === '0') {
    return <PropertyRow label="Purchase price" value="Not entered" />;
  }
  return (
    <>
      {product.bundleItems.length === 0 && (
        <PropertyRow
          label="Purchase price"
          value={appendUnit(
            format.formatUnitPrice(product.buyPrice),
            product.buyUnit,
          )}
        />
      )}
      {(product.bundleItems.length > 0 || product.unitFactor !== '1') && (
        <PropertyRow
          label="Your cost"
          value={appendUnit(
            format.formatUnitPrice(pricing.unitCost),
            product.sellUnit,
          )}
        />
      )}
      <PropertyRow label="Margin" value={describeMargin(pricing, format)} />
    </>
  );
};

export const ProductDetails = ({ product, caption, isCustomerView }) => {
  const format = useFormat();
  const { taxTreatment, defaultVat } = useCompany();
  const pricing = calculateUnitPricing(product, usePricingContext());
  const hasVat =
    taxTreatment !== 'exempt' && Number(product.vatRate ?? defaultVat[0]) > 0;
  const priceTerms = [
    product.sellUnit && `per ${product.sellUnit}`,
    hasVat && 'plus VAT',
  ];

  return (
    <Stack gap="sm">
      <Text variant="label" color="onBrandMuted">
        {caption}
      </Text>
      <Text role="heading" variant="title" color="onBrand">
        {product.name}
      </Text>
      {Boolean(product.description) && (
        <Text color="onBrandMuted">{product.description}</Text>
      )}
      <Row wrap gap={0} align="baseline">
        <Text variant="figure" color="accent" style={styles.price}>
          {format.formatUnitPrice(pricing.unitPrice)}
        </Text>
        <Text color="onBrandMuted">
          {priceTerms.filter(Boolean).join(', ')}
        </Text>
      </Row>
      {!isCustomerView && (
        <View style={styles.costs}>
          <CostRows product={product} pricing={pricing} />
        </View>
      )}
      <View>
        {Object.entries(product.techData).map(([key, value]) => (
          <PropertyRow key={key} label={key} value={value} />
        ))}
        <PropertyRow
          label="Includes"
          value={joinDetails(pricing.components.map(({ name }) => name))}
        />
        <PropertyRow
          label="Quantity"
          value={describeSalesQuantity(product, format)}
        />
        <PropertyRow
          label="Discounts"
          value={describeDiscountTiers(product, format)}
        />
      </View>
    </Stack>
  );
};

const styles = StyleSheet.create({
  price: { marginRight: spacing.sm },
  costs: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.accent,
    borderRadius: radius.field,
  },
  property: { paddingVertical: spacing.xs },
  label: { maxWidth: '50%' },
  value: { flex: 1 },
});
