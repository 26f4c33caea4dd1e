import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { ListCard } from '../../../components/cards';
import { ProductBasicFields } from '../../../components/catalog/ProductBasicFields';
import { Banner } from '../../../components/common';
import { FormScreen } from '../../../components/forms';
import { NotesSection } from '../../../components/notes/NotesSection';
import { RejectionNotice } from '../../../components/sync/RejectionNotice';
import { useFormat } from '../../../context/FormatContext';
import { useToast } from '../../../context/ToastContext';
import {
  calculateMargin,
  calculateUnitPricing,
} from '../../../features/catalog/pricing';
import { toProductFields } from '../../../features/catalog/productFormValues';
import { PRODUCT_KINDS } from '../../../features/catalog/productRules';
import {
  appendUnit,
  formatDerivedAmount,
} from '../../../features/catalog/productTexts';
import { useProductForm } from '../../../features/catalog/useProductForm';
import { joinDetails } from '../../../utils/text';
import { useProductActions } from '../useProductActions';
import { BundleFields } from './BundleFields';
import {
  DescriptionSection,
  ImagesSection,
  TechDataSection,
} from './ContentSections';
import { DiscountTiersSection } from './DiscountTiersSection';
import { ListPricesSection } from './ListPricesSection';
import { ProductMenu } from './ProductMenu';
import { PurchaseSection } from './PurchaseSection';
import { SalesQuantitySection } from './SalesQuantitySection';
import { TaxSection } from './TaxSection';

/** The bottom bar shows a bundle's price, and another product's margin once it has a cost. */
const getBarFigure = (fields, pricing, format) => {
  if (fields.bundleItems.length > 0) {
    return {
      caption: appendUnit('Price', fields.sellUnit),
      figure: format.formatUnitPrice(pricing.unitPrice),
    };
  }
  const { amount, percent } = calculateMargin(pricing);
  return (
    pricing.unitCost !== '0' && {
      caption: joinDetails([
        appendUnit('Margin', fields.sellUnit),
        percent && format.formatPercent(percent),
      ]),
      figure: formatDerivedAmount(amount, format),
    }
  );
};

export const ProductForm = ({ product, initialFields, pricingContext }) => {
  const navigation = useNavigation();
  const format = useFormat();
  const { showToast } = useToast();
  const { form, productId, isNew, saveProduct } = useProductForm({
    product,
    initialFields,
  });
  const actions = useProductActions(product, form);
  const fields = toProductFields(useWatch({ control: form.control }));
  const pricing = calculateUnitPricing(
    { ...fields, id: productId },
    pricingContext,
  );
  const hasComponents = fields.bundleItems.length > 0;
  const { label, pluralLabel } = PRODUCT_KINDS[fields.kind];

  const submitProduct = async values => {
    await saveProduct(values);
    showToast(`Saved in ${product?.archivedAt ? 'the archive' : pluralLabel}`);
    navigation.goBack();
  };

  return (
    <FormScreen
      form={form}
      title={`${isNew ? 'New' : 'Edit'} ${label.toLowerCase()}`}
      onSubmit={submitProduct}
      actions={product && <ProductMenu product={product} actions={actions} />}
      banner={
        Boolean(product?.archivedAt) && (
          <Banner
            tone="neutral"
            icon="archive"
            message="Archived. It can’t be added to documents."
            actionLabel="Restore"
            onAction={actions.restoreProduct}
          />
        )
      }
      {...getBarFigure(fields, pricing, format)}
    >
      <RejectionNotice recordId={productId} />
      <ProductBasicFields isNew={isNew} isPriceComputed={hasComponents} />
      {fields.kind === 'bundle' && (
        <BundleFields
          bundleId={productId}
          fields={fields}
          pricing={pricing}
          pricingContext={pricingContext}
        />
      )}
      <ListCard>
        <DescriptionSection productId={productId} fields={fields} />
        <ImagesSection fields={fields} />
        {!hasComponents && (
          <PurchaseSection fields={fields} pricing={pricing} />
        )}
        <SalesQuantitySection fields={fields} />
        <DiscountTiersSection fields={fields} />
        <ListPricesSection pricing={pricing} />
        <TechDataSection fields={fields} />
        <TaxSection fields={fields} />
      </ListCard>
      {product && <NotesSection targetType="product" targetId={productId} />}
    </FormScreen>
  );
};
