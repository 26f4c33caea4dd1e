import { StackActions, useRoute } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, StyleSheet } from 'react-native';
import { CardList, ListRow } from '../../../components/cards';
import {
  ErrorBoundary,
  KeyboardAvoidingContainer,
  PermissionState,
  SvgText,
  Text,
  TopBar,
} from '../../../components/common';
import { DeviceProvider } from '../../../context/DeviceContext';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { pressButton } from '../../utils/interactions';
import { renderScreen } from '../../utils/renderScreen';

jest.useFakeTimers();

describe('KeyboardAvoidingContainer', () => {
  const showKeyboard = () =>
    act(() =>
      DeviceEventEmitter.emit('keyboardDidShow', {
        endCoordinates: { screenY: 500 },
      }),
    );

  const renderContainer = () => {
    render(<KeyboardAvoidingContainer bottomInset={34} />);
    fireEvent(screen.root, 'layout', {
      nativeEvent: { layout: { height: 844 } },
    });
  };

  afterEach(() => act(() => DeviceEventEmitter.emit('keyboardDidHide', {})));

  it('pads by the overlap with the keyboard', () => {
    renderContainer();

    showKeyboard();

    expect(screen.root).toHaveStyle({ paddingBottom: 310 });
  });

  it('avoids a keyboard that was open before it mounted', () => {
    showKeyboard();

    renderContainer();

    expect(screen.root).toHaveStyle({ paddingBottom: 310 });
  });
});

describe('TopBar', () => {
  it('clears the query when the search closes', async () => {
    const onChange = jest.fn();
    renderScreen(
      <TopBar title="Contacts" search={{ value: 'mill', onChange }} />,
    );

    await pressButton('Close search');

    expect(onChange).toHaveBeenCalledWith('');
  });
});

describe('Text', () => {
  it('has no fixed line height when it shrinks to fit', () => {
    render(<Text adjustsFontSizeToFit>1,234,567.89</Text>);

    expect(screen.getByText('1,234,567.89')).toHaveStyle({ lineHeight: null });
  });
});

describe('SvgText', () => {
  it.each([
    ['Manrope-Bold', 'bold'],
    ['Manrope-Regular', 'normal'],
  ])('draws %s with the weight %s', (fontFamily, fontWeight) => {
    render(<SvgText fontFamily={fontFamily}>Total</SvgText>);

    expect(screen.root.props.font).toEqual({ fontFamily, fontWeight });
  });
});

describe('CardList', () => {
  const findClippingView = element =>
    StyleSheet.flatten(element.props.style)?.overflow === 'hidden'
      ? element
      : findClippingView(element.parent);

  it('sets a border width of zero on a row that is not the last', () => {
    render(
      <CardList
        items={[{ id: 'first' }, { id: 'last' }]}
        renderItem={item => <Text>{item.id}</Text>}
      />,
    );

    expect(findClippingView(screen.getByText('first'))).toHaveStyle({
      borderBottomWidth: 0,
    });
  });

  it('omits the header of an empty section', () => {
    const sections = [
      { title: 'Today', items: [] },
      { title: 'December', items: [{ id: 'a' }] },
    ];

    render(
      <CardList
        sections={sections}
        renderItem={item => <ListRow title={item.id} />}
      />,
    );

    expect(screen.getByRole('heading')).toHaveTextContent('December');
  });

  it('shows a skeleton while an empty list is loading', () => {
    render(
      <CardList isLoading items={[]} empty={<Text>No contacts yet</Text>} />,
    );

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });
});

describe('ListRow', () => {
  it('includes the pending state in its accessible name', () => {
    render(
      <ListRow
        title="Mill Lane"
        amount="€5.00"
        syncState="pending"
        onPress={jest.fn()}
      />,
    );

    expect(screen.getByRole('button')).toHaveAccessibleName(
      'Mill Lane, €5.00, Not sent yet',
    );
  });
});

describe('PermissionState', () => {
  it('opens the system settings', async () => {
    const device = { permissions: { openSettings: jest.fn() } };
    render(
      <DeviceProvider device={device}>
        <PermissionState permission="camera" />
      </DeviceProvider>,
    );

    await pressButton('Open settings');

    expect(device.permissions.openSettings).toHaveBeenCalled();
  });
});

describe('ErrorBoundary', () => {
  it('mounts its children again on retry', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const Child = jest.fn(() => {
      throw new Error('render failed');
    });
    render(
      <ErrorBoundary>
        <Child />
      </ErrorBoundary>,
    );
    consoleError.mockRestore();
    Child.mockImplementation(() => <Text>Home</Text>);

    await pressButton('Retry');

    expect(screen.getByText('Home')).toBeOnTheScreen();
  });
});

describe('the back button', () => {
  it('closes all pushed screens on a long press', () => {
    const navigation = renderScreen(<TopBar title="Invoice" />);
    act(() => navigation.dispatch(StackActions.push('Subject')));

    fireEvent(screen.getByRole('button', { name: 'Back' }), 'longPress');

    expect(navigation.getCurrentRoute().name).toBe('Previous');
  });

  it('asks on a long press if a covered screen has unsaved input', async () => {
    const Subject = () => {
      useUnsavedChangesGuard(!useRoute().params?.isSaved);
      return <TopBar title="Contact" />;
    };
    const navigation = renderScreen(<Subject />);
    act(() =>
      navigation.dispatch(StackActions.push('Subject', { isSaved: true })),
    );

    fireEvent(screen.getByRole('button', { name: 'Back' }), 'longPress');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});
