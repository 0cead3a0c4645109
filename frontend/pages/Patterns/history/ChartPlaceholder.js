import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../styles/tokens';

const CHART_AREA_HEIGHT = 134;

/** Takes the zone chart's space while its period is loading, unreadable or empty. */
export function ChartPlaceholder({ icon, tone, text, children }) {
  return (
    <View style={styles.placeholder}>
      <IconTile icon={icon} tone={tone} size={64} isRound />
      <Text variant="secondary" align="center">
        {text}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.gap,
    minHeight: CHART_AREA_HEIGHT,
  },
});
