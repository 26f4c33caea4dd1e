import { PRODUCT_NUMBER_MAX_LENGTH } from '../../constants/limits';
import { findProductByNumber } from '../../features/catalog/productRules';
import { useRecords } from '../../features/records/recordsHooks';
import { FormTextField } from '../forms';

export const ProductNumberField = ({ productId }) => {
  const products = useRecords('product');

  const validateNumber = number => {
    const match = number.trim() && findProductByNumber(products, number);
    if (!match || match.id === productId) {
      return true;
    }
    return `“${match.name}”${match.archivedAt ? ' in the archive' : ''} already has this number.`;
  };

  return (
    <FormTextField
      name="number"
      label="Number"
      kind="code"
      maxLength={PRODUCT_NUMBER_MAX_LENGTH}
      rules={{ validate: validateNumber }}
    />
  );
};
