import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useFormat } from '../../context/FormatContext';
import { useContactNames } from '../../features/contacts/useContactNames';
import { selectDocumentSearch } from '../../features/documents/documentList';
import { isEditable } from '../../features/documents/documentStatus';
import { selectSortedDocuments } from '../../features/documents/documentsSelectors';
import { DOCUMENT_TYPES } from '../../features/documents/documentTypes';
import { useIsCollectionLoading } from '../../features/records/recordsHooks';
import { useDisclosure } from '../../hooks/useDisclosure';
import { joinDetails } from '../../utils/text';
import { ListSkeleton } from '../common';
import { NewDocumentSheet } from '../documents/NewDocumentSheet';
import { PickerSheet } from '../modals';

/** A draft without a site matches every site of its contact. */
const matchesSite = (draft, site) =>
  draft.siteId ? draft.siteId === site.id : draft.contactId === site.contactId;

/** Calls `onCreate` at once if there is no draft to choose. */
const DraftPickerSheet = ({ site, onCreate, ...props }) => {
  const { formatRelativeDate } = useFormat();
  const isLoading = useIsCollectionLoading('document');
  const documents = useSelector(selectSortedDocuments);
  const searchDocuments = useSelector(selectDocumentSearch);
  const contactNames = useContactNames();
  const drafts = useMemo(
    () =>
      documents
        .filter(document => isEditable(document) && !document.archivedAt)
        .filter(draft => !site || matchesSite(draft, site)),
    [documents, site],
  );
  const hasNoDrafts = !isLoading && drafts.length === 0;

  useEffect(() => {
    if (hasNoDrafts) {
      onCreate();
    }
  }, [hasNoDrafts, onCreate]);

  if (hasNoDrafts) {
    return null;
  }
  return (
    <PickerSheet
      subtitle={site?.name}
      options={drafts}
      searchable={!site && drafts.length > 0}
      searchPlaceholder="Search your drafts"
      filterOptions={searchDocuments}
      getValue={draft => draft.id}
      getLabel={draft => contactNames.get(draft.contactId) ?? 'No contact'}
      getRowProps={({ type, date, subject }) => ({
        icon: DOCUMENT_TYPES[type].icon,
        subtitle: joinDetails([
          DOCUMENT_TYPES[type].label,
          formatRelativeDate(date),
          subject,
        ]),
      })}
      createLabel="New document"
      onCreate={onCreate}
      empty={<ListSkeleton rowCount={2} />}
      {...props}
    />
  );
};

/**
 * Opens a chosen or new draft with a line for `quantity`, a result of `buildQuantity`.
 * With `site` it offers only that site's drafts.
 */
export const AddToDocumentSheet = ({ visible, quantity, site, onClose }) => {
  const navigation = useNavigation();
  const { formatQuantity } = useFormat();
  const newDocumentSheet = useDisclosure();

  const startNewDocument = () => {
    onClose();
    newDocumentSheet.open();
  };

  return (
    <>
      {visible && (
        <DraftPickerSheet
          title={`Add ${formatQuantity(quantity.qty, quantity.unit)} to`}
          site={site}
          onChange={documentId =>
            navigation.push('Document', { documentId, measurement: quantity })
          }
          onCreate={startNewDocument}
          onClose={onClose}
        />
      )}
      <NewDocumentSheet
        visible={newDocumentSheet.visible}
        contactId={site?.contactId}
        siteId={site?.id}
        measurement={quantity}
        onClose={newDocumentSheet.close}
      />
    </>
  );
};
