import { NewProductSheet } from '../../../components/catalog/NewProductSheet';
import { useToast } from '../../../context/ToastContext';
import { useCompany } from '../../../features/company/companyHooks';
import { getDefaultVatRate } from '../../../features/documents/documentBuilders';
import {
  convertToProductFields,
  linkToProduct,
} from '../../../features/positions/freeTextItems';

export const SaveToCatalogSheet = ({ editor, position, onClose }) => {
  const { showToast } = useToast();
  const defaultVatRate = getDefaultVatRate(useCompany());

  const linkPosition = async product => {
    await editor.savePositions([linkToProduct(position, product)]);
    onClose();
    showToast('Saved to your catalog');
  };

  return (
    <NewProductSheet
      initialFields={convertToProductFields(position, defaultVatRate)}
      submitLabel="Save to catalog"
      onCreated={linkPosition}
      onClose={onClose}
    />
  );
};
