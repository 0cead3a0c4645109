import { createContext, useContext, useEffect, useState, useSyncExternalStore } from 'react';
import { ValueStore } from '../storage/ValueStore';
import { useServices } from './ServicesContext';

const DeviceValuesContext = createContext(null);

/** Provides the preferences that belong to the phone and apply while signed out too. */
export function DeviceValuesProvider({ children }) {
  const { storage } = useServices();
  const [values] = useState(() => new ValueStore(storage, 'evenkeel:device'));
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    // Unreadable preferences must not block Support, so the defaults apply.
    const finishLoading = () => setIsLoaded(true);
    values.load().then(finishLoading, finishLoading);
  }, [values]);

  return <DeviceValuesContext value={values}>{isLoaded && children}</DeviceValuesContext>;
}

export function useDeviceValues() {
  return useContext(DeviceValuesContext);
}

export function useDeviceValue(name) {
  const values = useDeviceValues();
  return useSyncExternalStore(values.subscribe, () => values.get(name));
}
