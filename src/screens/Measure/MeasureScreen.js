import { MissingRecordScreen } from '../../components/common/MissingRecordScreen';
import {
  useIsCollectionLoading,
  useRecord,
} from '../../features/records/recordsHooks';
import { Calculator } from './components/Calculator';

export const MeasureScreen = ({ route }) => {
  const { siteId, measurementId } = route.params ?? {};
  const measurement = useRecord('measurement', measurementId);
  const isLoading = useIsCollectionLoading('measurement');

  return measurementId && !measurement ? (
    <MissingRecordScreen
      title="Measurement"
      illustration="measure"
      isLoading={isLoading}
    />
  ) : (
    <Calculator key={measurementId} siteId={siteId} measurement={measurement} />
  );
};
