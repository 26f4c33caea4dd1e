import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/common';
import { CompanyFormatProvider } from './components/company/CompanyFormatProvider';
import { StoreProvider } from './components/providers/StoreProvider';
import { colors } from './constants/colors';
import { DeviceProvider } from './context/DeviceContext';
import { UiProvider } from './context/UiProvider';
import { RootNavigator } from './navigation/RootNavigator';

/** The entry point injects the `device` adapters and the `config` of its environment. */
export const App = ({ device, config }) => (
  <GestureHandlerRootView style={styles.root}>
    <SafeAreaProvider>
      <StatusBar barStyle="light-content" />
      <ErrorBoundary>
        <StoreProvider device={device} config={config}>
          <DeviceProvider device={device}>
            <CompanyFormatProvider>
              <UiProvider>
                <RootNavigator navigatorOptions={config.navigatorOptions} />
              </UiProvider>
            </CompanyFormatProvider>
          </DeviceProvider>
        </StoreProvider>
      </ErrorBoundary>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.brand },
});
