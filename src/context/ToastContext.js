import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Toast } from '../components/modals/Toast';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

const ToastContext = createContext(null);

export const ToastProvider = ({ children }) => {
  const [toast, setToast] = useState(null);

  const actions = useMemo(
    () => ({
      showToast: (message, options) => setToast({ message, ...options }),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    // Queued, because a toast often coincides with a screen change that VoiceOver also announces.
    AccessibilityInfo.announceForAccessibilityWithOptions(toast.message, {
      queue: true,
    });
    const durationMs =
      toast.onUndo || toast.tone === 'danger'
        ? LONG_DURATION_MS
        : SHORT_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  const handleUndo = () => {
    setToast(null);
    toast.onUndo();
  };

  return (
    <ToastContext value={actions}>
      {children}
      {toast && (
        <Toast
          key={toast.message}
          message={toast.message}
          tone={toast.tone}
          onUndo={toast.onUndo && handleUndo}
        />
      )}
    </ToastContext>
  );
};

/** Returns `{showToast(message, {onUndo, tone})}`. A new toast replaces the current one. */
export const useToast = () => useContext(ToastContext);
