import { useOpenDocumentList } from '../../hooks/useOpenDocumentList';
import { ListCard } from '../cards';
import { SectionHeader } from '../common';
import { DocumentRow } from './DocumentRow';

const MAX_ROW_COUNT = 5;

/** The first of `documents`, with a link to the Documents tab narrowed by `filter`. Renders nothing when empty. */
export const DocumentSection = ({
  title,
  documents,
  filter = {},
  RowComponent = DocumentRow,
}) => {
  const openDocumentList = useOpenDocumentList();
  return (
    documents.length > 0 && (
      <>
        <SectionHeader
          title={title}
          actionLabel="See all"
          onAction={() => openDocumentList(filter)}
        />
        <ListCard>
          {documents.slice(0, MAX_ROW_COUNT).map(document => (
            <RowComponent key={document.id} document={document} />
          ))}
        </ListCard>
      </>
    )
  );
};
