import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SPACING } from '../../styles/tokens';
import { Text } from '../Text';

/** Shows and announces an error, given as the `{ key, ...parameters }` of a message. */
export function FieldError({ error }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { key, ...parameters } = error || {};
  const message = key && t(key, parameters);
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text variant="secondary" color={colors.error} role="alert">
      {message}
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
