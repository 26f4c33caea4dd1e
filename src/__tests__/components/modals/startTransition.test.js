import { AccessibilityInfo, Animated } from 'react-native';
import { startTransition } from '../../../components/modals/startTransition';

jest.useFakeTimers();

it.each([
  [true, [[1]]],
  [false, []],
])(
  'with reduced motion %s sets the value to %j',
  async (isEnabled, expected) => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(isEnabled);
    const value = new Animated.Value(0);
    const setValue = jest.spyOn(value, 'setValue');

    await startTransition(value, { toValue: 1, duration: 200 });

    expect(setValue.mock.calls).toEqual(expected);
  },
);
