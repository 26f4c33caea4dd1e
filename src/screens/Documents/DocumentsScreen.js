import { useDeferredValue, useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';
import { CardList } from '../../components/cards';
import { Fab, Screen, TopBar } from '../../components/common';
import { DocumentRow } from '../../components/documents/DocumentRow';
import { NewDocumentSheet } from '../../components/documents/NewDocumentSheet';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { SyncStatusButton } from '../../components/sync/SyncStatusButton';
import { useFormat } from '../../context/FormatContext';
import {
  groupDocumentsByDate,
  selectFilteredDocuments,
} from '../../features/documents/documentList';
import { useDocumentSearch } from '../../features/documents/documentsHooks';
import { useIsCollectionLoading } from '../../features/records/recordsHooks';
import { synchronize } from '../../features/sync/syncThunks';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useToday } from '../../hooks/useToday';
import { DocumentFilters } from './components/DocumentFilters';
import { DocumentsEmptyState } from './components/DocumentsEmptyState';

const TAB_OPTIONS = [
  { value: 'current', label: 'Current' },
  { value: 'archive', label: 'Archive' },
];

const NO_FILTER = {};

const renderDocument = document => <DocumentRow document={document} />;

const useDocumentSections = (
  { type, status, contactId, isArchive = false },
  query,
) => {
  const today = useToday();
  const { formatMonth } = useFormat();
  const criteria = useMemo(
    () => ({ type, status, contactId, isArchive, today }),
    [type, status, contactId, isArchive, today],
  );
  const documents = useFocusedSelector(state =>
    selectFilteredDocuments(state, criteria),
  );
  const searchDocuments = useDocumentSearch(documents);
  return useMemo(
    () =>
      groupDocumentsByDate(searchDocuments(documents, query), {
        today,
        formatMonth,
      }),
    [searchDocuments, documents, query, today, formatMonth],
  );
};

/** Route params: `{filter: {type, status, contactId, isArchive}}`, all optional. */
export const DocumentsScreen = ({ navigation, route }) => {
  const dispatch = useDispatch();
  const filter = route.params?.filter ?? NO_FILTER;
  const [query, setQuery] = useState('');
  const sections = useDocumentSections(filter, useDeferredValue(query));
  const isLoadingDocuments = useIsCollectionLoading('document');
  const isLoadingContacts = useIsCollectionLoading('contact');
  const isLoadingSites = useIsCollectionLoading('site');
  const newDocumentSheet = useDisclosure();
  const isFiltered = Boolean(
    filter.type || filter.status || filter.contactId || query,
  );
  const isEmpty = sections.length === 0 && !isFiltered;

  const updateFilter = changes =>
    navigation.setParams({ filter: { ...filter, ...changes } });

  const clearFilter = () => {
    setQuery('');
    updateFilter({ type: null, status: null, contactId: null });
  };

  return (
    <Screen
      scroll={false}
      topBar={
        <TopBar
          large
          title="Documents"
          actions={<SyncStatusButton />}
          search={{
            value: query,
            onChange: setQuery,
            placeholder: 'Number, contact, site or subject',
          }}
          tabs={{
            options: TAB_OPTIONS,
            value: filter.isArchive ? 'archive' : 'current',
            onChange: tab =>
              updateFilter({ isArchive: tab === 'archive', status: null }),
          }}
        />
      }
      banner={<OfflineBanner />}
      fab={
        !isEmpty && <Fab label="New document" onPress={newDocumentSheet.open} />
      }
    >
      <CardList
        sections={sections}
        renderItem={renderDocument}
        isLoading={
          isLoadingDocuments ||
          isLoadingContacts ||
          (Boolean(query) && isLoadingSites)
        }
        onRefresh={() => dispatch(synchronize())}
        header={
          isEmpty ? null : (
            <DocumentFilters filter={filter} onChange={updateFilter} />
          )
        }
        empty={
          <DocumentsEmptyState
            query={query}
            isFiltered={isFiltered}
            isArchive={filter.isArchive}
            onClear={clearFilter}
            onCreate={newDocumentSheet.open}
            onShowCurrent={() => updateFilter({ isArchive: false })}
          />
        }
      />
      <NewDocumentSheet
        visible={newDocumentSheet.visible}
        onClose={newDocumentSheet.close}
        contactId={filter.contactId}
      />
    </Screen>
  );
};
