import { screen } from '@testing-library/react-native';
import { pressButton, pressByRole } from '../utils/interactions';
import { renderNavigation } from '../utils/renderNavigation';

jest.useFakeTimers();

it('offers no door as a deduction from a roof', async () => {
  await renderNavigation();
  await pressButton('Measure');
  const doorButton = await screen.findByText('Door');

  await pressByRole('radio', 'Pitched roof');

  expect(doorButton).not.toBeOnTheScreen();
});
