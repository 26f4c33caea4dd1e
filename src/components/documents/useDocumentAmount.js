import { useSelector } from 'react-redux';
import { useFormat } from '../../context/FormatContext';
import { selectDocument } from '../../features/documents/documentsSelectors';
import { DOCUMENT_TYPES } from '../../features/documents/documentTypes';
import { toDecimal } from '../../utils/decimal';

/** The total as a row shows it: negative for a credit note, and absent for a type without prices. */
export const useDocumentAmount = document => {
  const { formatMoney } = useFormat();
  const grossTotal = useSelector(
    state => (selectDocument(state, document.id) ?? document).grossTotal,
  );
  if (document.type === 'reminder' && Number(grossTotal) > 0) {
    return `${formatMoney(grossTotal)} fee`;
  }
  if (!DOCUMENT_TYPES[document.type].priceSide) {
    return undefined;
  }
  return formatMoney(
    document.type === 'creditNote' ? toDecimal(grossTotal).neg() : grossTotal,
  );
};
