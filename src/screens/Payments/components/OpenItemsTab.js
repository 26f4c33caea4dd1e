import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { CardList } from '../../../components/cards';
import { EmptyState } from '../../../components/common';
import { selectDocumentSearch } from '../../../features/documents/documentList';
import { selectOpenItems } from '../../../features/documents/documentsSelectors';
import { groupByAge } from '../../../features/payments/aging';
import { selectCustomerCredits } from '../../../features/payments/paymentsSelectors';
import { useRecord } from '../../../features/records/recordsHooks';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector';
import { useToday } from '../../../hooks/useToday';
import { AgingCard } from './AgingCard';
import { OpenItemMenu } from './OpenItemMenu';
import { OpenItemRow } from './OpenItemRow';
import { RejectedCommands } from './RejectedCommands';

const useOpenItems = query => {
  const today = useToday();
  const invoices = useFocusedSelector(selectOpenItems);
  const credits = useFocusedSelector(selectCustomerCredits);
  const searchDocuments = useFocusedSelector(selectDocumentSearch);
  return useMemo(
    () => ({
      ageGroups: groupByAge(searchDocuments(invoices, query), today),
      credits: searchDocuments(credits, query),
    }),
    [searchDocuments, invoices, credits, query, today],
  );
};

export const OpenItemsTab = ({ query, listProps }) => {
  const navigation = useNavigation();
  const { ageGroups, credits } = useOpenItems(query);
  const sections = useMemo(
    () => [...ageGroups, { title: 'You owe', items: credits }],
    [ageGroups, credits],
  );
  const menu = useDisclosure();
  const [selectedId, setSelectedId] = useState(null);
  const selectedDocument = useRecord('document', selectedId);

  const openMenu = document => {
    setSelectedId(document.id);
    menu.open();
  };

  return (
    <>
      <CardList
        sections={sections}
        renderItem={document => (
          <OpenItemRow document={document} onPress={() => openMenu(document)} />
        )}
        header={
          <>
            <RejectedCommands />
            {ageGroups.length > 0 && <AgingCard groups={ageGroups} />}
          </>
        }
        empty={
          <EmptyState
            illustration="done"
            title="Nothing is waiting to be paid"
            message="Finalized invoices stay here until they’re settled."
            actionLabel="Add an older invoice"
            onAction={() => navigation.navigate('OpeningReceivable')}
          />
        }
        {...listProps}
      />
      {selectedDocument && (
        <OpenItemMenu
          document={selectedDocument}
          visible={menu.visible}
          onClose={menu.close}
        />
      )}
    </>
  );
};
