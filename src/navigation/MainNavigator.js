import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useSelector } from 'react-redux';
import { selectCompany } from '../features/company/companySelectors';
import { BottomTabs } from './BottomTabs';
import { NAVIGATION_THEME, STACK_SCREEN_OPTIONS } from './navigationOptions';
import { stackRoutes } from './routes';

const Stack = createStackNavigator();

export const MainNavigator = ({ navigatorOptions }) => {
  const isSetupComplete = useSelector(
    state => selectCompany(state)?.isSetupComplete,
  );

  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <Stack.Navigator
        initialRouteName={isSetupComplete ? 'Tabs' : 'CompanySetup'}
        screenOptions={STACK_SCREEN_OPTIONS}
        {...navigatorOptions}
      >
        <Stack.Screen name="Tabs">
          {() => <BottomTabs navigatorOptions={navigatorOptions} />}
        </Stack.Screen>
        {Object.entries(stackRoutes).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};
