import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { Button, IconButton, Notice } from '../../../components/common';
import {
  FormField,
  FormScreen,
  useFormSubmit,
} from '../../../components/forms';
import { AddToDocumentSheet } from '../../../components/measurements/AddToDocumentSheet';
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
import { useDisclosure } from '../../../hooks/useDisclosure';
import { joinDetails } from '../../../utils/text';

/** Edits `measurement`. Without one it saves new measurements, one after the other. */
export const Calculator = ({ siteId, measurement }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const dialog = useDialog();
  const { showToast } = useToast();
  const { buildQuantity, formatResult } = useMeasurementFormat();
  const documentSheet = useDisclosure();
  const [quantity, setQuantity] = useState(null);
  // Remounts the screen after a save, which scrolls it to the top.
  const [savedCount, setSavedCount] = useState(0);
  const { form, calculated, summary, buildMeasurement, saveMeasurement } =
    useCalculator(
      measurement
        ? toCalculatorInput(measurement)
        : buildCalculatorInput({ siteId }),
    );
  const [selectedSiteId, label] = useWatch({
    control: form.control,
    name: ['siteId', 'label'],
  });
  const site = useRecord('site', selectedSiteId);
  const canSave = Boolean(selectedSiteId || measurement);

  const storeMeasurement = async values => {
    await saveMeasurement(values, measurement?.id);
    showToast(`${summary.figure} saved`);
    if (measurement) {
      form.reset(values);
    } else {
      form.reset(buildNextInput(values));
      setSavedCount(savedCount + 1);
    }
  };

  const submitMeasurement = async values => {
    await storeMeasurement(values);
    if (measurement) {
      navigation.goBack();
    }
  };

  const submitQuantity = async values => {
    if (canSave) {
      await storeMeasurement(values);
    }
    setQuantity(buildQuantity([buildMeasurement(values)]));
    documentSheet.open();
  };
  const quantitySubmit = useFormSubmit(form, useAsyncAction(submitQuantity));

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
    <>
      <FormScreen
        key={savedCount}
        form={form}
        title="Measure"
        subtitle={joinDetails([site?.name, label.trim()])}
        actions={
          measurement && (
            <IconButton
              icon="delete-outline"
              label="Delete measurement"
              onPress={deleteMeasurement}
            />
          )
        }
        submitLabel={canSave ? 'Save' : 'Use as quantity'}
        onSubmit={canSave ? submitMeasurement : submitQuantity}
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
          hint={canSave ? undefined : 'Choose one to keep this measurement.'}
          required={measurement?.siteId && 'Choose the site to save this to.'}
        />
        {canSave && (
          <Button
            title="Save and use as quantity"
            icon="note-add"
            variant="outline"
            onPress={quantitySubmit.submit}
          />
        )}
      </FormScreen>
      <AddToDocumentSheet
        visible={documentSheet.visible}
        quantity={quantity}
        site={site}
        onClose={documentSheet.close}
      />
    </>
  );
};
