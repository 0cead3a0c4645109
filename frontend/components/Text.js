import { Text as NativeText } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { MAX_FONT_SCALE, TYPOGRAPHY } from '../styles/tokens';

const HEADING_VARIANTS = ['display', 'title', 'cardTitle', 'section'];
const MUTED_VARIANTS = ['secondary', 'caption'];

/** Text in a TYPOGRAPHY variant. Large variants are headings, and small ones default to the secondary colour. */
export function Text({ variant = 'body', color, align, style, ...textProps }) {
  const { colors } = useTheme();
  const defaultColor = MUTED_VARIANTS.includes(variant) ? colors.textSecondary : colors.text;
  return (
    <NativeText
      role={HEADING_VARIANTS.includes(variant) ? 'heading' : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TYPOGRAPHY[variant], { color: color ?? defaultColor, textAlign: align }, style]}
      {...textProps}
    />
  );
}
