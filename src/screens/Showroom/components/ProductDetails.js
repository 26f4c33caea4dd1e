import { StyleSheet, View } from 'react-native';
import { Row, Stack, Text } from '../../../components/common';
import { colors } from '../../../constants/colors';
import { spacing } from '../../../constants/spacing';
import { useFormat } from '../../../context/FormatContext';
import {
  describeDiscountTiers,
  describeSalesQuantity,
  formatPerUnit,
} from '../../../features/catalog/productTexts';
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

export const ProductDetails = ({ product, pricing }) => {
  const format = useFormat();
  const { taxTreatment, defaultVat } = useCompany();
  const hasVat =
    taxTreatment !== 'exempt' && Number(product.vatRate ?? defaultVat[0]) > 0;
  const priceTerms = [formatPerUnit(product.sellUnit), hasVat && 'plus VAT'];

  return (
    <Stack gap="sm">
      <Text
        role="heading"
        variant="title"
        color="onBrand"
        maxFontSizeMultiplier={1.1}
      >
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
  property: {
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.onBrandSurface,
  },
  label: { maxWidth: '50%' },
  value: { flex: 1 },
});
