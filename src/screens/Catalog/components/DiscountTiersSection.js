import { useFieldArray } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button, IconButton, Row } from '../../../components/common';
import { FormDecimalField, FormPercentField } from '../../../components/forms';
import { spacing } from '../../../constants/spacing';
import { useFormat } from '../../../context/FormatContext';
import { MAX_DISCOUNT_TIER_COUNT } from '../../../features/catalog/productRules';
import { describeDiscountTiers } from '../../../features/catalog/productTexts';
import { isDecimal, toDecimal } from '../../../utils/decimal';
import { ProductSection } from './ProductSection';

const TierFields = ({ index, unit, onRemove }) => {
  const validateMinQty = (minQty, { discountTiers }) =>
    !discountTiers
      .slice(0, index)
      .some(
        tier => isDecimal(tier.minQty) && toDecimal(tier.minQty).eq(minQty),
      ) || 'Another discount starts here.';

  return (
    <Row gap="sm" align="flex-start">
      <FormDecimalField
        name={`discountTiers.${index}.minQty`}
        label="From quantity"
        suffix={unit}
        required
        rules={{ validate: validateMinQty }}
        style={styles.field}
      />
      <FormPercentField
        name={`discountTiers.${index}.percent`}
        label="Discount"
        required
        style={styles.field}
      />
      <IconButton
        icon="close"
        label={`Remove discount ${index + 1}`}
        color="textSecondary"
        style={styles.removeButton}
        onPress={onRemove}
      />
    </Row>
  );
};

export const DiscountTiersSection = ({ fields }) => {
  const format = useFormat();
  const {
    fields: rows,
    append,
    remove,
  } = useFieldArray({ name: 'discountTiers' });

  return (
    <ProductSection
      title="Quantity discounts"
      summary={describeDiscountTiers(fields, format) || 'None'}
    >
      {rows.map((row, index) => (
        <TierFields
          key={row.id}
          index={index}
          unit={fields.sellUnit}
          onRemove={() => remove(index)}
        />
      ))}
      {rows.length < MAX_DISCOUNT_TIER_COUNT && (
        <Button
          title="Add discount"
          icon="add"
          variant="outline"
          size="small"
          onPress={() => append({ minQty: '', percent: '' })}
        />
      )}
    </ProductSection>
  );
};

const styles = StyleSheet.create({
  field: { flex: 1 },
  removeButton: { marginTop: spacing.xl, marginHorizontal: -spacing.sm },
});
