import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useDevice } from '../../context/DeviceContext';
import { addImage } from '../../features/media/mediaThunks';
import { useDeniedPermission } from '../../hooks/useDeniedPermission';
import { AppError } from '../../services/api/errors';
import { PermissionDeniedError } from '../../services/device/PermissionDeniedError';

const FAILURE_MESSAGE = 'That picture couldn’t be added. Try another one.';

/** Takes or picks images and queues their upload. `onAdd` receives the media URLs. */
export const useImageSelection = onAdd => {
  const dispatch = useDispatch();
  const { images } = useDevice();
  const permissions = {
    camera: useDeniedPermission('camera'),
    photos: useDeniedPermission('photos'),
  };
  const [isAdding, setIsAdding] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);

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
        permissions[error.permission].markDenied();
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
    isDenied: {
      camera: permissions.camera.isDenied,
      photos: permissions.photos.isDenied,
    },
    isAdding,
    errorMessage,
    capturePhoto: () =>
      addImages(async () => [await images.capturePhoto()].filter(Boolean)),
    pickImages: limit => addImages(() => images.pickImages({ limit })),
  };
};
