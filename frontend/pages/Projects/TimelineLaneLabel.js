import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useToday } from '../../context/ClockContext';
import { useTheme } from '../../context/ThemeContext';
import { RADIUS, SPACING } from '../../styles/tokens';
import { describeDates, describeProgress } from './describeProject';
import { MAX_FONT_SCALE, getLaneTop } from './timelineMetrics';

/** Names a lane and selects its project. It stays in place while the chart scrolls under it. */
export function TimelineLaneLabel({ lane, isSelected, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const today = useToday();
  const { title } = lane.project;
  const progress = describeProgress(lane, t);
  const label = t('timeline.lane', {
    title,
    dates: describeDates(lane.project, today, t),
    progress: progress ?? t('timeline.noProgress'),
  });

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.target, { top: getLaneTop(lane.index) - SPACING.tiny }]}
    >
      <View style={[styles.label, { backgroundColor: colors.surface }]}>
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          size={16}
          color={colors.tones[lane.tone].text}
        />
        <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.title}>
          {title}
        </Text>
        {Boolean(progress) && (
          <Text
            variant="caption"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.progress}
          >
            {progress}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', left: 0, maxWidth: '100%', justifyContent: 'flex-end', paddingBottom: 3 },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingRight: SPACING.tiny,
    borderRadius: RADIUS.tile / 2,
  },
  title: { flexShrink: 1 },
  progress: { flexShrink: 0 },
});
