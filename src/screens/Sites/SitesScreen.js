import { useDeferredValue, useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';
import { CardList } from '../../components/cards';
import {
  EmptyState,
  Fab,
  NoMatchesState,
  Screen,
  TopBar,
} from '../../components/common';
import { SiteRow } from '../../components/sites/SiteRow';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { useIsCollectionLoading } from '../../features/records/recordsHooks';
import {
  searchSites,
  selectSortedSites,
} from '../../features/sites/sitesSelectors';
import { synchronize } from '../../features/sync/syncThunks';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';

const renderSite = site => <SiteRow site={site} />;

export const SitesScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const sites = useFocusedSelector(selectSortedSites);
  const isLoading = useIsCollectionLoading('site');
  const matches = useMemo(
    () => searchSites(sites, deferredQuery),
    [sites, deferredQuery],
  );
  const addSite = () => navigation.navigate('SiteEdit');

  return (
    <Screen
      scroll={false}
      topBar={
        <TopBar
          title="Sites"
          search={{
            value: query,
            onChange: setQuery,
            placeholder: 'Search name or address',
          }}
        />
      }
      banner={<OfflineBanner />}
      fab={sites.length > 0 && <Fab label="Add site" onPress={addSite} />}
    >
      <CardList
        items={matches}
        renderItem={renderSite}
        isLoading={isLoading}
        onRefresh={() => dispatch(synchronize())}
        empty={
          sites.length > 0 ? (
            <NoMatchesState
              query={deferredQuery}
              onClear={() => setQuery('')}
            />
          ) : (
            <EmptyState
              illustration="measure"
              title="No sites yet"
              message="Keep the measurements, photos and hours of each job together."
              actionLabel="Add site"
              actionIcon="add"
              onAction={addSite}
            />
          )
        }
      />
    </Screen>
  );
};
