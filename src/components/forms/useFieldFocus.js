import { useContext, useImperativeHandle, useRef } from 'react';
import { ScrollIntoViewContext } from '../../context/ScrollIntoViewContext';

/**
 * Gives a field's `ref` a `focus` method that scrolls `frameRef` into view and
 * focuses `inputRef`, if attached. react-hook-form calls it on the first error.
 */
export const useFieldFocus = ref => {
  const frameRef = useRef(null);
  const inputRef = useRef(null);
  const scrollIntoView = useContext(ScrollIntoViewContext);

  useImperativeHandle(
    ref,
    () => ({
      focus: () => {
        scrollIntoView(frameRef);
        inputRef.current?.focus();
      },
      blur: () => inputRef.current?.blur(),
    }),
    [scrollIntoView],
  );

  return { frameRef, inputRef, scrollToField: () => scrollIntoView(frameRef) };
};
