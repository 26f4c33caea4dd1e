import { createContext } from 'react';

/** Provides `scrollIntoView(viewRef)`, which does nothing outside a ScrollBody. */
export const ScrollIntoViewContext = createContext(() => {});
