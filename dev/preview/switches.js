// The simulated conditions of the device: 'offline' and '<permission>Denied'.
// sessionStorage survives a reload, and the preview page shares it with its iframe.

export const isSwitchOn = name => sessionStorage.getItem(name) === 'true';

export const setSwitch = (name, isOn) => {
  sessionStorage.setItem(name, String(isOn));
  // The browser sends the storage event only to the other windows.
  window.dispatchEvent(new StorageEvent('storage', { key: name }));
};

/** Calls listener with each new value, and returns the function that unsubscribes. */
export const subscribeToSwitch = (name, listener) => {
  const handleStorage = event => {
    if (event.key === name) {
      listener(isSwitchOn(name));
    }
  };
  window.addEventListener('storage', handleStorage);
  return () => window.removeEventListener('storage', handleStorage);
};
