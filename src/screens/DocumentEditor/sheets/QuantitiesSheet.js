import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AmountRow } from '../../../components/cards';
import { Row, Stack, Text } from '../../../components/common';
import { FormDecimalField, FormSheet } from '../../../components/forms';
import { MAX_ROW_LINE_COUNT } from '../../../constants/fonts';
import { useFormat } from '../../../context/FormatContext';
import { useToast } from '../../../context/ToastContext';
import { getTypeNoun } from '../../../features/documents/documentTypes';
import {
  applyQuantity,
  findPricedProduct,
} from '../../../features/positions/itemPricing';
import {
  calculateLineNet,
  sumLineNets,
} from '../../../features/positions/lineNet';
import { isDecimal, toDecimal } from '../../../utils/decimal';
import { formatCount, joinDetails } from '../../../utils/text';
import { RoundingNotice } from '../components/RoundingNotice';
import { useLinePricing } from '../useLinePricing';

// An empty field stands for this quantity, so that typing never has to replace it.
const DEFAULT_QTY = '1';

const describePrice = (item, format) =>
  joinDetails([
    format.formatUnitPrice(item.unitPrice),
    Number(item.discountPct) > 0 &&
      `−${format.formatPercent(item.discountPct)}`,
    `total ${format.formatMoney(calculateLineNet(item))}`,
  ]);

/** Asks for the quantities of several new catalog `items` in one form. */
export const QuantitiesSheet = ({ editor, items, onClose }) => {
  const { document, showsPrices, savePositions } = editor;
  const format = useFormat();
  const { showToast } = useToast();
  const context = useLinePricing(editor);
  // The quantities as typed, by item ID. The form's own values are rounded on blur.
  const [enteredQuantities, setEnteredQuantities] = useState(() =>
    Object.fromEntries(
      items.map(({ id, qty }) => [id, qty === DEFAULT_QTY ? '' : qty]),
    ),
  );
  const form = useForm({ defaultValues: enteredQuantities });
  const pricedItems = items.map(item => {
    const qty = enteredQuantities[item.id];
    return applyQuantity(item, isDecimal(qty) ? qty : DEFAULT_QTY, context);
  });

  const showRoundedQuantity = ({ id, qty }) => {
    if (isDecimal(enteredQuantities[id])) {
      form.setValue(id, qty);
    }
  };

  const addItems = async shownQuantities => {
    await savePositions(pricedItems);
    onClose();
    const raisedItem = pricedItems.find(
      ({ id, qty }) => !toDecimal(shownQuantities[id] || DEFAULT_QTY).eq(qty),
    );
    if (raisedItem) {
      showToast(
        `${raisedItem.text}: raised to ${format.formatQuantity(raisedItem.qty, raisedItem.unit)}`,
      );
    }
  };

  return (
    <FormSheet
      form={form}
      title="How much of each?"
      summary={
        showsPrices && (
          <AmountRow
            large
            label={formatCount(items.length, 'line')}
            amount={format.formatMoney(sumLineNets(pricedItems))}
          />
        )
      }
      submitLabel={`Add to ${getTypeNoun(document.type)}`}
      onSubmit={addItems}
      onClose={onClose}
    >
      {pricedItems.map((item, index) => (
        <Stack key={item.id} gap="sm">
          <Row>
            <View style={styles.label}>
              <Text variant="bodyMedium" numberOfLines={MAX_ROW_LINE_COUNT}>
                {item.text}
              </Text>
              <Text variant="caption" color="textSecondary">
                {showsPrices ? describePrice(item, format) : item.productNumber}
              </Text>
            </View>
            <FormDecimalField
              hideLabel
              name={item.id}
              label={`Quantity of ${item.text}`}
              placeholder={DEFAULT_QTY}
              suffix={item.unit}
              autoFocus={index === 0}
              style={styles.quantity}
              onChange={qty =>
                setEnteredQuantities(quantities => ({
                  ...quantities,
                  [item.id]: qty,
                }))
              }
              onBlur={() => showRoundedQuantity(item)}
            />
          </Row>
          <RoundingNotice
            product={findPricedProduct(item, context)}
            enteredQty={enteredQuantities[item.id]}
          />
        </Stack>
      ))}
    </FormSheet>
  );
};

const styles = StyleSheet.create({
  label: { flex: 1 },
  quantity: { width: '36%' },
});
