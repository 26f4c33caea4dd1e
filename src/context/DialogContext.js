import { createContext, useContext, useMemo, useRef, useState } from 'react';
import { Dialog } from '../components/modals/Dialog';
import { Overlay } from '../components/modals/Overlay';

const DialogContext = createContext(null);

/** Shows one dialog at a time, in the order of the requests. */
export const DialogProvider = ({ children }) => {
  const [requests, setRequests] = useState([]);
  const nextIdRef = useRef(0);

  const dialog = useMemo(() => {
    // Resolves with the entered text ('' without an input), or null when cancelled.
    const openDialog = props =>
      new Promise(resolve => {
        const id = nextIdRef.current++;
        setRequests(current => [...current, { id, props, resolve }]);
      });

    return {
      confirm: async props => (await openDialog(props)) !== null,
      prompt: ({ label, placeholder, kind, maxLength, ...props }) =>
        openDialog({
          confirmLabel: 'Save',
          ...props,
          inputProps: { label, placeholder, kind, maxLength },
        }),
      alert: async props => {
        await openDialog({ ...props, cancelLabel: null });
      },
    };
  }, []);

  const [request] = requests;

  const closeDialog = result => {
    setRequests(current => current.filter(({ id }) => id !== request.id));
    request.resolve(result);
  };
  const cancelDialog = () => closeDialog(null);

  return (
    <DialogContext value={dialog}>
      {children}
      {request && (
        <Overlay key={request.id} onRequestClose={cancelDialog}>
          <Dialog
            {...request.props}
            onConfirm={closeDialog}
            onCancel={cancelDialog}
          />
        </Overlay>
      )}
    </DialogContext>
  );
};

/** Returns `confirm` (resolves with a boolean), `prompt` (a string, or null when cancelled) and `alert`. */
export const useDialog = () => useContext(DialogContext);
