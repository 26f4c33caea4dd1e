import { useDeferredValue, useState } from 'react';
import { useDispatch } from 'react-redux';
import {
  IconButton,
  NoMatchesState,
  Screen,
  TopBar,
} from '../../components/common';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { useIsCollectionLoading } from '../../features/records/recordsHooks';
import { synchronize } from '../../features/sync/syncThunks';
import { DunningTab } from './components/DunningTab';
import { OpenItemsTab } from './components/OpenItemsTab';
import { ReceivedTab } from './components/ReceivedTab';

const TABS = {
  open: {
    label: 'Open items',
    Content: OpenItemsTab,
    link: {
      icon: 'post-add',
      label: 'Add an older invoice',
      routeName: 'OpeningReceivable',
    },
  },
  dunning: {
    label: 'Dunning',
    Content: DunningTab,
    link: {
      icon: 'tune',
      label: 'Reminder levels',
      routeName: 'CompanySettings',
      params: { section: 'dunning' },
    },
  },
  received: { label: 'Received', Content: ReceivedTab },
};

const TAB_OPTIONS = Object.entries(TABS).map(([value, { label }]) => ({
  value,
  label,
}));

/** Route params: `{tab: 'open' | 'dunning' | 'received'}`, optional. */
export const PaymentsScreen = ({ navigation, route }) => {
  const dispatch = useDispatch();
  const tab = route.params?.tab ?? 'open';
  const { Content, link } = TABS[tab];
  const [query, setQuery] = useState('');
  const searchedQuery = useDeferredValue(query).trim();
  const isLoadingDocuments = useIsCollectionLoading('document');
  const isLoadingContacts = useIsCollectionLoading('contact');
  const isLoadingPayments = useIsCollectionLoading('payment');

  // These override the props of the tab's CardList.
  const listProps = {
    isLoading: isLoadingDocuments || isLoadingContacts || isLoadingPayments,
    onRefresh: () => dispatch(synchronize()),
    ...(searchedQuery && {
      empty: (
        <NoMatchesState query={searchedQuery} onClear={() => setQuery('')} />
      ),
    }),
  };

  return (
    <Screen
      scroll={false}
      topBar={
        <TopBar
          title="Payments"
          search={{
            value: query,
            onChange: setQuery,
            placeholder: 'Customer or invoice number',
          }}
          actions={
            link && (
              <IconButton
                icon={link.icon}
                label={link.label}
                onPress={() => navigation.navigate(link.routeName, link.params)}
              />
            )
          }
          tabs={{
            options: TAB_OPTIONS,
            value: tab,
            onChange: value => navigation.setParams({ tab: value }),
          }}
        />
      }
      banner={<OfflineBanner />}
    >
      <Content query={searchedQuery} listProps={listProps} />
    </Screen>
  );
};
