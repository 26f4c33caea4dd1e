import { OverlayHost, OverlayProvider } from '../components/modals/OverlayHost';
import { DialogProvider } from './DialogContext';
import { ToastProvider } from './ToastContext';

/** Provides sheets, dialogs and toasts. Every provider that sheet content reads must be above it. */
export const UiProvider = ({ children }) => (
  <OverlayProvider>
    <ToastProvider>
      <DialogProvider>
        <OverlayHost>{children}</OverlayHost>
      </DialogProvider>
    </ToastProvider>
  </OverlayProvider>
);
