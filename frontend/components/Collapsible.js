import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { BUTTON_HEIGHT, RADIUS, SPACING } from '../styles/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A tinted summary row that shows its children when tapped. */
export function Collapsible({ icon, tone = 'GO', title, children }) {
  const { text, container } = useTheme().colors.tones[tone];
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={styles.container}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={[styles.summary, { backgroundColor: container }]}
      >
        <Icon name={icon} color={text} />
        <Text variant="bodyStrong" color={text} style={styles.title}>
          {title}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={text} />
      </Touchable>
      {isExpanded && children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.small },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.small,
    borderRadius: RADIUS.card,
  },
  title: { flex: 1 },
});
