import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { RADIUS, SPACING } from '../../styles/tokens';
import { ZoneBackground } from '../zone/ZoneBackground';
import { LightStatusBar } from './LightStatusBar';
import { PageHeader } from './PageHeader';

/** Returns the #RRGGBB colour that every zone's gradient starts from. */
function useStartColor() {
  return useTheme().colors.zoneCards.unknown.gradient[0];
}

/** The `header` of a Page that has a GradientHero. */
export function GradientHeader({ exit = 'close' }) {
  return (
    <View style={{ backgroundColor: useStartColor() }}>
      <LightStatusBar />
      <PageHeader exit={exit} variant="onGradient" />
    </View>
  );
}

/** A Page's `hero`: children on a zone's gradient, which blends into the GradientHeader above it. */
export function GradientHero({ zone, capacity, contentStyle, children }) {
  const startColor = useStartColor();
  return (
    <ZoneBackground zone={zone} capacity={capacity} style={styles.hero}>
      <LinearGradient colors={[startColor, `${startColor}00`]} style={styles.blend} />
      <View style={[styles.content, contentStyle]}>{children}</View>
    </ZoneBackground>
  );
}

const styles = StyleSheet.create({
  hero: {
    marginBottom: SPACING.card,
    borderBottomLeftRadius: RADIUS.zoneCard,
    borderBottomRightRadius: RADIUS.zoneCard,
  },
  blend: { position: 'absolute', top: 0, right: 0, left: 0, height: '60%' },
  content: { gap: SPACING.tiny, paddingHorizontal: SPACING.page, paddingBottom: 28 },
});
