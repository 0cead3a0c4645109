import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Calls callback each time the app returns to the foreground. callback may be undefined. */
export function useForeground(callback) {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && callback?.());
    return () => subscription.remove();
  }, [callback]);
}
