import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { Button, Text } from '../../../components/common';
import { FormMoneyField } from '../../../components/forms';
import { useFormat } from '../../../context/FormatContext';
import { selectPriceLists } from '../../../features/catalog/pricingSelectors';
import { isDecimal, QUANTITY_DECIMALS } from '../../../utils/decimal';
import { joinDetails } from '../../../utils/text';
import { ProductSection } from './ProductSection';

export const ListPricesSection = ({ pricing }) => {
  const navigation = useNavigation();
  const { formatUnitPrice } = useFormat();
  const priceLists = useSelector(selectPriceLists);
  const listPrices = useWatch({ name: 'listPrices' });
  const summary = joinDetails(
    priceLists
      .filter(({ id }) => isDecimal(listPrices[id]))
      .map(({ id, name }) => `${name} ${formatUnitPrice(listPrices[id])}`),
  );

  return (
    <ProductSection
      title="Price lists"
      summary={summary || 'The same price for everyone'}
    >
      <Text variant="caption" color="textSecondary">
        {priceLists.length > 0
          ? `Where a field is empty, the catalog price of ${formatUnitPrice(pricing.unitPrice)} applies.`
          : 'A price list gives chosen customers their own prices.'}
      </Text>
      {priceLists.map(({ id, name }) => (
        <FormMoneyField
          key={id}
          name={`listPrices.${id}`}
          label={name}
          maxDecimals={QUANTITY_DECIMALS}
        />
      ))}
      <Button
        title="New price list"
        icon="add"
        variant="outline"
        size="small"
        onPress={() => navigation.navigate('PriceListEdit')}
      />
    </ProductSection>
  );
};
