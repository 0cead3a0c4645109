import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { parseDecimal } from '../../domain/validation';
import { BUTTON_HEIGHT, RADIUS, SPACING, TYPOGRAPHY } from '../../styles/tokens';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Field } from './Field';

/** A number that can be typed or stepped. `text` is what was typed; a step from blank gives startValue. */
export function NumberStepper({
  label,
  unit,
  text,
  onChangeText,
  error,
  step = 1,
  startValue = 0,
  minValue = 0,
  maxValue = Infinity,
}) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const buttonStyle = [styles.button, { backgroundColor: colors.surfaceVariant }];

  function applyStep(difference) {
    const value = parseDecimal(text);
    const nextValue = Number.isFinite(value) ? Number((value + difference).toFixed(2)) : startValue;
    onChangeText(String(Math.min(maxValue, Math.max(minValue, nextValue))));
  }

  return (
    <Field label={label} error={error}>
      <View style={styles.row}>
        <IconButton
          icon="minus"
          label={t('common.decrease', { name: label })}
          variant="plain"
          style={buttonStyle}
          onPress={() => applyStep(-step)}
        />
        <View style={styles.value}>
          <TextInput
            aria-label={label}
            value={text}
            onChangeText={onChangeText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            inputMode="decimal"
            // The decimal pad of iOS has no return key; this adds a Done button above it.
            enterKeyHint="done"
            keyboardAppearance={isDark ? 'dark' : 'light'}
            placeholder="–"
            placeholderTextColor={colors.textSecondary}
            selectTextOnFocus
            maxFontSizeMultiplier={1.3}
            style={[
              styles.input,
              { color: colors.text, borderColor: isFocused ? colors.primary : colors.divider },
            ]}
          />
          {Boolean(unit) && <Text variant="secondary">{unit}</Text>}
        </View>
        <IconButton
          icon="plus"
          label={t('common.increase', { name: label })}
          variant="plain"
          style={buttonStyle}
          onPress={() => applyStep(step)}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  button: { width: BUTTON_HEIGHT, height: BUTTON_HEIGHT, borderRadius: RADIUS.option },
  value: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.small,
  },
  input: {
    ...TYPOGRAPHY.title,
    width: 84,
    minHeight: BUTTON_HEIGHT,
    padding: 0,
    borderBottomWidth: 2,
    // The border shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    textAlign: 'center',
  },
});
