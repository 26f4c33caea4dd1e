import { useMemo, useState } from 'react';
import { MAX_UNDO_STEPS } from '../constants/limits';

const createHistory = value => ({ past: [], value, future: [] });

const pushValue = (history, update) => {
  const value = typeof update === 'function' ? update(history.value) : update;
  if (value === history.value) {
    return history;
  }
  return {
    past: [...history.past, history.value].slice(-MAX_UNDO_STEPS),
    value,
    future: [],
  };
};

const undoStep = history => {
  const { past, value, future } = history;
  if (past.length === 0) {
    return history;
  }
  return {
    past: past.slice(0, -1),
    value: past[past.length - 1],
    future: [value, ...future],
  };
};

const redoStep = history => {
  const { past, value, future } = history;
  if (future.length === 0) {
    return history;
  }
  return { past: [...past, value], value: future[0], future: future.slice(1) };
};

/** State with undo and redo. `setValue` takes a value or an updater; `reset` also clears the history. */
export const useUndoHistory = initialValue => {
  const [history, setHistory] = useState(() => createHistory(initialValue));

  const actions = useMemo(
    () => ({
      setValue: update => setHistory(current => pushValue(current, update)),
      undo: () => setHistory(undoStep),
      redo: () => setHistory(redoStep),
      reset: value => setHistory(createHistory(value)),
    }),
    [],
  );

  return {
    value: history.value,
    canUndo: history.past.length > 0,
    canRedo: history.future.length > 0,
    ...actions,
  };
};
