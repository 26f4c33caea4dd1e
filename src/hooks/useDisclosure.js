import { useCallback, useState } from 'react';

/** Holds the visibility of a sheet, menu or collapsible section. */
export const useDisclosure = (initiallyVisible = false) => {
  const [visible, setVisible] = useState(initiallyVisible);
  const open = useCallback(() => setVisible(true), []);
  const close = useCallback(() => setVisible(false), []);
  return { visible, open, close };
};
