import { useNavigation } from '@react-navigation/native';
import { BillRow } from '../../../components/bills/BillRow';
import { ListCard, ListRow } from '../../../components/cards';
import { Button, SectionHeader } from '../../../components/common';
import { DocumentRow } from '../../../components/documents/DocumentRow';
import { useRecord } from '../../../features/records/recordsHooks';
import { useExpandableList } from '../../../hooks/useExpandableList';

const COLLAPSED_ROW_COUNT = 20;

const ProjectDocumentRow = ({ documentId }) => {
  const navigation = useNavigation();
  const document = useRecord('document', documentId);
  return document ? (
    <DocumentRow
      document={document}
      onPress={() => navigation.push('Document', { documentId })}
    />
  ) : null;
};

const ProjectBillRow = ({ billId }) => {
  const bill = useRecord('bill', billId);
  return bill ? <BillRow bill={bill} /> : null;
};

/** Links to the records behind the figures. */
export const ProjectRecords = ({ report, site }) => {
  const navigation = useNavigation();
  const { visibleItems, moreButtonProps } = useExpandableList(
    [
      ...report.documentIds.map(id => (
        <ProjectDocumentRow key={id} documentId={id} />
      )),
      ...report.billIds.map(id => <ProjectBillRow key={id} billId={id} />),
    ],
    COLLAPSED_ROW_COUNT,
  );
  return (
    <>
      <SectionHeader title="Behind the figures, incl. VAT" />
      <ListCard>
        {visibleItems}
        {moreButtonProps && <Button {...moreButtonProps} />}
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
