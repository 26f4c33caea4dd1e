import { act, renderHook } from '@testing-library/react-native';
import { useToday } from '../../hooks/useToday';

it('returns the next date after midnight', () => {
  jest.useFakeTimers({ now: new Date(2026, 11, 31, 23, 59) });
  const { result } = renderHook(useToday);

  act(() => jest.advanceTimersByTime(60_000));

  expect(result.current).toBe('2027-01-01');
});
