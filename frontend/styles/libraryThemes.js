// Maps the tokens to the theme formats of Paper and React Navigation.
import { DefaultTheme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme, configureFonts } from 'react-native-paper';
import { FONTS } from './tokens';

const PAPER_FONTS = configureFonts({
  config: { fontFamily: FONTS.regular, fontWeight: 'normal', letterSpacing: 0 },
});

export function buildPaperTheme({ colors, isDark, reduceMotion }) {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: PAPER_FONTS,
    animation: { scale: reduceMotion ? 0 : 1 },
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.tones.GO.container,
      onPrimaryContainer: colors.tones.GO.text,
      tertiaryContainer: colors.tones.GO.container,
      onTertiaryContainer: colors.tones.GO.text,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.surfaceVariant,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.outline,
      outlineVariant: colors.divider,
      error: colors.error,
      backdrop: colors.scrim,
      elevation: { ...baseTheme.colors.elevation, level3: colors.surface },
    },
  };
}

export function buildNavigationTheme({ colors, isDark }) {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      ...DefaultTheme.colors,
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.divider,
    },
  };
}
