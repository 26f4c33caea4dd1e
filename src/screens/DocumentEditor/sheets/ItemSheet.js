import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { AmountRow } from '../../../components/cards';
import { CollapsibleSection } from '../../../components/common';
import { UnitField } from '../../../components/company/UnitField';
import {
  FormMoneyField,
  FormPercentField,
  FormSheet,
  FormSwitchField,
  FormTextField,
} from '../../../components/forms';
import { MarginText } from '../../../components/positions/MarginText';
import { useFormat } from '../../../context/FormatContext';
import { useToast } from '../../../context/ToastContext';
import { acceptsLaborShare } from '../../../features/positions/laborPrice';
import { calculateLineNet } from '../../../features/positions/lineNet';
import { formatGroupLabel } from '../../../features/positions/outline';
import { QUANTITY_DECIMALS, toDecimalOrZero } from '../../../utils/decimal';
import { joinDetails } from '../../../utils/text';
import { getMaxTextLength } from '../../../utils/validation';
import { BundleContents } from '../components/BundleContents';
import { ItemPriceFields } from '../components/ItemPriceFields';
import { ItemQuantityField } from '../components/ItemQuantityField';
import { ParentGroupField } from '../components/ParentGroupField';
import { useItemForm } from '../useItemForm';
import { useLinePricing } from '../useLinePricing';
import { useRoundingNotice } from '../useRoundingNotice';

const EMPTY_CATALOG = { getProduct: () => undefined, isLoading: false };

const LineTotal = ({ control, qty, showsMargin }) => {
  const { formatMoney } = useFormat();
  const [unitPrice, discountPct, unitCost] = useWatch({
    control,
    name: ['unitPrice', 'discountPct', 'unitCost'],
  }).map(toDecimalOrZero);
  const net = calculateLineNet({ qty, unitPrice, discountPct });
  return (
    <View>
      <AmountRow large label="Line total" amount={formatMoney(net)} />
      {showsMargin && (
        <MarginText
          net={net}
          cost={calculateLineNet({ qty, unitPrice: unitCost })}
        />
      )}
    </View>
  );
};

const NameField = ({ autoFocus }) => (
  <FormTextField
    name="text"
    label="Work or material"
    required="Enter what this line is for."
    maxLength={getMaxTextLength(true)}
    autoFocus={autoFocus}
  />
);

export const ItemSheet = ({
  editor,
  position,
  isNew,
  submitLabel,
  onSave,
  onClose,
}) => {
  const { document, behavior, rows, showsPrices, costs } = editor;
  const { showToast } = useToast();
  const explainRounding = useRoundingNotice();
  const linePricing = useLinePricing(editor);
  // A credit repeats what was invoiced, whatever the catalog says today.
  const isCredited =
    document.type === 'creditNote' && Boolean(document.sourceDocId) && !isNew;
  const itemForm = useItemForm(position, {
    context: isCredited ? EMPTY_CATALOG : linePricing,
    isNew,
  });
  const { form, context, pricedItem } = itemForm;
  const parentId = useWatch({ control: form.control, name: 'parentId' });
  const parentRow = rows.find(row => row.position.id === parentId);
  const isFromCatalog = Boolean(position.productId);
  const canBeOptional = behavior.hasOptionalItems || position.isOptional;
  const hasLaborField =
    showsPrices && !editor.hasPurchaseLines && acceptsLaborShare(position);

  const saveItem = async values => {
    await onSave(itemForm.buildEditedItem(values));
    // The field shows the raised quantity only once it has lost focus.
    const notice = explainRounding(
      itemForm.product,
      itemForm.enteredQty && values.qty,
    );
    if (notice) {
      showToast(notice);
    }
  };

  return (
    <FormSheet
      form={form}
      title={position.text || 'New line'}
      subtitle={joinDetails([
        position.productNumber,
        parentRow && `in ${formatGroupLabel(parentRow)}`,
      ])}
      summary={
        showsPrices && (
          <LineTotal
            control={form.control}
            qty={pricedItem.qty}
            showsMargin={Boolean(costs)}
          />
        )
      }
      submitLabel={submitLabel}
      submitDisabled={isFromCatalog && context.isLoading}
      onSubmit={saveItem}
      onClose={onClose}
    >
      {!isFromCatalog && <NameField autoFocus={!position.text} />}
      <ItemQuantityField
        itemForm={itemForm}
        siteId={document.siteId}
        autoFocus={Boolean(position.text)}
      />
      {showsPrices && <ItemPriceFields editor={editor} itemForm={itemForm} />}
      {!showsPrices && !isFromCatalog && <UnitField name="unit" />}
      {costs && (
        <FormMoneyField
          name="unitCost"
          label="Your cost per unit"
          maxDecimals={QUANTITY_DECIMALS}
        />
      )}
      {pricedItem.components?.length > 0 && (
        <BundleContents item={pricedItem} />
      )}
      <CollapsibleSection
        title="More"
        summary={[
          'Description',
          hasLaborField && 'labor',
          canBeOptional && 'optional line',
          'group',
        ]
          .filter(Boolean)
          .join(', ')}
        initiallyExpanded={position.isOptional}
      >
        {isFromCatalog && <NameField />}
        <FormTextField name="description" label="Description" multiline />
        {isFromCatalog && <UnitField name="unit" />}
        {hasLaborField && (
          <FormPercentField
            name="laborPct"
            label="Labor share"
            hint="The invoice states how much of its total is labor."
          />
        )}
        {canBeOptional && (
          <FormSwitchField
            name="isOptional"
            label="Optional line"
            hint="Shows its price but isn’t counted in the total."
          />
        )}
        <ParentGroupField editor={editor} position={position} />
      </CollapsibleSection>
    </FormSheet>
  );
};
