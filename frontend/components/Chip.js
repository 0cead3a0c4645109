import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { RADIUS, SPACING } from '../styles/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

/** A small label that is not a control. */
export function Chip({ label, icon, tone = 'neutral', style }) {
  const { text, container } = useTheme().colors.tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: container }, style]}>
      {icon && <Icon name={icon} size={16} color={text} />}
      <Text variant="captionStrong" color={text} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADIUS.round,
  },
  label: { flexShrink: 1 },
});
