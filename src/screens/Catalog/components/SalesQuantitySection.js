import { Text } from '../../../components/common';
import { FieldRow, FormDecimalField } from '../../../components/forms';
import { useFormat } from '../../../context/FormatContext';
import { describeSalesQuantity } from '../../../features/catalog/productTexts';
import { ProductSection } from './ProductSection';

export const SalesQuantitySection = ({ fields }) => {
  const format = useFormat();
  return (
    <ProductSection
      title="Sales quantity"
      summary={describeSalesQuantity(fields, format) || 'Any quantity'}
    >
      <FieldRow>
        <FormDecimalField
          name="sellMin"
          label="Minimum sale"
          suffix={fields.sellUnit}
        />
        <FormDecimalField
          name="sellMultiple"
          label="Sales multiple"
          suffix={fields.sellUnit}
        />
      </FieldRow>
      <Text variant="caption" color="textSecondary">
        A quantity on a document is raised to the minimum, then rounded up to
        the next multiple.
      </Text>
    </ProductSection>
  );
};
