import {
  NavigationContainer,
  createNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { render } from '@testing-library/react-native';
import { Text } from '../../components/common';
import { FormatProvider } from '../../context/FormatContext';
import { UiProvider } from '../../context/UiProvider';

const Stack = createStackNavigator();
const INITIAL_STATE = { routes: [{ name: 'Previous' }, { name: 'Subject' }] };

const PreviousScreen = () => <Text>Previous screen</Text>;
const NextScreen = () => <Text>Next screen</Text>;

/** Renders `element` as a pushed stack screen and returns the navigation ref. */
export const renderScreen = (element, { locale } = {}) => {
  const navigation = createNavigationContainerRef();
  render(
    <FormatProvider locale={locale}>
      <UiProvider>
        <NavigationContainer ref={navigation} initialState={INITIAL_STATE}>
          <Stack.Navigator
            screenOptions={{ headerShown: false, animation: 'none' }}
          >
            <Stack.Screen name="Previous" component={PreviousScreen} />
            <Stack.Screen name="Subject">{() => element}</Stack.Screen>
            <Stack.Screen name="Next" component={NextScreen} />
          </Stack.Navigator>
        </NavigationContainer>
      </UiProvider>
    </FormatProvider>,
  );
  return navigation;
};
