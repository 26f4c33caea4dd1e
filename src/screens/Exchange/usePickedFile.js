import { useState } from 'react';
import { useDevice } from '../../context/DeviceContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { toAppError } from '../../services/api/errors';
import { createId } from '../../utils/ids';

/** Holds the file that the user picked last. Each pick has an `id` of its own. */
export const usePickedFile = onPick => {
  const device = useDevice();
  const [file, setFile] = useState(null);

  const pickFile = useAsyncAction(async () => {
    const selection = await device.files.pickFile().catch(error => {
      throw toAppError(error);
    });
    if (selection) {
      const pickedFile = { ...selection, id: createId() };
      setFile(pickedFile);
      await onPick?.(pickedFile);
    }
  });

  return { file, pickFile };
};
