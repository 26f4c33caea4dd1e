import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AmountRow } from '../../../components/cards';
import { CollapsibleSection, Row } from '../../../components/common';
import { UnitField } from '../../../components/company/UnitField';
import { VatRateField } from '../../../components/company/VatRateField';
import {
  FormDecimalField,
  FormMoneyField,
  FormPercentField,
  FormSheet,
  FormSwitchField,
  FormTextField,
} from '../../../components/forms';
import { spacing } from '../../../constants/spacing';
import { useFormat } from '../../../context/FormatContext';
import { calculateLineNet } from '../../../features/positions/lineNet';
import { applyItemInput } from '../../../features/positions/positionBuilders';
import { QUANTITY_DECIMALS, toDecimalOrZero } from '../../../utils/decimal';
import { joinDetails } from '../../../utils/text';
import {
  formatGroupLabel,
  ParentGroupField,
} from '../components/ParentGroupField';

const hideZero = value => (Number(value ?? 0) === 0 ? '' : value);

const buildFormValues = item => ({
  text: item.text ?? '',
  description: item.description ?? '',
  qty: item.qty ?? '0',
  unit: item.unit ?? '',
  unitPrice: hideZero(item.unitPrice),
  discountPct: hideZero(item.discountPct),
  vatRate: item.vatRate ?? null,
  isOptional: item.isOptional ?? false,
  parentId: item.parentId ?? null,
});

const LineTotal = ({ control }) => {
  const { formatMoney } = useFormat();
  const [qty, unitPrice, discountPct] = useWatch({
    control,
    name: ['qty', 'unitPrice', 'discountPct'],
  }).map(toDecimalOrZero);
  return (
    <AmountRow
      large
      label="Line total"
      amount={formatMoney(calculateLineNet({ qty, unitPrice, discountPct }))}
    />
  );
};

const NameField = ({ autoFocus }) => (
  <FormTextField
    name="text"
    label="Work or material"
    required="Enter what this line is for."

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
  const form = useForm({ defaultValues: buildFormValues(position) });
  const parentId = useWatch({ control: form.control, name: 'parentId' });
  const parentRow = editor.rows.find(row => row.position.id === parentId);
  const isFromCatalog = Boolean(position.productId);

  const saveItem = values =>
    onSave(
      applyItemInput(position, {
        ...values,
        unitPrice: values.unitPrice || '0',
        discountPct: values.discountPct || '0',
      }),
    );

  return (
    <FormSheet
      form={form}
      title={position.text || 'New line'}
      subtitle={joinDetails([
        position.productNumber,
        parentRow && `in ${formatGroupLabel(parentRow)}`,
      ])}
      summary={<LineTotal control={form.control} />}
      submitLabel={submitLabel}
      onSubmit={saveItem}
      onClose={onClose}
    >
      {!isFromCatalog && <NameField autoFocus={!position.text} />}
      <Row gap="md" align="flex-start" fill>
        <FormDecimalField
          name="qty"
          label="Quantity"
          required="Enter a quantity."
          maxDecimals={QUANTITY_DECIMALS}
          autoFocus={isNew && Boolean(position.text)}
        />
        <UnitField control={form.control} name="unit" label="Unit" />
        {editor.document.taxTreatment === 'standard' && (
          <VatRateField control={form.control} name="vatRate" label="VAT" />
        )}
      </Row>
      <Row gap="md" align="flex-start">
        <View style={styles.price}>
          <FormMoneyField
            name="unitPrice"
            label="Unit price"
            allowNegative
            maxDecimals={QUANTITY_DECIMALS}
          />
        </View>
        <View style={styles.discount}>
          <FormPercentField name="discountPct" label="Discount" />
        </View>
      </Row>
      <CollapsibleSection
        title="More"
        summary="Description, optional line, group"
        initiallyExpanded={position.isOptional}
      >
        {isFromCatalog && <NameField />}
        <FormTextField name="description" label="Description" multiline />
        <FormSwitchField
          name="isOptional"
          label="Optional line"
          hint="Shows its price but isn’t counted in the total."
        />
        <ParentGroupField editor={editor} position={position} />
      </CollapsibleSection>
    </FormSheet>
  );
};

const styles = StyleSheet.create({
  // Spans two of the three columns above, including the gap between them.
  price: { flexGrow: 2, flexBasis: spacing.md },
  discount: { flex: 1 },
});
