import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { RADIUS, SPACING } from '../../styles/tokens';
import { Text } from '../Text';

/** Says what an action did, and stays on the page. Falsy lines are left out. */
export function Outcome({ tone = 'GO', title, lines }) {
  const { text, container } = useTheme().colors.tones[tone];
  const shownLines = lines.filter(Boolean);
  useAnnouncement([title, ...shownLines].join('. '));
  return (
    <View style={[styles.outcome, { backgroundColor: container }]}>
      <Text variant="bodyStrong" color={text}>
        {title}
      </Text>
      {shownLines.map((line) => (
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
