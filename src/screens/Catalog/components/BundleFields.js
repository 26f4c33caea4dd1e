import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { AmountRow, Card, ListCard, ListRow } from '../../../components/cards';
import { ProductPickerSheet } from '../../../components/catalog/ProductPickerSheet';
import { SectionHeader } from '../../../components/common';
import { useFormat } from '../../../context/FormatContext';
import { useToast } from '../../../context/ToastContext';
import { findEnclosingBundles } from '../../../features/catalog/bundleRules';
import { MAX_BUNDLE_ITEM_COUNT } from '../../../features/catalog/productRules';
import {
  appendUnit,
  describeLaborShare,
  describeMargin,
  formatDerivedAmount,
} from '../../../features/catalog/productTexts';
import { BundleItemFields } from './BundleItemFields';

const BundleTotals = ({ pricing, unit }) => {
  const format = useFormat();
  return (
    <Card>
      <AmountRow
        strong
        label={appendUnit('Price', unit)}
        amount={format.formatUnitPrice(pricing.unitPrice)}
      />
      <AmountRow
        label="Labor share"
        amount={describeLaborShare(pricing, format)}
      />
      <AmountRow
        label="Your cost"
        amount={formatDerivedAmount(pricing.unitCost, format)}
      />
      <AmountRow label="Margin" amount={describeMargin(pricing, format)} />
    </Card>
  );
};

export const BundleFields = ({ bundleId, fields, pricing, pricingContext }) => {
  const { showToast } = useToast();
  const {
    fields: rows,
    append,
    remove,
  } = useFieldArray({ name: 'bundleItems' });
  const [excludedIds, setExcludedIds] = useState(null);

  // Adding the bundle itself or one that contains it would form a cycle.
  const openPicker = () =>
    setExcludedIds(
      new Set([
        bundleId,
        ...findEnclosingBundles(pricingContext.products, bundleId).map(
          ({ id }) => id,
        ),
        ...rows.map(row => row.productId),
      ]),
    );

  const addComponents = products => {
    const freeCount = MAX_BUNDLE_ITEM_COUNT - rows.length;
    append(
      products
        .slice(0, freeCount)
        .map(({ id }) => ({ productId: id, qtyPerUnit: '1' })),
      { shouldFocus: false },
    );
    if (products.length > freeCount) {
      showToast(`A bundle holds up to ${MAX_BUNDLE_ITEM_COUNT} components`, {
        tone: 'danger',
      });
    }
  };

  return (
    <>
      <SectionHeader title="Components" />
      <ListCard>
        {rows.map((row, index) => (
          <BundleItemFields
            key={row.id}
            index={index}
            productId={row.productId}
            bundleUnit={fields.sellUnit}
            pricingContext={pricingContext}
            onRemove={() => remove(index)}
          />
        ))}
        <ListRow
          icon="add"
          title="Add components"
          titleColor="brand"
          subtitle={
            rows.length === 0
              ? 'Their prices add up to the bundle’s price.'
              : undefined
          }
          onPress={openPicker}
        />
      </ListCard>
      {rows.length > 0 && (
        <BundleTotals pricing={pricing} unit={fields.sellUnit} />
      )}
      <ProductPickerSheet
        visible={excludedIds !== null}
        title="Add components"
        excludedIds={excludedIds}
        onSelect={addComponents}
        onClose={() => setExcludedIds(null)}
      />
    </>
  );
};
