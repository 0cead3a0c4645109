import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../styles/tokens';
import { ZoneBackground } from '../zone/ZoneBackground';
import { LightStatusBar } from './LightStatusBar';
import { PageHeader } from './PageHeader';

/** A Page's `hero`: the header and children on a zone's gradient. */
export function GradientHero({ zone, capacity, exit = 'close', contentStyle, children }) {
  return (
    <ZoneBackground zone={zone} capacity={capacity} style={styles.hero}>
      <LightStatusBar />
      <PageHeader exit={exit} variant="onGradient" />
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
  content: { gap: SPACING.tiny, paddingHorizontal: SPACING.page, paddingBottom: 28, pointerEvents: 'none' },
});
