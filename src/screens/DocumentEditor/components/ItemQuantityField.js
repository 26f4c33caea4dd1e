import { Button } from '../../../components/common';
import { FormDecimalField } from '../../../components/forms';
import { MeasurementQuantitySheet } from '../../../components/measurements/MeasurementQuantitySheet';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { RoundingNotice } from './RoundingNotice';

export const ItemQuantityField = ({ itemForm, siteId, autoFocus }) => {
  const { pricedItem, product, enteredQty } = itemForm;
  const calculator = useDisclosure();

  return (
    <>
      <FormDecimalField
        name="qty"
        label="Quantity"
        required="Enter a quantity."
        suffix={pricedItem.unit}
        autoFocus={autoFocus}
        onChange={itemForm.enterQuantity}
        onBlur={itemForm.showRoundedQuantity}
        trailing={
          <Button
            variant="outline"
            icon="square-foot"
            title="Measure"
            onPress={calculator.open}
          />
        }
      />
      <RoundingNotice product={product} enteredQty={enteredQty} />
      <MeasurementQuantitySheet
        visible={calculator.visible}
        siteId={siteId}
        unit={pricedItem.unit}
        onUse={itemForm.applyMeasurement}
        onClose={calculator.close}
      />
    </>
  );
};
