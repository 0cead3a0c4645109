import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { RADIUS, SPACING } from '../../styles/tokens';

// Above this font scale, the label and the value need the bar's width.
const MAX_BAR_FONT_SCALE = 1.3;

/** A labelled bar on the zone card. fraction is 0 to 1. */
export function Meter({ icon, label, valueText, fraction, cardColors }) {
  const hasBar = useWindowDimensions().fontScale <= MAX_BAR_FONT_SCALE;
  return (
    <View accessible role="img" aria-label={`${label} ${valueText}`} style={styles.row}>
      <Icon name={icon} size={18} color={cardColors.accent} />
      <Text variant="secondary" color={cardColors.text} style={styles.label}>
        {label}
      </Text>
      {hasBar && (
        <View style={[styles.track, { backgroundColor: cardColors.track }]}>
          <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: cardColors.accent }]} />
        </View>
      )}
      <Text variant="secondary" color={cardColors.text} align="right" style={styles.value}>
        {valueText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  label: { flex: 1, minWidth: 0 },
  track: { width: '30%', height: 10, borderRadius: RADIUS.round, overflow: 'hidden' },
  bar: { height: '100%', borderRadius: RADIUS.round },
  value: { minWidth: 44 },
});
