import { useMemo } from 'react';
import { PickerSheet } from '../../../components/modals';
import { useFormat } from '../../../context/FormatContext';
import { useContactNames } from '../../../features/contacts/useContactNames';
import { joinDetails } from '../../../utils/text';

export const PreviewDocumentSheet = ({ previewSource, onClose }) => {
  const { documents, document, setDocumentId } = previewSource;
  const { formatMoney, formatDate } = useFormat();
  const contactNames = useContactNames();
  const options = useMemo(
    () =>
      documents.map(({ id, number, contactId, date, grossTotal }) => ({
        value: id,
        label: number ?? 'Draft',
        subtitle: contactNames.get(contactId),
        date,
        grossTotal,
      })),
    [contactNames, documents],
  );

  return (
    <PickerSheet
      title="Preview with"
      clearLabel="Sample data"
      searchPlaceholder="Number or contact"
      options={options}
      value={document?.id}
      getRowProps={({ subtitle, date, grossTotal }) => ({
        subtitle: joinDetails([subtitle, formatDate(date)]),
        amount: formatMoney(grossTotal),
      })}
      onChange={setDocumentId}
      onClose={onClose}
    />
  );
};
