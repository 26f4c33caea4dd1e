import { screen } from '@testing-library/react-native';
import { selectRecords } from '../../features/records/recordsSelectors';
import { buildSite } from '../../features/sites/siteRules';
import { PermissionDeniedError } from '../../services/device/PermissionDeniedError';
import { createId } from '../../utils/ids';
import { createFakeDevice } from '../utils';
import { CUSTOMER } from '../utils/documentFixtures';
import { fillField, pressButton } from '../utils/interactions';
import { renderNavigation } from '../utils/renderNavigation';

jest.useFakeTimers();

const SITE = buildSite({ id: createId(), name: 'Mill Lane 14' });

const openSite = async options => {
  const result = await renderNavigation({
    tab: 'Contacts',
    records: { site: [SITE] },
    ...options,
  });
  await pressButton('Sites');
  await pressButton(SITE.name);
  return result;
};

const enterWall = async width => {
  await pressButton('Measure');
  await fillField('Width', width);
  await fillField('Height', '3');
};

it('offers only manual entry once the location request is rejected', async () => {
  const device = createFakeDevice();
  device.location.getCurrentPosition.mockRejectedValue(
    new PermissionDeniedError('location'),
  );
  await openSite({ device });
  await pressButton(/Set a pin/);

  await pressButton('Use my location');

  expect(screen.getByText('Location access is off')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Use my location' })).toBeNull();
});

it('shows a field error for a negative dimension and saves nothing', async () => {
  const { store } = await openSite();
  await enterWall('-5');

  await pressButton('Save');

  expect(screen.getByText('Enter more than 0.')).toBeOnTheScreen();
  expect(selectRecords(store.getState(), 'measurement')).toEqual([]);
});

it('keeps the height for the next measurement', async () => {
  await openSite();
  await enterWall('5');

  await pressButton('Save');

  expect(screen.getByLabelText('Width')).toHaveDisplayValue('');
  expect(screen.getByLabelText('Height')).toHaveDisplayValue('3.00');
});

it('stops deducting a door once the company ignores openings of its size', async () => {
  await openSite();
  await enterWall('5');
  await pressButton('Deduct door');
  await pressButton('Change which openings are deducted');

  await fillField('Don’t deduct openings up to', '2,5');
  await pressButton('Save size');

  expect(screen.getByText('15.00 m²')).toBeOnTheScreen();
});

it('gives a site that is created while measuring its contact', async () => {
  const { store } = await renderNavigation({
    tab: 'Home',
    records: { contact: [CUSTOMER] },
  });
  await pressButton('Measure');
  await pressButton('Site');
  await pressButton('New site');

  await pressButton('Contact');
  await pressButton(/^Mill Lane Estates/);
  await pressButton('Use contact’s address');
  await pressButton('Save site');

  expect(selectRecords(store.getState(), 'site')).toMatchObject([
    { name: 'Mill Lane 14', contactId: CUSTOMER.id },
  ]);
});
