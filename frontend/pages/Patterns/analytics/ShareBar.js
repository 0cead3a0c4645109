import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../context/ThemeContext';
import { RADIUS, SPACING } from '../../../styles/tokens';

const BAR_HEIGHT = 8;

/** A bar filled to count of total, under label and valueText, which say the same in words. */
export function ShareBar({ label, valueText, count, total, tone }) {
  const { colors } = useTheme();
  const fillStyle = {
    width: `${(100 * count) / total}%`,
    backgroundColor: tone ? colors.tones[tone].fill : colors.outline,
  };
  return (
    <View accessible style={styles.container}>
      <View style={styles.labels}>
        <Text variant="secondary" color={colors.text} style={styles.text}>
          {label}
        </Text>
        <Text variant="caption" style={styles.text}>
          {valueText}
        </Text>
      </View>
      <View style={[styles.bar, { backgroundColor: colors.surfaceVariant }]}>
        <View style={[styles.bar, fillStyle]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.tiny },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
  },
  text: { flexShrink: 1, minWidth: 0 },
  bar: { height: BAR_HEIGHT, borderRadius: RADIUS.round },
});
