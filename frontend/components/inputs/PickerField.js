import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { BUTTON_HEIGHT, RADIUS, SPACING } from '../../styles/tokens';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field } from './Field';

/** A field that shows valueText and opens a picker. With onClear, a set value can be removed. */
export function PickerField({ label, icon, valueText, hint, error, style, disabled, onPress, onClear }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const shownText = valueText || t('common.notSet');
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <View
        style={[
          styles.box,
          { backgroundColor: colors.surface, borderColor: error ? colors.error : colors.outline },
        ]}
      >
        <Touchable
          aria-label={`${label}, ${shownText}`}
          disabled={disabled}
          onPress={onPress}
          style={styles.button}
        >
          <Icon name={icon} color={colors.textSecondary} />
          <Text color={valueText ? colors.text : colors.textSecondary} style={styles.text}>
            {shownText}
          </Text>
        </Touchable>
        {onClear && Boolean(valueText) && (
          <IconButton
            icon="close"
            label={t('common.clear', { name: label })}
            variant="plain"
            onPress={onClear}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: RADIUS.option },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACING.card,
  },
  text: { flex: 1 },
});
