import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button, Notice, Row, Text } from '../../../components/common';
import { UnitField } from '../../../components/company/UnitField';
import { VatRateField } from '../../../components/company/VatRateField';
import { FormMoneyField, FormPercentField } from '../../../components/forms';
import { useFormat } from '../../../context/FormatContext';
import { choosePrice, explainPrice } from '../../../features/catalog/pricing';
import { useIsTextLarge } from '../../../hooks/useIsTextLarge';
import { QUANTITY_DECIMALS, toDecimalOrZero } from '../../../utils/decimal';
import { joinDetails } from '../../../utils/text';

/** Names the source of the price, or offers the way back to it. */
const PriceSource = ({ itemForm, isPurchase }) => {
  const { product, pricedItem, context, resetPrice } = itemForm;
  const format = useFormat();
  const [unitPrice, discountPct] = useWatch({
    name: ['unitPrice', 'discountPct'],
  }).map(toDecimalOrZero);
  const choice = choosePrice(product, pricedItem.qty, context);
  const source = isPurchase
    ? 'Purchase price'
    : explainPrice(product, choice, format);
  const isCurrent =
    unitPrice.eq(choice.unitPrice) && discountPct.eq(choice.discountPct);

  return (
    <Row gap="sm">
      <Text variant="caption" color="textSecondary" style={styles.source}>
        {joinDetails([
          !isCurrent && `Today ${format.formatUnitPrice(choice.unitPrice)}`,
          source,
        ])}
      </Text>
      {!isCurrent && (
        <Button
          variant="text"
          size="small"
          title="Use this price"
          onPress={resetPrice}
        />
      )}
    </Row>
  );
};

/** Points out that a quantity edit has brought in a newer price than the one on the line. */
const PriceChangeNotice = ({
  itemForm: { storedItem, pricedItem, restorePrice },
}) => {
  const { formatUnitPrice } = useFormat();
  const isPriceManual = useWatch({ name: 'isPriceManual' });
  if (
    isPriceManual ||
    toDecimalOrZero(storedItem.unitPrice).eq(pricedItem.unitPrice)
  ) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      message={`The price on this line was ${formatUnitPrice(storedItem.unitPrice)}.`}
      actionLabel="Keep it"
      onAction={restorePrice}
    />
  );
};

export const ItemPriceFields = ({
  editor: { document, hasPurchaseLines },
  itemForm,
}) => {
  const { form, product, pricedItem } = itemForm;
  const isFreeLine = !pricedItem.productId;
  const isTextLarge = useIsTextLarge();

  return (
    <>
      <Row gap="md" align="flex-start" wrap>
        <View
          style={isFreeLine || isTextLarge ? styles.widePrice : styles.price}
        >
          <FormMoneyField
            name="unitPrice"
            label="Unit price"
            allowNegative={isFreeLine || Number(pricedItem.unitPrice) < 0}
            maxDecimals={QUANTITY_DECIMALS}
            onChange={() => form.setValue('isPriceManual', true)}
          />
        </View>
        {isFreeLine && (
          <View style={styles.cell}>
            <UnitField name="unit" />
          </View>
        )}
        <View style={styles.cell}>
          <FormPercentField
            name="discountPct"
            label="Discount"
            onChange={() => form.setValue('isDiscountManual', true)}
          />
        </View>
        {document.taxTreatment === 'standard' && (
          <View style={styles.cell}>
            <VatRateField name="vatRate" />
          </View>
        )}
      </Row>
      {product && <PriceChangeNotice itemForm={itemForm} />}
      {product && (
        <PriceSource itemForm={itemForm} isPurchase={hasPurchaseLines} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  price: { flexGrow: 2, flexBasis: 112 },
  widePrice: { flexGrow: 2, flexBasis: '55%' },
  cell: { flexGrow: 1, flexBasis: 92 },
  source: { flex: 1 },
});
