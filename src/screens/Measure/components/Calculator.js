import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { IconButton, Notice } from '../../../components/common';
import { FormField, FormScreen } from '../../../components/forms';
import { CalculatorFields } from '../../../components/measurements/CalculatorFields';
import { useCalculator } from '../../../components/measurements/useCalculator';
import { useMeasurementFormat } from '../../../components/measurements/useMeasurementFormat';
import { SiteField } from '../../../components/sites/SiteField';
import { RejectionNotice } from '../../../components/sync/RejectionNotice';
import { useDialog } from '../../../context/DialogContext';
import { useToast } from '../../../context/ToastContext';
import {
  buildCalculatorInput,
  buildNextInput,
  toCalculatorInput,
} from '../../../features/measurements/calculatorInput';
import { useRecord } from '../../../features/records/recordsHooks';
import { deleteRecord } from '../../../features/records/recordsThunks';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { joinDetails } from '../../../utils/text';

/** Edits `measurement`. Without one it saves new measurements, one after the other. */
export const Calculator = ({ siteId, measurement }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const dialog = useDialog();
  const { showToast } = useToast();
  const { formatResult } = useMeasurementFormat();
  // Remounts the screen after a save, which scrolls it to the top.
  const [savedCount, setSavedCount] = useState(0);
  const { form, calculated, summary, saveMeasurement } = useCalculator(
    measurement
      ? toCalculatorInput(measurement)
      : buildCalculatorInput({ siteId }),
  );
  const [selectedSiteId, label] = useWatch({
    control: form.control,
    name: ['siteId', 'label'],
  });
  const site = useRecord('site', selectedSiteId);

  const submitMeasurement = async values => {
    await saveMeasurement(values, measurement?.id);
    showToast(`${summary.figure} saved`);
    if (measurement) {
      navigation.goBack();
    } else {
      form.reset(buildNextInput(values));
      setSavedCount(savedCount + 1);
    }
  };

  const deleteMeasurement = useAsyncAction(async () => {
    const isConfirmed = await dialog.confirm({
      title: 'Delete this measurement?',
      message: 'Quantities in documents stay as they are.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed) {
      await dispatch(
        deleteRecord({ entityType: 'measurement', id: measurement.id }),
      );
      showToast('Measurement deleted');
      navigation.goBack();
    }
  });

  return (
    <FormScreen
      key={savedCount}
      form={form}
      title="Measure"
      subtitle={joinDetails([site?.name, label.trim()])}
      actions={
        measurement && (
          <IconButton
            icon="delete"
            label="Delete measurement"
            onPress={deleteMeasurement}
          />
        )
      }
      onSubmit={submitMeasurement}
      {...summary}
    >
      {measurement && <RejectionNotice recordId={measurement.id} />}
      {measurement && !measurement.calculation && (
        <Notice
          tone="info"
          message={`Another system calculated ${formatResult(measurement)}. Saving here replaces that result.`}
        />
      )}
      <CalculatorFields calculated={calculated} />
      <FormField
        as={SiteField}
        name="siteId"
        placeholder="Choose a site"
        required="Choose the site to save this to."
      />
    </FormScreen>
  );
};
