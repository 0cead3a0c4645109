import { StyleSheet } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { RADIUS } from '../styles/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A round button whose label is its accessible name. variant is outlined, plain or onGradient. */
export function IconButton({ icon, label, color, variant = 'outlined', style, ...touchableProps }) {
  const { colors } = useTheme();
  const variantStyle = {
    outlined: { backgroundColor: colors.surface, borderColor: colors.divider, borderWidth: 1 },
    onGradient: { backgroundColor: colors.zoneCards.unknown.track },
  }[variant];
  return (
    <Touchable aria-label={label} style={[styles.button, variantStyle, style]} {...touchableProps}>
      <Icon name={icon} color={variant === 'onGradient' ? colors.zoneCards.unknown.text : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
});
