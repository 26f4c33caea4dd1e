import { useDeferredValue, useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';
import { CardList } from '../../components/cards';
import {
  Button,
  ChoiceChips,
  EmptyState,
  Fab,
  NoMatchesState,
  Screen,
  TopBar,
} from '../../components/common';
import { ContactRow } from '../../components/contacts/ContactRow';
import { CsvImportButton } from '../../components/exchange/CsvImportButton';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { SyncStatusButton } from '../../components/sync/SyncStatusButton';
import { ROLE_OPTIONS } from '../../features/contacts/contactRules';
import {
  searchContacts,
  selectActiveContacts,
  selectArchivedContacts,
} from '../../features/contacts/contactsSelectors';
import { useIsCollectionLoading } from '../../features/records/recordsHooks';
import { synchronize } from '../../features/sync/syncThunks';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';

const ACTIVE_FILTERS = [
  { value: 'all', label: 'All' },
  ...ROLE_OPTIONS.map(({ value, pluralLabel }) => ({
    value,
    label: pluralLabel,
  })),
];
const ALL_FILTERS = [
  ...ACTIVE_FILTERS,
  { value: 'archived', label: 'Archived' },
];

const renderContact = contact => <ContactRow contact={contact} />;

export const ContactsScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const [selectedFilter, setSelectedFilter] = useState('all');
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const activeContacts = useFocusedSelector(selectActiveContacts);
  const archivedContacts = useFocusedSelector(selectArchivedContacts);
  const isLoading = useIsCollectionLoading('contact');

  const hasArchived = archivedContacts.length > 0;
  const filter =
    selectedFilter === 'archived' && !hasArchived ? 'all' : selectedFilter;
  const roleOption = ROLE_OPTIONS.find(option => option.value === filter);
  const role = roleOption?.value;
  const contacts = filter === 'archived' ? archivedContacts : activeContacts;
  const visibleContacts = useMemo(
    () =>
      searchContacts(contacts, deferredQuery).filter(
        contact => !role || contact.roles.includes(role),
      ),
    [contacts, deferredQuery, role],
  );

  const isSearching = deferredQuery.trim() !== '';
  const addContact = () => navigation.navigate('ContactEdit', { role });

  return (
    <Screen
      scroll={false}
      topBar={
        <TopBar
          large
          title="Contacts"
          search={{
            value: query,
            onChange: setQuery,
            placeholder: 'Search name, city or phone',
          }}
          actions={
            <>
              <Button
                title="Sites"
                icon="home-work"
                variant="onBrand"
                size="small"
                onPress={() => navigation.navigate('Sites')}
              />
              <SyncStatusButton />
            </>
          }
        />
      }
      banner={<OfflineBanner />}
      fab={
        (visibleContacts.length > 0 || isSearching) && (
          <Fab label="Add contact" onPress={addContact} />
        )
      }
    >
      <CardList
        items={visibleContacts}
        renderItem={renderContact}
        isLoading={isLoading}
        onRefresh={() => dispatch(synchronize())}
        header={
          (activeContacts.length > 0 || hasArchived) && (
            <ChoiceChips
              options={hasArchived ? ALL_FILTERS : ACTIVE_FILTERS}
              value={filter}
              onChange={setSelectedFilter}
            />
          )
        }
        footer={
          visibleContacts.length > 0 &&
          !isSearching && <CsvImportButton target="contacts" />
        }
        empty={
          isSearching ? (
            <NoMatchesState
              query={deferredQuery}
              onClear={() => setQuery('')}
            />
          ) : (
            <EmptyState
              illustration="contacts"
              title={`No ${roleOption?.pluralLabel.toLowerCase() ?? 'contacts'} yet`}
              message="Keep the people you work for and buy from in one place."
              actionLabel="Add contact"
              actionIcon="add"
              onAction={addContact}
            >
              <CsvImportButton target="contacts" />
            </EmptyState>
          )
        }
      />
    </Screen>
  );
};
