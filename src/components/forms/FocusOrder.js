import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react';

const FocusOrderContext = createContext({ inputs: [] });

// The result of compareDocumentPosition when its argument comes first in the tree.
const POSITION_PRECEDING = 2;

const insertInTreeOrder = (inputs, input) => {
  const index = inputs.findIndex(
    other => other.compareDocumentPosition?.(input) === POSITION_PRECEDING,
  );
  return index === -1
    ? [...inputs, input]
    : [...inputs.slice(0, index), input, ...inputs.slice(index)];
};

/** Chains the inputs below it for the return key. In a form with one input, that key calls `onSubmit`. */
export const FocusOrder = ({ onSubmit, children }) => {
  const [inputs, setInputs] = useState([]);

  const registerInput = useCallback(input => {
    setInputs(current => insertInTreeOrder(current, input));
    return () => setInputs(current => current.filter(other => other !== input));
  }, []);

  const onReturn = inputs.length === 1 ? onSubmit : undefined;
  const focusOrder = useMemo(
    () => ({ inputs, registerInput, onReturn }),
    [inputs, registerInput, onReturn],
  );

  return <FocusOrderContext value={focusOrder}>{children}</FocusOrderContext>;
};

/** Adds `inputRef` to the focus order while `isEnabled`, and returns the input's return-key props. */
export const useReturnKey = (inputRef, isEnabled) => {
  const { inputs, registerInput, onReturn } = useContext(FocusOrderContext);

  useEffect(
    () => (isEnabled ? registerInput?.(inputRef.current) : undefined),
    [inputRef, isEnabled, registerInput],
  );

  const index = inputs.indexOf(inputRef.current);
  const nextInput = index === -1 ? undefined : inputs[index + 1];

  return nextInput
    ? {
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => nextInput.focus(),
      }
    : { enterKeyHint: 'done', onSubmitEditing: () => onReturn?.() };
};
