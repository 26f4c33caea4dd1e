import { Notice } from '../../../components/common';
import { UnitField } from '../../../components/company/UnitField';
import {
  FieldRow,
  FormDecimalField,
  FormMoneyField,
} from '../../../components/forms';
import { useFormat } from '../../../context/FormatContext';
import {
  appendUnit,
  describeConversion,
} from '../../../features/catalog/productTexts';
import { useRecord } from '../../../features/records/recordsHooks';
import { QUANTITY_DECIMALS } from '../../../utils/decimal';
import { joinDetails } from '../../../utils/text';
import { ProductSection } from './ProductSection';
import { SupplierField } from './SupplierField';

export const PurchaseSection = ({ fields, pricing }) => {
  const format = useFormat();
  const supplier = useRecord('contact', fields.supplierId);
  const { buyPrice, buyUnit, sellUnit, unitFactor } = fields;
  const hasOwnUnit = buyUnit !== sellUnit;
  const summary = joinDetails([
    buyPrice !== '0' && appendUnit(format.formatUnitPrice(buyPrice), buyUnit),
    supplier?.name,
  ]);

  return (
    <ProductSection
      title="Purchase"
      summary={summary || 'Add your cost to see the margin'}
    >
      <FieldRow>
        <FormMoneyField
          name="buyPrice"
          label="Purchase price"
          maxDecimals={QUANTITY_DECIMALS}
        />
        <UnitField
          name="buyUnit"
          label="Purchase unit"
          placeholder={sellUnit}
          clearLabel="Same as the sales unit"
        />
      </FieldRow>
      <FormDecimalField
        name="unitFactor"
        label="Conversion factor"
        suffix={hasOwnUnit ? appendUnit(sellUnit, buyUnit) : undefined}
        positive
      />
      {(hasOwnUnit || unitFactor !== '1') && (
        <Notice
          tone="brand"
          icon="swap-horiz"
          message={describeConversion(fields, pricing, format)}
        />
      )}
      <FieldRow>
        <FormDecimalField
          name="buyMin"
          label="Minimum order"
          suffix={buyUnit}
        />
        <FormDecimalField
          name="buyMultiple"
          label="Order multiple"
          suffix={buyUnit}
        />
      </FieldRow>
      <SupplierField supplier={supplier} />
    </ProductSection>
  );
};
