import { act, fireEvent, screen } from '@testing-library/react-native';
import { RootNavigator } from '../../navigation/RootNavigator';
import { renderWithApp } from './renderWithApp';

/** Presses the control and completes the storage writes that it starts. */
export const pressByRole = async (role, name) => {
  const control = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
  });
};

export const pressButton = name => pressByRole('button', name);

export const fillField = async (label, text) => {
  const field = await screen.findByLabelText(label);
  await act(async () => {
    fireEvent.changeText(field, text);
  });
};

/** Renders every screen in the real navigators and opens `tab`. Other options are those of `renderWithApp`. */
export const renderNavigation = async ({ tab, ...options } = {}) => {
  const result = await renderWithApp(<RootNavigator />, options);
  if (tab) {
    await pressByRole('tab', tab);
  }
  return result;
};
