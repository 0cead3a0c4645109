import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';
import { PALETTES } from '../styles/palettes';
import { useDeviceValue } from './DeviceValuesContext';

const ThemeContext = createContext(null);
const AppliedPresetContext = createContext(null);

function useSystemReduceMotion() {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);
  return isEnabled;
}

/** Gives children the theme that results from the system, the device value `appearance` and preset, if any. */
export function PresetThemeProvider({ preset, children }) {
  const systemScheme = useColorScheme();
  const isSystemMotionReduced = useSystemReduceMotion();
  const appearance = useDeviceValue('appearance') ?? 'system';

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

/** Themes the app with the preset that is being previewed, or else the device value `activePreset`. */
export function ThemeProvider({ children }) {
  const activePreset = useDeviceValue('activePreset');
  const [previewPreset, setPreviewPreset] = useState(null);
  const appliedPreset = previewPreset ?? activePreset;
  const value = useMemo(() => ({ appliedPreset, setPreviewPreset }), [appliedPreset]);
  return (
    <AppliedPresetContext value={value}>
      <PresetThemeProvider preset={appliedPreset}>{children}</PresetThemeProvider>
    </AppliedPresetContext>
  );
}

/** Returns `{ appliedPreset, setPreviewPreset }`. A preview is never stored. */
export function useAppliedPreset() {
  return useContext(AppliedPresetContext);
}

/** Returns `{ colors, isDark, reduceMotion, isMuted }`. */
export function useTheme() {
  return useContext(ThemeContext);
}
