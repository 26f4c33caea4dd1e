import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { useDevice } from '../../context/DeviceContext';
import { addImage } from '../../features/media/mediaThunks';
import { AppError } from '../../services/api/errors';
import { PermissionDeniedError } from '../../services/device/PermissionDeniedError';

const FAILURE_MESSAGE = "That picture couldn't be added. Try another one.";

/** Takes or picks images and queues their upload. `onAdd` receives the media URLs. */
export const useImageSelection = onAdd => {
  const dispatch = useDispatch();
  const { images, permissions } = useDevice();
  const [isDenied, setIsDenied] = useState({ camera: false, photos: false });
  const [isAdding, setIsAdding] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);

  const refreshPermissions = useCallback(async () => {
    setIsDenied({
      camera: await permissions.isPermissionDenied('camera'),
      photos: await permissions.isPermissionDenied('photos'),
    });
  }, [permissions]);

  // The user can return from the system settings with a new permission.
  useEffect(() => {
    refreshPermissions();
    const subscription = AppState.addEventListener(
      'change',
      refreshPermissions,
    );
    return () => subscription.remove();
  }, [refreshPermissions]);

  const addImages = async selectFiles => {
    const urls = [];
    setErrorMessage(null);
    setIsAdding(true);
    try {
      for (const file of await selectFiles()) {
        urls.push(await dispatch(addImage(file)));
      }
    } catch (error) {
      if (error instanceof PermissionDeniedError) {
        setIsDenied(previous => ({ ...previous, [error.permission]: true }));
      } else {
        setErrorMessage(
          error instanceof AppError ? error.message : FAILURE_MESSAGE,
        );
      }
    }
    setIsAdding(false);
    if (urls.length > 0) {
      onAdd(urls);
    }
  };

  return {
    isDenied,
    isAdding,
    errorMessage,
    capturePhoto: () =>
      addImages(async () => [await images.capturePhoto()].filter(Boolean)),
    pickImages: limit => addImages(() => images.pickImages({ limit })),
  };
};
