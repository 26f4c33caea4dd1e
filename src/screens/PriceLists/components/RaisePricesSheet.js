import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { AmountRow } from '../../../components/cards';
import { FormPercentField, FormSheet } from '../../../components/forms';
import { useFormat } from '../../../context/FormatContext';
import { raisePrice } from '../../../features/catalog/priceListRules';
import { toDecimalOrZero } from '../../../utils/decimal';
import { formatCount } from '../../../utils/text';

const PREVIEW_COUNT = 3;

export const RaisePricesSheet = ({
  products,
  getListPrice,
  onSubmit,
  onClose,
}) => {
  const { formatUnitPrice } = useFormat();
  const form = useForm({ defaultValues: { percent: '' } });
  const percent = toDecimalOrZero(
    useWatch({ control: form.control, name: 'percent' }),
  );

  const describeChange = price =>
    `${formatUnitPrice(price)} → ${formatUnitPrice(raisePrice(price, percent))}`;

  return (
    <FormSheet
      form={form}
      title="Raise all prices"
      submitLabel={`Change ${formatCount(products.length, 'price')}`}
      onSubmit={values => onSubmit(values.percent)}
      onClose={onClose}
    >
      <FormPercentField
        name="percent"
        label="Raise by"
        hint="A negative percentage lowers the prices."
        required="Enter a percentage."
        allowNegative
        min={-99}
      />
      <View>
        {products.slice(0, PREVIEW_COUNT).map(product => (
          <AmountRow
            key={product.id}
            label={product.name}
            amount={describeChange(getListPrice(product))}
          />
        ))}
      </View>
    </FormSheet>
  );
};
