import { useCallback } from 'react';
import { useServices } from '../context/ServicesContext';
import { useTheme } from '../context/ThemeContext';

/** Returns a function that plays a light tap, unless a preset mutes it. */
export function useHaptics() {
  const { haptics } = useServices();
  const { isMuted } = useTheme();
  return useCallback(() => {
    if (!isMuted) haptics.playTap();
  }, [haptics, isMuted]);
}
