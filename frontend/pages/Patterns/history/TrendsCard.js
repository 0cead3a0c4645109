import isDeepEqual from 'fast-deep-equal';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../context/ThemeContext';
import { HISTORY_RANGES, buildDimensionTrends, splitIntoColumns } from '../../../domain/history';
import { useQuestionnaire } from '../../../hooks/useQuestionnaire';
import { getDimensionIcon } from '../../../styles/icons';
import { SPACING } from '../../../styles/tokens';
import { CardTitle } from '../CardTitle';
import { ChartAxis } from './ChartAxis';
import { buildFlarePath, buildLinePath, useChartWidth } from './chartGeometry';

const CHART_HEIGHT = 44;
const LINE_INSET = 4;

function describeTrend({ dimension, dayCount, capacity, points }, t) {
  const values = points.filter((value) => value !== null);
  return t('history.trendSummary', {
    name: dimension.name,
    count: dayCount,
    capacity,
    first: values[0],
    latest: values.at(-1),
    lowest: Math.min(...values),
    highest: Math.max(...values),
  });
}

function TrendRow({ trend, width, flarePath }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { dimension, capacity, points } = trend;
  const getY = (value) => LINE_INSET + (1 - value / 100) * (CHART_HEIGHT - 2 * LINE_INSET);
  const linePath = buildLinePath(
    points.map((value, index) =>
      value === null ? null : { x: ((index + 0.5) * width) / points.length, y: getY(value) },
    ),
  );
  return (
    <View accessible role="img" aria-label={describeTrend(trend, t)} style={styles.trend}>
      <View style={styles.label}>
        <Icon name={getDimensionIcon(dimension.id)} size={18} color={colors.textSecondary} />
        <Text variant="secondary" color={colors.text} style={styles.name}>
          {dimension.name}
        </Text>
        <Text variant="caption">{t('history.trendAverage', { capacity })}</Text>
      </View>
      <Svg width={width} height={CHART_HEIGHT} aria-hidden>
        <Path d={flarePath} fill={colors.tones.Stop.container} />
        <Line x1={0} x2={width} y1={getY(0)} y2={getY(0)} stroke={colors.divider} />
        <Path
          d={linePath}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

/** One line for each dimension with a score in days, on the zone chart's axis. */
export const TrendsCard = memo(function TrendsCard({ days, rangeName }) {
  const { t } = useTranslation();
  const questionnaire = useQuestionnaire();
  const width = useChartWidth();
  const { daysPerColumn } = HISTORY_RANGES[rangeName];
  const trends = useMemo(() => {
    const dimensions = questionnaire.map(({ dimension }) => dimension);
    return buildDimensionTrends(days, dimensions, daysPerColumn);
  }, [days, questionnaire, daysPerColumn]);
  if (trends.length === 0) return null;

  const columns = splitIntoColumns(days, daysPerColumn);
  const flarePath = buildFlarePath(columns, width, { y: 0, height: CHART_HEIGHT, maxRadius: SPACING.tiny });
  return (
    <Card>
      <View>
        <CardTitle>{t('history.trendsTitle')}</CardTitle>
        <Text variant="caption">{t(flarePath ? 'history.trendsFlareHint' : 'history.trendsHint')}</Text>
      </View>
      {trends.map((trend) => (
        <TrendRow key={trend.dimension.id} trend={trend} width={width} flarePath={flarePath} />
      ))}
      <ChartAxis days={days} />
    </Card>
  );
}, isDeepEqual);

const styles = StyleSheet.create({
  trend: { gap: SPACING.tiny },
  label: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.small },
  name: { flex: 1, minWidth: '45%' },
});
