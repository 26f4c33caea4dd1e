import { act, renderHook } from '@testing-library/react-native';
import { useUndoHistory } from '../../hooks/useUndoHistory';

const renderAfterUndo = () => {
  const { result } = renderHook(() => useUndoHistory('first'));
  act(() => result.current.setValue('second'));
  act(() => result.current.undo());
  return result;
};

it('restores the previous value on undo', () => {
  expect(renderAfterUndo().current.value).toBe('first');
});

it('restores the undone value on redo', () => {
  const result = renderAfterUndo();

  act(() => result.current.redo());

  expect(result.current.value).toBe('second');
});

it('drops the undone values on a new change', () => {
  const result = renderAfterUndo();

  act(() => result.current.setValue('third'));

  expect(result.current.canRedo).toBe(false);
});
