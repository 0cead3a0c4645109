import { StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

/** A round checkbox whose label is its accessible name. */
export function Checkbox({ label, isChecked = false, size = 30, style, ...touchableProps }) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      style={[styles.box, style]}
      {...touchableProps}
    >
      <Icon
        name={isChecked ? 'check-circle' : 'checkbox-blank-circle-outline'}
        size={size}
        color={isChecked ? colors.primary : colors.outline}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
});
