import { ListCard, ListRow } from '../../../components/cards';
import { LinkedDocumentRow } from '../../../components/documents/LinkedDocumentRow';
import { useFormat } from '../../../context/FormatContext';
import { useCompany } from '../../../features/company/companyHooks';
import { resolveDueDate } from '../../../features/documents/documentBuilders';
import { getDueDateWording } from '../../../features/documents/documentTypes';
import { useRecord } from '../../../features/records/recordsHooks';
import { joinDetails } from '../../../utils/text';

export const HeaderCard = ({ document, onPress }) => {
  const { formatShortDate } = useFormat();
  const company = useCompany();
  const contact = useRecord('contact', document.contactId);
  const site = useRecord('site', document.siteId);
  const source = useRecord('document', document.sourceDocId);
  const dueDateWording = getDueDateWording(document.type);
  const dueDate = resolveDueDate({ document, contact, company });

  return (
    <ListCard>
      <ListRow
        icon="person"
        title={contact?.name ?? 'Choose a contact'}
        subtitle={joinDetails([
          joinDetails([site?.name, document.subject]) ||
            formatShortDate(document.date),
          dueDateWording &&
            dueDate &&
            `${dueDateWording.prefix} ${formatShortDate(dueDate).replaceAll(' ', '\u00a0')}`,
        ])}
        chevron
        onPress={onPress}
      />
      {source && <LinkedDocumentRow document={source} relation="source" />}
    </ListCard>
  );
};
