import { StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';
import { useTheme } from '../../context/ThemeContext';
import { BUTTON_HEIGHT, MAX_FONT_SCALE, RADIUS, TYPOGRAPHY } from '../../styles/tokens';
import { Field } from './Field';

export function TextField({ label, isLabelHidden, hint, error, style, contentStyle, ...inputProps }) {
  const { colors, isDark } = useTheme();
  return (
    <Field label={!isLabelHidden && label} hint={hint} error={error} style={style}>
      <TextInput
        mode="outlined"
        aria-label={label}
        error={Boolean(error)}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        outlineStyle={styles.outline}
        style={[styles.input, { backgroundColor: colors.surface }]}
        contentStyle={[inputProps.multiline && styles.multiline, contentStyle]}
        {...inputProps}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: BUTTON_HEIGHT, fontSize: TYPOGRAPHY.body.fontSize },
  outline: { borderRadius: RADIUS.option },
  multiline: { minHeight: 104, paddingTop: 14, paddingBottom: 14 },
});
