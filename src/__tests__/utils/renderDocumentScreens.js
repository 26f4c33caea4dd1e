import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { documentRoutes } from '../../navigation/routes/documentRoutes';
import { sampleRoutes } from '../../navigation/routes/sampleRoutes';
import { DocumentsScreen } from '../../screens/Documents/DocumentsScreen';
import { CUSTOMER } from './documentFixtures';
import { renderWithApp } from './renderWithApp';

const Stack = createStackNavigator();
const SCREENS = {
  Documents: DocumentsScreen,
  ...documentRoutes,
  ...sampleRoutes,
};

export const renderRoute = (route, records) =>
  renderWithApp(
    <NavigationContainer initialState={{ routes: [route] }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: 'none' }}
      >
        {Object.entries(SCREENS).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>,
    { records: { contact: [CUSTOMER], ...records } },
  );

export const renderDocumentList = (documents, filter) =>
  renderRoute(
    { name: 'Documents', params: { filter } },
    { document: documents },
  );

export const renderDocument = (document, records) =>
  renderRoute(
    { name: 'Document', params: { documentId: document.id } },
    { document: [document], ...records },
  );
