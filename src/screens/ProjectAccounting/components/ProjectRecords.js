import { useNavigation } from '@react-navigation/native';
import { ListCard, ListRow } from '../../../components/cards';
import { SectionHeader } from '../../../components/common';
import { DocumentRow } from '../../../components/documents/DocumentRow';
import { useFormat } from '../../../context/FormatContext';
import { useRecord } from '../../../features/records/recordsHooks';
import { joinDetails } from '../../../utils/text';

const ProjectDocumentRow = ({ documentId }) => {
  const navigation = useNavigation();
  const document = useRecord('document', documentId);
  return document ? (
    <DocumentRow document={document} onPress={() => navigation.push('Document', { documentId })} />
  ) : null;
};

const ProjectBillRow = ({ billId }) => {
  const navigation = useNavigation();
  const { formatMoney, formatRelativeDate } = useFormat();
  const bill = useRecord('bill', billId);
  const supplier = useRecord('contact', bill?.contactId);
  return bill ? (
    <ListRow
      icon="shopping-cart"
      title={supplier?.name ?? bill.description}
      subtitle={joinDetails(['Bill, excl. VAT', formatRelativeDate(bill.date)])}
      amount={formatMoney(bill.netTotal)}
      onPress={() => navigation.push('Bill', { billId })}
    />
  ) : null;
};

/** Links to the records behind the figures. */
export const ProjectRecords = ({ report, site }) => {
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title="Behind the figures" />
      <ListCard>
        {report.documentIds.map(id => (
          <ProjectDocumentRow key={id} documentId={id} />
        ))}
        {report.billIds.map(id => (
          <ProjectBillRow key={id} billId={id} />
        ))}
        {site && (
          <ListRow
            chevron
            icon="schedule"
            title="Time"
            subtitle={site.name}
            onPress={() => navigation.push('Time', { siteId: site.id })}
          />
        )}
      </ListCard>
    </>
  );
};
