import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useToday } from '../../context/ClockContext';
import { clampToProject } from '../../domain/projects';
import { TIMELINE_SCALES, createTimelineLayout, getDateAtX } from '../../domain/timeline';
import { formatDate } from '../../locales/formatDates';
import { SPACING } from '../../styles/tokens';
import { isSameYear } from './describeProject';
import { TimelineChart } from './TimelineChart';
import { TimelineLaneLabel } from './TimelineLaneLabel';

const LANES_PER_PAGE = 5;
const LANE_TONES = ['GO', 'Stop', 'Caution'];
// The page's margin, and the card's padding and border, on both sides.
const HORIZONTAL_INSET = 2 * (SPACING.page + SPACING.card + 1);

function describeVisibleMonths(layout, scrollOffset, t) {
  const dates = [scrollOffset, scrollOffset + layout.viewportWidth - 1].map((x) => getDateAtX(layout, x));
  const start = formatDate(dates[0], isSameYear(...dates) ? 'shortMonth' : 'shortMonthYear');
  const end = formatDate(dates[1], 'shortMonthYear');
  return dates[0].slice(0, 7) === dates[1].slice(0, 7) ? end : t('projects.range', { start, end });
}

function ScalePicker({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('timeline.scale')} style={styles.scales}>
      {TIMELINE_SCALES.map((scale) => (
        <Touchable
          key={scale}
          role="radio"
          aria-checked={scale === value}
          onPress={() => onChange(scale)}
          style={styles.scale}
        >
          <Chip
            label={t(`timeline.scales.${scale}`)}
            icon={scale === value ? 'check' : undefined}
            tone={scale === value ? 'GO' : 'neutral'}
          />
        </Touchable>
      ))}
    </View>
  );
}

function LanePager({ summaries, firstIndex, onSelect }) {
  const { t } = useTranslation();
  const total = summaries.length;
  const buildButtonProps = (summary) => ({ disabled: !summary, onPress: () => onSelect(summary.project.id) });
  return (
    <View style={styles.pager}>
      <IconButton
        icon="chevron-up"
        label={t('timeline.previousProjects')}
        {...buildButtonProps(summaries[firstIndex - LANES_PER_PAGE])}
      />
      <Text variant="secondary" align="center" style={styles.position}>
        {t('timeline.position', {
          first: firstIndex + 1,
          last: Math.min(firstIndex + LANES_PER_PAGE, total),
          total,
        })}
      </Text>
      <IconButton
        icon="chevron-down"
        label={t('timeline.nextProjects')}
        {...buildButtonProps(summaries[firstIndex + LANES_PER_PAGE])}
      />
    </View>
  );
}

/** Charts the page of summaries that holds selectedSummary. onSelect receives a project's id. */
export function Timeline({ summaries, selectedSummary, onSelect }) {
  const { t } = useTranslation();
  const today = useToday();
  const viewportWidth = Math.floor(useWindowDimensions().width - HORIZONTAL_INSET);
  const [scale, setScale] = useState('months');
  const [scrollOffset, setScrollOffset] = useState(0);
  const firstIndex = Math.floor(summaries.indexOf(selectedSummary) / LANES_PER_PAGE) * LANES_PER_PAGE;

  const lanes = useMemo(
    () =>
      summaries
        .slice(firstIndex, firstIndex + LANES_PER_PAGE)
        .map((summary, index) => ({ ...summary, index, tone: LANE_TONES[index % LANE_TONES.length] })),
    [summaries, firstIndex],
  );
  const layout = useMemo(() => {
    const dates = lanes.flatMap(({ project, miniGoals }) => [
      project.start,
      project.end,
      ...miniGoals.map(({ due }) => due),
    ]);
    return createTimelineLayout({ dates: [today, ...dates], scale, viewportWidth });
  }, [lanes, today, scale, viewportWidth]);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text variant="label" style={styles.months}>
          {describeVisibleMonths(layout, scrollOffset, t)}
        </Text>
        <ScalePicker value={scale} onChange={setScale} />
      </View>
      <View>
        <TimelineChart
          lanes={lanes}
          layout={layout}
          anchorDate={clampToProject(today, selectedSummary.project)}
          scrollOffset={scrollOffset}
          onScroll={setScrollOffset}
          onSelect={onSelect}
        />
        {lanes.map((lane) => (
          <TimelineLaneLabel
            key={lane.project.id}
            lane={lane}
            isSelected={lane.project === selectedSummary.project}
            onPress={() => onSelect(lane.project.id)}
          />
        ))}
      </View>
      {summaries.length > LANES_PER_PAGE && (
        <LanePager summaries={summaries} firstIndex={firstIndex} onSelect={onSelect} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.small, gap: SPACING.tiny },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.small },
  // A fixed basis keeps the header from rewrapping as the months change during a scroll.
  months: { flexBasis: 150, flexGrow: 1 },
  scales: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.tiny },
  scale: { justifyContent: 'center' },
  pager: { flexDirection: 'row', alignItems: 'center', marginTop: SPACING.small },
  position: { flex: 1 },
});
