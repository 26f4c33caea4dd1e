import { useRef } from 'react';
import { useToast } from '../context/ToastContext';

/**
 * Wraps an async press handler: a rejection is shown as a toast, and presses
 * are ignored while `action` is running.
 */
export const useAsyncAction = action => {
  const { showToast } = useToast();
  const isRunning = useRef(false);

  return async (...args) => {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    try {
      await action(...args);
    } catch (error) {
      showToast(error.message, { tone: 'danger' });
    } finally {
      isRunning.current = false;
    }
  };
};
