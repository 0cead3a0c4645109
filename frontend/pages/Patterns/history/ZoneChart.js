import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useToday } from '../../../context/ClockContext';
import { useTheme } from '../../../context/ThemeContext';
import { SPACING } from '../../../styles/tokens';
import { buildBarPath, buildFlarePath, useChartWidth } from './chartGeometry';
import { describeColumns } from './describeDays';

const PLOT_HEIGHT = 98;
const FLARE_TOP = PLOT_HEIGHT + SPACING.small;
const FLARE_HEIGHT = 4;
const MAX_BAR_WIDTH = 24;
const BAR_WIDTH_SHARE = 0.72;
const ROW_GAP = 2;
const MIN_BAR_HEIGHT = 3;

/** A bar's height tells its zone without colour. */
const HEIGHT_SHARES = { GO: 1, Caution: 0.64, Stop: 0.34, neutral: 0.06 };

/** Returns the path data of each tone's bars. A column of several days has one row for each, oldest on top. */
function buildZonePaths(columns, chartWidth) {
  const columnWidth = chartWidth / columns.length;
  const width = Math.min(MAX_BAR_WIDTH, columnWidth * BAR_WIDTH_SHARE);
  const paths = { GO: '', Caution: '', Stop: '', neutral: '' };
  columns.forEach((days, columnIndex) => {
    const rowHeight = PLOT_HEIGHT / days.length;
    const x = (columnIndex + 0.5) * columnWidth - width / 2;
    const maxRadius = days.length === 1 ? SPACING.small : ROW_GAP;
    days.forEach(({ zone }, rowIndex) => {
      const tone = zone ?? 'neutral';
      const height = Math.max(MIN_BAR_HEIGHT, (rowHeight - ROW_GAP) * HEIGHT_SHARES[tone]);
      paths[tone] += buildBarPath({ x, y: (rowIndex + 1) * rowHeight - height, width, height, maxRadius });
    });
  });
  return paths;
}

/** Zones by day, with flares below. Each column is a button that calls onSelect with its days. */
export function ZoneChart({ columns, onSelect }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const today = useToday();
  const width = useChartWidth();
  const labels = describeColumns(columns, today, t);
  const flarePath = buildFlarePath(columns, width, { y: FLARE_TOP, height: FLARE_HEIGHT, maxRadius: 2 });

  return (
    <View>
      <Svg width={width} height={FLARE_TOP + FLARE_HEIGHT} aria-hidden>
        {Object.entries(buildZonePaths(columns, width)).map(([tone, path]) => (
          <Path key={tone} d={path} fill={colors.tones[tone].fill} />
        ))}
        <Path d={flarePath} fill={colors.text} />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.columns]}>
        {columns.map((days, index) => (
          <Pressable
            key={days[0].date}
            role="button"
            aria-label={labels[index]}
            onPress={() => onSelect(days)}
            style={({ pressed }) => [styles.column, pressed && { backgroundColor: colors.shadow }]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  column: { flex: 1, borderRadius: SPACING.tiny },
});
