import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { BUTTON_HEIGHT, RADIUS, SPACING } from '../styles/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

function getVariantColors(colors, variant, tone) {
  return {
    primary: { container: colors.primary, content: colors.onPrimary },
    tonal: { container: colors.tones[tone].container, content: colors.tones[tone].text },
    neutral: { container: colors.surfaceVariant, content: colors.text },
    inverse: { container: colors.text, content: colors.background },
    onGradient: { container: colors.zoneCards.unknown.button, content: colors.zoneCards.unknown.onButton },
    link: { container: 'transparent', content: colors.tones[tone].text },
    quiet: { container: 'transparent', content: colors.textSecondary },
    danger: { container: 'transparent', content: colors.error },
  }[variant];
}

/**
 * @param variant primary (one a page), tonal, neutral, inverse, onGradient, link, quiet or danger
 * @param tone colours the tonal and link variants
 */
export function Button({
  label,
  icon,
  variant = 'primary',
  tone = 'GO',
  isSmall,
  isBusy,
  disabled,
  style,
  ...touchableProps
}) {
  const { container, content } = getVariantColors(useTheme().colors, variant, tone);
  const isFilled = container !== 'transparent';
  const largeTextVariant = isFilled ? 'button' : 'bodyStrong';
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        isFilled && (isSmall ? styles.small : styles.large),
        { backgroundColor: container },
        style,
      ]}
      {...touchableProps}
    >
      {isBusy ? (
        <ActivityIndicator color={content} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={20} color={content} />
      )}
      <Text
        variant={isSmall ? 'label' : largeTextVariant}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    paddingVertical: SPACING.tiny,
    borderRadius: RADIUS.round,
  },
  large: { minHeight: BUTTON_HEIGHT, paddingHorizontal: SPACING.large },
  small: { paddingHorizontal: SPACING.card },
  label: { flexShrink: 1, minWidth: 0 },
});
