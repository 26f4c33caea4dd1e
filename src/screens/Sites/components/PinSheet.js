import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import {
  Button,
  IconButton,
  Notice,
  PermissionState,
} from '../../../components/common';
import { FormSheet, FormTextField } from '../../../components/forms';
import { useDevice } from '../../../context/DeviceContext';
import { useToast } from '../../../context/ToastContext';
import { saveRecord } from '../../../features/records/recordsThunks';
import { formatPin, parsePin } from '../../../features/sites/pin';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDeniedPermission } from '../../../hooks/useDeniedPermission';
import { PermissionDeniedError } from '../../../services/device/PermissionDeniedError';

const PIN_RULES = {
  validate: text =>
    parsePin(text)
      ? undefined
      : 'Enter latitude and longitude, like 52.5200, 13.4050.',
};

const LocateButton = ({ onLocate }) => {
  const { location } = useDevice();
  const { isDenied, markDenied } = useDeniedPermission('location');
  const [status, setStatus] = useState('idle');

  const locateDevice = async () => {
    setStatus('locating');
    try {
      onLocate(await location.getCurrentPosition());
      setStatus('idle');
    } catch (error) {
      const isPermissionError = error instanceof PermissionDeniedError;
      setStatus(isPermissionError ? 'idle' : 'failed');
      if (isPermissionError) {
        markDenied();
      }
    }
  };

  if (isDenied) {
    return (
      <PermissionState
        compact
        permission="location"
        message="Enter the coordinates below, or allow Corbel to use your location."
      />
    );
  }
  return (
    <>
      <Button
        title="Use my location"
        icon="my-location"
        variant="outline"
        loading={status === 'locating'}
        onPress={locateDevice}
      />
      {status === 'failed' && (
        <Notice
          tone="warning"
          message="Your location wasn’t found. Check that location is switched on, or try again outside."
        />
      )}
    </>
  );
};

export const PinSheet = ({ site, onClose }) => {
  const dispatch = useDispatch();
  const { showToast } = useToast();
  const form = useForm({ defaultValues: { coordinates: formatPin(site) } });
  const { id, lat, lng } = site;

  const savePin = changes =>
    dispatch(saveRecord({ entityType: 'site', id, changes }));

  const submitPin = async ({ coordinates }) => {
    await savePin(parsePin(coordinates));
    showToast('Pin saved');
    onClose();
  };

  const restorePin = useAsyncAction(() => savePin({ lat, lng }));
  const removePin = useAsyncAction(async () => {
    await savePin({ lat: null, lng: null });
    showToast('Pin removed', { onUndo: restorePin });
    onClose();
  });

  return (
    <FormSheet
      form={form}
      title="Pin"
      subtitle={site.name}
      submitLabel="Save pin"
      actions={
        lat !== null && (
          <IconButton
            icon="delete-outline"
            label="Remove pin"
            onPress={removePin}
          />
        )
      }
      onSubmit={submitPin}
      onClose={onClose}
    >
      <LocateButton
        onLocate={position =>
          form.setValue('coordinates', formatPin(position), {
            shouldDirty: true,
            shouldValidate: true,
          })
        }
      />
      <FormTextField
        name="coordinates"
        label="Coordinates"
        kind="code"
        keyboardType="numbers-and-punctuation"
        placeholder="52.5200, 13.4050"
        hint="Latitude, then longitude. You can paste them from a maps app."
        rules={PIN_RULES}
      />
    </FormSheet>
  );
};
