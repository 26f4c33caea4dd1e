import { useSyncExternalStore } from 'react';
import { isSwitchOn, subscribeToSwitch } from '../switches.js';

export const useSwitch = name =>
  useSyncExternalStore(
    listener => subscribeToSwitch(name, listener),
    () => isSwitchOn(name),
  );
