import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import { ImageField } from '../../../components/media/ImageField';
import { PermissionDeniedError } from '../../../services/device/PermissionDeniedError';
import { renderWithApp } from '../../utils';
import { pressButton } from '../../utils/interactions';

const PHOTO = {
  uri: 'file:///cache/photo.jpg',
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
};

const ControlledImageField = ({ initialUrls = [] }) => {
  const [urls, setUrls] = useState(initialUrls);
  return (
    <ImageField label="Pictures" maxCount={2} value={urls} onChange={setUrls} />
  );
};

it('shows a photo that was taken', async () => {
  const { device } = await renderWithApp(<ControlledImageField />);
  device.images.capturePhoto.mockResolvedValue(PHOTO);

  await pressButton('Take photo');

  expect(
    await screen.findByRole('img', { name: 'Picture 1', busy: false }),
  ).toBeOnTheScreen();
});

it('offers no more pictures at the maximum', async () => {
  const { device } = await renderWithApp(<ControlledImageField />);
  device.images.pickImages.mockResolvedValue([PHOTO, PHOTO]);

  await pressButton('Choose from library');

  expect(await screen.findAllByRole('img')).toHaveLength(2);
  expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
});

it('removes a picture', async () => {
  await renderWithApp(<ControlledImageField initialUrls={['/media/a']} />);

  await pressButton('Remove picture 1');

  expect(screen.queryByRole('img')).toBeNull();
});

it('leads to the system settings when the camera is denied', async () => {
  const { device } = await renderWithApp(<ControlledImageField />);
  device.images.capturePhoto.mockRejectedValue(
    new PermissionDeniedError('camera'),
  );

  await pressButton('Take photo');
  await pressButton(/settings/i);

  expect(device.permissions.openSettings).toHaveBeenCalled();
  expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
});

it('says when a photo cannot be stored', async () => {
  const { device } = await renderWithApp(<ControlledImageField />);
  device.images.capturePhoto.mockResolvedValue(PHOTO);
  device.files.storeFile.mockRejectedValue(new Error('disk full'));

  await pressButton('Take photo');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /couldn’t save on this phone/,
  );
});
