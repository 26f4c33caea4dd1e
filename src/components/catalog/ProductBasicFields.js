import { useController, useFormContext } from 'react-hook-form';
import {
  NAME_MAX_LENGTH,
  PRODUCT_NUMBER_MAX_LENGTH,
} from '../../constants/limits';
import {
  findProductByNumber,
  getDefaultUnit,
  PRODUCT_KINDS,
  suggestProductNumber,
} from '../../features/catalog/productRules';
import { useCompany } from '../../features/company/companyHooks';
import { useRecords } from '../../features/records/recordsHooks';
import { Row, SegmentedControl } from '../common';
import { UnitField } from '../company/UnitField';
import { VatRateField } from '../company/VatRateField';
import { FormMoneyField, FormTextField } from '../forms';

const KIND_OPTIONS = Object.entries(PRODUCT_KINDS).map(
  ([value, { label }]) => ({ value, label }),
);

/** `productId` is undefined for a new product, whose number and unit follow its kind until they are edited. */
export const ProductBasicFields = ({ productId }) => {
  const company = useCompany();
  const products = useRecords('product');
  const { getValues, setValue } = useFormContext();
  const { field: kindField } = useController({ name: 'kind' });
  const chargesVat = company.taxTreatment !== 'exempt';

  const getSuggestions = kind => ({
    number: suggestProductNumber(products, kind),
    sellUnit: getDefaultUnit(kind, company),
  });

  const changeKind = kind => {
    if (!productId) {
      const previousSuggestions = getSuggestions(kindField.value);
      Object.entries(getSuggestions(kind))
        .filter(([name]) => getValues(name) === previousSuggestions[name])
        .forEach(([name, value]) => setValue(name, value));
    }
    kindField.onChange(kind);
  };

  const validateNumber = number => {
    const match = number.trim() && findProductByNumber(products, number);
    return (
      !match ||
      match.id === productId ||
      `“${match.name}” already has this number.`
    );
  };

  return (
    <>
      <SegmentedControl
        options={KIND_OPTIONS}
        value={kindField.value}
        onChange={changeKind}
      />
      <FormTextField
        name="name"
        label="Name"
        maxLength={NAME_MAX_LENGTH}
        required="Enter a name."
      />
      <Row gap="md" align="flex-start" fill>
        <FormMoneyField
          name="sellPrice"
          label={chargesVat ? 'Price excl. VAT' : 'Price'}
          maxDecimals={4}
        />
        <UnitField name="sellUnit" />
      </Row>
      {chargesVat && <VatRateField name="vatRate" nullable />}
      <FormTextField
        name="number"
        label="Number"
        kind="code"
        maxLength={PRODUCT_NUMBER_MAX_LENGTH}
        rules={{ validate: validateNumber }}
      />
    </>
  );
};
