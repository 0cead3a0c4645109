import { StyleSheet } from 'react-native';
import { SPACING } from '../styles/tokens';
import { Button } from './Button';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Text } from './Text';

/** `action` holds the props of a tonal Button. */
export function EmptyState({ icon, tone = 'GO', title, message, action }) {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone={tone} size={96} isRound />
      <Text variant="section" align="center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text variant="secondary" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {action && <Button variant="tonal" tone={tone} {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: 32 },
  message: { maxWidth: 280, marginTop: -SPACING.tiny, marginBottom: SPACING.tiny },
});
