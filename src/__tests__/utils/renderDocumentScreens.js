import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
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

export const pressButton = async name => {
  const button = await screen.findByRole('button', { name });
  // The handler's promise is not awaited, because it may be waiting for a dialog.
  await act(async () => {
    fireEvent.press(button);
  });
};

export const fillField = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
