import { useSelector } from 'react-redux';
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
        title="Open items"
        documents={openItems}
        filter={{ contactId, status: 'unpaid' }}
      />
      <DocumentSection
        title="Documents"
        documents={documents.filter(document => !openItemIds.has(document.id))}
        filter={{ contactId }}
      />
    </>
  );
};
