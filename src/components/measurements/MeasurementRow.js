import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radius, sizes } from '../../constants/spacing';
import { useSyncState } from '../../features/records/recordsHooks';
import { ListRow } from '../cards';
import { ShapeIcon } from './ShapeIcon';
import {
  getMeasurementTitle,
  useMeasurementFormat,
} from './useMeasurementFormat';

export const MeasurementRow = ({ measurement, ...props }) => {
  const { formatCalculation, formatResult } = useMeasurementFormat();
  const syncState = useSyncState(measurement.id);
  return (
    <ListRow
      thumbnail={
        <View style={styles.tile}>
          <ShapeIcon shape={measurement.shape} size={24} />
        </View>
      }
      title={getMeasurementTitle(measurement)}
      subtitle={formatCalculation(measurement)}
      amount={formatResult(measurement)}
      syncState={syncState}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.brandTint,
  },
});
