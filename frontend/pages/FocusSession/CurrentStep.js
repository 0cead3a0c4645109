import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { ZoneBackground } from '../../components/zone/ZoneBackground';
import { useTheme } from '../../context/ThemeContext';
import { countDoneSteps } from '../../domain/steps';
import { useChangeAnnouncement } from '../../hooks/useAnnouncement';
import { useCurrentZone } from '../../hooks/useCurrentZone';
import { RADIUS, SPACING } from '../../styles/tokens';

/** The one thing to do now: the step at stepIndex, or the task itself when stepIndex is -1. */
export function CurrentStep({ task, stepIndex }) {
  const { t } = useTranslation();
  const { zone } = useCurrentZone();
  const cardColors = useTheme().colors.zoneCards[zone ?? 'unknown'];
  const { steps = [], title } = task;
  const step = steps[stepIndex];
  const taskLabel = t(steps.length > 0 ? 'focus.stepsDone' : 'focus.oneThing');
  useChangeAnnouncement(step?.text ?? taskLabel);

  return (
    <ZoneBackground zone={zone} style={styles.card}>
      <View style={styles.text}>
        <Text variant="label" color={cardColors.accent}>
          {step ? t('focus.stepPosition', { position: stepIndex + 1, total: steps.length }) : taskLabel}
        </Text>
        <Text variant="cardTitle" color={cardColors.text}>
          {step?.text ?? title}
        </Text>
      </View>
      {step && (
        <Text variant="secondary" color={cardColors.text} numberOfLines={2}>
          {title}
        </Text>
      )}
      {steps.length > 0 && (
        <View aria-hidden style={[styles.track, { backgroundColor: cardColors.track }]}>
          <View
            style={[
              styles.bar,
              {
                width: `${(100 * countDoneSteps(steps)) / steps.length}%`,
                backgroundColor: cardColors.accent,
              },
            ]}
          />
        </View>
      )}
    </ZoneBackground>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gap, minHeight: 168, padding: SPACING.page, borderRadius: RADIUS.zoneCard },
  text: { flexGrow: 1, gap: SPACING.small },
  track: { height: 6, borderRadius: RADIUS.round, overflow: 'hidden' },
  bar: { height: '100%', borderRadius: RADIUS.round },
});
