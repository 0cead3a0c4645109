import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { useForeground } from '../../context/useForeground';
import { toTimeOfDay } from '../../domain/dates';
import { readTimer } from '../../domain/focusSessions';
import { useChangeAnnouncement } from '../../hooks/useAnnouncement';
import { SPACING } from '../../styles/tokens';

const REFRESH_INTERVAL_MS = 1_000;
const SIZE = 104;
const STROKE_WIDTH = 14;
const RING = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE_WIDTH) / 2,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

/** Returns the time in milliseconds, refreshed every second and on foreground. */
function useNowMs() {
  const { clock } = useServices();
  const [nowMs, setNowMs] = useState(() => clock.now().getTime());
  const refreshTime = useCallback(() => setNowMs(clock.now().getTime()), [clock]);
  useEffect(() => {
    const interval = setInterval(refreshTime, REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [refreshTime]);
  useForeground(refreshTime);
  return nowMs;
}

/** A ring that empties as the session's timer runs, beside the same in words. children follow the words. */
export function TimerDial({ session, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { remainingMinutes, remainingFraction } = readTimer(session, useNowMs());
  const hasEnded = remainingMinutes === 0;
  useChangeAnnouncement(hasEnded && t('focus.timerEnded'));

  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.dial}>
        <Svg width={SIZE} height={SIZE} style={styles.ring}>
          <Circle {...RING} stroke={colors.surfaceVariant} />
          <Circle
            {...RING}
            stroke={colors.primary}
            strokeDasharray={[CIRCUMFERENCE * remainingFraction, CIRCUMFERENCE]}
          />
        </Svg>
        <Icon name={hasEnded ? 'check' : 'timer-sand'} size={28} color={colors.primary} />
      </View>
      <View style={styles.text}>
        <Text variant="cardTitle">
          {hasEnded ? t('focus.timerEnded') : t('focus.minutesLeft', { count: remainingMinutes })}
        </Text>
        <Text variant="secondary">
          {hasEnded
            ? t('focus.timerEndedHint')
            : t('focus.timerEndsAt', { time: toTimeOfDay(session.timerEndsAt) })}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.page },
  dial: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at 3 o'clock.
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  text: { flexGrow: 1, flexBasis: 120, alignItems: 'flex-start' },
});
