import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses the control and completes the storage writes that it starts. */
export const pressByRole = async (role, name) => {
  const control = await screen.findByRole(role, { name });
  // The handler's promise is not awaited, because it may be waiting for a dialog.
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
