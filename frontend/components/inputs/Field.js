import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { SPACING } from '../../styles/tokens';
import { Text } from '../Text';

/** Shows an error, given as the `{ key, ...parameters }` of a message. */
export function FieldError({ error }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (!error) return null;
  const { key, ...parameters } = error;
  return (
    <Text variant="secondary" color={colors.error} role="alert" aria-live="polite">
      {t(key, parameters)}
    </Text>
  );
}

/** A label above an input, with its error or hint below. */
export function Field({ label, hint, error, style, children }) {
  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && <Text variant="bodyStrong">{label}</Text>}
      {children}
      <FieldError error={error} />
      {!error && Boolean(hint) && <Text variant="secondary">{hint}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.small },
});
