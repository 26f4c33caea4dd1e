import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AmountRow, ListCard, ListRow } from '../../../components/cards';
import {
  Button,
  ListSkeleton,
  Row,
  SectionHeader,
  Stack,
} from '../../../components/common';
import { MeasurementRow } from '../../../components/measurements/MeasurementRow';
import { useMeasurementFormat } from '../../../components/measurements/useMeasurementFormat';
import { spacing } from '../../../constants/spacing';
import { sumMeasurements } from '../../../features/measurements/calculation';
import { selectSiteMeasurements } from '../../../features/measurements/measurementsSelectors';
import { shareMeasurementSheet } from '../../../features/measurements/measurementsThunks';
import { UNITS } from '../../../features/measurements/units';
import { useIsCollectionLoading } from '../../../features/records/recordsHooks';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useExpandableList } from '../../../hooks/useExpandableList';
import { SumSheet } from './SumSheet';

const COLLAPSED_ROW_COUNT = 4;

const Totals = ({ site, measurements }) => {
  const dispatch = useDispatch();
  const { formatResult } = useMeasurementFormat();
  const sumSheet = useDisclosure();
  const [isPrinting, setIsPrinting] = useState(false);

  const printSheet = useAsyncAction(() => {
    setIsPrinting(true);
    return dispatch(shareMeasurementSheet(site)).finally(() =>
      setIsPrinting(false),
    );
  });

  return (
    <Stack gap="sm" style={styles.totals}>
      <Stack gap={0}>
        {sumMeasurements(measurements).map(total => (
          <AmountRow
            key={total.unit}
            strong
            label={`Total ${UNITS[total.unit].label.toLowerCase()}`}
            amount={formatResult(total)}
          />
        ))}
      </Stack>
      <Row gap="sm" fill>
        {measurements.length > 1 && (
          <Button
            title="Add up"
            icon="functions"
            variant="outline"
            size="small"
            onPress={sumSheet.open}
          />
        )}
        <Button
          title="Print sheet"
          icon="print"
          variant="outline"
          size="small"
          loading={isPrinting}
          onPress={printSheet}
        />
      </Row>
      <SumSheet
        visible={sumSheet.visible}
        site={site}
        onClose={sumSheet.close}
      />
    </Stack>
  );
};

/** The site's measurements, newest first, with their totals. */
export const SiteMeasurements = ({ site, onAdd }) => {
  const navigation = useNavigation();
  const isLoading = useIsCollectionLoading('measurement');
  const measurements = useSelector(state =>
    selectSiteMeasurements(state, site.id),
  );
  const { visibleItems, moreButtonProps } = useExpandableList(
    [...measurements].reverse(),
    COLLAPSED_ROW_COUNT,
  );

  return (
    <>
      <SectionHeader title="Measurements" />
      {isLoading ? (
        <ListSkeleton rowCount={2} />
      ) : (
        <ListCard>
          {visibleItems.map(measurement => (
            <MeasurementRow
              key={measurement.id}
              measurement={measurement}
              onPress={() =>
                navigation.navigate('Measure', {
                  measurementId: measurement.id,
                })
              }
            />
          ))}
          {moreButtonProps && <Button {...moreButtonProps} />}
          {measurements.length > 0 ? (
            <Totals site={site} measurements={measurements} />
          ) : (
            <ListRow
              icon="square-foot"
              tone="neutral"
              title="Take the first measurement"
              subtitle="Walls, rooms, roofs and volumes"
              chevron
              onPress={onAdd}
            />
          )}
        </ListCard>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  totals: { padding: spacing.lg, paddingTop: spacing.md },
});
