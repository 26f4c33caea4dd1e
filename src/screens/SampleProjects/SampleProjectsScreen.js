import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { CardList, ListRow } from '../../components/cards';
import {
  EmptyState,
  NoMatchesState,
  Screen,
  Text,
  TopBar,
} from '../../components/common';
import {
  getSampleRowProps,
  NO_SAMPLES_STATE,
} from '../../components/samples/sampleRowProps';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { useFormat } from '../../context/FormatContext';
import {
  useIsCollectionLoading,
  useSyncState,
} from '../../features/records/recordsHooks';
import {
  searchSamples,
  selectSamples,
} from '../../features/samples/samplesSelectors';
import { synchronize } from '../../features/sync/syncThunks';
import { useOpenDocumentList } from '../../hooks/useOpenDocumentList';

const SampleRow = ({ sample }) => {
  const navigation = useNavigation();
  const format = useFormat();
  const syncState = useSyncState(sample.id);
  return (
    <ListRow
      {...getSampleRowProps(sample, format)}
      syncState={syncState}
      onPress={() =>
        navigation.navigate('SampleProject', { sampleId: sample.id })
      }
    />
  );
};

const renderSample = sample => <SampleRow sample={sample} />;

export const SampleProjectsScreen = () => {
  const dispatch = useDispatch();
  const openDocumentList = useOpenDocumentList();
  const samples = useSelector(selectSamples);
  const isLoading = useIsCollectionLoading('sampleProject');
  const [query, setQuery] = useState('');
  const matches = useMemo(
    () => searchSamples(samples, query),
    [samples, query],
  );

  return (
    <Screen
      scroll={false}
      topBar={
        <TopBar
          title="Sample projects"
          search={{
            value: query,
            onChange: setQuery,
            placeholder: 'Search names and lines',
          }}
        />
      }
      banner={<OfflineBanner />}
    >
      <CardList
        items={matches}
        renderItem={renderSample}
        isLoading={isLoading}
        onRefresh={() => dispatch(synchronize())}
        footer={
          matches.length > 0 && (
            <Text variant="caption" color="textSecondary" align="center">
              To add one, choose “Save as sample” in a document’s menu.
            </Text>
          )
        }
        empty={
          samples.length > 0 ? (
            <NoMatchesState query={query} onClear={() => setQuery('')} />
          ) : (
            <EmptyState
              {...NO_SAMPLES_STATE}
              actionLabel="Open documents"
              onAction={() => openDocumentList()}
            />
          )
        }
      />
    </Screen>
  );
};
