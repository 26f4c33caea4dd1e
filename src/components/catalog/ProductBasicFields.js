import { useController, useFormContext } from 'react-hook-form';
import { NAME_MAX_LENGTH } from '../../constants/limits';
import {
  getDefaultUnit,
  PRODUCT_KINDS,
  suggestProductNumber,
} from '../../features/catalog/productRules';
import { useCompany } from '../../features/company/companyHooks';
import { useRecords } from '../../features/records/recordsHooks';
import { QUANTITY_DECIMALS } from '../../utils/decimal';
import { SegmentedControl } from '../common';
import { UnitField } from '../company/UnitField';
import { FieldRow, FormMoneyField, FormTextField } from '../forms';

/** The number and unit of a new product follow its kind until they are edited. */
export const ProductBasicFields = ({
  isNew,
  kinds = Object.keys(PRODUCT_KINDS),
  isPriceComputed = false,
  isUnitPreset = false,
}) => {
  const company = useCompany();
  const products = useRecords('product');
  const { getValues, setValue, formState } = useFormContext();
  const { field: kindField } = useController({ name: 'kind' });

  const getSuggestions = kind => ({
    number: suggestProductNumber(products, kind),
    ...(!isUnitPreset && { sellUnit: getDefaultUnit(kind, company) }),
  });

  const changeKind = kind => {
    if (isNew) {
      const previousSuggestions = getSuggestions(kindField.value);
      Object.entries(getSuggestions(kind))
        .filter(([name]) => getValues(name) === previousSuggestions[name])
        .forEach(([name, value]) => setValue(name, value));
    }
    kindField.onChange(kind);
  };

  return (
    <>
      <SegmentedControl
        options={kinds.map(value => ({
          value,
          label: PRODUCT_KINDS[value].label,
        }))}
        value={kindField.value}
        onChange={changeKind}
      />
      <FormTextField
        name="name"
        label="Name"
        maxLength={NAME_MAX_LENGTH}
        required="Enter a name."
      />
      <FieldRow>
        {!isPriceComputed && (
          <FormMoneyField
            name="sellPrice"
            label={
              company.taxTreatment === 'exempt' ? 'Price' : 'Price excl. VAT'
            }
            maxDecimals={QUANTITY_DECIMALS}
            allowNegative={formState.defaultValues.sellPrice.startsWith('-')}
          />
        )}
        <UnitField name="sellUnit" />
      </FieldRow>
    </>
  );
};
