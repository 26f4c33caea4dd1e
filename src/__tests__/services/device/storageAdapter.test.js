import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { storageAdapter } from '../../../services/device/storageAdapter';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));

it('opens a named database instead of the non-atomic default store', () => {
  storageAdapter.openDatabase('account-1');

  expect(createAsyncStorage).toHaveBeenCalledWith('account-1');
});
