import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { CatalogScreen } from '../screens/Catalog/CatalogScreen';
import { ContactsScreen } from '../screens/Contacts/ContactsScreen';
import { DocumentsScreen } from '../screens/Documents/DocumentsScreen';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} />;

export const BottomTabs = ({ navigatorOptions }) => (
  <Tab.Navigator
    tabBar={renderTabBar}
    screenOptions={{ headerShown: false }}
    {...navigatorOptions}
  >
    <Tab.Screen
      name="Home"
      component={HomeScreen}
      options={{ iconName: 'home' }}
    />
    <Tab.Screen
      name="Contacts"
      component={ContactsScreen}
      options={{ iconName: 'people' }}
    />
    <Tab.Screen
      name="Catalog"
      component={CatalogScreen}
      options={{ iconName: 'inventory-2' }}
    />
    <Tab.Screen
      name="Documents"
      component={DocumentsScreen}
      options={{ iconName: 'description' }}
    />
    <Tab.Screen
      name="Settings"
      component={SettingsScreen}
      options={{ iconName: 'settings' }}
    />
  </Tab.Navigator>
);
