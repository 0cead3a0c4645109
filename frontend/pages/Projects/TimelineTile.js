import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Path, Rect, Text as SvgText } from 'react-native-svg';
import { useToday } from '../../context/ClockContext';
import { useTheme } from '../../context/ThemeContext';
import { getDateCenterX, getDateX, getSpan, listPeriodStarts } from '../../domain/timeline';
import { formatDate } from '../../locales/formatDates';
import { TYPOGRAPHY } from '../../styles/tokens';
import { BAR_HEIGHT, TODAY_MARKER_HEIGHT, getBarCenterY, getChartHeight } from './timelineMetrics';

const MILESTONE_RADIUS = 7;
const PERIOD_PATTERN_NAMES = { weeks: 'dayShortMonth', months: 'shortMonth' };

function buildDiamondPath(x, y, radius) {
  return `M${x} ${y - radius}L${x + radius} ${y}L${x} ${y + radius}L${x - radius} ${y}Z`;
}

function Lane({ lane: { project, miniGoals, doneCount, totalCount, index, tone }, layout }) {
  const { colors } = useTheme();
  const { text, container, fill } = colors.tones[tone];
  const centerY = getBarCenterY(index);
  const { x, width } = getSpan(layout, project, BAR_HEIGHT);
  const barProps = { x, y: centerY - BAR_HEIGHT / 2, height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };
  return (
    <G>
      <Rect {...barProps} width={width} fill={container} stroke={fill} />
      {doneCount > 0 && (
        <Rect {...barProps} width={Math.max(BAR_HEIGHT, (width * doneCount) / totalCount)} fill={fill} />
      )}
      {miniGoals.map(({ id, due, done }) => (
        <Path
          key={id}
          d={buildDiamondPath(getDateCenterX(layout, due), centerY, MILESTONE_RADIUS)}
          fill={done ? text : colors.surface}
          stroke={text}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      ))}
    </G>
  );
}

/** One viewport's width of the chart. Android backs an Svg with a bitmap, so one Svg for years would exhaust memory. */
export const TimelineTile = memo(function TimelineTile({ tileIndex, lanes, layout }) {
  const { colors } = useTheme();
  const todayX = getDateCenterX(layout, useToday());
  const width = layout.viewportWidth;
  const left = tileIndex * width;
  const height = getChartHeight(lanes.length);
  const { fontFamily, fontSize } = TYPOGRAPHY.caption;

  return (
    <View aria-hidden style={[styles.tile, { left }]}>
      <Svg width={width} height={height} viewBox={`${left} 0 ${width} ${height}`}>
        {listPeriodStarts(layout, left, left + width).map((date) => {
          const x = getDateX(layout, date);
          return (
            <G key={date}>
              <Line x1={x} x2={x} y1={0} y2={height} stroke={colors.divider} />
              <SvgText
                x={x + 6}
                y={fontSize}
                fontFamily={fontFamily}
                fontSize={fontSize}
                fill={colors.textSecondary}
              >
                {formatDate(date, PERIOD_PATTERN_NAMES[layout.scale])}
              </SvgText>
            </G>
          );
        })}
        <Line
          x1={todayX}
          x2={todayX}
          y1={fontSize + 6}
          y2={height - TODAY_MARKER_HEIGHT}
          stroke={colors.primary}
          strokeWidth={1.5}
          strokeDasharray="3 3"
        />
        {lanes.map((lane) => (
          <Lane key={lane.project.id} lane={lane} layout={layout} />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { position: 'absolute', top: 0, pointerEvents: 'none' },
});
