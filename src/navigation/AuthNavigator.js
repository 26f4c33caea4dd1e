import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { SignInCodeScreen } from '../screens/Auth/SignInCodeScreen';
import { SignInScreen } from '../screens/Auth/SignInScreen';
import { NAVIGATION_THEME, STACK_SCREEN_OPTIONS } from './navigationOptions';

const Stack = createStackNavigator();

const buildLinkState = signInLink => ({
  routes: [
    { name: 'SignIn', params: { email: signInLink.email } },
    { name: 'SignInCode', params: signInLink },
  ],
});

export const AuthNavigator = ({ signInLink, navigatorOptions }) => (
  <NavigationContainer
    theme={NAVIGATION_THEME}
    initialState={signInLink ? buildLinkState(signInLink) : undefined}
  >
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS} {...navigatorOptions}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
    </Stack.Navigator>
  </NavigationContainer>
);
