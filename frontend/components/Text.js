import { createContext, useContext } from 'react';
import { Text as NativeText } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { MAX_FONT_SCALE, TYPOGRAPHY } from '../styles/tokens';

const HEADING_VARIANTS = ['display', 'title', 'cardTitle', 'section'];
const MUTED_VARIANTS = ['secondary', 'caption'];

/** Holds the limit to which the system's text size setting scales each Text inside it. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Text in a TYPOGRAPHY variant. Large variants are headings, and small ones default to the secondary colour. */
export function Text({ variant = 'body', color, align, style, ...textProps }) {
  const { colors } = useTheme();
  const maxFontScale = useContext(MaxFontScaleContext);
  const defaultColor = MUTED_VARIANTS.includes(variant) ? colors.textSecondary : colors.text;
  return (
    <NativeText
      role={HEADING_VARIANTS.includes(variant) ? 'heading' : undefined}
      maxFontSizeMultiplier={maxFontScale}
      style={[TYPOGRAPHY[variant], { color: color ?? defaultColor, textAlign: align }, style]}
      {...textProps}
    />
  );
}
