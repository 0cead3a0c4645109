import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';

// In a 100 × 100 box: each wave's offset below the crest line, and its signed amplitude.
const WAVES = [
  { offset: 0, amplitude: 14 },
  { offset: 13, amplitude: -12 },
  { offset: 27, amplitude: 10 },
];

function buildWavePath(level, { offset, amplitude }) {
  const y = 100 - level + offset * (level / 50);
  return `M0 ${y} Q25 ${y - amplitude} 50 ${y} T100 ${y} V100 H0 Z`;
}

/** A zone's gradient with three static waves, which stand higher with more capacity (0 to 100). */
export function ZoneBackground({ zone, capacity = 40, style, children }) {
  const { gradient, accent, waveOpacity } = useTheme().colors.zoneCards[zone ?? 'unknown'];
  const level = 18 + capacity * 0.35;
  return (
    <LinearGradient
      colors={gradient}
      start={{ x: 0.3, y: 0 }}
      end={{ x: 0.7, y: 1 }}
      style={[styles.background, style]}
    >
      <View style={styles.waves} aria-hidden>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          {WAVES.map((wave) => (
            <Path key={wave.offset} d={buildWavePath(level, wave)} fill={accent} opacity={waveOpacity} />
          ))}
        </Svg>
      </View>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  background: { overflow: 'hidden' },
  waves: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
