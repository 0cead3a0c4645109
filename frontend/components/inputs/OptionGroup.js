import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { BUTTON_HEIGHT, RADIUS, SPACING } from '../../styles/tokens';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field } from './Field';

const MIN_WIDTHS = { 2: '48%', 3: '31%', 4: '22%' };

function Option({ label, isSelected, minWidth, ...touchableProps }) {
  const { colors } = useTheme();
  const contentColor = isSelected ? colors.background : colors.text;
  const backgroundColor = isSelected ? colors.text : colors.surfaceVariant;
  return (
    <Touchable
      aria-checked={isSelected}
      style={[styles.option, { minWidth, backgroundColor }]}
      {...touchableProps}
    >
      {isSelected && <Icon name="check" size={16} color={contentColor} />}
      <Text
        variant="bodyStrong"
        color={contentColor}
        align="center"
        style={[styles.label, !isSelected && styles.unselectedLabel]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/**
 * A choice among `[{ value, label }]`. A row holds up to columnCount (2 to 4) options, and fewer when they do not fit.
 * With isMultiple, value is an array and each option toggles.
 */
export function OptionGroup({
  label,
  isLabelHidden,
  hint,
  error,
  options,
  value,
  onChange,
  isMultiple,
  columnCount,
}) {
  const isSelected = (option) => (isMultiple ? value.includes(option.value) : value === option.value);

  function selectOption(option) {
    if (!isMultiple) onChange(option.value);
    else if (isSelected(option)) onChange(value.filter((selectedValue) => selectedValue !== option.value));
    else onChange([...value, option.value]);
  }

  return (
    <Field label={!isLabelHidden && label} hint={hint} error={error}>
      <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.group}>
        {options.map((option) => (
          <Option
            key={option.label}
            role={isMultiple ? 'checkbox' : 'radio'}
            label={option.label}
            isSelected={isSelected(option)}
            minWidth={MIN_WIDTHS[columnCount ?? (options.length % 3 === 0 ? 3 : 2)]}
            onPress={() => selectOption(option)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.tiny,
    maxWidth: '100%',
    minHeight: BUTTON_HEIGHT,
    padding: SPACING.tiny,
    borderRadius: RADIUS.option,
  },
  // As wide as the check mark and its gap, so that selecting an option resizes nothing.
  unselectedLabel: { marginHorizontal: 10 },
  label: { flexShrink: 1 },
});
