import { act, render } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { DeviceProvider } from '../../context/DeviceContext';
import { FormatProvider } from '../../context/FormatContext';
import { UiProvider } from '../../context/UiProvider';
import { createTestStore, TEST_COMPANY } from './testStore';

/** Renders `element` in the app's providers. `options` are those of `createTestStore`. */
export const renderWithApp = async (element, options = {}) => {
  const { store, device, server } = await createTestStore(options);
  const { locale, currency } = {
    ...TEST_COMPANY,
    ...options.records?.company?.[0],
  };

  const Providers = ({ children }) => (
    <SafeAreaProvider>
      <Provider store={store}>
        <DeviceProvider device={device}>
          <FormatProvider locale={locale} currency={currency}>
            <UiProvider>{children}</UiProvider>
          </FormatProvider>
        </DeviceProvider>
      </Provider>
    </SafeAreaProvider>
  );

  const view = render(element, { wrapper: Providers });
  // Completes the storage reads that mounting started.
  await act(async () => {});
  return { ...view, store, device, server };
};
