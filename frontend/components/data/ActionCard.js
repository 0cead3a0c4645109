import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/tokens';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { FieldError } from '../inputs/Field';
import { Text } from '../Text';

/** Explains one action and ends in its button. `action` holds the props of a tonal Button, and children its outcome. */
export function ActionCard({ icon, tone = 'GO', title, caption, message, error, action, children }) {
  return (
    <Card>
      <View style={styles.heading}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.titles}>
          <Text variant="section">{title}</Text>
          <Text variant="caption">{caption}</Text>
        </View>
      </View>
      <Text variant="secondary">{message}</Text>
      {children}
      <FieldError error={error} />
      <Button variant="tonal" tone={tone} {...action} />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  titles: { flex: 1 },
});
