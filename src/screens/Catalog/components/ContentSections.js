import { ProductNumberField } from '../../../components/catalog/ProductNumberField';
import {
  FormField,
  FormKeyValueField,
  FormTextField,
} from '../../../components/forms';
import { ImageField } from '../../../components/media/ImageField';
import { MAX_IMAGE_COUNT } from '../../../features/catalog/productRules';
import { formatCount, joinDetails } from '../../../utils/text';
import { ProductSection } from './ProductSection';

export const DescriptionSection = ({ productId, fields }) => (
  <ProductSection
    title="Description and number"
    summary={joinDetails([fields.number, fields.description])}
  >
    <FormTextField
      name="description"
      label="Description"
      hint="Shown in the showroom and printed on offers and invoices."
      multiline
    />
    <ProductNumberField productId={productId} />
  </ProductSection>
);

export const ImagesSection = ({ fields: { imageUrls } }) => (
  <ProductSection
    title="Pictures"
    summary={
      imageUrls.length > 0
        ? formatCount(imageUrls.length, 'picture')
        : 'For the showroom'
    }
  >
    <FormField
      as={ImageField}
      name="imageUrls"
      maxCount={MAX_IMAGE_COUNT}
      hint="The first picture stands for the item in lists."
    />
  </ProductSection>
);

export const TechDataSection = ({ fields }) => (
  <ProductSection
    title="Technical data"
    summary={
      joinDetails(Object.keys(fields.techData)) || 'Such as size or coverage'
    }
  >
    <FormKeyValueField
      name="techData"
      addLabel="Add property"
      keyLabel="Property"
      valueLabel="Value"
    />
  </ProductSection>
);
