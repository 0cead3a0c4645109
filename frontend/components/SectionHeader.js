import { StyleSheet, View } from 'react-native';
import { SPACING } from '../styles/tokens';
import { Button } from './Button';
import { Text } from './Text';

/** `action` holds the props of a link Button. */
export function SectionHeader({ title, action }) {
  return (
    <View style={styles.header}>
      <Text variant="section" style={styles.title}>
        {title}
      </Text>
      {action && <Button variant="link" isSmall style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.gap,
    marginTop: SPACING.tiny,
  },
  title: { flexShrink: 1 },
  // The target keeps its size without making the header taller than its title.
  action: { marginVertical: -10 },
});
