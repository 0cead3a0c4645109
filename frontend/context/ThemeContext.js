import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';
import { PALETTES } from '../styles/palettes';
import { useDeviceValue } from './DeviceValuesContext';

const ThemeContext = createContext(null);

function useSystemReduceMotion() {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);
  return isEnabled;
}

/** Derives the theme from the system, the device value `appearance` and the device value `activePreset`. */
export function ThemeProvider({ children }) {
  const systemScheme = useColorScheme();
  const isSystemMotionReduced = useSystemReduceMotion();
  const appearance = useDeviceValue('appearance') ?? 'system';
  const preset = useDeviceValue('activePreset');

  const isLowContrast = preset?.contrast === 'low';
  const isDark = isLowContrast || (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const reduceMotion = isSystemMotionReduced || Boolean(preset?.reduceMotion);
  const isMuted = Boolean(preset?.mute);

  const theme = useMemo(() => {
    const standardPalette = isDark ? PALETTES.dark : PALETTES.light;
    return { colors: isLowContrast ? PALETTES.lowContrast : standardPalette, isDark, reduceMotion, isMuted };
  }, [isLowContrast, isDark, reduceMotion, isMuted]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Returns `{ colors, isDark, reduceMotion, isMuted }`. */
export function useTheme() {
  return useContext(ThemeContext);
}
