import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { AmountRow } from '../../../components/cards';
import { Button } from '../../../components/common';
import { FormMoneyField, FormSheet } from '../../../components/forms';
import { useFormat } from '../../../context/FormatContext';
import {
  appendUnit,
  describeMargin,
} from '../../../features/catalog/productTexts';
import { QUANTITY_DECIMALS, toDecimalOrZero } from '../../../utils/decimal';

/** `onChange` receives the new price, or '' to remove the entry. */
export const PriceEntrySheet = ({
  product,
  price,
  catalogPricing: { unitPrice, unitCost },
  onChange,
  onClose,
}) => {
  const format = useFormat();
  const form = useForm({ defaultValues: { price } });
  const typedPrice = toDecimalOrZero(
    useWatch({ control: form.control, name: 'price' }),
  );

  return (
    <FormSheet
      form={form}
      title={product.name}
      submitLabel="Set price"
      onSubmit={values => onChange(values.price)}
      onClose={onClose}
    >
      <FormMoneyField
        name="price"
        label={appendUnit('List price', product.sellUnit)}
        maxDecimals={QUANTITY_DECIMALS}
        required="Enter a price."
      />
      <View>
        <AmountRow
          label="Catalog price"
          amount={format.formatUnitPrice(unitPrice)}
        />
        {unitCost !== '0' && (
          <AmountRow
            label="Margin at the list price"
            amount={describeMargin({ unitPrice: typedPrice, unitCost }, format)}
            color={typedPrice.lt(unitCost) ? 'danger' : 'text'}
          />
        )}
      </View>
      <Button
        title="Remove from list"
        variant="dangerText"
        size="small"
        onPress={() => onChange('')}
      />
    </FormSheet>
  );
};
