import { createContext, useContext } from 'react';

const DeviceContext = createContext(null);

export const DeviceProvider = ({ device, children }) => (
  <DeviceContext value={device}>{children}</DeviceContext>
);

/** Returns the device adapters that the entry point injected. */
export const useDevice = () => useContext(DeviceContext);
