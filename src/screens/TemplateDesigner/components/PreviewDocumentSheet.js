import { useMemo } from 'react';
import { PickerSheet } from '../../../components/modals';
import { useFormat } from '../../../context/FormatContext';
import { useRecords } from '../../../features/records/recordsHooks';
import { joinDetails } from '../../../utils/text';

export const PreviewDocumentSheet = ({ previewSource, onClose }) => {
  const { documents, document, setDocumentId } = previewSource;
  const { formatMoney, formatDate } = useFormat();
  const contacts = useRecords('contact');
  const options = useMemo(() => {
    const contactNames = new Map(contacts.map(({ id, name }) => [id, name]));
    return documents.map(({ id, number, contactId, date, grossTotal }) => ({
      value: id,
      label: number ?? 'Draft',
      subtitle: contactNames.get(contactId),
      date,
      grossTotal,
    }));
  }, [contacts, documents]);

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
