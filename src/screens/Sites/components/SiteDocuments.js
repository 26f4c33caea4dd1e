import { useSelector } from 'react-redux';
import { ListCard, ListRow } from '../../../components/cards';
import {
  Button,
  ListSkeleton,
  SectionHeader,
} from '../../../components/common';
import { ContactDocumentRow } from '../../../components/contacts/ContactDocumentRow';
import { useIsCollectionLoading } from '../../../features/records/recordsHooks';
import { selectSiteDocuments } from '../../../features/sites/sitesSelectors';
import { useExpandableList } from '../../../hooks/useExpandableList';

const COLLAPSED_ROW_COUNT = 5;

export const SiteDocuments = ({ siteId, onAdd }) => {
  const isLoading = useIsCollectionLoading('document');
  const documents = useSelector(state => selectSiteDocuments(state, siteId));
  const { visibleItems, moreButtonProps } = useExpandableList(
    documents,
    COLLAPSED_ROW_COUNT,
  );

  return (
    <>
      <SectionHeader
        title="Documents"
        actionLabel={documents.length > 0 && 'New document'}
        onAction={onAdd}
      />
      {isLoading ? (
        <ListSkeleton rowCount={1} />
      ) : (
        <ListCard>
          {visibleItems.map(document => (
            <ContactDocumentRow key={document.id} document={document} />
          ))}
          {moreButtonProps && <Button {...moreButtonProps} />}
          {documents.length === 0 && (
            <ListRow
              icon="note-add"
              tone="neutral"
              title="New document"
              subtitle="An offer or invoice for this site"
              chevron
              onPress={onAdd}
            />
          )}
        </ListCard>
      )}
    </>
  );
};
