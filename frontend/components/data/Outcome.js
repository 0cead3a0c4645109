import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { RADIUS, SPACING } from '../../styles/tokens';
import { Text } from '../Text';

/** Says what an action did, and stays on the page. Falsy lines are left out. */
export function Outcome({ tone = 'GO', title, lines }) {
  const { text, container } = useTheme().colors.tones[tone];
  return (
    <View role="status" aria-live="polite" style={[styles.outcome, { backgroundColor: container }]}>
      <Text variant="bodyStrong" color={text}>
        {title}
      </Text>
      {lines.filter(Boolean).map((line) => (
        <Text key={line} variant="secondary" color={text}>
          {line}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  outcome: { gap: SPACING.tiny, padding: SPACING.gap, borderRadius: RADIUS.tile },
});
