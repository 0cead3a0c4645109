import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { useToday } from '../../../context/ClockContext';
import { useTheme } from '../../../context/ThemeContext';
import { HISTORY_RANGES } from '../../../domain/history';
import { formatDate } from '../../../locales/formatDates';
import { SPACING } from '../../../styles/tokens';
import { formatShortDate } from './describeDays';

// Axis labels share a fixed width, and the columns' accessible names repeat them in full.
const MAX_FONT_SCALE = 1.2;

function AxisLabel(textProps) {
  return <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE} {...textProps} />;
}

function WeekdayLabels({ days }) {
  return (
    <View style={styles.row}>
      {days.map(({ date }) => (
        <AxisLabel key={date} align="center" style={styles.weekday}>
          {formatDate(date, 'shortWeekday')}
        </AxisLabel>
      ))}
    </View>
  );
}

/** The dates under a chart of days. With hasFlareKey it also explains the flare mark. */
export function ChartAxis({ days, hasFlareKey }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const today = useToday();
  const endDate = days.at(-1).date;
  return (
    <View style={styles.axis} aria-hidden>
      {days.length === HISTORY_RANGES.week.dayCount && <WeekdayLabels days={days} />}
      <View style={styles.row}>
        <AxisLabel>{formatShortDate(days[0].date, today)}</AxisLabel>
        {hasFlareKey && (
          <View style={styles.key}>
            <View style={[styles.flareMark, { backgroundColor: colors.text }]} />
            <AxisLabel>{t('history.flare')}</AxisLabel>
          </View>
        )}
        <AxisLabel>{endDate === today ? t('history.today') : formatShortDate(endDate, today)}</AxisLabel>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { gap: SPACING.tiny, marginTop: -SPACING.tiny },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  weekday: { flex: 1 },
  key: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
  flareMark: { width: 14, height: 4, borderRadius: 2 },
});
