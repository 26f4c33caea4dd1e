import { useSelector } from 'react-redux';
import { ContactDocumentRow } from '../../../components/contacts/ContactDocumentRow';
import { DocumentSection } from '../../../components/documents/DocumentSection';
import { selectContactDocuments } from '../../../features/documents/documentsSelectors';

export const ContactDocuments = ({ contactId, openItems }) => {
  const documents = useSelector(state =>
    selectContactDocuments(state, contactId),
  );
  const openItemIds = new Set(openItems.map(document => document.id));

  return (
    <>
      <DocumentSection
        RowComponent={ContactDocumentRow}
        title="Open items"
        documents={openItems}
        filter={{ contactId, status: 'unpaid' }}
      />
      <DocumentSection
        RowComponent={ContactDocumentRow}
        title="Documents"
        documents={documents.filter(document => !openItemIds.has(document.id))}
        filter={{ contactId }}
      />
    </>
  );
};
