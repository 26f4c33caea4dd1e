import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../../components/cards';
import { ProductThumbnail } from '../../../components/catalog/ProductRow';
import { IconButton, Row, Text } from '../../../components/common';
import { FormDecimalField } from '../../../components/forms';
import { spacing } from '../../../constants/spacing';
import { useFormat } from '../../../context/FormatContext';
import { calculateUnitPricing } from '../../../features/catalog/pricing';
import { buildProduct } from '../../../features/catalog/productRules';
import { appendUnit } from '../../../features/catalog/productTexts';
import { toDecimalOrZero } from '../../../utils/decimal';
import { joinDetails } from '../../../utils/text';

// Another device can delete a component before this bundle reaches the server, which then restores it.
const DELETED_COMPONENT = buildProduct({ name: 'Deleted item' });

export const BundleItemFields = ({
  index,
  productId,
  bundleUnit,
  pricingContext,
  onRemove,
}) => {
  const { formatUnitPrice } = useFormat();
  const name = `bundleItems.${index}.qtyPerUnit`;
  const qtyPerUnit = toDecimalOrZero(useWatch({ name }));
  const component = pricingContext.getProduct(productId) ?? DELETED_COMPONENT;
  const { unitPrice } = calculateUnitPricing(component, pricingContext);

  return (
    <View>
      <ListRow
        thumbnail={<ProductThumbnail product={component} />}
        title={component.name}
        subtitle={joinDetails([
          appendUnit(formatUnitPrice(unitPrice), component.sellUnit),
          component.archivedAt && 'Archived',
        ])}
        trailing={
          <IconButton
            icon="close"
            label={`Remove ${component.name}`}
            color="textSecondary"
            onPress={onRemove}
          />
        }
      />
      <Row align="flex-start" style={styles.quantityRow}>
        <FormDecimalField
          name={name}
          label={appendUnit('Quantity', bundleUnit)}
          aria-label={`Quantity of ${component.name}`}
          suffix={component.sellUnit}
          required="Enter a quantity."
          positive
          style={styles.quantity}
        />
        <Text variant="bodyStrong" align="right" style={styles.amount}>
          {formatUnitPrice(qtyPerUnit.times(unitPrice))}
        </Text>
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  quantityRow: {
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  quantity: { flex: 1 },
  amount: { flex: 1, marginTop: spacing.xl + spacing.md },
});
