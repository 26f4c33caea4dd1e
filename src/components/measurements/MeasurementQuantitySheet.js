import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../../constants/colors';
import { spacing } from '../../constants/spacing';
import { buildCalculatorInput } from '../../features/measurements/calculatorInput';
import { UNITS, parseLineUnit } from '../../features/measurements/units';
import { useRecord, useRecords } from '../../features/records/recordsHooks';
import { Notice, SegmentedControl } from '../common';
import { FormSheet, SwitchField } from '../forms';
import { SiteField } from '../sites/SiteField';
import { CalculatorFields } from './CalculatorFields';
import { MeasurementChecklist } from './MeasurementChecklist';
import { ResultSummary } from './ResultSummary';
import { useCalculator } from './useCalculator';
import { useMeasurementFormat } from './useMeasurementFormat';
import { useMeasurementSelection } from './useMeasurementSelection';

const SOURCE_OPTIONS = [
  { value: 'new', label: 'Calculate' },
  { value: 'saved', label: 'Saved' },
];

const OpenQuantitySheet = ({
  siteId = null,
  unit: lineUnit,
  onUse,
  onClose,
}) => {
  const { buildQuantity } = useMeasurementFormat();
  const site = useRecord('site', siteId);
  const hasSavedMeasurements = useRecords('measurement').length > 0;
  const [source, setSource] = useState('new');
  const [listedSiteId, setListedSiteId] = useState(siteId);
  const [shouldSave, setShouldSave] = useState(true);
  const expectedUnit = parseLineUnit(lineUnit);
  const calculator = useCalculator(
    buildCalculatorInput({ siteId, unit: expectedUnit }),
  );
  const selection = useMeasurementSelection(listedSiteId);

  const isCalculating = source === 'new';
  const total = isCalculating ? calculator.calculated : selection.total;

  const submitQuantity = async values => {
    if (isCalculating && site && shouldSave) {
      await calculator.saveMeasurement(values);
    }
    const measurements = isCalculating
      ? [calculator.buildMeasurement(values)]
      : selection.selected;
    onClose();
    onUse(buildQuantity(measurements));
  };

  return (
    <FormSheet
      fullHeight
      form={calculator.form}
      title="Measure"
      subtitle={site?.name}
      submitLabel="Use as quantity"
      submitDisabled={!isCalculating && !total}
      summary={
        <>
          {Boolean(lineUnit && total) && total.unit !== expectedUnit && (
            <Notice
              tone="warning"
              message={`This result is in ${UNITS[total.unit].symbol}, but the line is in ${lineUnit}.`}
            />
          )}
          <ResultSummary
            {...(isCalculating ? calculator : selection).summary}
          />
        </>
      }
      contentStyle={styles.content}
      onSubmit={submitQuantity}
      onClose={onClose}
    >
      {hasSavedMeasurements && (
        <SegmentedControl
          label="Source"
          options={SOURCE_OPTIONS}
          value={source}
          onChange={setSource}
        />
      )}
      {isCalculating ? (
        <>
          <CalculatorFields calculated={calculator.calculated} />
          {site && (
            <SwitchField
              label={`Save to ${site.name}`}
              value={shouldSave}
              onChange={setShouldSave}
            />
          )}
        </>
      ) : (
        <>
          <SiteField
            value={listedSiteId}
            onChange={id => setListedSiteId(id)}
          />
          <MeasurementChecklist selection={selection} />
        </>
      )}
    </FormSheet>
  );
};

/**
 * Calculates a quantity for a line in `unit`, or sums saved measurements. Calls
 * `onClose`, then `onUse({qty, unit, description})`.
 */
export const MeasurementQuantitySheet = ({ visible = true, ...props }) =>
  visible ? <OpenQuantitySheet {...props} /> : null;

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingTop: spacing.md,
    backgroundColor: colors.background,
  },
});
