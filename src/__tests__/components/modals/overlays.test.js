import { useRoute } from '@react-navigation/native';
import {
  act,
  fireEvent,
  renderHook,
  screen,
} from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';
import { Button, Text } from '../../../components/common';
import { ActionMenu, PickerSheet, Sheet } from '../../../components/modals';
import { useDialog } from '../../../context/DialogContext';
import { useToast } from '../../../context/ToastContext';
import { UiProvider } from '../../../context/UiProvider';
import { fillField, pressButton } from '../../utils/interactions';
import { renderScreen } from '../../utils/renderScreen';

jest.useFakeTimers();

const OPTIONS = [
  { value: 'cafe', label: 'Riverside Café' },
  { value: 'school', label: 'Oakwood School' },
];

const Counter = () => {
  const [count, setCount] = useState(0);
  return (
    <Button title={`Count ${count}`} onPress={() => setCount(count + 1)} />
  );
};

const RouteName = () => <Text>{useRoute().name}</Text>;

const MenuWithSheet = () => {
  const [overlay, setOverlay] = useState('menu');
  return (
    <>
      <ActionMenu
        visible={overlay === 'menu'}
        actions={[{ label: 'Convert', onPress: () => setOverlay('sheet') }]}
        onClose={() => setOverlay(null)}
      />
      <Sheet visible={overlay === 'sheet'} title="Convert to" />
    </>
  );
};

describe('Sheet', () => {
  it('hides the screen from screen readers', () => {
    renderScreen(
      <>
        <Text>Content</Text>
        <Sheet title="Line" />
      </>,
    );

    expect(screen.queryByText('Content')).toBeNull();
  });

  it('moves the focus of a screen reader to its title', () => {
    renderScreen(<Sheet title="Line" />);

    fireEvent(screen.getByRole('heading'), 'layout');

    const [target, eventType] =
      AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
    expect([target.props.children, eventType]).toEqual(['Line', 'focus']);
  });

  it('exposes only the top of two stacked sheets', () => {
    renderScreen(
      <Sheet title="Line">
        <Sheet title="VAT" />
      </Sheet>,
    );

    expect(screen.getByRole('heading')).toHaveTextContent('VAT');
  });

  it('opens while a menu closes', async () => {
    renderScreen(<MenuWithSheet />);

    await pressButton('Convert');

    expect(screen.getByRole('heading')).toHaveTextContent('Convert to');
  });

  it('provides the route of its screen to its content', () => {
    renderScreen(
      <Sheet>
        <RouteName />
      </Sheet>,
    );

    expect(screen.getByText('Subject')).toBeOnTheScreen();
  });

  it('does not cover a screen that is pushed over its own', () => {
    const navigation = renderScreen(<Sheet title="Line" />);

    act(() => navigation.navigate('Next'));

    expect(screen.getByText('Next screen')).toBeOnTheScreen();
  });

  it('keeps its state while its screen is covered', async () => {
    const navigation = renderScreen(
      <Sheet>
        <Counter />
      </Sheet>,
    );
    await pressButton('Count 0');

    act(() => navigation.navigate('Next'));
    act(() => navigation.goBack());

    expect(screen.getByText('Count 1')).toBeOnTheScreen();
  });

  describe('on Android', () => {
    let platform;
    let addListener;

    beforeEach(() => {
      platform = jest.replaceProperty(Platform, 'OS', 'android');
      addListener = jest.spyOn(BackHandler, 'addEventListener');
    });

    afterEach(() => {
      platform.restore();
      addListener.mockRestore();
    });

    it('closes only the top sheet on back', () => {
      const closedTitles = [];
      renderScreen(
        <Sheet title="Line" onClose={() => closedTitles.push('Line')}>
          <Sheet title="VAT" onClose={() => closedTitles.push('VAT')} />
        </Sheet>,
      );
      const [, handleBack] = addListener.mock.lastCall;

      handleBack();

      expect(closedTitles).toEqual(['VAT']);
    });
  });
});

describe('PickerSheet', () => {
  const renderPicker = props => {
    const onChange = jest.fn();
    renderScreen(
      <PickerSheet
        options={OPTIONS}
        onChange={onChange}
        onClose={jest.fn()}
        {...props}
      />,
    );
    return onChange;
  };

  it('reports the chosen value with its option', async () => {
    const onChange = renderPicker();

    await pressButton('Oakwood School');

    expect(onChange).toHaveBeenCalledWith('school', OPTIONS[1]);
  });

  it('adds to a multiple selection', () => {
    const onChange = renderPicker({ multiple: true, value: ['cafe'] });

    fireEvent.press(screen.getByRole('checkbox', { checked: false }));

    expect(onChange).toHaveBeenCalledWith(['cafe', 'school'], OPTIONS[1]);
  });

  it('lists only the options that match the query', async () => {
    renderPicker({ multiple: true, searchable: true });

    await fillField('Search', 'cafe river');

    expect(screen.getByRole('checkbox')).toHaveAccessibleName('Riverside Café');
  });

  it('passes the query to onCreate', async () => {
    const onCreate = jest.fn();
    renderPicker({ onCreate });
    await fillField('Search', 'Mill Lane ');

    await pressButton(/Add new/);

    expect(onCreate).toHaveBeenCalledWith('Mill Lane');
  });
});

describe('useDialog', () => {
  const openDialog = (method, options) => {
    const { result } = renderHook(useDialog, { wrapper: UiProvider });
    let answer;
    act(() => {
      answer = result.current[method](options);
    });
    return answer;
  };

  it.each([
    ['Delete', true],
    ['Cancel', false],
  ])('resolves confirm after %s with %s', async (buttonName, expected) => {
    const answer = openDialog('confirm', {
      title: 'Delete draft?',
      confirmLabel: 'Delete',
    });

    await pressButton(buttonName);

    await expect(answer).resolves.toBe(expected);
  });

  it('resolves prompt with the trimmed text', async () => {
    const answer = openDialog('prompt', { title: 'New unit', label: 'Unit' });
    await fillField('Unit', ' roll ');

    await pressButton('Save');

    await expect(answer).resolves.toBe('roll');
  });
});

describe('useToast', () => {
  const showToast = (message, options) => {
    const { result } = renderHook(useToast, { wrapper: UiProvider });
    act(() => result.current.showToast(message, options));
  };

  it('calls onUndo', async () => {
    const onUndo = jest.fn();
    showToast('Line deleted', { onUndo });

    await pressButton('Undo');

    expect(onUndo).toHaveBeenCalledTimes(1);
  });

  it('queues its announcement for screen readers', () => {
    showToast('Saved');

    expect(
      AccessibilityInfo.announceForAccessibilityWithOptions,
    ).toHaveBeenLastCalledWith('Saved', { queue: true });
  });

  it('removes the toast after its timeout', () => {
    showToast('Saved');
    const toast = screen.getByText('Saved');

    act(() => jest.advanceTimersByTime(3000));

    expect(toast).not.toBeOnTheScreen();
  });
});
