import { useSelector } from 'react-redux';
import { useFormat } from '../../context/FormatContext';
import { useIsCollectionLoading } from '../../features/records/recordsHooks';
import {
  searchSamples,
  selectSamples,
} from '../../features/samples/samplesSelectors';
import { EmptyState, ListSkeleton } from '../common';
import { PickerSheet } from '../modals';
import { getSampleRowProps, NO_SAMPLES_STATE } from './sampleRowProps';

const MIN_SEARCHABLE_COUNT = 8;

export const SamplePickerSheet = ({ onSelect, onClose }) => {
  const format = useFormat();
  const samples = useSelector(selectSamples);
  const isLoading = useIsCollectionLoading('sampleProject');

  return (
    <PickerSheet
      title="Choose a sample project"
      options={samples}
      searchable={samples.length >= MIN_SEARCHABLE_COUNT}
      searchPlaceholder="Search samples"
      filterOptions={searchSamples}
      getValue={sample => sample.id}
      getLabel={sample => sample.name}
      getRowProps={sample => getSampleRowProps(sample, format)}
      empty={
        isLoading ? (
          <ListSkeleton />
        ) : (
          <EmptyState compact {...NO_SAMPLES_STATE} />
        )
      }
      onChange={(_id, sample) => onSelect(sample)}
      onClose={onClose}
    />
  );
};
